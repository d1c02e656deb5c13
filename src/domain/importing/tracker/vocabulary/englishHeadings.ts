import type { Field } from '../fields';

/** `date applied`, `applied date`, `applied on` and `applied at`, for each word. */
function expandDateHeadings(words: string): string {
  return words
    .split(', ')
    .flatMap((word) => [`date ${word}`, `${word} date`, `${word} on`, `${word} at`])
    .join(', ');
}

// Likeliest first: where two columns suit one field, the earlier heading takes it.
export const ENGLISH_HEADINGS: [Field, ...string[]][] = [
  [
    'title',
    'job title, position title, role title, position, role, title, job role, job position',
    'position name, role name, job name, position applied, position applied for, role applied, role applied for',
    'designation, vacancy, job, opening, opportunity, post, internship, job listing, listing',
  ],
  [
    'employer',
    'company name, company, employer, employer name, organisation, organization, organisation name',
    'organization name, name of company, hiring company, companies, org, firm, institution, business, agency, client',
  ],
  [
    'status',
    'status name, status, application status, current status, app status, job status, list name',
    'stage, current stage, application stage, outcome, final outcome, result, closing reason',
  ],
  [
    'location',
    'location, job location, locations, work location, office location, city, place, where, office',
    'company location, region, country',
  ],
  [
    'url',
    'job url, job link, url, link, posting url, posting link, job posting url, job posting link',
    'link to job, link to posting, link to job posting, link to job advert, job post link, jd link',
    'application link, application url, apply link, apply url, listing url, links, website',
  ],
  [
    'postingText',
    'posting text, job description, html description, description, jd, job posting, posting',
    'job ad, advert, job details',
  ],
  ['requirements', 'requirements, job requirements, key requirements, qualifications'],
  [
    'notes',
    'notes, note, comments, comment, remarks, additional notes, job notes, application notes',
  ],
  [
    'appliedDate',
    expandDateHeadings(
      'applied, application, submitted, submission, sent, apply, app, application submitted',
    ),
    'applied, when applied, submitted, application sent, application submitted, date',
  ],
  [
    'addedDate',
    expandDateHeadings('saved, added, found, created, discovered'),
    'added, created, created time, timestamp',
  ],
  [
    'statusDate',
    expandDateHeadings('status, response, decision, outcome, reply, status updated'),
    expandDateHeadings('moved, last moved, status changed'),
    'status changed, status updated, last moved',
  ],
  [
    'updatedDate',
    expandDateHeadings('updated, last updated'),
    'last update, last updated, updated, last activity, last edited time',
  ],
  [
    'interviewDate',
    expandDateHeadings('interview'),
    'interview dates, interview date time, interview, interview status, next interview',
  ],
  ['offerDate', expandDateHeadings('offer, offered'), 'offer, offered, offer received, job offer'],
  ['rejectedDate', expandDateHeadings('rejected, rejection'), 'rejected, rejection'],
  ['closedDate', expandDateHeadings('archived, closed'), 'archived, is archived'],
  [
    'deadline',
    'deadline, application deadline, deadline date, closing date, close date, closes, apply by, due date',
  ],
  [
    'followUpDate',
    expandDateHeadings('follow up, next follow up, reminder, next action'),
    'follow up, next follow up, follow up by, follow up due, reminder',
  ],
  [
    'salary',
    'salary, salary range, salary note, pay, pay range, compensation, comp, listed salary, posted salary',
    'offered salary, salary offered, estimated salary, pay rate, wage, ctc, stipend',
  ],
  ['salaryFrom', 'min salary, salary min, minimum salary, salary from, salary low, pay min'],
  ['salaryTo', 'max salary, salary max, maximum salary, salary to, salary high, pay max'],
  ['salaryCurrency', 'salary currency, currency'],
  ['salaryPeriod', 'salary pay period, salary period, pay period'],
  [
    'contactName',
    'contact name, contact person, contact, contacts, recruiter name, recruiter, hiring manager',
    'point contact, points contact, hr contact, contact info, contact details, contact information',
    'recruiter info, recruiter information, follow up contact name',
  ],
  ['contactEmail', 'contact email, recruiter email, hr email, email, email address'],
  ['contactPhone', 'contact phone, contact phone number, contact number, phone, phone number'],
  [
    'source',
    'source, job source, application source, lead source, found on, found via, found through, where found',
    'how found, applied via, applied through, job board, platform, job portal, portal, job site, channel, via',
  ],
  ['tags', 'tags, tag, labels, label'],
  ['priority', 'priority, priority level, importance, interest level'],
  [
    'jobId',
    'job id, job number, job no, job ref, job reference, job code, requisition id, requisition number, requisition',
    'req id, req number, req, posting id, vacancy id, position id, reference number, ref no, ref, reference',
  ],
];

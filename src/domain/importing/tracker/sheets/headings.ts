import type { Field } from '../fields';
import { plainWords } from '../plainWords';

const FILLER = /\b(?:the|of|my|your|if|any|optional|y n|yes no|(?:dd|mm|yy|yyyy)\b)\b/g;

/** `date applied`, `applied date`, `applied on` and `applied at`, for each word. */
function dated(words: string): string {
  return words
    .split(', ')
    .flatMap((word) => [`date ${word}`, `${word} date`, `${word} on`, `${word} at`])
    .join(', ');
}

// Likeliest first: where two columns suit one field, the earlier heading takes it.
const HEADINGS: [Field, ...string[]][] = [
  [
    'title',
    'job title, position title, role title, position, role, title, job role, job position',
    'position name, role name, job name, position applied, position applied for, role applied, role applied for',
    'designation, vacancy, job, opening, opportunity, post, internship',
    'stelle, stellentitel, stellenbezeichnung, jobtitel, poste, intitule du poste, puesto, cargo, vaga, functie',
  ],
  [
    'employer',
    'company name, company, employer, employer name, organisation, organization, organisation name',
    'organization name, name of company, hiring company, companies, org, firm, institution, business, agency, client',
    'firma, unternehmen, arbeitgeber, entreprise, societe, employeur, empresa, compania, bedrijf, azienda',
  ],
  [
    'status',
    'status name, status, application status, current status, app status, job status, list name',
    'stage, current stage, application stage, outcome, final outcome, result, closing reason',
    'statut, estado, estatus, ergebnis, resultat, resultado',
  ],
  [
    'location',
    'location, job location, locations, work location, office location, city, place, where, office',
    'company location, region, country, ort, standort, lieu, ville, localisation, ubicacion, ciudad, local',
  ],
  [
    'url',
    'job url, job link, url, link, posting url, posting link, job posting url, job posting link',
    'link to job, link to posting, link to job posting, link to job advert, job post link, jd link',
    'application link, application url, apply link, apply url, listing url, links, website, lien, enlace',
  ],
  [
    'postingText',
    'posting text, job description, html description, description, jd, job posting, posting',
    'job ad, advert, job details, beschreibung, stellenbeschreibung, descripcion',
  ],
  ['requirements', 'requirements, job requirements, key requirements, qualifications'],
  [
    'notes',
    'notes, note, comments, comment, remarks, additional notes, job notes, application notes',
    'notizen, bemerkungen, commentaires, notas',
  ],
  [
    'appliedDate',
    dated('applied, application, submitted, submission, sent, apply, app, application submitted'),
    'applied, when applied, submitted, application sent, application submitted, date',
    'bewerbungsdatum, beworben am, datum, date de candidature, fecha de solicitud, fecha de aplicacion, fecha, data',
  ],
  [
    'addedDate',
    dated('saved, added, found, created, discovered'),
    'added, created, created time, timestamp',
  ],
  [
    'statusDate',
    dated('status, response, decision, outcome, reply, status updated'),
    'status changed, status updated',
  ],
  [
    'updatedDate',
    dated('updated, last updated'),
    'last update, last updated, updated, last activity, last edited time',
  ],
  [
    'interviewDate',
    dated(
      'interview, first interview, 1st interview, second interview, 2nd interview, final interview',
    ),
    dated('phone screen, screening, interviewed'),
    'interview dates, interview date time, interview, interviewed, interview scheduled, phone screen',
    'first interview, 1st interview, second interview, 2nd interview, third interview, 3rd interview',
    'final interview, next interview, phone interview, interview 1, interview 2, interview 3',
  ],
  ['offerDate', dated('offer, offered'), 'offer, offered, offer received, job offer'],
  ['rejectedDate', dated('rejected, rejection'), 'rejected, rejection'],
  ['closedDate', dated('archived, closed'), 'archived, is archived'],
  [
    'deadline',
    'deadline, application deadline, deadline date, closing date, close date, closes, apply by, due date',
    'frist, bewerbungsfrist, date limite, fecha limite',
  ],
  [
    'followUpDate',
    dated('follow up, next follow up, reminder, next action'),
    'follow up, next follow up, follow up by, follow up due, reminder, relance, date de relance',
  ],
  [
    'salary',
    'salary, salary range, salary note, pay, pay range, compensation, comp, listed salary, posted salary',
    'offered salary, salary offered, estimated salary, pay rate, wage, ctc, stipend, gehalt, salaire, salario',
  ],
  ['salaryFrom', 'min salary, salary min, minimum salary, salary from, salary low, pay min'],
  ['salaryTo', 'max salary, salary max, maximum salary, salary to, salary high, pay max'],
  ['salaryCurrency', 'salary currency, currency'],
  ['salaryPeriod', 'salary pay period, salary period, pay period'],
  [
    'contactName',
    'contact name, contact person, contact, contacts, recruiter name, recruiter, hiring manager',
    'point contact, hr contact, contact info, contact details, contact information',
    'recruiter info, recruiter information, follow up contact name, ansprechpartner, kontakt, contacto',
  ],
  ['contactEmail', 'contact email, recruiter email, hr email, email, email address'],
  ['contactPhone', 'contact phone, contact phone number, contact number, phone, phone number'],
];

export interface HeadingMatch {
  field: Field;
  /** Lower is likelier. */
  rank: number;
}

/** The same for `Date of Application`, `date_application` and `DATEAPPLICATION`. */
export function headingKey(heading: string): string {
  return plainWords(heading).replace(FILLER, '').replaceAll(' ', '');
}

const MATCHES = new Map(
  HEADINGS.flatMap(([field, ...lists]) =>
    lists
      .flatMap((list) => list.split(', '))
      .map((heading, rank): [string, HeadingMatch] => [headingKey(heading), { field, rank }]),
  ),
);

/** `Role / Team` and `Salary (£)` go by their first part, and give way to a whole match. */
export function matchHeading(heading: string): HeadingMatch | undefined {
  const whole = MATCHES.get(headingKey(heading));
  if (whole) return whole;
  const [firstPart = ''] = heading.split(/[/([&,|\n]| - | or /i, 1);
  const partial = MATCHES.get(headingKey(firstPart));
  return partial && { ...partial, rank: partial.rank + MATCHES.size };
}

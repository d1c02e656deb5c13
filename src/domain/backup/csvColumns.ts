import type { Field } from '../importing/tracker/fields';

/** The columns of our own CSV, in order, each with the field that reads it back. */
export const CSV_COLUMNS = {
  'Job title': 'title',
  Employer: 'employer',
  Status: 'status',
  'Closing reason': 'status',
  'Status date': 'statusDate',
  Location: 'location',
  Link: 'url',
  Salary: 'salary',
  Deadline: 'deadline',
  'Follow-up date': 'followUpDate',
  'Date applied': 'appliedDate',
  'Date interviews began': 'interviewingDate',
  'Offer date': 'offerDate',
  'Stage before closing': 'previousStatus',
  Interviews: 'interviewList',
  Contacts: 'contactList',
  Notes: 'noteList',
  Timeline: 'timeline',
  Requirements: 'requirements',
  'Posting text': 'postingText',
  'Letter recipient': 'letterRecipient',
  'Letter subject': 'letterSubject',
  'Cover letter': 'letterBody',
} as const satisfies Record<string, Field>;

const FIELDS = new Map<string, Field>(
  Object.entries(CSV_COLUMNS).map(([heading, field]) => [heading.toLowerCase(), field]),
);

/** Each column's field, if these are the headings of our own CSV. */
export function ownCsvFields(headings: readonly string[]): Field[] | undefined {
  const fields = headings.map((heading) => FIELDS.get(heading.toLowerCase()) ?? 'extra');
  const isOurs = fields.includes('previousStatus') || fields.includes('interviewingDate');
  return isOurs ? fields : undefined;
}

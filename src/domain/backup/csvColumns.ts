import type { Field } from '../importing/tracker/fields';
import { getHeadingKey } from '../importing/tracker/sheets/headings';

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
  Source: 'source',
  Tags: 'tags',
  Priority: 'priority',
  Deadline: 'deadline',
  'Follow-up date': 'followUpDate',
  'Last followed up': 'followedUpDate',
  'Date applied': 'appliedDate',
  'Date interviews began': 'interviewingDate',
  'Offer date': 'offerDate',
  'Offer pay': 'offerAmount',
  'Offer currency': 'offerCurrency',
  'Offer pay period': 'offerPeriod',
  'Offer terms': 'offerTerms',
  'Offer reply by': 'offerReplyByDate',
  'Stage before closing': 'previousStatus',
  Interviews: 'interviewList',
  Contacts: 'contactList',
  Notes: 'noteList',
  Timeline: 'timeline',
  Requirements: 'requirements',
  'Desirable requirements': 'desirableRequirements',
  'Posting text': 'postingText',
  'Letter recipient': 'letterRecipient',
  'Letter subject': 'letterSubject',
  'Cover letter': 'letterBody',
} as const satisfies Record<string, Field>;

const FIELDS_BY_HEADING_KEY = new Map<string, Field>(
  Object.entries(CSV_COLUMNS).map(([heading, field]) => [getHeadingKey(heading), field]),
);

/** Returns each column's field if `headings` are those of the app's own CSV. */
export function matchOwnCsvHeadings(headings: readonly string[]): Field[] | undefined {
  const fields = headings.map(
    (heading) => FIELDS_BY_HEADING_KEY.get(getHeadingKey(heading)) ?? 'extra',
  );
  const isOwnCsv = fields.includes('previousStatus') || fields.includes('interviewingDate');
  return isOwnCsv ? fields : undefined;
}

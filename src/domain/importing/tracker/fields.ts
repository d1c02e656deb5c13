/** What the user can say that a column holds, in the order offered. */
const CHOOSABLE_LABELS = {
  extra: 'Add to a note',
  skip: 'Leave out',
  title: 'Job title',
  employer: 'Employer',
  status: 'Status or outcome',
  location: 'Location',
  url: 'Link',
  postingText: 'Posting text',
  requirements: 'Requirements',
  notes: 'Notes',
  source: 'Source',
  tags: 'Tags',
  priority: 'Priority',
  jobId: 'Job ID, kept in a note',
  addedDate: 'Date saved',
  appliedDate: 'Date applied',
  interviewDate: 'Interview date',
  offerDate: 'Offer date',
  rejectedDate: 'Rejection date',
  closedDate: 'Archived or closed',
  statusDate: 'Status date',
  updatedDate: 'Last updated',
  deadline: 'Deadline',
  followUpDate: 'Follow-up date',
  salary: 'Salary',
  salaryFrom: 'Salary from',
  salaryTo: 'Salary up to',
  salaryCurrency: 'Salary currency',
  salaryPeriod: 'Salary period',
  contactName: 'Contact',
  contactEmail: 'Contact’s e-mail',
  contactPhone: 'Contact’s phone',
} as const;

export const FIELD_LABELS = {
  ...CHOOSABLE_LABELS,
  // Only our own CSV has these.
  previousStatus: 'Stage before closing',
  interviewingDate: 'Date interviews began',
  followedUpDate: 'Last followed up',
  desirableRequirements: 'Desirable requirements',
  offerAmount: 'Offer pay',
  offerCurrency: 'Offer currency',
  offerPeriod: 'Offer pay period',
  offerTerms: 'Offer terms',
  offerReplyByDate: 'Offer reply by',
  interviewList: 'Interviews',
  contactList: 'Contacts',
  noteList: 'Dated notes',
  timeline: 'Timeline',
  letterRecipient: 'Letter recipient',
  letterSubject: 'Letter subject',
  letterBody: 'Cover letter',
} as const;

export type Field = keyof typeof FIELD_LABELS;

export const CHOOSABLE_FIELDS = Object.keys(CHOOSABLE_LABELS) as Field[];

/** The fields that several columns can hold at once. */
export const REPEATABLE_FIELDS = new Set<Field>([
  'status',
  'appliedDate',
  'interviewDate',
  'offerDate',
  'rejectedDate',
  'closedDate',
  'notes',
  'tags',
  'skip',
  'extra',
]);

export function isDateField(field: Field): boolean {
  return field === 'deadline' || field.endsWith('Date');
}

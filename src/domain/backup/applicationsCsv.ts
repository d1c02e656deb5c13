import { dayOf } from '../../utils/days';
import { compareText } from '../../utils/text';
import { formatTags, PRIORITY_LABELS } from '../applications/labels';
import { OUTCOME_LABELS, STATUS_LABELS } from '../applications/statuses';
import { sortByRecording } from '../applications/sortByRecording';
import { getBody } from '../lines/lineText';
import type { ApplicationFile } from './backup';
import { CSV_COLUMNS } from './csvColumns';
import { formatCsv } from './formatCsv';
import { LIST_CELLS } from './listCells';

type ApplicationRow = Pick<
  ApplicationFile,
  'application' | 'posting' | 'events' | 'notes' | 'letter'
>;

function buildCells({
  application,
  posting,
  events,
  notes,
  letter: [letter],
}: ApplicationRow): Record<keyof typeof CSV_COLUMNS, string | undefined> {
  const { outcome, previousStatus, priority, offer, interviews = [], contacts = [] } = application;
  const datedNotes = [...notes]
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .map(({ createdAt, text }) => ({ date: dayOf(createdAt), text }));
  return {
    'Job title': application.title,
    Employer: application.employer,
    Status: STATUS_LABELS[application.status],
    'Closing reason': outcome && OUTCOME_LABELS[outcome],
    'Status date': application.statusDate,
    Location: application.location,
    Link: application.url,
    Salary: application.salaryNote,
    Source: application.source,
    Tags: formatTags(application.tags),
    Priority: priority && PRIORITY_LABELS[priority],
    Deadline: application.deadline,
    'Follow-up date': application.followUpDate,
    'Last followed up': application.followedUpDate,
    'Date applied': application.appliedDate,
    'Date interviews began': application.interviewingDate,
    'Offer date': application.offerDate,
    'Offer pay': offer?.amount?.toString(),
    'Offer currency': offer?.currency,
    'Offer pay period': offer?.period,
    'Offer terms': offer?.terms,
    'Offer reply by': offer?.replyByDate,
    'Stage before closing': previousStatus && STATUS_LABELS[previousStatus],
    Interviews: LIST_CELLS.interviews.write(interviews),
    Contacts: LIST_CELLS.contacts.write(contacts),
    Notes: LIST_CELLS.notes.write(datedNotes),
    Timeline: LIST_CELLS.timeline.write(sortByRecording(events)),
    Requirements: application.requirements.join('\n'),
    'Desirable requirements': application.desirableRequirements?.join('\n'),
    'Posting text': posting[0]?.postingText,
    'Letter recipient': letter?.recipient,
    'Letter subject': letter?.subject,
    'Cover letter': letter && getBody(letter.lines),
  };
}

function compareRows(
  { application: a }: ApplicationRow,
  { application: b }: ApplicationRow,
): number {
  return compareText(b.statusDate, a.statusDate) || compareText(a.employer, b.employer);
}

/** One row per application, newest status first. */
export function formatApplicationsCsv(applications: readonly ApplicationRow[]): string {
  const headings = Object.keys(CSV_COLUMNS);
  const rows = [...applications]
    .sort(compareRows)
    .map<Partial<Record<string, string>>>(buildCells)
    .map((cells) => headings.map((heading) => cells[heading] ?? ''));
  return formatCsv([headings, ...rows]);
}

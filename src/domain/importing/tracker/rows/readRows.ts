import { parseBody } from '@/domain/lines/lineText';
import { APPLICATION_LIMITS } from '@/types/application.types';
import { letterEntries, type LetterFields } from '@/types/letter.types';
import { LIST_CELLS } from '@/domain/backup/listCells';
import { readDateColumns, type DateQuestions } from '../dateColumns';
import type { Field } from '../fields';
import { quoteText } from '../quoteText';
import { readStatusColumns, type StatusWord } from '../statuses/statusColumn';
import type {
  ImportedApplication,
  ImportedNote,
  Tracker,
  TrackerChoices,
  TrackerRow,
} from '../tracker';
import { hasField, isOwnCsv, namesRoles } from '../tracker';
import { isNo, piecesOf, validated } from './cellValues';
import { takeContact } from './contacts';
import { takeLabels } from './labels';
import { takeDay } from './milestones';
import { takeOffer } from './offer';
import { takeProgress, type ProgressContext } from './progress';
import { takeRole } from './role';
import { RowCells, type Cell } from './rowCells';

export interface RowReading {
  id: string;
  place: string;
  application: ImportedApplication;
  /** The employer's reference, which tells two openings with one title apart. */
  jobId?: string;
  isDateBorrowed: boolean;
  isStatusMissing: boolean;
  /** What could not be placed, and where it went. */
  remarks: string[];
  /** What was read, but may be wrong. */
  doubts: string[];
}

export interface TrackerReading {
  rows: RowReading[];
  statusWords: StatusWord[];
  questions: DateQuestions;
  /** Sheets and rows that hold no application. */
  problems: string[];
}

/** Keeps an application, with all its notes, within what one write can carry. */
const LONGEST_ROW = 1_000_000;
const SUMMARY_LABEL =
  /^[\s\d]*(?:(?:grand |sub)?totals?|sum|count)(?: applications| applied| jobs)?[\s:\d]*$/i;
const STRAY_QUOTE = 'It has a quotation mark that never closes, so check its details.';
const REALIGNED = 'Its cells weren’t under their headings and were moved, so check its details.';

function describeLayoutFaults({ hasStrayQuote, isRealigned }: TrackerRow): string[] {
  if (hasStrayQuote) return [STRAY_QUOTE];
  return isRealigned ? [REALIGNED] : [];
}

function isNoteCell({ field }: Cell): boolean {
  return field === 'notes' || field === 'noteList';
}

function takeNotes(cells: RowCells): ImportedNote[] {
  const datedNotes = cells.take('noteList', LIST_CELLS.notes.read) ?? [];
  const remainingCells = cells.leftOver();
  const noteTexts = remainingCells.filter(isNoteCell).map(({ text }) => text);
  const labelledValues = remainingCells
    .filter((cell) => !isNoteCell(cell))
    .map(({ heading, text }) => `${heading}: ${text}`);
  const texts = [...noteTexts, labelledValues.join('\n')];
  return datedNotes.concat(
    texts.flatMap((text) => piecesOf(text, APPLICATION_LIMITS.note)).map((text) => ({ text })),
  );
}

function takeLetter(cells: RowCells): LetterFields | undefined {
  const takePart = (field: Field, part: 'recipient' | 'subject'): string =>
    cells.take(field, (text) => validated(letterEntries[part], text)) ?? '';
  const letter = {
    recipient: takePart('letterRecipient', 'recipient'),
    subject: takePart('letterSubject', 'subject'),
    lines:
      cells.take('letterBody', (text) =>
        validated(letterEntries.lines, parseBody('letter', text)),
      ) ?? [],
  };
  return Object.values(letter).some(({ length }) => length > 0) ? letter : undefined;
}

function readRow(
  cells: RowCells,
  context: ProgressContext & { isOwnCsv: boolean },
): Pick<RowReading, 'application' | 'isDateBorrowed' | 'isStatusMissing'> {
  const role = takeRole(cells);
  const { isDateBorrowed, isStatusMissing, ...progress } = takeProgress(cells, context);
  const application = {
    ...role,
    ...takeLabels(cells, context.isOwnCsv),
    ...progress,
    followUpDate: takeDay(cells, 'followUpDate'),
    followedUpDate: takeDay(cells, 'followedUpDate'),
    offer: takeOffer(cells),
    interviews: cells.take('interviewList', LIST_CELLS.interviews.read) ?? progress.interviews,
    contacts: cells.take('contactList', LIST_CELLS.contacts.read) ?? takeContact(cells),
    timeline: cells.take('timeline', LIST_CELLS.timeline.read),
    letter: takeLetter(cells),
    // Must be last: it collects the cells that no other field has taken.
    notes: takeNotes(cells),
  };
  return { application, isDateBorrowed, isStatusMissing };
}

/** Total is also an employer, so a summary label counts only in a row with no other detail. */
function isApplicationRow({
  application: { title, employer, url, status, statusDate },
  isStatusMissing,
}: Pick<RowReading, 'application' | 'isStatusMissing'>): boolean {
  if (url) return true;
  const label = `${title} ${employer}`.trim();
  const isSummary =
    SUMMARY_LABEL.test(label) && (isStatusMissing || status === 'saved') && !statusDate;
  return /[\p{L}\p{N}]/u.test(label) && !isSummary;
}

/** What each row says, under the user's choices. */
export function readRows(tracker: Tracker, choices: TrackerChoices, today: string): TrackerReading {
  const { dates, questions } = readDateColumns(tracker.rows, choices);
  const words = readStatusColumns(tracker.rows, choices);
  const context = {
    statusWords: words,
    defaultStatus: choices.defaultStatus ?? 'saved',
    today,
    hasStatusColumn: hasField(choices, 'status'),
    hasAppliedDateColumn: hasField(choices, 'appliedDate'),
    isOwnCsv: isOwnCsv(choices),
  };
  const rows: RowReading[] = [];
  const problems = [...tracker.problems];

  for (const row of namesRoles(choices) ? tracker.rows : []) {
    const { id, place } = row;
    if (row.cells.reduce((sum, cell) => sum + cell.length, 0) > LONGEST_ROW) {
      problems.push(`${place} was left out: it holds more than a million characters.`);
      continue;
    }
    const cells = new RowCells(row, choices.columns, dates);
    // A template's unused rows hold only unticked boxes.
    const content = cells.leftOver().filter(({ text }) => !isNo(text));
    const reading = readRow(cells, context);
    if (isApplicationRow(reading)) {
      const doubts = [...describeLayoutFaults(row), ...cells.doubts];
      const jobId = cells.of('jobId')[0]?.text;
      rows.push({ id, place, ...reading, jobId, remarks: cells.remarks, doubts });
    } else if (content.length > 0) {
      const held = content.map(({ text }) => quoteText(text)).join(', ');
      problems.push(`${place} was left out: it names no job or employer, only ${held}.`);
    }
  }
  return { rows, statusWords: [...new Set(words.values())], questions, problems };
}

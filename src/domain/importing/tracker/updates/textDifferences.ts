import { getBody } from '@/domain/lines/lineText';
import { upsertRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
import type { Note, Posting } from '@/types/application.types';
import type { Letter, LetterFields } from '@/types/letter.types';
import { sameJson } from '@/utils/sameJson';
import { filledLines } from '@/utils/text';
import { FIELD_LABELS } from '../fields';
import { getContentHash } from '../matching/rowIds';
import { buildNoteChanges } from '../rowChanges';
import type { RowReading } from '../rows/readRows';
import type { ImportedApplication } from '../tracker';
import type { Difference } from './difference';

/** People append to a cell of notes, so only what follows a stored line is new. */
function removeKnownText(line: string, knownLines: readonly string[]): string {
  const known = knownLines.find(
    (each) => line.startsWith(each) && !/^[\p{L}\p{N}]/u.test(line.slice(each.length)),
  );
  return known
    ? removeKnownText(line.slice(known.length).replace(/^[\s.,;|-]+/, ''), knownLines)
    : line;
}

export function compareNotes(
  { id: rowId, application: { notes } }: RowReading,
  applicationId: string,
  storedNotes: readonly Note[] | undefined,
): Difference[] {
  if (!storedNotes) return [];
  const knownLines = storedNotes
    .flatMap(({ text }) => filledLines(text))
    .sort((a, b) => b.length - a.length);
  const newNotes = notes.flatMap((note) => {
    const lines = filledLines(note.text).map((line) => removeKnownText(line, knownLines));
    const text = lines.filter(Boolean).join('\n');
    return text ? { ...note, text } : [];
  });
  if (newNotes.length === 0) return [];
  const difference: Difference = {
    key: 'notes',
    label: 'New note',
    after: newNotes.map(({ text }) => text).join('\n'),
    // The row may hold the old wording of a note that was edited in the app.
    isSuggested: storedNotes.every(({ createdAt, updatedAt }) => updatedAt === createdAt),
    // The ids come from the row, so a retry cannot add a note twice.
    buildChanges: (importTime) =>
      buildNoteChanges(applicationId, newNotes, importTime, getContentHash(rowId)),
  };
  return [difference];
}

export function comparePosting(
  { postingText }: ImportedApplication,
  applicationId: string,
  storedPostings: readonly Posting[] | undefined,
): Difference[] {
  const [stored] = storedPostings ?? [];
  const before = stored?.postingText || undefined;
  if (!storedPostings || !postingText || postingText === before) return [];
  const difference: Difference = {
    key: 'postingText',
    label: FIELD_LABELS.postingText,
    before,
    after: postingText,
    isSuggested: !before,
    buildChanges: () => [
      upsertRecord(collections.posting(applicationId), stored, MAIN, { postingText }),
    ],
  };
  return [difference];
}

function listLetterTexts({ recipient, subject, lines }: LetterFields): string[] {
  return [recipient, subject, getBody(lines)].flatMap(filledLines);
}

/** A paragraph whose words are unchanged keeps its evidence and formats. */
function mergeLetter({ recipient, subject, lines }: LetterFields, stored: Letter): LetterFields {
  const storedLines = new Map(stored.lines.map((line) => [getBody([line]), line]));
  const mergedLines = lines.map((line) => {
    const storedLine = line.text ? storedLines.get(getBody([line])) : undefined;
    return storedLine ? { ...storedLine, id: line.id } : line;
  });
  return {
    recipient: recipient || stored.recipient,
    subject: subject || stored.subject,
    lines:
      lines.length > 0 && getBody(lines) !== getBody(stored.lines) ? mergedLines : stored.lines,
  };
}

/** Shows only the lines that differ, as a letter is too long to show whole. */
export function compareLetter(
  { letter }: ImportedApplication,
  applicationId: string,
  storedLetters: readonly Letter[] | undefined,
): Difference[] {
  if (!storedLetters || !letter) return [];
  const [stored] = storedLetters;
  const fields = stored ? mergeLetter(letter, stored) : letter;
  const [oldTexts, newTexts] = [stored ? listLetterTexts(stored) : [], listLetterTexts(fields)];
  if (sameJson(oldTexts, newTexts)) return [];
  const addedTexts = newTexts.filter((text) => !oldTexts.includes(text));
  const difference: Difference = {
    key: 'letter',
    label: FIELD_LABELS.letterBody,
    before: oldTexts.filter((text) => !newTexts.includes(text)).join('\n') || undefined,
    after: (addedTexts.length > 0 ? addedTexts : newTexts).join('\n'),
    isSuggested: !stored,
    buildChanges: () => [upsertRecord(collections.letter(applicationId), stored, MAIN, fields)],
  };
  return [difference];
}

import { upsertRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
import type { Note, Posting } from '@/types/application.types';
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

import { mapLines } from '@/domain/cv/outline';
import { collections } from '@/domain/records/collections';
import { isRemoval, isUnchanged } from '@/domain/tailoring/alignLines';
import type { Cv } from '@/types/cv.types';
import type { UserRecords } from '../../userRecords';

/**
 * Sets `isSuggested` on the lines of `cv` that were accepted from a format 1 run. Format 1 did not
 * mark them, and the guard would take them for the user's own wording.
 */
export async function markFormat1Suggestions(records: UserRecords, cv: Cv): Promise<Cv> {
  const runs = await records.readCollection(collections.tailorRuns);
  const format1Runs = runs.filter(({ cvId, applicationId }) => cvId === cv.id && !applicationId);
  const suggestions = await Promise.all(
    format1Runs.map(({ id }) => records.readCollection(collections.suggestions(id))),
  );
  const acceptedEdits = suggestions
    .flat()
    .flatMap(({ decision, edits }) => (decision === 'accepted' ? edits : []))
    .filter((edit) => !isUnchanged(edit) && !isRemoval(edit));

  const sections = mapLines(cv.sections, (line) =>
    acceptedEdits.some(({ text }) => line.text.includes(text))
      ? { ...line, isSuggested: true }
      : line,
  );
  return { ...cv, sections };
}

import type { Cv } from '../../types/cv.types';
import type { Change, Identified, Shelf } from '../../types/records.types';
import { put, remove, revised } from '../records/changes';
import { applicationShelves, shelves } from '../records/shelves';

/** Deletes an application and all that is stored under it. Its CVs stay, unlinked. */
export async function removalChanges(
  applicationId: string,
  cvs: readonly Cv[],
  readShelf: (shelf: Shelf) => Promise<readonly Identified[]>,
): Promise<Change[]> {
  const contents = await Promise.all(
    Object.values(applicationShelves).map(async (shelfOf) => {
      const shelf: Shelf = shelfOf(applicationId);
      return (await readShelf(shelf)).map(({ id }) => remove(shelf, id));
    }),
  );
  const unlinked = cvs
    .filter((cv) => cv.applicationId === applicationId)
    .map((cv) => put(shelves.cvs, revised(cv, { applicationId: undefined })));
  return [...contents.flat(), ...unlinked, remove(shelves.applications, applicationId)];
}

import type { Cv } from '../../types/cv.types';
import type { Change, Identified, CollectionDefinition } from '../../types/records.types';
import { remove, updateRecord } from '../records/changes';
import { applicationCollections, collections } from '../records/collections';

/** Deletes an application and all that is stored under it. Its CVs stay, unlinked. */
export async function removalChanges(
  applicationId: string,
  cvs: readonly Cv[],
  readCollection: (collection: CollectionDefinition) => Promise<readonly Identified[]>,
): Promise<Change[]> {
  const contents = await Promise.all(
    Object.values(applicationCollections).map(async (getCollection) => {
      const collection: CollectionDefinition = getCollection(applicationId);
      return (await readCollection(collection)).map(({ id }) => remove(collection, id));
    }),
  );
  const unlinked = cvs
    .filter((cv) => cv.applicationId === applicationId)
    .map((cv) => updateRecord(collections.cvs, cv, { applicationId: undefined }));
  return [...contents.flat(), ...unlinked, remove(collections.applications, applicationId)];
}

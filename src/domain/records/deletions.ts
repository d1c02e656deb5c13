import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import type { Change, StoredRecord } from '../../types/records.types';
import { deleteRecord } from './changes';
import { collections, getCollectionAt, MAIN } from './collections';

/** Deletes `application` with all that belongs to it. */
export function buildApplicationDeletion(application: Application): Change {
  return {
    ...deleteRecord(collections.applications, application),
    expansion: 'deleteApplication',
  };
}

/** Deletes a CV with its versions and its runs. */
export function buildCvDeletion(summary: CvSummary): Change {
  const { path } = collections.cvs;
  return { action: 'delete', path, id: summary.id, base: summary, expansion: 'deleteCv' };
}

/**
 * The ids that stand for nothing any more, given `records` at `path`. Fit answers and suggestions
 * borrow their ids from an application and a section, which outlive them.
 */
export function listDeletedIds(path: string, records: readonly StoredRecord[]): string[] {
  const { keyedBy, parent, writer } = getCollectionAt(path);
  if (keyedBy || (parent && writer === 'server')) return [];
  return records
    .filter(
      ({ id, revision, record, problem }) => revision > 0 && !record && !problem && id !== MAIN,
    )
    .map(({ id }) => id);
}

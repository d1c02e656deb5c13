import type { StoredDetails } from '../domain/importing/tracker/updates/difference';
import type { DetailsRequest } from '../domain/importing/tracker/updates/rowUpdates';
import { collections } from '../domain/records/collections';
import { mapInChunks } from '../utils/arrays';
import { readCollection } from './records';

const MAX_CONCURRENT_REQUESTS = 50;

async function readDetails({
  applicationId,
  parts,
}: DetailsRequest): Promise<[string, StoredDetails]> {
  const [notes, posting, events, letter, formAnswers] = await Promise.all([
    parts.includes('notes') ? readCollection(collections.notes(applicationId)) : undefined,
    parts.includes('posting') ? readCollection(collections.posting(applicationId)) : undefined,
    parts.includes('events') ? readCollection(collections.events(applicationId)) : undefined,
    parts.includes('letter') ? readCollection(collections.letter(applicationId)) : undefined,
    parts.includes('formAnswers')
      ? readCollection({ ...collections.formAnswers, onlyId: applicationId })
      : undefined,
  ]);
  return [applicationId, { notes, posting, events, letter, formAnswers }];
}

/** Reads from the server the records that an import compares its rows with, by application id. */
export async function readStoredDetails(
  requests: readonly DetailsRequest[],
): Promise<Map<string, StoredDetails>> {
  return new Map(await mapInChunks(requests, MAX_CONCURRENT_REQUESTS, readDetails));
}

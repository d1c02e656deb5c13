// A usage index lets a list tell which CVs use an item, and which are out of date, without reading
// their sections. It has one space-separated token for each use: the hash of the item's id, the
// reference's fingerprints, and `-` with the declined fingerprint if there is one.
import type { CvSection } from '../../types/cv.types';
import { hashText } from '../../utils/hash';
import { memoizeByIdentity } from '../../utils/memoize';
import type { Wording, Wordings } from '../cv/wording';
import { listEvidenceUses } from './evidenceUses';
import {
  FINGERPRINT_LENGTH,
  getReferenceStatus,
  type Reference,
  type ReferenceStatus,
} from './references';

const ID_HASH_LENGTH = 6;
const FINGERPRINT = new RegExp(`.{${FINGERPRINT_LENGTH}}`, 'g');

/** Most urgent first. */
export const STATUS_ORDER: readonly ReferenceStatus[] = ['waiting', 'kept', 'current'];

function hashId(evidenceId: string): string {
  return hashText(evidenceId, ID_HASH_LENGTH);
}

export function buildUsageIndex(sections: readonly CvSection[]): string {
  const tokens = listEvidenceUses(sections).map(({ source, reference }) => {
    const token = hashId(source.evidenceId) + reference.fingerprints.join('');
    return reference.declined ? `${token}-${reference.declined}` : token;
  });
  return [...new Set(tokens)].sort().join(' ');
}

function listTokens(usageIndex: string): string[] {
  return usageIndex.split(' ').filter(Boolean);
}

function parseReference(token: string): Reference {
  const [fingerprints = '', declined] = token.slice(ID_HASH_LENGTH).split('-');
  return { fingerprints: fingerprints.match(FINGERPRINT) ?? [], declined };
}

/** Returns `undefined` if the document does not print the item. */
export function getUsageStatus(usageIndex: string, wording: Wording): ReferenceStatus | undefined {
  const idHash = hashId(wording.evidenceId);
  const statuses = listTokens(usageIndex)
    .filter((token) => token.startsWith(idHash))
    .map((token) => getReferenceStatus(parseReference(token), wording));
  return STATUS_ORDER.find((status) => statuses.includes(status));
}

const indexByIdHash = memoizeByIdentity(
  (wordings: Wordings) => new Map([...wordings].map(([id, wording]) => [hashId(id), wording])),
);

export function hasWaitingUpdates(
  usageIndex: string,
  wordings: Wordings,
  unreadableIds: readonly string[] = [],
): boolean {
  const unreadableHashes = unreadableIds.map(hashId);
  const wordingsByHash = indexByIdHash(wordings);
  return listTokens(usageIndex).some((token) => {
    const idHash = token.slice(0, ID_HASH_LENGTH);
    if (unreadableHashes.includes(idHash)) return false;
    return getReferenceStatus(parseReference(token), wordingsByHash.get(idHash)) === 'waiting';
  });
}

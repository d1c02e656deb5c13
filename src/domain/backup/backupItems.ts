import type { Evidence } from '../../types/evidence.types';
import type { Identified } from '../../types/records.types';
import { countOf, fold, joinDetails } from '../../utils/text';
import { findLookalike, indexRoles } from '../applications/duplicates';
import { formatStatus } from '../applications/statuses';
import { getEvidenceSubtitle, getEvidenceTitle, KIND_LABELS } from '../evidence/describe';
import { isNamedKind } from '../evidence/evidenceForm';
import { collections } from '../records/collections';
import type { AccountRecords, Backup, LostRecords } from './backup';

export const BACKUP_PARTS = {
  profile: 'Profile',
  evidence: 'Evidence',
  cvs: 'CVs',
  applications: 'Applications',
} as const;
export type BackupPart = keyof typeof BACKUP_PARTS;

/** What is `new` or `incomplete` starts ticked. What is `present` is never written over. */
export type Novelty = 'new' | 'incomplete' | 'present' | 'lookalike' | 'replacement';

export interface BackupItem {
  key: string;
  part: BackupPart;
  title: string;
  detail: string;
  novelty: Novelty;
}

export function getItemKey(part: BackupPart, { id }: Identified): string {
  return `${part}/${id}`;
}

export function collectIds(records: readonly Identified[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}

function excludeRecords<Item extends Identified>(
  stored: readonly Item[],
  imported: readonly Item[],
): Item[] {
  const ids = collectIds(imported);
  return stored.filter(({ id }) => !ids.has(id));
}

function getEvidenceKey(item: Evidence): string {
  const isNameOnly = isNamedKind(item.kind);
  return fold(
    [item.kind, getEvidenceTitle(item), isNameOnly || getEvidenceSubtitle(item)].join('\n'),
  );
}

/** For each imported item that the user has since entered again, the id of that second entry. */
export function findDuplicateEvidence(backup: Backup, stored: AccountRecords): Map<string, string> {
  const others = excludeRecords(stored.evidence, backup.evidence);
  const idsByKey = new Map(others.map((item) => [getEvidenceKey(item), item.id]));
  return new Map(
    backup.evidence.flatMap((item): [string, string][] => {
      const originalId = idsByKey.get(getEvidenceKey(item));
      return originalId ? [[item.id, originalId]] : [];
    }),
  );
}

function describeDependents(backup: Backup, { id }: Identified): (string | false)[] {
  const dependents = backup.dependents.get(`${collections.applications.path}/${id}`) ?? [];
  const [noteCount = 0, letterCount = 0, copyCount = 0] = [
    collections.notes,
    collections.letter,
    collections.sent,
  ].map((getCollection) => dependents.filter(({ path }) => path === getCollection(id).path).length);
  return [
    noteCount > 0 && countOf(noteCount, 'note'),
    letterCount > 0 && 'Cover letter',
    copyCount > 0 && countOf(copyCount, 'sent copy', 'sent copies'),
  ];
}

function buildProfileItems({ profile }: Backup, stored: AccountRecords): BackupItem[] {
  if (!profile) return [];
  const noveltyIfStored =
    stored.profile?.updatedAt === profile.updatedAt ? 'present' : 'replacement';
  return [
    {
      key: getItemKey('profile', profile),
      part: 'profile',
      title: profile.name,
      detail: joinDetails(profile.headline, profile.email),
      novelty: stored.profile ? noveltyIfStored : 'new',
    },
  ];
}

/** Returns one preview row for each top-level record of `backup`. */
export function buildBackupItems(
  backup: Backup,
  stored: AccountRecords,
  lostById: ReadonlyMap<string, LostRecords> = new Map(),
): BackupItem[] {
  const storedKeys = new Set(
    (['evidence', 'cvs', 'applications'] as const).flatMap((part) =>
      stored[part].map((record) => getItemKey(part, record)),
    ),
  );
  const classifyRecord = (
    part: BackupPart,
    record: Identified,
    isDuplicate: boolean,
  ): Pick<BackupItem, 'key' | 'part' | 'novelty'> => {
    const key = getItemKey(part, record);
    const noveltyIfAbsent = isDuplicate ? 'lookalike' : 'new';
    return { key, part, novelty: storedKeys.has(key) ? 'present' : noveltyIfAbsent };
  };
  const originalIds = findDuplicateEvidence(backup, stored);
  const otherRoles = indexRoles(excludeRecords(stored.applications, backup.applications));

  return [
    ...buildProfileItems(backup, stored),
    ...backup.evidence.map((item) => ({
      ...classifyRecord('evidence', item, originalIds.has(item.id)),
      title: getEvidenceTitle(item),
      detail: joinDetails(KIND_LABELS[item.kind].one, getEvidenceSubtitle(item)),
    })),
    ...backup.cvs.map((cv) => ({
      ...classifyRecord('cvs', cv, false),
      title: cv.name,
      detail: cv.kind === 'base' ? 'Base CV' : 'Tailored CV',
    })),
    ...backup.applications.map((application): BackupItem => {
      const { id, title, employer, status, outcome } = application;
      const isDuplicate = Boolean(findLookalike(application, otherRoles));
      const item = { ...classifyRecord('applications', application, isDuplicate), title };
      const lost = lostById.get(id);
      if (lost && item.novelty === 'present')
        return {
          ...item,
          novelty: 'incomplete',
          detail: joinDetails(employer, `Brings back ${lost.description}`),
        };
      const dependents = describeDependents(backup, application);
      return {
        ...item,
        detail: joinDetails(employer, formatStatus(status, outcome), ...dependents),
      };
    }),
  ];
}

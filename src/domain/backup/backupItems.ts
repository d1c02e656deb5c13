import type { Evidence } from '../../types/evidence.types';
import type { Identified } from '../../types/records.types';
import { countOf, fold, joinDetails } from '../../utils/text';
import { findLookalike, indexRoles } from '../applications/duplicates';
import { standingLabel } from '../applications/statuses';
import { evidenceSubtitle, evidenceTitle, KIND_LABELS } from '../evidence/describe';
import { isNamedKind } from '../evidence/evidenceForm';
import { collections } from '../records/collections';
import type { AccountRecords, Backup } from './backup';

export const BACKUP_PARTS = {
  profile: 'Profile',
  evidence: 'Evidence',
  cvs: 'CVs',
  applications: 'Applications',
} as const;
export type BackupPart = keyof typeof BACKUP_PARTS;

/** Only what is `new` starts ticked. What is `present` is never written over. */
export type Novelty = 'new' | 'present' | 'lookalike' | 'replacement';

export interface BackupItem {
  key: string;
  part: BackupPart;
  title: string;
  detail: string;
  novelty: Novelty;
}

export function itemKey(part: BackupPart, { id }: Identified): string {
  return `${part}/${id}`;
}

export function idsOf(records: readonly Identified[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}

function besides<Item extends Identified>(held: readonly Item[], brought: readonly Item[]): Item[] {
  const ids = idsOf(brought);
  return held.filter(({ id }) => !ids.has(id));
}

function evidenceKey(item: Evidence): string {
  const isNameOnly = isNamedKind(item.kind);
  return fold([item.kind, evidenceTitle(item), isNameOnly || evidenceSubtitle(item)].join('\n'));
}

/** For each brought item that the user has since entered again, the id of that second entry. */
export function evidenceTwins(backup: Backup, held: AccountRecords): Map<string, string> {
  const others = besides(held.evidence, backup.evidence);
  const idsByKey = new Map(others.map((item) => [evidenceKey(item), item.id]));
  return new Map(
    backup.evidence.flatMap((item): [string, string][] => {
      const twinId = idsByKey.get(evidenceKey(item));
      return twinId ? [[item.id, twinId]] : [];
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

function profileItems({ profile }: Backup, held: AccountRecords): BackupItem[] {
  if (!profile) return [];
  const whenHeld = held.profile?.updatedAt === profile.updatedAt ? 'present' : 'replacement';
  return [
    {
      key: itemKey('profile', profile),
      part: 'profile',
      title: profile.name,
      detail: joinDetails(profile.headline, profile.email),
      novelty: held.profile ? whenHeld : 'new',
    },
  ];
}

/** Returns one preview row for each top-level record of `backup`. */
export function buildBackupItems(backup: Backup, stored: AccountRecords): BackupItem[] {
  const storedKeys = new Set(
    (['evidence', 'cvs', 'applications'] as const).flatMap((part) =>
      stored[part].map((record) => itemKey(part, record)),
    ),
  );
  const classifyRecord = (
    part: BackupPart,
    record: Identified,
    isDuplicate: boolean,
  ): Pick<BackupItem, 'key' | 'part' | 'novelty'> => {
    const key = itemKey(part, record);
    const noveltyIfAbsent = isDuplicate ? 'lookalike' : 'new';
    return { key, part, novelty: storedKeys.has(key) ? 'present' : noveltyIfAbsent };
  };
  const twins = evidenceTwins(backup, stored);
  const otherRoles = indexRoles(besides(stored.applications, backup.applications));

  return [
    ...profileItems(backup, stored),
    ...backup.evidence.map((item) => ({
      ...classifyRecord('evidence', item, twins.has(item.id)),
      title: evidenceTitle(item),
      detail: joinDetails(KIND_LABELS[item.kind].one, evidenceSubtitle(item)),
    })),
    ...backup.cvs.map((cv) => ({
      ...classifyRecord('cvs', cv, false),
      title: cv.name,
      detail: cv.kind === 'base' ? 'Base CV' : 'Tailored CV',
    })),
    ...backup.applications.map((application) => ({
      ...classifyRecord(
        'applications',
        application,
        Boolean(findLookalike(application, otherRoles)),
      ),
      title: application.title,
      detail: joinDetails(
        application.employer,
        standingLabel(application.status, application.outcome),
        ...describeDependents(backup, application),
      ),
    })),
  ];
}

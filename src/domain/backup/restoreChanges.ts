import type { Cv } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Change, Identified } from '../../types/records.types';
import { remapEvidenceIds } from '../cv/remapEvidenceIds';
import { insertRecord, revised, updateRecord } from '../records/changes';
import { MAIN, collections } from '../records/collections';
import type { Backup, AccountRecords } from './backup';
import { evidenceTwins, idsOf, itemKey, type BackupPart } from './backupItems';

function anew<Item>(record: Item): Item & { revision: number } {
  return { ...record, revision: 1 };
}

function byId<Item extends Identified>(records: readonly Item[]): Map<string | undefined, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

function applicationChanges(file: Backup['applications'][number], cvId?: string): Change[] {
  const { id } = file.application;
  return [
    insertRecord(collections.applications, anew({ ...file.application, cvId })),
    ...file.posting.map((posting) =>
      insertRecord(collections.posting(id), anew({ ...posting, id: MAIN })),
    ),
    ...file.letter.map((letter) =>
      insertRecord(collections.letter(id), anew({ ...letter, id: MAIN })),
    ),
    ...file.notes.map((note) => insertRecord(collections.notes(id), anew(note))),
    ...file.events.map((event) => insertRecord(collections.events(id), event)),
    ...file.assessments.map((assessment) => insertRecord(collections.assessments(id), assessment)),
    ...file.sent.map((copy) => insertRecord(collections.sent(id), copy)),
  ];
}

/** A CV and an application are linked again only where both will be there, and both are free. */
function linkedChanges(
  files: Backup['applications'],
  cvs: readonly Cv[],
  held: AccountRecords,
): Change[][] {
  const [unlinkedCvs, freeCvs, freeApplications] = [
    byId(cvs),
    byId(held.cvs.filter((cv) => !cv.applicationId)),
    byId(held.applications.filter((application) => !application.cvId)),
  ];

  const withApplications = files.map((file) => {
    const { id: applicationId, cvId } = file.application;
    const [brought, free] = [unlinkedCvs.get(cvId), freeCvs.get(cvId)];
    const cv = brought
      ? anew({ ...brought, applicationId })
      : free && revised(free, { applicationId });
    if (!cv) return applicationChanges(file);
    unlinkedCvs.delete(cvId);
    freeCvs.delete(cvId);
    return [...applicationChanges(file, cvId), insertRecord(collections.cvs, cv)];
  });

  const alone = [...unlinkedCvs.values()].map((cv) => {
    const application = freeApplications.get(cv.applicationId);
    if (!application)
      return [insertRecord(collections.cvs, anew({ ...cv, applicationId: undefined }))];
    freeApplications.delete(application.id);
    return [
      insertRecord(collections.cvs, anew(cv)),
      updateRecord(collections.applications, application, { cvId: cv.id }),
    ];
  });
  return [...alone, ...withApplications];
}

/**
 * The writes that bring back the ticked items, in groups that must each be saved whole. Records
 * keep their ids, so one that is already there is passed over.
 */
export function restoreChanges(
  backup: Backup,
  held: AccountRecords,
  ticked: ReadonlySet<string>,
): Change[][] {
  const heldIds = {
    evidence: idsOf(held.evidence),
    cvs: idsOf(held.cvs),
    applications: idsOf(held.applications),
  };
  const isWanted = (part: Exclude<BackupPart, 'profile'>, record: Identified): boolean =>
    ticked.has(itemKey(part, record)) && !heldIds[part].has(record.id);

  const evidence = backup.evidence.filter((item) => isWanted('evidence', item));
  const evidenceIds = idsOf([...held.evidence, ...evidence]);
  const twins = evidenceTwins(backup, held);
  const followed = (id: string): string | undefined => (evidenceIds.has(id) ? id : twins.get(id));

  const relinked = (item: Evidence): Evidence =>
    item.kind === 'achievement' && item.experienceId
      ? { ...item, experienceId: followed(item.experienceId) }
      : item;
  const resourced = (cv: Cv): Cv => ({
    ...cv,
    sections: remapEvidenceIds(cv.sections, (id) => followed(id) ?? id),
  });

  const { profile } = backup;
  const revision = (held.profile?.revision ?? 0) + 1;
  return [
    ...(profile && ticked.has(itemKey('profile', profile))
      ? [[insertRecord(collections.profile, { ...profile, id: MAIN, revision })]]
      : []),
    ...evidence.map((item) => [insertRecord(collections.evidence, anew(relinked(item)))]),
    ...linkedChanges(
      backup.applications.filter(({ application }) => isWanted('applications', application)),
      backup.cvs.filter((cv) => isWanted('cvs', cv)).map(resourced),
      held,
    ),
  ];
}

import { buildLinkCvChanges, buildUnlinkCvChanges } from '../../domain/applications/cvLinks';
import { createCvSnapshot } from '../../domain/documents/snapshots';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import { readCollection, readRecord } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { now } from '../../utils/days';
import { useSave, type Saver } from '../useSave';

interface CvLinker extends Pick<Saver, 'saving' | 'blocked'> {
  /** With `isSent`, also keeps a copy of the CV as the one that the employer received. */
  linkCv: (cvId: string, options: { isSent: boolean; onSaved?: () => void }) => void;
  unlinkCv: (cvId: string) => void;
}

async function prepareLinkChanges(
  application: Application,
  cvId: string,
  isSent: boolean,
): Promise<Change[]> {
  const [cv, [profile]] = await Promise.all([
    readRecord(collections.cvs, cvId),
    readCollection(collections.profile),
  ]);
  if (!cv) throw new Error(`No CV has the id ${cvId}.`);
  if (!isSent) return buildLinkCvChanges(application, cv);
  const sentCopy = { id: newId(), exportedAt: now(), snapshot: createCvSnapshot(cv, profile) };
  return buildLinkCvChanges(application, cv, sentCopy);
}

export function useCvLink(application: Application): CvLinker {
  const { save, saving, blocked } = useSave();
  return {
    saving,
    blocked,
    linkCv: (cvId, { isSent, onSaved }) =>
      void save(() => prepareLinkChanges(application, cvId, isSent), {
        onSaved,
        undoMessage: isSent ? 'Recorded as the CV you sent.' : 'CV linked.',
      }),
    unlinkCv: (cvId) =>
      void save(
        async () => buildUnlinkCvChanges(application, await readRecord(collections.cvs, cvId)),
        { undoMessage: 'CV unlinked.' },
      ),
  };
}

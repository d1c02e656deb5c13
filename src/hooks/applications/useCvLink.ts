import { prepareLinkChanges, prepareUnlinkChanges } from '../../sync/applicationChanges';
import type { Application } from '../../types/application.types';
import { useSave, type Saver } from '../useSave';

interface CvLinker extends Pick<Saver, 'saving' | 'blocked'> {
  /** With `isSent`, also keeps a copy of the CV as the one that the employer received. */
  linkCv: (cvId: string, options: { isSent: boolean; onSaved?: () => void }) => void;
  unlinkCv: (cvId: string) => void;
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
      void save(() => prepareUnlinkChanges(application, cvId), { undoMessage: 'CV unlinked.' }),
  };
}

import { DOCUMENT_NOUNS } from '../../domain/sent/describeCopy';
import { buildCopyDeletion, buildMarkSentChanges, wasSent } from '../../domain/sent/markSent';
import { confirm } from '../feedback';
import { goBack } from '../navigation';
import { useSave } from '../useSave';
import type { SentCopyRecords } from './useSentCopy';

interface SentCopyActions {
  /** True while offline or while a write is pending. */
  isBlocked: boolean;
  setSent: (isSent: boolean) => Promise<unknown>;
  deleteCopy: () => Promise<void>;
}

export function useSentCopyActions({ application, copy }: SentCopyRecords): SentCopyActions {
  const { save, blocked } = useSave();

  const deleteCopy = async (): Promise<void> => {
    const noun = DOCUMENT_NOUNS[copy.snapshot.kind];
    const verb = wasSent(application, copy) ? 'sent' : 'exported';
    const isConfirmed = await confirm({
      title: 'Delete this copy?',
      message: `It is your record of the ${noun} that you ${verb}. You can undo this for a few seconds afterwards.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await save(buildCopyDeletion(application, copy), {
      onSaved: () => goBack(`/applications/${application.id}`),
      undoMessage: 'Copy deleted.',
    });
  };

  return {
    isBlocked: blocked,
    setSent: (isSent) => save(buildMarkSentChanges(application, copy, isSent)),
    deleteCopy,
  };
}

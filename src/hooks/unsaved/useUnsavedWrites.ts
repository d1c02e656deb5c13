import { describeWrite, type WriteDescription } from '../../domain/records/describeWrite';
import { useUnsavedStore } from '../../store/unsavedStore';
import { discardWrite, retryWrite } from '../../sync/writes';
import type { ConflictAnswer, UnsavedWrite } from '../../types/writes.types';
import { useApplications } from '../applications/useApplication';
import { confirm } from '../feedback';

export interface UnsavedItem extends UnsavedWrite, WriteDescription {
  retry: (options?: { answer?: ConflictAnswer; isForced?: boolean }) => void;
  discard: () => void;
  confirmAndDiscard: () => Promise<void>;
}

const DISCARD_QUESTION = {
  title: 'Discard this change?',
  message: 'It was never saved, and can’t be brought back.',
  confirmLabel: 'Discard',
  destructive: true,
};

/** What is waiting to be saved, and what was refused, in the order in which it was made. */
export function useUnsavedWrites(): UnsavedItem[] {
  const writes = useUnsavedStore((state) => state.writes);
  const applications = useApplications().value ?? [];
  return writes.map((write) => ({
    ...write,
    ...describeWrite(write, applications),
    retry: (options) => retryWrite(write.id, options),
    discard: () => discardWrite(write.id),
    confirmAndDiscard: async () => {
      if (await confirm(DISCARD_QUESTION)) discardWrite(write.id);
    },
  }));
}

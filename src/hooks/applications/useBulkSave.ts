import type { BulkWrite } from '../../domain/applications/bulkActions';
import { notify } from '../feedback';
import { useSave, type Saver } from '../useSave';

type BuildWrite = () => BulkWrite | Promise<BulkWrite | undefined>;

interface BulkSaver extends Pick<Saver, 'saving' | 'blocked'> {
  saveBulk: (buildWrite: BuildWrite, onSaved: () => void) => void;
}

export function useBulkSave(): BulkSaver {
  const { save, saving, blocked } = useSave();

  const saveBulk = async (buildWrite: BuildWrite, onSaved: () => void): Promise<void> => {
    const write = await buildWrite();
    if (write && (await save(write.batches.flat(), { onSaved }))) {
      notify(write.describeResult(write.batches.length));
    }
  };

  return { saving, blocked, saveBulk: (...parameters) => void saveBulk(...parameters) };
}

import { reloadAppAsync } from 'expo';
import { useUnsavedStore } from '../store/unsavedStore';
import { confirm } from './feedback';

/** Returns undefined if all that is unsaved is stored on the device. */
function describeReloadLoss(): string | undefined {
  const { writes, isStorageFull, isSavingBatches } = useUnsavedStore.getState();
  if (isSavingBatches) return 'Your changes are still being saved. Reloading now stops part-way.';
  if (isStorageFull || writes.some(({ isMemoryOnly }) => isMemoryOnly))
    return 'This device has no room for your unsaved text, so reloading loses it. Save or copy it first.';
  return undefined;
}

/** Reloads the app. It asks first if that would lose anything. */
export async function reloadApp(): Promise<void> {
  const message = describeReloadLoss();
  const isConfirmed =
    message === undefined ||
    (await confirm({
      title: 'Reload before saving?',
      message,
      confirmLabel: 'Reload anyway',
      destructive: true,
    }));
  if (isConfirmed) await reloadAppAsync();
}

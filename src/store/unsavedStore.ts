import { create } from 'zustand';
import type { UnsavedWrite } from '../types/writes.types';

interface UnsavedState {
  writes: UnsavedWrite[];
  /** The last draft did not fit on the device. */
  isStorageFull: boolean;
  /** An import is running, and its later batches are only in memory. */
  isSavingBatches: boolean;
  /** An import was under way when the app last closed. */
  hasUnfinishedImport: boolean;
}

export const useUnsavedStore = create<UnsavedState>(() => ({
  writes: [],
  isStorageFull: false,
  isSavingBatches: false,
  hasUnfinishedImport: false,
}));

import { create } from 'zustand';
import type { CollectionState } from '../types/records.types';

/** By collection key. Only the sync engine writes it. */
export const useRecordsStore = create<Record<string, CollectionState | undefined>>(() => ({}));

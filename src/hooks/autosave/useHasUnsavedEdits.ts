import { useSyncExternalStore } from 'react';
import type { Shelf } from '../../types/records.types';
import { hasUnsavedEdits, subscribeToDrafts } from './autosavers';

export function useHasUnsavedEdits(collection: Shelf, id: string): boolean {
  return useSyncExternalStore(subscribeToDrafts, () => hasUnsavedEdits(collection, id));
}

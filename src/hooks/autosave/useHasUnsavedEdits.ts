import { useSyncExternalStore } from 'react';
import type { CollectionDefinition } from '../../types/records.types';
import { hasUnsavedEdits, subscribeToDrafts } from './autosavers';

export function useHasUnsavedEdits(collection: CollectionDefinition, id: string): boolean {
  return useSyncExternalStore(subscribeToDrafts, () => hasUnsavedEdits(collection, id));
}

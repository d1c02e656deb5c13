import { create } from 'zustand';
import type { Identified } from '../types/records.types';

export interface CollectionState {
  records?: Identified[];
  /** The server has sent these since the listener began, so a record not among them does not exist. */
  live?: boolean;
  /** The mirror has been asked, whether or not it held anything. */
  mirrorRead?: boolean;
  /** How many older records the mirror had no room for. */
  omitted?: number;
  failed?: boolean;
}

export const useRecordsStore = create<Record<string, CollectionState | undefined>>(() => ({}));

export function getCollectionState(key: string): CollectionState {
  return useRecordsStore.getState()[key] ?? {};
}

export function updateCollection(key: string, state: CollectionState): void {
  useRecordsStore.setState({ [key]: { ...getCollectionState(key), ...state } });
}

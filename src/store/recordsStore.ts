import { create } from 'zustand';
import type { Identified } from '../types/records.types';

export interface ShelfState {
  records?: Identified[];
  /** The server has sent these since the listener began, so a record not among them does not exist. */
  live?: boolean;
  /** The mirror has been asked, whether or not it held anything. */
  mirrorRead?: boolean;
  /** How many older records the mirror had no room for. */
  omitted?: number;
  failed?: boolean;
}

export const useRecordsStore = create<Record<string, ShelfState | undefined>>(() => ({}));

export function shelfState(key: string): ShelfState {
  return useRecordsStore.getState()[key] ?? {};
}

export function updateShelf(key: string, state: ShelfState): void {
  useRecordsStore.setState({ [key]: { ...shelfState(key), ...state } });
}

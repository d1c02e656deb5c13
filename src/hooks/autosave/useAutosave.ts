import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import * as v from 'valibot';
import type { Autosaver, AutosaveState } from '../../domain/autosave/autosaver';
import type { Merge } from '../../domain/autosave/merge';
import type { Revised } from '../../types/fields.types';
import type { CollectionDefinition } from '../../types/records.types';
import { useOffline } from '../useOffline';
import { autosaveKey, closeAutosaver, openAutosaver } from './autosavers';

/** What the parts around an editor need, whatever it edits. */
export interface AutosaveControls
  extends
    Omit<AutosaveState<Revised>, 'value'>,
    Pick<Autosaver<Revised>, 'undo' | 'redo' | 'settle' | 'flush'> {
  /** True while offline, when changes are disabled. */
  readOnly: boolean;
  /** The limit that keeps the record from being saved. */
  brokenLimit?: string;
}

export type Autosave<Item extends Revised> = Omit<AutosaveControls, 'flush'> &
  Pick<Autosaver<Item>, 'edit' | 'flush'> & { value: Item };

/** Edits a record that is saved as the user types. Key the component by the record's id. */
export function useAutosave<Item extends Revised>(
  collection: CollectionDefinition<Item>,
  stored: Item,
  merge: Merge<Item>,
): Autosave<Item> {
  const [autosaver] = useState(() => openAutosaver(collection, stored, merge));
  const { subscribe, getState, receive, edit, undo, redo, settle, flush } = autosaver;
  const state = useSyncExternalStore(subscribe, getState);
  const readOnly = useOffline();
  const key = autosaveKey(collection, stored.id);

  useEffect(() => receive(stored), [receive, stored]);

  useEffect(() => {
    if (!readOnly) void flush();
  }, [flush, readOnly]);

  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => void flush());
    return () => {
      leaving.remove();
      void closeAutosaver(key);
    };
  }, [flush, key]);

  const issues =
    state.status === 'invalid' ? v.safeParse(collection.schema, state.value).issues : undefined;
  return { ...state, readOnly, brokenLimit: issues?.[0].message, edit, undo, redo, settle, flush };
}

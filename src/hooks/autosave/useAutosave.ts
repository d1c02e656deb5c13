import { useCallback, useEffect, useMemo, useState } from 'react';
import * as v from 'valibot';
import { useShallow } from 'zustand/react/shallow';
import { EMPTY_HISTORY } from '../../domain/autosave/editHistory';
import { restoreTypedText } from '../../domain/autosave/restoreTypedText';
import { useUnsavedStore } from '../../store/unsavedStore';
import { EditorSession, type EditorSessionState } from '../../sync/editorSession';
import { flushEdits, retryWrite } from '../../sync/writes';
import type { CollectionDefinition, Identified } from '../../types/records.types';
import type { ConflictAnswer, Refusal, UnsavedWrite } from '../../types/writes.types';
import { useOffline } from '../useOffline';

/** What the parts around an editor need, whatever it edits. */
export interface AutosaveControls {
  /** `waiting`: kept until the connection returns. */
  status: 'saved' | 'saving' | 'waiting' | 'refused';
  refusal?: Refusal;
  /** The device had no room for the unsaved edits. */
  isMemoryOnly: boolean;
  /** True while offline, when changes are disabled. */
  readOnly: boolean;
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
  /** Sends the refused edits again. */
  retry: (answer?: ConflictAnswer) => void;
  /** Sends the edits at once. Returns false if they are refused, or are about to be. */
  flush: () => boolean;
}

export interface Autosave<Item extends Identified> extends AutosaveControls {
  value: Item;
  edit: EditorSession<Item>['edit'];
}

function selectEdits(writes: readonly UnsavedWrite[], path: string, id: string): UnsavedWrite[] {
  return writes.filter(
    ({ isEdit, changes: [change] }) => isEdit && change?.path === path && change.id === id,
  );
}

/** Whether the record has edits that are refused, or waiting for the connection. */
export function useHasUnsavedEdits({ path }: CollectionDefinition, id: string): boolean {
  const isOffline = useOffline();
  return useUnsavedStore(({ writes }) =>
    selectEdits(writes, path, id).some(({ refusal }) => isOffline || refusal),
  );
}

/** Edits a record that is saved as the user types. Key the component by the record's id. */
export function useAutosave<Item extends Identified>(
  collection: CollectionDefinition<Item>,
  stored: Item,
): Autosave<Item> {
  const { path } = collection;
  const { id } = stored;
  const [{ typed, history }, setState] = useState<EditorSessionState<Item>>({
    history: EMPTY_HISTORY,
  });
  const [session] = useState(() => new EditorSession(collection, stored, setState));
  const [definition] = useState(collection);
  const value = useMemo(
    () => restoreTypedText(definition, typed, stored),
    [definition, typed, stored],
  );
  const readOnly = useOffline();

  const { hasEdits, refusedId, refusal, isMemoryOnly } = useUnsavedStore(
    useShallow(({ writes }) => {
      const edits = selectEdits(writes, path, id);
      const refused = edits.find((edit) => edit.refusal);
      return {
        hasEdits: edits.length > 0,
        refusedId: refused?.id,
        refusal: refused?.refusal,
        isMemoryOnly: edits.some((edit) => edit.isMemoryOnly),
      };
    }),
  );

  useEffect(() => session.setInitial(stored), [session, stored]);
  useEffect(() => flushEdits, []);

  const flush = useCallback((): boolean => {
    flushEdits();
    const edits = selectEdits(useUnsavedStore.getState().writes, path, id);
    return (
      !edits.some((edit) => edit.refusal) &&
      (edits.length === 0 || v.is(definition.schema, session.getValue()))
    );
  }, [definition, session, path, id]);

  let status: AutosaveControls['status'] = 'saved';
  if (hasEdits) status = readOnly ? 'waiting' : 'saving';
  if (refusal) status = 'refused';

  return {
    value,
    status,
    refusal,
    isMemoryOnly,
    readOnly,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    edit: session.edit,
    undo: session.undo,
    redo: session.redo,
    retry: (answer) => refusedId && retryWrite(refusedId, { answer }),
    flush,
  };
}

import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Change } from '../types/records.types';
import type { MergeConflict, MergeSide } from '../types/writes.types';
import { confirm, notify } from './feedback';
import { useFormDraft, type FieldConflict, type FormDraftOptions } from './useFormDraft';
import { useSave, type Saver } from './useSave';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Drops the draft and calls `close`, after asking if it holds typed text. */
export async function discardAndClose(
  { isEdited, discard }: { isEdited: () => boolean; discard: () => void },
  close: () => void,
): Promise<void> {
  if (isEdited() && !(await confirm(DISCARD_QUESTION))) return;
  discard();
  close();
}

interface Options<Values extends FieldValues, Output> extends FormDraftOptions<Values, Output> {
  toChanges: (output: NoInfer<Output>) => readonly Change[] | Promise<readonly Change[]>;
  onSaved?: (output: NoInfer<Output>) => void;
  /** Shown in the snackbar after a save, with an Undo. */
  undoMessage?: string;
}

/** What the parts around a form need: its Save button, its problem line and its draft notice. */
export interface EditorState extends Omit<Saver, 'save'> {
  submit: () => void;
  /** The form opened with text from an earlier visit. */
  restored: boolean;
  discard: () => void;
  /** Drops what was typed, after asking, and then closes the form. A save under way goes on. */
  cancel: (close: () => void) => void;
  /** Set while the user is asked which version of a field to keep. No `side` postpones the choice. */
  conflictPrompt?: { conflict: MergeConflict; resolveConflict: (side?: MergeSide) => void };
}

export interface Editor<Values extends FieldValues, Output = Values> extends EditorState {
  form: UseFormReturn<Values, unknown, Output>;
}

/** A form that validates, saves through the queue, and loses neither typed text nor others' edits. */
export function useEditor<Values extends FieldValues, Output>({
  toChanges,
  onSaved,
  undoMessage,
  ...options
}: Options<Values, Output>): Editor<Values, Output> {
  const { form, restored, discard, ...draft } = useFormDraft(options);
  const { save, ...saver } = useSave({ inline: true });
  const [fieldConflict, setFieldConflict] = useState<FieldConflict>();

  const saveValid = async (output: Output): Promise<void> => {
    const conflict = draft.findConflict();
    setFieldConflict(conflict);
    if (conflict) return;

    const submitted = structuredClone(form.getValues());
    let wasQueued = false;
    const isAccepted = await save(() => toChanges(output), {
      undoMessage,
      // The queue holds the text now. A draft of it would be offered, and saved, a second time.
      onQueued: () => {
        wasQueued = true;
        draft.removeDraft();
      },
      onSaved: () => {
        if (draft.markSaved(submitted).typedSince)
          notify('Saved, apart from what you typed since.');
        else onSaved?.(output);
      },
    });
    if (wasQueued && !isAccepted) draft.storeDraft();
  };
  const submit = (): void => void form.handleSubmit(saveValid)();

  const cancel = (close: () => void): void => {
    if (saver.saving) close();
    else void discardAndClose({ isEdited: draft.isEdited, discard }, close);
  };

  const conflictPrompt = fieldConflict && {
    conflict: fieldConflict.conflict,
    resolveConflict: (side?: MergeSide) => {
      setFieldConflict(undefined);
      if (side) draft.resolveConflict(fieldConflict.name, side);
      if (side === 'mine') submit();
    },
  };

  return {
    form,
    restored,
    discard,
    ...saver,
    conflictPrompt,
    submit,
    cancel,
  };
}

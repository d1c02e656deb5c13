import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Change } from '../types/records.types';
import { truncateText } from '../utils/text';
import { choose, confirm, notify } from './feedback';
import { useFormDraft, type FormDraftOptions } from './useFormDraft';
import { useSave, type Saver } from './useSave';

const MAX_QUOTE_LENGTH = 400;

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

interface Options<Values extends FieldValues, Output> extends FormDraftOptions<Values, Output> {
  toChanges: (output: NoInfer<Output>) => readonly Change[] | Promise<readonly Change[]>;
  onSaved?: (output: NoInfer<Output>) => void;
}

/** What the parts around a form need: its Save button, its problem line and its draft notice. */
export interface EditorState extends Omit<Saver, 'save'> {
  submit: () => void;
  /** The form opened with text from an earlier visit. */
  restored: boolean;
  discard: () => void;
  /** Drops what was typed, after asking, and then closes the form. */
  cancel: (close: () => void) => void;
}

export interface Editor<Values extends FieldValues, Output = Values> extends EditorState {
  form: UseFormReturn<Values, unknown, Output>;
}

function promptConflictChoice(
  theirs: Record<string, unknown>,
): Promise<'mine' | 'theirs' | undefined> {
  const quotes = Object.values(theirs)
    .filter((value) => typeof value === 'string')
    .map((text) => `“${truncateText(text, MAX_QUOTE_LENGTH)}”`);
  return choose({
    title: 'Changed on another device',
    message: ['While you were editing, the same part was changed elsewhere.', ...quotes].join(
      '\n\n',
    ),
    choices: [
      { answer: 'theirs', label: 'Use the other version' },
      { answer: 'mine', label: 'Keep mine' },
    ],
  });
}

/** A form that validates, saves through the gate, and loses neither typed text nor others' edits. */
export function useEditor<Values extends FieldValues, Output>({
  toChanges,
  onSaved,
  ...options
}: Options<Values, Output>): Editor<Values, Output> {
  const { form, restored, discard, isEdited, clashes, takeStored, markSaved } =
    useFormDraft(options);
  const { save, ...saver } = useSave({ inline: true });

  const saveValid = async (output: Output): Promise<void> => {
    const theirs = clashes();
    const kept = Object.keys(theirs).length > 0 ? await promptConflictChoice(theirs) : 'mine';
    if (kept === 'theirs') takeStored(Object.keys(theirs));
    if (kept !== 'mine') return;

    const submitted = structuredClone(form.getValues());
    let inView = false;
    const saved = await save(
      () => toChanges(output),
      () => (inView = true),
    );
    if (!saved) return;
    if (markSaved(submitted).typedSince) notify('Saved, apart from what you typed since.');
    else if (inView) onSaved?.(output);
  };

  const cancel = async (close: () => void): Promise<void> => {
    if (isEdited() && !(await confirm(DISCARD_QUESTION))) return;
    discard();
    close();
  };

  return {
    form,
    restored,
    discard,
    ...saver,
    cancel: (close) => void cancel(close),
    submit: () => void form.handleSubmit(saveValid)(),
  };
}

import type { FieldValues } from 'react-hook-form';
import { confirm } from '../feedback';
import type { Editor } from '../useEditor';

/** Asks whether to keep a date that is out of order. Resolves true if there is no `conflict`. */
async function confirmEventDate(conflict: string | undefined): Promise<boolean> {
  if (conflict === undefined) return true;
  return confirm({
    title: 'Is this date right?',
    message: conflict,
    confirmLabel: 'Keep the date',
    cancelLabel: 'Change it',
  });
}

/** Returns `editor` with a `submit` that first asks about a date that is out of order. */
export function addDateConfirmation<Values extends FieldValues, Output>(
  editor: Editor<Values, Output>,
  findConflict: (output: Output) => string | undefined,
): Editor<Values, Output> {
  const confirmAndSubmit = editor.form.handleSubmit(async (output) => {
    if (await confirmEventDate(findConflict(output))) editor.submit();
  });
  return { ...editor, submit: () => void confirmAndSubmit() };
}

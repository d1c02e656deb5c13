import type { FieldValues } from 'react-hook-form';
import type { BulkWrite } from '../../domain/applications/bulkActions';
import { discardAndClose, type Editor } from '../useEditor';
import { useFormDraft, type FormDraftOptions } from '../useFormDraft';
import { useBulkSave } from './useBulkSave';

interface Options<Values extends FieldValues, Output> extends FormDraftOptions<Values, Output> {
  buildWrite: (output: NoInfer<Output>) => BulkWrite | Promise<BulkWrite>;
  onSaved: () => void;
}

/** A form whose submission changes several applications. */
export function useBulkEditor<Values extends FieldValues, Output>({
  buildWrite,
  onSaved,
  ...options
}: Options<Values, Output>): Editor<Values, Output> {
  const { form, restored, discard, isEdited } = useFormDraft(options);
  const { saveBulk, ...saveState } = useBulkSave();

  const handleQueued = (): void => {
    discard();
    onSaved();
  };
  const saveValid = (output: Output): void => saveBulk(() => buildWrite(output), handleQueued);

  return {
    ...saveState,
    form,
    restored,
    discard,
    submit: () => void form.handleSubmit(saveValid)(),
    cancel: (close) => void discardAndClose({ isEdited, discard }, close),
  };
}

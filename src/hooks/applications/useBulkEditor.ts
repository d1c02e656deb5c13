import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import type { BulkWrite } from '../../domain/applications/bulkActions';
import { usePreviewForm } from '../importing/usePreviewForm';
import type { Editor } from '../useEditor';
import { useBulkSave } from './useBulkSave';

interface Options<Values, Output> {
  schema: v.GenericSchema<Values, Output>;
  defaultValues: DefaultValues<Values>;
  buildWrite: (output: Output) => BulkWrite | Promise<BulkWrite>;
  onSaved: () => void;
}

/** A form whose submission changes several applications. */
export function useBulkEditor<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  buildWrite,
  onSaved,
}: Options<Values, Output>): Editor<Values, Output> {
  const { saveBulk, ...saveState } = useBulkSave();
  const editor = usePreviewForm(schema, defaultValues, (output) =>
    saveBulk(() => buildWrite(output), onSaved),
  );
  return { ...editor, ...saveState };
}

import type { FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import type { Change } from '../../types/records.types';
import type { Editor } from '../useEditor';

/** The form for a note, contact, interview or follow-up. */
export interface ItemEditor<Schema extends v.GenericSchema<FieldValues, unknown>> {
  editor: Editor<v.InferInput<Schema>, v.InferOutput<Schema>>;
  /** Undefined for an item that is not stored yet. */
  buildDeletion?: () => Change[];
}

import type * as v from 'valibot';
import {
  buildTagWrite,
  createBulkTagSchema,
  type BulkTagSchema,
} from '../../domain/applications/bulkTags';
import type { Application } from '../../types/application.types';
import type { Editor } from '../useEditor';
import { useBulkEditor } from './useBulkEditor';

export function useBulkTagEditor(
  applications: readonly Application[],
  onSaved: () => void,
): Editor<v.InferInput<BulkTagSchema>, v.InferOutput<BulkTagSchema>> {
  return useBulkEditor({
    draftKey: 'bulkTag',
    schema: createBulkTagSchema(applications),
    stored: { addedTags: '', removedTags: [] },
    buildWrite: (edit) => buildTagWrite(applications, edit),
    onSaved,
  });
}

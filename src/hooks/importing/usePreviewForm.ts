import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { confirm } from '../feedback';
import { DISCARD_QUESTION, type Editor } from '../useEditor';

/**
 * A form for `FormDialog` that edits an import preview and writes nothing to the server.
 * With `validateOnMount`, it opens with its errors shown and the first invalid field focused.
 */
export function usePreviewForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (output: Output) => void,
  { validateOnMount = false } = {},
): Editor<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const { handleSubmit } = form;
  const { isDirty } = form.formState;

  useEffect(() => {
    // Unlike `trigger`, a submit also makes each field revalidate as the user types.
    if (validateOnMount) void handleSubmit(() => undefined)();
  }, [handleSubmit, validateOnMount]);

  const confirmAndClose = async (close: () => void): Promise<void> => {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) close();
  };

  return {
    form,
    saving: false,
    blocked: false,
    restored: false,
    discard: () => form.reset(),
    cancel: (close) => void confirmAndClose(close),
    submit: () => void handleSubmit(onSubmit)(),
  };
}

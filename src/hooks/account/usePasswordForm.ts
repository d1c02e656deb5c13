import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type Control, type DefaultValues, type Path } from 'react-hook-form';
import type * as v from 'valibot';
import { toFormError, type Reauthentication } from '../../domain/account/passwordForms';
import { useOffline } from '../useOffline';

interface Options<Values> {
  schema: v.GenericSchema<Values>;
  defaultValues: DefaultValues<Values>;
  /** Disables submission, as being offline does. */
  isBlocked?: boolean;
  /** Called once the values are valid. Resolving to `false` cancels the submission. */
  confirmRequest?: () => Promise<boolean>;
  sendRequest: (values: Values) => Promise<void>;
}

export interface SubmitState {
  submit: () => void;
  isSubmitting: boolean;
  isDisabled: boolean;
  /** A request error that belongs to no field. */
  errorMessage?: string;
}

export interface PasswordForm<Values extends Reauthentication> extends SubmitState {
  control: Control<Values>;
  focusField: (name: Path<Values>) => void;
}

/** A form that asks for the current password. Unlike `useEditor`, it stores no draft. */
export function usePasswordForm<Values extends Reauthentication>({
  schema,
  defaultValues,
  isBlocked = false,
  confirmRequest,
  sendRequest,
}: Options<Values>): PasswordForm<Values> {
  const form = useForm<Values>({ resolver: standardSchemaResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;
  const isDisabled = useOffline() || isBlocked || isSubmitting;

  const submitValues = async (values: Values): Promise<void> => {
    try {
      await sendRequest(values);
    } catch (error) {
      const { field, message } = toFormError(error);
      form.setError(field as Path<Values> | 'root', { message }, { shouldFocus: true });
    }
  };

  const submitForm = async (): Promise<void> => {
    // The keyboard's submit key stays active while the button is disabled.
    if (isDisabled) return;
    const isValid = await form.trigger();
    if (isValid && confirmRequest && !(await confirmRequest())) return;
    await form.handleSubmit(submitValues)();
  };

  return {
    control: form.control,
    focusField: form.setFocus,
    submit: () => void submitForm(),
    isSubmitting,
    isDisabled,
    errorMessage: errors.root?.message,
  };
}

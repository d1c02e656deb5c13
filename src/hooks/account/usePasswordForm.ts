import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type Control, type DefaultValues, type Path } from 'react-hook-form';
import type * as v from 'valibot';
import { toFormError, type Reauthentication } from '../../domain/account/passwordForms';
import { useOffline } from '../useOffline';

interface Options<Values> {
  schema: v.GenericSchema<Values>;
  defaultValues: DefaultValues<Values>;
  /** Disables submission, as being offline does. */
  isBlocked?: boolean;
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
  sendRequest,
}: Options<Values>): PasswordForm<Values> {
  const form = useForm<Values>({ resolver: valibotResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;
  const isDisabled = useOffline() || isBlocked || isSubmitting;

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await sendRequest(values);
    } catch (error) {
      const { field, message } = toFormError(error);
      form.setError(field as Path<Values> | 'root', { message }, { shouldFocus: true });
    }
  });

  return {
    control: form.control,
    focusField: form.setFocus,
    // The keyboard's submit key stays active while the button is disabled.
    submit: () => {
      if (!isDisabled) void submitForm();
    },
    isSubmitting,
    isDisabled,
    errorMessage: errors.root?.message,
  };
}

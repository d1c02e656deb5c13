import * as v from 'valibot';
import { credentialsSchema } from '../../types/credentials.types';
import { codeOf } from '../../utils/errors';

export const MIN_PASSWORD_LENGTH = 8;

export const reauthenticationSchema = v.pick(credentialsSchema, ['password']);
export type Reauthentication = v.InferOutput<typeof reauthenticationSchema>;

export const passwordChangeSchema = v.pipe(
  v.object({
    ...reauthenticationSchema.entries,
    newPassword: v.pipe(
      v.string(),
      v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    ),
    repeatedPassword: v.string(),
  }),
  v.forward(
    v.check(
      ({ password, newPassword }) => newPassword !== password,
      'Choose a password that differs from your current one.',
    ),
    ['newPassword'],
  ),
  v.forward(
    v.check(
      ({ newPassword, repeatedPassword }) => repeatedPassword === newPassword,
      'This does not match the new password.',
    ),
    ['repeatedPassword'],
  ),
);
export type PasswordChange = v.InferOutput<typeof passwordChangeSchema>;

interface FormError {
  /** `root` is react-hook-form's name for an error that belongs to no field. */
  field: 'password' | 'newPassword' | 'root';
  message: string;
}

const WRONG_PASSWORD: FormError = { field: 'password', message: 'That is not your password.' };

const WEAK_PASSWORD: FormError = {
  field: 'newPassword',
  message: 'Choose a stronger password: longer, with capitals, numbers and symbols.',
};

const UNKNOWN_ERROR: FormError = {
  field: 'root',
  message: 'That did not go through. Check your connection, then try again.',
};

const ERRORS_BY_CODE: Record<string, FormError> = {
  'auth/wrong-password': WRONG_PASSWORD,
  // Replaces auth/wrong-password when e-mail enumeration protection is enabled.
  'auth/invalid-credential': WRONG_PASSWORD,
  'auth/weak-password': WEAK_PASSWORD,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/too-many-requests': {
    field: 'root',
    message: 'Too many attempts. Wait a few minutes, then try again.',
  },
};

/** Maps a rejected request of a password form to a field and a user-facing message. */
export function toFormError(error: unknown): FormError {
  return ERRORS_BY_CODE[codeOf(error)] ?? UNKNOWN_ERROR;
}

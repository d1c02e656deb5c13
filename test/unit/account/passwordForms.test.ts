import { AuthErrorCodes } from 'firebase/auth';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { passwordChangeSchema, toFormError } from '@/domain/account/passwordForms';

function parseChange(newPassword: string, repeatedPassword = newPassword) {
  const values = { password: 'old password', newPassword, repeatedPassword };
  const { output, issues = [] } = v.safeParse(passwordChangeSchema, values);
  return { output, invalidFields: issues.map((issue) => v.getDotPath(issue)) };
}

test('a new password of 8 characters is accepted', () => {
  expect(parseChange('12345678').invalidFields).toEqual([]);
});

test('a new password of 7 characters is rejected', () => {
  expect(parseChange('1234567').invalidFields).toEqual(['newPassword']);
});

test('the new password must differ from the current one', () => {
  expect(parseChange('old password').invalidFields).toEqual(['newPassword']);
});

test('the repeated password must match', () => {
  expect(parseChange('new password', 'new passwort').invalidFields).toEqual(['repeatedPassword']);
});

test('spaces around a password are preserved', () => {
  expect(parseChange(' new password ').output).toMatchObject({ newPassword: ' new password ' });
});

test.each([
  [AuthErrorCodes.INVALID_PASSWORD, 'password'],
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS, 'password'],
  [AuthErrorCodes.WEAK_PASSWORD, 'newPassword'],
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER, 'root'],
  [AuthErrorCodes.NETWORK_REQUEST_FAILED, 'root'],
  ['functions/internal', 'root'],
])('%s is reported on the field %s', (code, expectedField) => {
  expect(toFormError({ code }).field).toBe(expectedField);
});

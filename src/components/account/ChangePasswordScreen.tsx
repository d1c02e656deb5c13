import type { ReactElement } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../domain/account/passwordForms';
import { useChangePassword } from '../../hooks/account/useChangePassword';
import { PasswordField } from '../forms/PasswordField';
import { Notice } from '../display/Notice';
import { PasswordFormScreen } from './PasswordFormScreen';

export function ChangePasswordScreen(): ReactElement {
  const form = useChangePassword();
  return (
    <PasswordFormScreen title="Change password" form={form} submitLabel="Save password">
      <PasswordField
        control={form.control}
        name="password"
        label="Current password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('repeatedPassword')}
      />
      <PasswordField
        control={form.control}
        name="repeatedPassword"
        label="Repeat new password"
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Notice>
        You stay signed in here. Your other devices will ask for the new password within an hour.
      </Notice>
    </PasswordFormScreen>
  );
}

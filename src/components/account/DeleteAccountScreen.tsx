import type { ReactElement } from 'react';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useAccount } from '../../hooks/useAccount';
import { PasswordField } from '../forms/PasswordField';
import { Notice } from '../layout/Notice';
import { DownloadsPanel } from './DownloadsPanel';
import { PasswordFormScreen } from './PasswordFormScreen';

export function DeleteAccountScreen(): ReactElement {
  const form = useDeleteAccount();
  const email = useAccount().value?.email;
  return (
    <PasswordFormScreen
      title="Delete account"
      form={form}
      submitLabel="Delete my account"
      destructive
    >
      <Notice tone="warning" title="This cannot be undone">
        Your sign-in, profile, evidence, applications, notes, CVs, letters and sent copies are all
        erased, in the app and on the website. Registration is closed, so you cannot sign up again
        by yourself.
      </Notice>
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`Enter the password for ${email ?? 'this account'}.`}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <DownloadsPanel title="Keep a copy first" />
    </PasswordFormScreen>
  );
}

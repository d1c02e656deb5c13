import type { ReactElement } from 'react';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useDataDownloads } from '../../hooks/backup/useDataDownloads';
import { useAccount } from '../../hooks/useAccount';
import { PasswordField } from '../forms/PasswordField';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { PasswordFormScreen } from './PasswordFormScreen';

export function DeleteAccountScreen(): ReactElement {
  const { download, busy, blocked } = useDataDownloads();
  const isDownloading = busy !== undefined;
  const form = useDeleteAccount({ isBlocked: isDownloading });
  const email = useAccount().value?.email;
  return (
    <PasswordFormScreen
      title="Delete account"
      form={form}
      submitLabel="Delete my account"
      destructive
    >
      <Notice tone="warning" title="This cannot be undone">
        Your sign-in, evidence, applications, notes, CVs and letters are all erased. Registration is
        closed, so you cannot sign up again by yourself.
      </Notice>
      <Button
        mode="outlined"
        icon="tray-arrow-down"
        loading={isDownloading}
        disabled={blocked || form.isSubmitting}
        onPress={() => download('json')}
      >
        {busy?.progress ?? 'Download my data first'}
      </Button>
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`Enter the password for ${email ?? 'this account'}.`}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </PasswordFormScreen>
  );
}

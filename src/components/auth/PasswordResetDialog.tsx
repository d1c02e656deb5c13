import type { ReactElement } from 'react';
import { usePasswordReset } from '../../hooks/auth/usePasswordReset';
import { KEYBOARDS } from '../forms/keyboards';
import { TextField } from '../forms/TextField';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';

interface Props {
  email: string;
  onClose: () => void;
}

export function PasswordResetDialog({ email, onClose }: Props): ReactElement {
  const { form, submit, sentTo, problem } = usePasswordReset(email);
  const sending = form.formState.isSubmitting;
  return (
    <Dialog
      title="Reset your password"
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={onClose}>{sentTo ? 'Close' : 'Cancel'}</Button>
          <Button mode="contained" onPress={submit} loading={sending} disabled={sending}>
            {sentTo ? 'Send again' : 'Send link'}
          </Button>
        </>
      }
    >
      <Muted>We will e-mail you a link for choosing a new password.</Muted>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        {...KEYBOARDS.email}
        autoComplete="email"
        onSubmitEditing={submit}
      />
      {sentTo && (
        <Notice
          tone="success"
          announce
        >{`If ${sentTo} has an account, a link is on its way.`}</Notice>
      )}
      {problem && (
        <Notice tone="error" title={problem.message}>
          {problem.advice}
        </Notice>
      )}
    </Dialog>
  );
}

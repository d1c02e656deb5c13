import { useState, type ReactElement } from 'react';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { KEYBOARDS } from '../forms/keyboards';
import { PasswordField } from '../forms/PasswordField';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { PasswordResetDialog } from './PasswordResetDialog';

export function SignInForm(): ReactElement {
  const { form, submit, prefetchApp, busy, problem } = useSignIn();
  const [resetting, setResetting] = useState(false);
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        {...KEYBOARDS.email}
        autoComplete="username"
        onFocus={prefetchApp}
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onFocus={prefetchApp}
        onSubmitEditing={submit}
      />
      {problem && (
        <Notice tone={problem.tone ?? 'error'} title={problem.message} announce>
          {problem.advice}
        </Notice>
      )}
      <Button mode="contained" onPress={submit} loading={busy} disabled={busy}>
        Sign in
      </Button>
      <Button onPress={() => setResetting(true)}>Forgot your password?</Button>
      {resetting && (
        <PasswordResetDialog email={form.getValues('email')} onClose={() => setResetting(false)} />
      )}
    </>
  );
}

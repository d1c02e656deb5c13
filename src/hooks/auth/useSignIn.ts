import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getSignInProblem, type SignInProblem } from '../../domain/auth/signInProblems';
import { beginSignIn } from '../../services/firebase/identity';
import { prefetchMemberCode } from '../../sync/session';
import { credentialsSchema, type Credentials } from '../../types/credentials.types';
import { useSession } from '../useSession';

interface SignIn {
  form: UseFormReturn<Credentials>;
  submit: () => void;
  /** Call when the user starts on the form. */
  prefetchApp: () => void;
  busy: boolean;
  problem?: SignInProblem;
}

export function useSignIn(): SignIn {
  const session = useSession();
  const [refusal, setRefusal] = useState<SignInProblem>();
  const form = useForm({
    resolver: standardSchemaResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const busy = form.formState.isSubmitting || session.phase === 'verifying';

  const signIn = form.handleSubmit(async ({ email, password }) => {
    setRefusal(undefined);
    // A password manager can fill the form without focusing it.
    prefetchMemberCode();
    await beginSignIn(email, password).catch((error: unknown) =>
      setRefusal(getSignInProblem(error)),
    );
  });

  return {
    form,
    submit: () => void signIn(),
    prefetchApp: prefetchMemberCode,
    busy,
    problem: busy ? undefined : (refusal ?? session.problem),
  };
}

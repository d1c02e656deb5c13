import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { NO_ACCOUNT, getSignInProblem, type SignInProblem } from '../../domain/auth/signInProblems';
import { mailResetLink } from '../../services/firebase/identity';
import { resetRequestSchema } from '../../types/credentials.types';

interface PasswordReset {
  form: UseFormReturn<{ email: string }>;
  submit: () => void;
  sentTo?: string;
  problem?: SignInProblem;
}

export function usePasswordReset(typedEmail: string): PasswordReset {
  const [result, setResult] = useState<Pick<PasswordReset, 'sentTo' | 'problem'>>({});
  const form = useForm({
    resolver: standardSchemaResolver(resetRequestSchema),
    defaultValues: { email: typedEmail },
  });

  const send = form.handleSubmit(async ({ email }) => {
    const problem = await mailResetLink(email).then(() => undefined, getSignInProblem);
    // The answer is the same for an unknown address, as it is under enumeration protection.
    setResult(problem && problem !== NO_ACCOUNT ? { problem } : { sentTo: email });
  });

  return { form, submit: () => void send(), ...result };
}

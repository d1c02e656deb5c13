import { codeOf } from '../../utils/errors';

export interface SignInProblem {
  message: string;
  advice?: string;
  /** Shown as an error unless set. */
  tone?: 'success';
}

export const NO_ACCOUNT: SignInProblem = { message: 'No account found; registration is closed.' };

export const ACCOUNT_DELETED: SignInProblem = {
  message: 'Your account has been deleted.',
  advice: 'The server erases everything that it held. You need do nothing more.',
  tone: 'success',
};

export const NO_CONNECTION: SignInProblem = {
  message: 'No connection.',
  advice: 'Check your network and try again.',
};

const PROBLEMS: Record<string, SignInProblem> = {
  'auth/user-not-found': NO_ACCOUNT,
  // With enumeration protection on, an unknown e-mail and a mistyped password both give this.
  'auth/invalid-credential': {
    ...NO_ACCOUNT,
    advice: 'Already have an account? Check your e-mail and password.',
  },
  'auth/wrong-password': {
    message: 'Wrong e-mail or password.',
    advice: 'Try again, or reset your password.',
  },
  'auth/invalid-email': { message: 'That is not a valid e-mail address.' },
  'auth/network-request-failed': NO_CONNECTION,
  'auth/user-disabled': {
    message: 'This account has been disabled.',
    advice: 'Ask whoever set it up for you.',
  },
  'auth/too-many-requests': {
    message: 'Too many attempts.',
    advice: 'Wait a few minutes, or reset your password.',
  },
};

export function signInProblemOf(error: unknown): SignInProblem {
  return PROBLEMS[codeOf(error)] ?? { message: 'Something went wrong. Please try again.' };
}

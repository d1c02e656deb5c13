import { codeOf } from '../../utils/errors';

export interface SignInProblem {
  message: string;
  advice?: string;
  /** Shown as an error unless set. */
  tone?: 'success' | 'info';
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

const UNSAVED_TEXT_ADVICE =
  'Sign in again. Anything that was not saved yet is kept on this device.';

/** Why a device was signed out without its user asking, by the account's status. */
export const SIGN_OUT_CAUSES = {
  active: {
    message:
      'You were signed out because your password was changed, or your sign-in was ended elsewhere.',
    advice: UNSAVED_TEXT_ADVICE,
    tone: 'info',
  },
  disabled: {
    message: 'This account has been disabled.',
    advice: 'Ask whoever set it up for you.',
  },
  deleted: {
    message: 'You were signed out because this account has been deleted.',
    advice: 'Its data has been erased from this device.',
  },
  otherTab: { message: 'You signed out in another tab.', tone: 'info' },
  unknown: {
    message: 'You were signed out because your password or your account was changed elsewhere.',
    advice: 'Sign in again to carry on.',
    tone: 'info',
  },
} satisfies Record<string, SignInProblem>;

const PROBLEMS: Record<string, SignInProblem> = {
  'auth/user-not-found': NO_ACCOUNT,
  // With enumeration protection on, an unknown e-mail and a mistyped password both give this.
  'auth/invalid-credential': {
    message: 'Check your e-mail and password.',
    advice: `If both are right: ${NO_ACCOUNT.message}`,
  },
  'auth/wrong-password': {
    message: 'Wrong e-mail or password.',
    advice: 'Try again, or reset your password.',
  },
  'auth/invalid-email': { message: 'That is not a valid e-mail address.' },
  'auth/network-request-failed': NO_CONNECTION,
  'auth/user-disabled': SIGN_OUT_CAUSES.disabled,
  'auth/too-many-requests': {
    message: 'Too many attempts.',
    advice: 'Wait a few minutes, or reset your password.',
  },
};

export function getSignInProblem(error: unknown): SignInProblem {
  return PROBLEMS[codeOf(error)] ?? { message: 'Something went wrong. Please try again.' };
}

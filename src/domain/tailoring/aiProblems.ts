import type { AiFailure, AiRefusal } from '../../types/ai.types';
import { formatDay } from '../../utils/days';

export interface AiProblem {
  /** `unreachable`: the server gave no answer, so the app cannot tell how the run ended. */
  reason: AiRefusal['reason'] | AiFailure | 'interrupted' | 'unreachable' | 'notStarted';
  resetDate?: string;
}

const FREE = 'No run was used.';

const EXPLANATIONS: Record<AiProblem['reason'], string> = {
  noAccount: 'No account found; registration is closed.',
  noConsent: `AI help needs your consent, which is off. ${FREE}`,
  notInPlan: 'Your plan does not include this AI feature.',
  quota: 'You have used all your AI runs.',
  lastRunInUse: 'Your last AI run is in use by another request. Wait for that one to finish.',
  alreadyRunning: 'The AI is already working on this. Wait for that run to finish.',
  notStarted: `This run did not start, and you can now try again. ${FREE}`,
  tooManyAttempts: 'Too many AI runs have failed or been cancelled today. Try again tomorrow.',
  tooManyOutages: `The AI service keeps failing. Try again in 15 minutes. ${FREE}`,
  notAvailable: `AI is not available. ${FREE}`,
  missing: `The document or its application has been deleted. ${FREE}`,
  timeout: `The AI did not answer within a minute. ${FREE}`,
  cancelled: `The request was cancelled. ${FREE}`,
  modelError: `The AI service had a problem. ${FREE}`,
  modelBusy: `The AI service is busy, so give it a minute. ${FREE}`,
  modelExhausted: `AI is unavailable until we top up our account with the AI service. ${FREE}`,
  declined: `The AI declined to work on this text. ${FREE}`,
  unusable: `The AI’s answer could not be used. ${FREE}`,
  nothingToSuggest: `The AI had nothing to suggest. ${FREE}`,
  tooLong: `The document, posting and evidence come to more than 400,000 characters, which is too much to send. ${FREE}`,
  serverError: `Something went wrong on our side. ${FREE}`,
  interrupted: `The request did not get through. ${FREE}`,
  unreachable:
    'The server could not be reached. A run is used only if its result arrives, and then it will show here.',
};

export function explainAiProblem({ reason, resetDate }: AiProblem): string {
  const showsReset = resetDate && (reason === 'quota' || reason === 'noConsent');
  return showsReset
    ? `${EXPLANATIONS[reason]} Your runs reset on ${formatDay(resetDate)}.`
    : EXPLANATIONS[reason];
}

/** Whether something went wrong, as opposed to a run that ended as it should without a result. */
export function isAiError({ reason }: AiProblem): boolean {
  return reason !== 'cancelled' && reason !== 'nothingToSuggest' && reason !== 'notStarted';
}

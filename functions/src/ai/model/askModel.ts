import * as v from 'valibot';
import type { Profile } from '@/types/profile.types';
import { rejectAfterTimeout, TimeoutError } from '@/utils/timeout';
import { RunError, type AiModel, type ModelInput } from './aiModel';
import { createPrivacyMask } from './privacyMask';

/** Several times a long CV with 500 evidence items and the longest posting. */
const MAX_INPUT_LENGTH = 400_000;

export type AskModel = <Answer>(question: {
  input: ModelInput;
  answerSchema: v.GenericSchema<unknown, Answer>;
  /** Whose name and contact details to mask. */
  profile: Profile | undefined;
}) => Promise<Answer>;

async function requestAnswer(
  model: AiModel,
  input: ModelInput,
  timeoutMs: number,
): Promise<unknown> {
  try {
    return await rejectAfterTimeout(timeoutMs, (signal) => model.answer(input, signal));
  } catch (error) {
    throw error instanceof TimeoutError ? new RunError('timeout') : error;
  }
}

/** The only way to the model: it bounds size and time, masks private details and checks shape. */
export function createAskModel(model: AiModel, timeoutMs: number): AskModel {
  return async ({ input, answerSchema, profile }) => {
    if (JSON.stringify(input).length > MAX_INPUT_LENGTH) throw new RunError('tooLong');
    const mask = createPrivacyMask(profile);
    const answer = await requestAnswer(model, mask.hide(input), timeoutMs);
    const parsed = v.safeParse(answerSchema, mask.restore(answer));
    if (!parsed.success) throw new RunError('unusable', 'The answer does not match its schema');
    return parsed.output;
  };
}

import * as v from 'valibot';
import type { Profile } from '@/types/profile.types';
import { RunError } from './aiModel';
import type { AiModel, Brief } from './aiModel';
import { createPrivacyMask } from './privacyMask';

/** Several times a long CV with 500 evidence items and the longest posting. */
const MAX_BRIEF_LENGTH = 400_000;

export type AskModel = <Answer>(question: {
  brief: Brief;
  answerSchema: v.GenericSchema<unknown, Answer>;
  /** Whose name and contact details to hold back. */
  profile: Profile | undefined;
}) => Promise<Answer>;

async function answerWithin(waitMs: number, model: AiModel, brief: Brief): Promise<unknown> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), waitMs);
  const overdue = new Promise<never>((_, reject) => {
    deadline.signal.addEventListener('abort', () => reject(new RunError('timeout')));
  });
  try {
    return await Promise.race([model.answer(brief, deadline.signal), overdue]);
  } finally {
    clearTimeout(timer);
  }
}

/** The only way to the model: it bounds size and time, masks private details and checks shape. */
export function askerOf(model: AiModel, waitMs: number): AskModel {
  return async ({ brief, answerSchema, profile }) => {
    if (JSON.stringify(brief).length > MAX_BRIEF_LENGTH) throw new RunError('tooLong');
    const mask = createPrivacyMask(profile);
    const answer = await answerWithin(waitMs, model, mask.hide(brief));
    const checked = v.safeParse(answerSchema, mask.restore(answer));
    if (!checked.success) throw new RunError('unusable', 'The answer has the wrong shape');
    return checked.output;
  };
}

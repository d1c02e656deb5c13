import { isDropped } from '@/domain/tailoring/findings';
import { predictsOutcome } from '@/domain/tailoring/predictions';
import type { LeftOut } from '@/types/tailoring.types';
import { splitSentences } from '@/utils/sentences';
import type { Citation, Guard } from '../guard/createGuard';

const MAX_HINT_LENGTH = 600;

/** A sentence that asks, advises or denies does not claim that the user has what it names. */
const NO_CLAIM =
  /\?|\b(?:if|whether|any|no|not|such as|for example|e\.g|add|consider|requirement|asks)\b/i;

/** Returns the reasons not to show `hint`, if any, and the evidence that it speaks of. */
export function screenHint(
  hint: string,
  requirement: string,
  guard: Guard,
): { reasons: LeftOut['reasons']; citations: Citation[] } {
  if (hint.length > MAX_HINT_LENGTH) return { reasons: ['tooLong'], citations: [] };
  const checkText = guard({ kind: 'application', ownTexts: [requirement] });
  const results = splitSentences(hint).map((sentence) => ({ sentence, ...checkText(sentence) }));
  const citations = results.flatMap((result) => result.citations);
  const findings = results.flatMap((result) =>
    NO_CLAIM.test(result.sentence) ? [] : result.findings,
  );
  const reasons: LeftOut['reasons'] = findings.filter(isDropped).map(({ kind }) => kind);
  // A hint has no card on which to warn of a number.
  if (findings.some(({ kind }) => kind === 'number')) reasons.push('number');
  if (predictsOutcome(hint, [requirement, ...citations.map(({ text }) => text)]))
    reasons.push('prediction');
  return { reasons, citations };
}

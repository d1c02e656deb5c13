import type { Field } from '../fields';
import { toPlainWords } from '../plainWords';
import { readStatusPhrase } from '../statusWords';
import { APPLIED_HEADING, NON_STAGE_WORDS, ROUND_OR_DETAIL } from '../vocabulary/headingWords';

/** Words that turn a stage into a question, as in `Did I get an offer?`. */
const AUXILIARY_WORDS = new Set(
  (
    'a an attended booked called cleared complete completed count date did done for get got had has have ' +
    'i invitation invite invited is job made n number of on passed reached received scheduled stage the to was y yet you ' +
    'am datum erhalten de du le obtenu recu recue fecha recibida'
  ).split(' '),
);

/** For example, `accepted` for `Accepted? (Y/N)`. */
export function getStageWords(heading: string): string {
  return toPlainWords(heading)
    .replace(/ yes no$/, '')
    .split(' ')
    .filter((word) => !AUXILIARY_WORDS.has(word))
    .join(' ');
}

function findStageField(heading: string): Field | undefined {
  const words = getStageWords(heading);
  if (APPLIED_HEADING.test(words)) return 'appliedDate';
  if (NON_STAGE_WORDS.test(words) || ROUND_OR_DETAIL.test(words)) return undefined;
  const { statusFields, isUnderstood } = readStatusPhrase(words);
  const { status, outcome } = (isUnderstood ? statusFields : undefined) ?? {};
  if (outcome === 'rejected') return 'rejectedDate';
  if (outcome || words === 'closed' || words === 'declined') return 'closedDate';
  if (status === 'offer') return 'offerDate';
  return status === 'interviewing' ? 'interviewDate' : undefined;
}

/**
 * Returns the field for a column of ticks or dates whose `heading` reads as a stage or an outcome.
 * `Phone` and `Onsite` count only where `allHeadings` has another round and no `Remote` or `Hybrid`.
 */
export function matchStageHeading(
  heading: string,
  allHeadings: readonly string[],
): Field | undefined {
  if (!ROUND_OR_DETAIL.test(getStageWords(heading))) return findStageField(heading);
  const isRound =
    allHeadings.some((other) => findStageField(other) === 'interviewDate') &&
    !allHeadings.some((other) => /remote|hybrid/i.test(other));
  return isRound ? 'interviewDate' : undefined;
}

import { memoizeByText } from '../../utils/memoize';
import { CACHE_SIZE, toPlainWords } from './plainWords';
import { ANNOUNCEMENT, ASIDE, DUTY_OPENING, SELF_DESCRIPTION } from './vocabulary/asides';
import {
  CANDIDATE_DESCRIPTION,
  DEMAND,
  JOB_DESCRIPTION,
  REQUIREMENT_OPENING,
  REQUIREMENT_WORD,
} from './vocabulary/asking';
import { FACT_LABEL } from './vocabulary/headings';

/**
 * What a sentence sounds like, out of its context. A `demand` says that something is required, a
 * `criterion` opens as listed requirements do, a `wish` describes the hoped-for person, a `hint`
 * only uses the words that requirements use, and a `pitch` is the employer talking of itself.
 */
export type Tone = 'demand' | 'criterion' | 'wish' | 'hint' | 'plain' | 'duty' | 'pitch' | 'aside';

/** An e-mail address, a hashtag, a price, a row of links, or a form's mandatory question. */
const PAGE_TEXT = /\w@\w|^#\w|^\p{Sc}|\|[^|]{1,40}\||\? ?[*✱]$/u;
/** A job board's field that was left empty. */
const EMPTY_FIELD = /: (?:no|none|n\/a|not specified|unspecified)\.?$/i;
const LINK = /https?:?\/\//;
const LABEL = /^[^:]{1,50}: /;

function isFact(sentence: string): boolean {
  const [, label] = /^([^:]{1,30}):/.exec(sentence) ?? [];
  return label !== undefined && toPlainWords(label).replace(FACT_LABEL, '') === '';
}

function classifySentence(sentence: string): Tone {
  const words = toPlainWords(sentence);
  if (isFact(sentence) || PAGE_TEXT.test(sentence) || EMPTY_FIELD.test(sentence)) return 'aside';
  if (REQUIREMENT_OPENING.test(words)) return DEMAND.test(words) ? 'demand' : 'criterion';
  if (ASIDE.test(words) || LINK.test(sentence)) return 'aside';
  if (LABEL.test(sentence) && REQUIREMENT_OPENING.test(toPlainWords(sentence.replace(LABEL, ''))))
    return 'criterion';
  const hasRequirementWord = REQUIREMENT_WORD.test(words);
  const isSelfDescription = SELF_DESCRIPTION.test(words) || ANNOUNCEMENT.test(words);
  if (DEMAND.test(words) && (hasRequirementWord || !isSelfDescription)) return 'demand';
  if (DUTY_OPENING.test(words)) return 'duty';
  if (hasRequirementWord && CANDIDATE_DESCRIPTION.test(words) && !JOB_DESCRIPTION.test(words))
    return 'wish';
  if (isSelfDescription) return 'pitch';
  return hasRequirementWord ? 'hint' : 'plain';
}

/** Cached, because a line is classified as a possible heading before it is classified as an item. */
export const getTone = memoizeByText(classifySentence, CACHE_SIZE);

export function statesRequirement(tone: Tone): boolean {
  return tone === 'demand' || tone === 'criterion';
}

import { plainWords } from './lines';
import { ASIDE, DUTY_OPENING, SELF_DESCRIPTION } from './vocabulary/asides';
import { DEMAND, REQUIREMENT_OPENING, REQUIREMENT_WORD, WISH } from './vocabulary/asking';
import { FACT_LABEL } from './vocabulary/headings';

/**
 * What a sentence sounds like, out of its context. A `demand` states a requirement outright, a
 * `wish` describes the hoped-for person, and a `hint` only uses the words that requirements use.
 */
export type Tone = 'demand' | 'wish' | 'hint' | 'plain' | 'duty' | 'pitch' | 'aside';

function isFact(sentence: string): boolean {
  const [, label] = /^([^:]{1,30}):/.exec(sentence) ?? [];
  return label !== undefined && plainWords(label).replace(FACT_LABEL, '') === '';
}

export function toneOf(sentence: string): Tone {
  const words = plainWords(sentence);
  if (isFact(sentence) || /\w@\w|^#\w|^\p{Sc}/u.test(sentence)) return 'aside';
  if (REQUIREMENT_OPENING.test(words)) return 'demand';
  if (ASIDE.test(words)) return 'aside';
  if (DEMAND.test(words)) return 'demand';
  if (DUTY_OPENING.test(words)) return 'duty';
  const hints = REQUIREMENT_WORD.test(words);
  if (hints && WISH.test(words)) return 'wish';
  if (SELF_DESCRIPTION.test(words)) return 'pitch';
  return hints ? 'hint' : 'plain';
}

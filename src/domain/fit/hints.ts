import type { EvidencePassage } from './evidencePassages';
import type { Word } from './keywords';
import type { Hit, Match } from './matcher';

type EvidenceMatch = Match<EvidencePassage>;

const THIN_BELOW_WORDS = 15;
const MOST_QUOTED = 5;

// Even a quoted word of this kind could make a hint read as a prediction.
const PREDICTIVE = /chance|likel|probab|odds|scor|percent|%/i;

/** `“a”, “b” or “c”`. */
function quoted(words: readonly Word[]): string {
  const texts = words
    .filter(({ text }) => !PREDICTIVE.test(text))
    .slice(0, MOST_QUOTED)
    .map(({ text }) => `“${text}”`);
  const last = texts.pop() ?? '';
  return texts.length > 0 ? `${texts.join(', ')} or ${last}` : last;
}

function isThin({ hits }: EvidenceMatch): boolean {
  let words = 0;
  return hits.every(({ passage }) => {
    words += passage.text.trim().split(/\s+/, THIN_BELOW_WORDS).length;
    return words < THIN_BELOW_WORDS;
  });
}

function isShownInUse(name: Hit<EvidencePassage>, { hits }: EvidenceMatch): boolean {
  return hits.some(
    ({ passage: { item }, keys }) =>
      (item.kind === 'achievement' || item.kind === 'experience') &&
      name.keys.every((key) => keys.includes(key)),
  );
}

function onlyListedAdvice(match: EvidenceMatch): string | undefined {
  const listed = match.hits.find((hit) => hit.isExact && !isShownInUse(hit, match))?.passage;
  if (!listed) return undefined;
  const name = PREDICTIVE.test(listed.text) ? 'This' : listed.text;
  return `${name} is listed as a ${listed.item.kind}; add an achievement that shows it in use.`;
}

function missingWordsAdvice({ missingWords }: EvidenceMatch): string | undefined {
  const words = quoted(missingWords);
  return words ? `Nothing in your evidence mentions ${words}.` : undefined;
}

/** What would help. A covered row with enough behind it needs nothing. */
export function hintFor(match: EvidenceMatch): string | undefined {
  if (match.coverage === 'none') {
    return missingWordsAdvice(match) ?? 'This has no keywords to look for, so judge it yourself.';
  }
  if (match.coverage === 'covered' && !isThin(match)) return undefined;
  const advice =
    onlyListedAdvice(match) ??
    missingWordsAdvice(match) ??
    (match.coverage === 'partial'
      ? 'If this is one of your skills or tools, list it as one.'
      : 'Say what you did, and what came of it.');
  return `More detail may help. ${advice}`;
}

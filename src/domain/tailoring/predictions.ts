import { fold } from '../../utils/text';

/** Predictions, unless they are quoted from a requirement or from the evidence. */
const MEASURES = [
  /[%‰٪]|\bper ?cent|\bprozent|\bpour ?cent|\bpor ?ciento/,
  /\b(?:chance|odds\b|(?:un)?likel|probab|(?:un)?wahrscheinlich|prospects\b|guarantee)/,
  /\b(?:scores?|scored|scoring|ratings?|ranks?|ranked|ranking|shortlist\w*)\b/,
  /\d ?(?:\/|out of|in) ?(?:5|10|100)\b|\b(?:out of|in) (?:five|ten|a hundred)\b/,
];

const TRADE_TERM = /^(?:scor|rating|rank|shortlist|probab|guarantee)/;

const VERDICTS = [
  /\b(?:be|get|gets|getting|being)(?: you)? (?:hired|selected|chosen|rejected|invited|offered)\b/,
  /\b(?:get|land|win|secur|earn)\w* (?:you )?(?:an?|the|this) (?:job|role|position|post|offer|interview)\b/,
  /\b(?:good|great|strong|excellent|perfect|ideal|top|best|better|close|poor|weak|bad|competitive)(?:e?r|e?st)? (?:fit|match|candidate|applicant|contender|shot)\b/,
  /\b(?:over|under|un|well|not|fully|highly)[ -]?qualified\b/,
  /\b(?:employers?|recruiters?|hiring managers?|they) (?:will|would|won['’]t)\b/,
];

function normalizeText(text: string): string {
  return fold(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
}

/** Removes each pair of adjacent words that `sourceText` also has, and each trade term that it uses. */
function removeQuotedWords(text: string, sourceText: string): string {
  const words = text.split(' ');
  const keys = words.map((word) => word.replace(/^[^\p{L}\d]+|[^\p{L}\d%]+$/gu, ''));
  const isQuotedPair = (index: number): boolean => {
    const pair = keys.slice(index, index + 2);
    return pair.length === 2 && sourceText.includes(pair.join(' '));
  };
  const isQuoted = (key: string, index: number): boolean =>
    isQuotedPair(index - 1) ||
    isQuotedPair(index) ||
    (TRADE_TERM.test(key) && sourceText.includes(key));
  return words.filter((_, index) => !isQuoted(keys[index] ?? '', index)).join(' ');
}

/**
 * Whether `text` speaks of chances, scores or what an employer will do. Words that it takes from
 * `sourceTexts`, such as "credit scoring" from a requirement, are not its own.
 */
export function predictsOutcome(text: string, sourceTexts: readonly string[] = []): boolean {
  const wholeText = normalizeText(text);
  const ownText = removeQuotedWords(wholeText, normalizeText(sourceTexts.join(' | ')));
  return (
    MEASURES.some((pattern) => pattern.test(ownText)) ||
    VERDICTS.some((pattern) => pattern.test(wholeText))
  );
}

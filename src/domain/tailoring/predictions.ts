import { fold } from '../../utils/text';

// Wide on purpose: a hint that is wrongly caught only gives way to the keyword rule's own.
const PREDICTIONS = [
  /[%‰٪]|\bper ?cent|\bprozent|\bpour ?cent|\bpor ?ciento/,
  /\b(?:chance|odds\b|(?:un)?likel|probab|(?:un)?wahrscheinlich|prospects\b|guarantee)/,
  /\b(?:scores?|scored|scoring|ratings?|ranks?|ranked|ranking|shortlist\w*)\b/,
  /\d ?(?:\/|out of|in) ?(?:5|10|100)\b|\b(?:out of|in) (?:five|ten|a hundred)\b/,
  /\b(?:be|get|gets|getting|being)(?: you)? (?:hired|selected|chosen|rejected|invited|offered)\b/,
  /\b(?:get|land|win|secur|earn)\w* (?:you )?(?:an?|the|this) (?:job|role|position|post|offer|interview)\b/,
  /\b(?:good|great|strong|excellent|perfect|ideal|top|best|better|close|poor|weak|bad|competitive)(?:e?r|e?st)? (?:fit|match|candidate|applicant|contender|shot)\b/,
  /\b(?:over|under|un|well|not|fully|highly)[ -]?qualified\b/,
  /\b(?:employers?|recruiters?|hiring managers?|they) (?:will|would|won['’]t)\b/,
];

/** Whether the text speaks of chances, scores or what an employer will do. */
export function predictsOutcome(text: string): boolean {
  const plain = fold(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
  return PREDICTIONS.some((pattern) => pattern.test(plain));
}

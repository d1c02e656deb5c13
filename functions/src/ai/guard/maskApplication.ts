import { hasApplicationCue, isHistoryMention } from '@/domain/letter/applicationCues';
import { escapePattern } from '@/utils/text';

/**
 * Which mentions are blanked. `cued`: only those after words such as "apply". `discussed`: also
 * those that speak about the employer. `all`: every one that is not plainly the writer's history.
 */
type MaskedMentions = 'cued' | 'discussed' | 'all';

const WORKPLACE_PREPOSITION = /\b(?:at|for|with|bei|chez|en|presso|bij|n[ao]) $/i;

/** Prose also calls "Fabrikam Energy" just "Fabrikam". */
function createEmployerPattern(employer: string): RegExp {
  const [firstWord] = /^\p{Lu}\p{L}{3,}(?= )/u.exec(employer) ?? [];
  const shortForm = firstWord ? String.raw`|${firstWord}(?!\p{L}| \p{Lu})` : '';
  return new RegExp(`(?:${escapePattern(employer)}${shortForm})(?:['’]s)?`, 'gu');
}

/**
 * Blanks the advertised `title` and `employer` wherever `sentence` names them as what is applied for.
 * Any other mention stays, for the guard to compare with the evidence. Offsets do not change.
 */
export function maskApplication(
  sentence: string,
  { title, employer }: { title: string; employer: string },
  masked: MaskedMentions,
): string {
  const isAppliedFor = (name: string, offset: number): boolean => {
    const leadIn = sentence.slice(0, offset);
    if (isHistoryMention(leadIn, sentence.slice(offset + name.length))) return false;
    if (masked === 'cued') return hasApplicationCue(leadIn);
    const couldBeHistory = name === title || WORKPLACE_PREPOSITION.test(leadIn);
    return masked === 'all' || !couldBeHistory || hasApplicationCue(sentence);
  };
  return [title, createEmployerPattern(employer)].reduce<string>(
    (text, name) =>
      text.replaceAll(name, (match, offset: number) =>
        isAppliedFor(match, offset) ? ' '.repeat(match.length) : match,
      ),
    sentence,
  );
}

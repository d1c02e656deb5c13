import { hasApplicationCue, isHistoryLeadIn } from '@/domain/letter/applicationCues';

/**
 * Blanks the advertised `title` and `employer` wherever `sentence` names them as what is applied for.
 * Some texts may also speak about the employer. Any other mention stays, for the guard to compare with
 * the evidence. Offsets do not change.
 */
export function maskApplication(
  sentence: string,
  { title, employer }: { title: string; employer: string },
  mayDiscussEmployer: boolean,
): string {
  const isAppliedFor = (name: string, offset: number): boolean => {
    const leadIn = sentence.slice(0, offset);
    if (isHistoryLeadIn(leadIn)) return false;
    if (!mayDiscussEmployer) return hasApplicationCue(leadIn);
    const couldBeHistory = name === title || /\b(?:at|for|with|bei|chez|en|presso|bij|n[ao]) $/i.test(leadIn);
    return !couldBeHistory || hasApplicationCue(sentence);
  };
  return [title, employer].reduce(
    (text, name) =>
      text.replaceAll(name, (match, offset: number) =>
        isAppliedFor(name, offset) ? ' '.repeat(match.length) : match,
      ),
    sentence,
  );
}

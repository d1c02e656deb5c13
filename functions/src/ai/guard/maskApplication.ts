import { fold } from '@/utils/text';

const APPLICATION_CUE =
  /\b(?:apply\b|applying (?:for|to)|my application|interest|would|hope|look forward|keen|eager|seeking|relevant to|join\b|opportunity|vacancy|advertis|your?\b|bewerb|mochte|wurde|ihr|candidature|postul|souhaite|rejoindre|votre|vous\b|candidatura|solicit|gustaria|incorporarme|vacante)/;

/** Ends the text before a name that is presented as the writer's past or present. */
const HISTORY_LEAD_IN =
  /\b(?:worked|work (?:at|for|as)|was|been|joined|while at|during|former(?:ly)?|previously|currently|my (?:time|years|role|job|experience|work)|i am an?|i'm an?|^as an?|^at|war|arbeitete?|derzeit|travaille|etais|trabaj[eo]|fui)\b(?: [\w'-]+){0,5} $/;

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
    const leadIn = fold(sentence.slice(0, offset));
    if (HISTORY_LEAD_IN.test(leadIn)) return false;
    if (!mayDiscussEmployer) return APPLICATION_CUE.test(leadIn);
    const couldBeHistory = name === title || /\b(?:at|for|with|bei|chez|en) $/.test(leadIn);
    return !couldBeHistory || APPLICATION_CUE.test(fold(sentence));
  };
  return [title, employer].reduce(
    (text, name) =>
      text.replaceAll(name, (match, offset: number) =>
        isAppliedFor(name, offset) ? ' '.repeat(match.length) : match,
      ),
    sentence,
  );
}

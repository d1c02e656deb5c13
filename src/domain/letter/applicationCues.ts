// Tells a mention of what is applied for from a mention of the writer's own career.
import { fold } from '../../utils/text';

const APPLICATION_CUE =
  /\b(?:apply\b|applying (?:for|to)|my application|interest|would|hope|look forward|keen|eager|seeking|relevant to|join\b|opportunity|vacancy|advertis|your?\b|want to|bewerb|mochte|wurde|ihr|candidature|postul|souhaite|rejoindre|votre|vous\b|candidatura|solicit|gustaria|incorporarme|vacante|candidar|vorrei|vostr|sollicit|graag|uw\b|vacature|gostaria|vaga\b)/;

const HISTORY_LEAD_IN =
  /\b(?:worked|(?<!to )work (?:at|for|as)|was|been|joined|while at|during|former(?:ly)?|previously|currently|my (?:current )?(?:time|years|role|job|experience|work)|i am an?|i'm an?|^as an?|^at|war|arbeitete?|derzeit|travaille|etais|trabaj[eo]|fui|lavor(?:o|ato|avo)|werkte?|gewerkt|trabalh(?:o|ei))\b(?: [\w'-]+){0,5} $/;

export function hasApplicationCue(text: string): boolean {
  return APPLICATION_CUE.test(fold(text));
}

/** Whether a name that follows `leadIn` is presented as the writer's past or present. */
export function isHistoryLeadIn(leadIn: string): boolean {
  return HISTORY_LEAD_IN.test(fold(leadIn));
}

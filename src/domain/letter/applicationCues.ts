// Tells a mention of what is applied for from a mention of the writer's own career.
import { fold } from '../../utils/text';

const APPLICATION_CUE =
  /\b(?:apply\b|applying (?:for|to)|my application|interest|excited|would|hope|look forward|keen|eager|seek(?:s|ing)|looking for|relevant to|(?:candidate|fit) for|join\b|opportunity|vacancy|advertis|your?\b|(?:want|aiming|looking|hoping|ready|placed|suited|positioned|ambitious) to\b|next step|bewerb|mochte|strebe|wurde|ihr|candidature|postul|souhaite|prete? a\b|rejoindre|votre|vous\b|candidatura|solicit|gustaria|busco|deseo|incorporarme|vacante|candidar|vorrei|vostr|sollicit|graag|uw\b|vacature|gostaria|vaga\b)/;

/** The first group of each holds the words between the marker and the name. */
const HISTORY_LEAD_INS = [
  /\b(?:worked|(?<!to )work (?:at|for|as)|was(?! (?:ich|excited|delighted|pleased)\b)|been|joined|while at|during|former(?:ly)?|previously|currently|my (?:current )?(?:time|years|role|job|experience|work)|i am an?|i'm an?|^as an?|^at|war|arbeitete?|derzeit|travaille|etais|trabaj[eo]|fui|lavor(?:o|ato|avo)|werkte?|gewerkt|trabalh(?:o|ei))\b((?: [\w'-]+){0,5}) $/,
  /\bi (?:have )?(?:also )?(?!(?:admired|applied|followed|learned|need|noticed|wanted)\b)(?:\w+ed|built|cut|grew|led|made|ran|sold|spent|taught|won|wrote)\b((?:(?! i )[^;:])*)$/,
];

/** Ends the past that a marker began, as in "my experience would help". */
const FUTURE_MARKER = /\b(?:would|could|will|hope|want|apply|applying|bring|keen|eager)\b/;
const STARTS_WITH_FUTURE = /^,? i(?:['’]d| would| could| will| hope| want)\b/;

export function hasApplicationCue(text: string): boolean {
  return APPLICATION_CUE.test(fold(text));
}

/** Whether the name between `leadIn` and `followingText` is given as the writer's past or present. */
export function isHistoryMention(leadIn: string, followingText: string): boolean {
  if (leadIn === 'At ' && STARTS_WITH_FUTURE.test(fold(followingText))) return false;
  return HISTORY_LEAD_INS.some((pattern) => {
    const wordsBetween = pattern.exec(fold(leadIn))?.[1];
    return wordsBetween !== undefined && !FUTURE_MARKER.test(wordsBetween);
  });
}

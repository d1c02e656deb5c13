import { isJobTitle } from '../../importing/career/cv/vocabulary';
import { getComparisonKey, matchCues, rankCandidates, SCORES, type Candidate } from '../candidates';
import { GENDER_MARKER } from './phrases';

const WORD = String.raw`(?:[JS]r\.|\.?\p{Lu}[\p{L}\d+#/*:·’'-]{0,40})`;
const TITLE = String.raw`(${WORD}(?: (?:(?:of|and|&|/|de|\d) )?${WORD}){0,6}(?: de \p{Ll}{4,20})?(?: \([mwfhdxMWFHDX/ ]{3,9}\))?)`;
const LOWERCASE_TITLE = String.raw`((?:[\p{Ll}-]{2,20} ){1,2}\p{Ll}{3,20})(?= (?:to|who|with|for|at|in)\b|[.,])`;
/** `experienced and motivated`, `full-time, permanent`. */
const ADJECTIVES = String.raw`(?:(?!(?:to|who|with|for|in|at|of|our|the|as)\b)[\p{Ll}\d][\p{L}\d./-]{0,20},? ){0,6}`;
const SEEKING = String.raw`(?:[Ll]ooking for|[Ss]eek(?:ing|s)?|[Hh]iring(?! Manager)(?: for)?|[Rr]ecruit(?:ing)?(?: for)?|search(?:ing)? (?:for|of)|(?:lookout|hunt|invited|advertise) for|need of|to (?:hire|appoint|employ|add)|(?:opportunity|opening|vacancy|role|position|arisen|available) for|suchen(?: wir)?|sucht|recherch(?:ons|e)|recrut(?:ons|e)|[Bb]usca(?:mos|ndo)?)`;

const TITLE_CUES = (
  [
    [String.raw`\b${SEEKING} ${ADJECTIVES}${TITLE}`, SCORES.likely + 1],
    [
      String.raw`\b(?:[Pp]osition|post|role|poste|puesto) (?:of|as|de):?\s(?:an? |the )?${TITLE}`,
      SCORES.likely,
    ],
    [
      String.raw`\b(?:As(?: an?| the| our)?|Als|En tant que|Como) ${ADJECTIVES}${TITLE}`,
      SCORES.likely,
    ],
    [
      String.raw`\b[Jj]oin [^.\n]{0,50}?\bas (?:an? |the |our )?${ADJECTIVES}${TITLE}`,
      SCORES.likely,
    ],
    [
      String.raw`\bThe ${TITLE}(?: \([\w, ]{1,20}\))? (?:will|is|role|position|\p{Ll}{3,12}s)\b`,
      SCORES.likely,
    ],
    [String.raw`^(\p{Lu}[\p{L} -]{2,40}?) (?:wanted|needed|required|gesucht)\b`, SCORES.likely],
    [String.raw`\b(?:an?|our new) ${ADJECTIVES}${TITLE} to join\b`, SCORES.likely],
    [
      String.raw`\b(?:[Tt]h(?:is|e)|an?) ${TITLE} (?:role|position|post|job|opportunity)\b`,
      SCORES.possible,
    ],
    [String.raw`${TITLE}(?<=\))`, SCORES.likely],
    [String.raw`, the ${TITLE} (?:will|is responsible|\p{Ll}{3,12}s)\b`, SCORES.likely],
    [String.raw`\bAre you (?:an?|our) ${ADJECTIVES}${TITLE}`, SCORES.possible],
    [String.raw`\bas an? ${TITLE}`, SCORES.weak],
    [String.raw`\b${SEEKING} (?:an?|one) ${LOWERCASE_TITLE}`, SCORES.likely - 1],
  ] as const
).map(([source, score]): [RegExp, number] => [new RegExp(source, 'gu'), score]);

const LEADING_ADJECTIVES =
  /^(?:(?:an?|experienced|qualified|enthusiastic|motivated|talented|skilled|highly|passionate|dedicated|friendly|reliable|permanent|(?:full|part)[ -]time|and) )+/i;

const INCOMPLETE_TITLE =
  /^(?:senior |new |team )?(?:manager|head|lead|leader|director|associate|member|employee|partner|expert|specialist|staff)s?$/i;

/** `We are hiring Night Bakers` advertises the job of Night Baker. */
function singularizeTitle(text: string): string {
  const singular = text.replace(/s$/i, '');
  return isJobTitle(singular.split(' ').at(-1) ?? '') ? singular : text;
}

/** Finds job titles in sentences such as `We are looking for a Night Baker`. */
export function findTitleMentions(prose: string): Candidate[] {
  return matchCues(prose, TITLE_CUES)
    .map(({ text, score }) => ({
      text: singularizeTitle(text.replace(LEADING_ADJECTIVES, '').replace(/[:*’' .-]+$/, '')),
      score,
    }))
    .filter(({ text }) => isJobTitle(text) || GENDER_MARKER.test(text))
    .filter(({ text }) => !INCOMPLETE_TITLE.test(text));
}

const MAX_REPEAT_BONUS = 2;

/** Ranks job titles by their cues, and by how often `text` repeats them. */
export function rankTitles(candidates: readonly Candidate[], text: string): Candidate[] {
  const getTitleKey = (title: string): string =>
    getComparisonKey(title.replace(GENDER_MARKER, '')).replace(/s$/, '');
  const supported = rankCandidates(candidates, getTitleKey).map(({ text: title, score }) => {
    const repeatCount =
      isJobTitle(title) && title.includes(' ')
        ? text.toLowerCase().split(title.toLowerCase()).length - 2
        : 0;
    return { text: title, score: score + Math.min(Math.max(repeatCount, 0), MAX_REPEAT_BONUS) };
  });
  return rankCandidates(supported, getTitleKey);
}

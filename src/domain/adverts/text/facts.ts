// The location, pay, deadline and link that an advert's text states.
import { daysBetween, isDay } from '@/utils/days';
import { isWebLink } from '@/utils/links';
import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { isPlace } from '../../importing/career/cv/places';
import { parseWrittenDate } from '../../importing/tracker/writtenDate';
import { CACHE_SIZE, countWords, matchCues, SCORES, type Candidate } from '../candidates';
import { findLabelledValues } from './labels';

const MAX_VALUE_WORD_COUNT = 16;

const SENTENCE_WORD =
  /\b(?:we|you|your|our|are|is|will|has|have|this|who|what|why|how|please|wir|sie|du|dich|ist|sind|unser\w*|ihre?|deine?|nous|vous|notre|votre|est|sera|somos|eres|te|como|buscamos|estamos|nuestr[oa]s?)\b/;

function isSentence(text: string): boolean {
  return /[a-z]{2}[.?]$/.test(text) || SENTENCE_WORD.test(fold(text));
}

const PLACE = String.raw`(\p{Lu}[\p{L}-]+(?: \p{Lu}[\p{L}-]+){0,2}(?:, \p{Lu}[\p{L}-]+(?: \p{Lu}\p{L}+)?)?)`;
/** Every cue has this, which is much cheaper to compile and to search for. */
const LOCATION_PHRASE = /(?:based|located|office|team|site) in /;
const LOCATION_CUES: [RegExp, number][] = [
  [
    new RegExp(
      String.raw`\b(?:role|position|post|job|[Yy]ou)(?: is| will be|['’]ll be) (?:based|located) in ${PLACE}`,
      'gu',
    ),
    SCORES.likely,
  ],
  [new RegExp(String.raw`\b(?:based|located|office|team|site) in ${PLACE}`, 'gu'), SCORES.weak],
];

/** Values of a `Location:` label that do not say where the job is. */
const NON_PLACE =
  /^(?:in[ -]person|on the road|on[ -]?site|hybrid|(?:one|multiple|various)(?: locations?)?|n\/a|tb[acd]|vor ort|en presentiel|deplacements frequents|empleo presencial)$/;

export function findLocations(lines: readonly string[]): Candidate[] {
  const labelled = findLabelledValues(lines, 'location')
    .map((value) => value.replace(/(?<=\p{Ll}{3})\.(?: .*)?$/u, ''))
    .filter((value) => countWords(value) <= MAX_VALUE_WORD_COUNT && !isSentence(value))
    .filter((value) => !NON_PLACE.test(fold(value)));
  return [
    ...labelled.slice(0, 1).map((text) => ({ text, score: SCORES.labelled })),
    ...lines
      .filter((line) => LOCATION_PHRASE.test(line))
      .flatMap((line) => matchCues(line, LOCATION_CUES))
      .filter(({ text }) => isPlace(text)),
  ];
}

const MONEY = /[$£¥₠-₿]|USD|GBP|EUR|CHF|CAD|AUD|[Ee]uros?\b/;
const CURRENCY = String.raw`(?:[A-Z]{1,2}\$|${MONEY.source})`;
const NUMBER = String.raw`\d{1,6}(?:[,. ]\d{3}){0,2}(?:[.,](?:\d\d?|-))?(?: ?[kK]\b)?`;
const AMOUNT = String.raw`(?:${CURRENCY} ?${NUMBER}|${NUMBER} ?${CURRENCY})(?![\d,.]*(?:[mMbB]n?\b| ?(?:million|billion|Mio|Mrd)))`;
const DASH = String.raw`(?: ?[–—-] ?| (?:to|and|bis|à|a) )`;
const RANGE = String.raw`(?:${AMOUNT}${DASH}(?:${AMOUNT}|${NUMBER})|${NUMBER}${DASH}${AMOUNT})(?: ${CURRENCY})?`;
const PERIOD = String.raw`(?: (?:gross|brutto|bruts?|brutos))?(?:(?: ?/ ?| (?:per|an?|pro|par|al|por) )(?:annum|year|yr|hour|hr|h|month|day|week|Jahr|Monat|Stunde|an|mois|heure|año|mes|hora)\b| (?:p\.a\.|pa\b|annually|yearly|hourly|monthly|monatlich|jährlich|anuales|mensuales))`;
const PAY_WORD = String.raw`(?:\b(?:[Ss]alary|[Pp]ay(?:ing|s)?|[Cc]ompensation|[Ww]age|[Ss]alaire|[Ss]alario|[Ss]ueldo)\b|[Gg]ehalt|[Rr]émunération)`;
const PAY = new RegExp(String.raw`(?<![\d,.])(?:(${RANGE})|${AMOUNT})(${PERIOD})?`, 'g');
const BOUND = /(?:[Uu]p to|[Ff]rom) $/;
const NEAR_PAY_WORD = new RegExp(`${PAY_WORD}[^$£€]{0,90}$`);
const ADJACENT_PAY_WORD = new RegExp(`${PAY_WORD}(?: of| is)? (?:up to |from )?$`);
const AMOUNT_CONTINUATION = new RegExp(String.raw`^(?:${DASH}|[,.]?\d)`);
const BENEFIT = /^[^.]{0,25}(?:[Bb]onus|budget|allowance|stipend)/;
const PAY_CONTEXT_LENGTH = 110;

/** Returns a candidate for each cue that a match of `PAY` in `line` is the job's pay. */
function listPayCandidates(line: string, match: RegExpExecArray): Candidate[] {
  const [text, range, period] = match;
  const end = match.index + text.length;
  const before = line.slice(Math.max(match.index - PAY_CONTEXT_LENGTH, 0), match.index);
  const after = line.slice(end, end + PAY_CONTEXT_LENGTH);
  const bound = BOUND.exec(before)?.[0] ?? '';
  if (!range && !period) {
    const isPay = ADJACENT_PAY_WORD.test(before) && !AMOUNT_CONTINUATION.test(after);
    return isPay ? [{ text: bound + text, score: SCORES.likely }] : [];
  }
  const candidates: Candidate[] = [{ text, score: SCORES.weak }];
  if (NEAR_PAY_WORD.test(before))
    candidates.push({ text: range ? text : bound + text, score: SCORES.strong });
  if (BENEFIT.test(after)) return candidates;
  if (before === bound) candidates.push({ text: bound + text, score: SCORES.likely });
  if (range && period) candidates.push({ text, score: SCORES.likely });
  return candidates;
}

const findLineSalaries = memoizeByText(
  (line) => [...line.matchAll(PAY)].flatMap((match) => listPayCandidates(line, match)),
  CACHE_SIZE,
);

const UNSTATED_PAY =
  /\b(?:competiti[vf]|negotiable|doe\b|depend|commensurate|unpaid|vereinbarung|tarif|selon|negoci|convenir|segun)/;

export function findSalaries(lines: readonly string[]): Candidate[] {
  const labelled = findLabelledValues(lines, 'salaryNote').filter(
    (value) =>
      countWords(value) <= MAX_VALUE_WORD_COUNT &&
      (/\d/.test(value) || UNSTATED_PAY.test(fold(value))) &&
      !isSentence(value.replace(/\.$/, '')),
  );
  return [
    ...labelled.slice(0, 1).map((text) => ({ text, score: SCORES.labelled })),
    ...lines.filter((line) => MONEY.test(line)).flatMap(findLineSalaries),
  ];
}

const DEADLINE_PHRASE =
  /\b(?:closing date|deadline|(?:applications?|advert|vacancy|posting) (?:will )?close[sd]?|closes|apply (?:by|before)|applications? [a-z ]{0,30}(?:by|until|no later than)|bewerbungs(?:frist|schluss)|bewerb\p{L}+ [\p{L} ]{0,30}bis|date limite|(?:candidatures?|postulez) [\p{L} ]{0,20}(?:avant le|jusqu['’]au)|fecha límite|(?:solicitudes|candidaturas) hasta)(?!\p{L})(.{4,60})/giu;
/** A date without a year means its next occurrence, if that is at most this far ahead. */
const MAX_DAYS_WITHOUT_YEAR = 183;

/** Returns every day that `text` can mean: two if day and month can be read in either order. */
function parseDeadline(text: string, isDayFirst: boolean, today: string): string[] {
  // What follows the year is about another date, such as that of the interview.
  const firstDate = text.replace(/(?<=\d.{0,20}\D20\d\d)\b(?![-/]\d).*/, '');
  const date = /^\d+$/.test(text) ? undefined : parseWrittenDate(firstDate);
  if (!date) return [];
  const usesDots = /\d\.\d\d?\./.test(text);
  const monthDays =
    (isDayFirst || usesDots) && date.dayFirst ? [date.dayFirst] : [date.dayFirst, date.monthFirst];
  return [...new Set(monthDays)].flatMap((monthDay = '') => {
    const nextYear = parseInt(today) + Number(monthDay < today.slice(5));
    const day = `${date.year ?? nextYear}-${monthDay}`;
    return isDay(day) && (date.year || daysBetween(today, day) <= MAX_DAYS_WITHOUT_YEAR) ? day : [];
  });
}

export function findDeadlines(lines: readonly string[], today: string): Candidate[] {
  const datedText = lines.filter((line) => /\d/.test(line)).join('\n');
  // The countries that use these currencies write the day first.
  const isDayFirst = lines.some((line) => line.includes('£') || line.includes('€'));
  const phrases = [
    ...findLabelledValues(lines, 'deadline'),
    ...[...datedText.matchAll(DEADLINE_PHRASE)].map(
      ([, rest = '']) => rest.split(/\. \p{Lu}\p{Ll}+ \p{L}/u)[0] ?? '',
    ),
  ];
  const days =
    phrases
      .map((phrase) => parseDeadline(phrase, isDayFirst, today))
      .find(({ length }) => length > 0) ?? [];
  return days.map((day) => ({ text: day, score: days.length === 1 ? SCORES.strong : SCORES.weak }));
}

/** Text this short is a message that was shared with its link, and not the advert itself. */
const MAX_MESSAGE_LINE_COUNT = 4;

function findLinks(text: string): string[] {
  return (text.match(/https?:\/\/[^\s<>"]+/g) ?? [])
    .map((link) => link.replace(link.includes('(') ? /[.,;:!?]+$/ : /[.,;:!?)\]]+$/, ''))
    .filter(isWebLink);
}

export function findAdvertLinks(lines: readonly string[]): Candidate[] {
  const isMessage = lines.length <= MAX_MESSAGE_LINE_COUNT && countWords(lines.join(' ')) <= 60;
  const edgeLines = [...lines.slice(0, 3), ...lines.slice(-1)];
  const likelyLines = [
    ...findLabelledValues(lines, 'url'),
    ...edgeLines.filter((line) => isMessage || countWords(line) === 1),
    ...lines.filter((line) => /\bapply\b.{0,30}https?:/i.test(line)),
  ];
  return likelyLines
    .flatMap(findLinks)
    .slice(0, 1)
    .map((text) => ({ text, score: SCORES.strong }));
}

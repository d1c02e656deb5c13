import { memoizeByText } from '../../utils/memoize';
import { findKnownTopic } from './headings';
import { getTone } from './tone';
import { DUTY_OPENING } from './vocabulary/asides';
import {
  ARTICLE,
  CONNECTIVE,
  GERMAN_NOUN_OPENER,
  HEADING_WORD,
  INLINE_HEADING,
  LINE_OPENER,
  ROMANCE_LINE_OPENER,
} from './vocabulary/lineStarts';

// Copying from a web page often loses the line breaks. These patterns match where they were.

/** A bullet, a new sentence or a heading in the middle of a line. */
const MARKED_BREAK = new RegExp(
  [
    // French also writes `motivé·e`.
    String.raw`(?=[•●▪■◦‣➢➤►✓✔\uf0a7\uf0b7]|·[\s\p{Lu}]|§ \p{Lu})`,
    String.raw`(?=- ?\p{Lu})(?<=\p{Ll}{2}[.:] ?)`,
    // `essential.Package`.
    String.raw`(?=\p{Lu}\p{Ll}{3})(?<= \p{Ll}{3,24}\.)`,
    // `programs.* Solid`.
    String.raw`(?=\* [\p{Lu}\d])(?<=\S)`,
    // `payroll WHAT WE OFFER:`.
    String.raw` (?=\p{Lu}{3,20}(?: \p{Lu}{2,20}){1,3} ?:$)(?<=\p{Ll}\S{0,9} )`,
    // `as assigned Requirements:`.
    String.raw`(?=(?:Qualifications|Requirements|Responsibilities|Benefits) ?:)(?<= \p{Ll}{4,24} |\p{Ll}\p{Lu}\p{Ll}{1,24} )`,
  ].join('|'),
  'u',
);

/** Two lines with nothing between them. A name such as `spaCy` or `Socket.IO` looks the same. */
const FUSED_BREAK = new RegExp(
  [
    // `IntegrityTime`, `UnitsBackground`, but not `SalesForce` or `SuccessFactors`.
    String.raw`(?=\p{Lu}\p{Ll})(?<=\p{Ll}{3}(?:[a-rt-z]s|tion|ment|ity|ing|[ae]nce|[iy]st|ator|eer|ger))`,
    // `related field;Experience`.
    String.raw`(?=[\p{Lu}\d])(?<=\p{Ll}{3};)`,
    // `required.Able`, `Skills:Good`, `(BLS)Current`, but not `ASP.Net`.
    String.raw`(?=\p{Lu}[\p{L} ]|\d{1,2}[+ -])(?<=\p{Ll}{3}[.!]|[\p{L} ][:?]|\)\.?)(?!N[Ee][Tt]\b|J[Ss]\b|IO\b|AI\b)`,
    // `programOregon`, `experience3+`, but not `JavaScript` or `iPhone`.
    String.raw`(?=\p{Lu}|\d{1,2}[+-]|\d{1,2} (?:year|month))(?<=[ /-]\p{Ll}{3,24})(?!OS\b)`,
    String.raw`(?=[A-Z])(?<=About [Uu]s|Who [Ww]e [Aa]re)`,
    // `SKILLSEducation`, `SQLExperience`, `QualificationsHigh`, `PACU1 year`.
    String.raw`(?=\p{Lu}\p{Ll}{2})(?<=\p{Lu}{4})`,
    String.raw`(?=\p{Lu}|\d)(?<=\p{L}\.?)(?=${LINE_OPENER}(?!\p{Ll})|${HEADING_WORD}|\d\+? years?\b)`,
    String.raw`(?=[\p{Lu}\d])(?<=${HEADING_WORD})`,
  ].join('|'),
  'u',
);

/** In a line too long to be one item, spaces may be all that is left of the breaks. */
const SPACED_BREAK = new RegExp(
  [
    String.raw`(?<=\s)\s(?=[\p{Lu}\d])`,
    String.raw`\s(?=(?:[*o]|\d{1,2}\)) \p{Lu})`,
    // `teamwork Ability to`, but not `and Ability to` or `Strong Ability to`.
    String.raw` (?=${LINE_OPENER}(?:['’]\p{Ll}{1,2})? \p{L}|\d{1,2}\+ years)(?<=(?: \p{L}{5,30}|\p{Lu}{2}|\)) )(?<!${LINE_OPENER} )(?!Experience \p{Lu})`,
    // `informatique Une formation`, `clientes Gestión de`.
    String.raw` (?=(?:${ARTICLE}|${ROMANCE_LINE_OPENER}) [a-zà])(?<=[a-zé)]{4} )(?<! ${CONNECTIVE} )`,
    String.raw` (?=${GERMAN_NOUN_OPENER}[ ,])(?<=\p{Lu}\p{L}{2,30}\)? )(?<!${LINE_OPENER} )`,
  ].join('|'),
  'u',
);

/** Words in capitals, one of them too long for an acronym, or a familiar heading. */
const HEADING_IN_LINE = new RegExp(
  String.raw`(?<=^| )(?:(?:\p{Lu}[\p{Lu}'’]{1,20} ){0,4}\p{Lu}{7,20}(?: [\p{Lu}&]{1,20}(?<! A)){0,3}|${INLINE_HEADING})(?: ?:|(?= (?:\p{Lu}[\p{Ll} ]|\d)))`,
  'gu',
);

/** A capitalised word with the lower-case words after it, up to where another line could start. */
const SHORT_PHRASE = new RegExp(
  String.raw`(?<=^| )¿?(?:(?:Deine?|Ihre?|Unsere?|Votre|Vos|Your|Our) )?[A-ZÀÉÜ][a-zß-ÿ'’-]+(?: [a-zß-ÿ'’-]+){0,6}(?: ?[:?]|(?= ?$| [A-ZÀÉ¿¡])(?<! ${CONNECTIVE}| at|About|Why|Our))`,
  'g',
);
const LINE_START = new RegExp(
  `^ ?$|^ (?:${LINE_OPENER}|${GERMAN_NOUN_OPENER}|${ARTICLE}|${ROMANCE_LINE_OPENER}) `,
);
/** A capitalised word between two in lower case: the start of a line, a name or a German noun. */
const CAPITALISED_WORD = new RegExp(
  String.raw` (?=[A-Z])(?<=[a-zé)]{3} )(?<! ${CONNECTIVE} )([A-Z][a-z]+)(?= [a-z])`,
  'g',
);
const DASH_BULLET = /\s(?=[-–+] ?[A-Za-zÀÉ])/;

const MAX_ITEM_LENGTH = 250;
/** A line this long is several sections, and not a paragraph. */
const MIN_FLATTENED_LENGTH = 1000;
const MIN_DASH_BULLET_COUNT = 5;
const MAX_OPENER_LENGTH = 30;
const MIN_FUSED_BREAK_COUNT = 5;
const CACHE_SIZE = 1000;
/** Every fused break has this shape, which is much cheaper to search for. */
const POSSIBLE_FUSED_BREAK = /[^\s\d][A-ZÀ-Þ\d]/;

const splitAtFusedBreaks = memoizeByText<readonly string[]>(
  (line) => (POSSIBLE_FUSED_BREAK.test(line) ? line.split(FUSED_BREAK) : [line]),
  CACHE_SIZE,
);

/** In a text that has kept its breaks, what looks like a fused break is part of a name. */
export function hasFusedLines(lines: readonly string[]): boolean {
  const breakCount = lines.flatMap(splitAtFusedBreaks).length - lines.length;
  return breakCount >= Math.min(MIN_FUSED_BREAK_COUNT, lines.length / 2);
}

function isolateHeadings(text: string): string[] {
  const isolate = (candidate: string): string =>
    candidate.endsWith(':') || findKnownTopic(candidate) ? `\n${candidate}\n` : candidate;
  return text.replace(HEADING_IN_LINE, isolate).split('\n');
}

function isolateShortPhrase(phrase: string, offset: number, text: string): string {
  const before = text.slice(Math.max(offset - 2, 0), offset);
  const after = text.slice(offset + phrase.length, offset + phrase.length + MAX_OPENER_LENGTH);
  const isPunctuated = /^$|[.!?] /.test(before) || /[:?]$/.test(phrase);
  const wordCount = phrase.split(' ').length;
  // One word may be part of a name, as in `User Experience Researcher`.
  const isDelimited =
    isPunctuated || wordCount === 2 || (wordCount === 1 && LINE_START.test(after));
  const isHeading =
    isDelimited && findKnownTopic(phrase) !== undefined && getTone(phrase) !== 'criterion';
  return isHeading ? `\n${phrase}\n` : phrase;
}

function breakBeforeDutyVerb(match: string, word: string): string {
  return DUTY_OPENING.test(word.toLowerCase()) ? `\n${word}` : match;
}

/** Splits a whole posting on one line at its dashes, its headings and the verbs that open duties. */
function splitFlattenedLine(line: string): string[] {
  const items = line.split(DASH_BULLET);
  return (items.length > MIN_DASH_BULLET_COUNT ? items : [line])
    .flatMap((item) => item.split(/\s(?=[*•] )/))
    .flatMap((item) =>
      item
        .replace(SHORT_PHRASE, isolateShortPhrase)
        .replace(CAPITALISED_WORD, breakBeforeDutyVerb)
        .split('\n'),
    );
}

/** `isFused` is the result of `hasFusedLines` for the whole text. */
export function restoreBreaks(line: string, isFused: boolean): string[] {
  const isLong = line.length > MAX_ITEM_LENGTH;
  const isFlattened = line.length >= MIN_FLATTENED_LENGTH;
  return (isFlattened ? splitFlattenedLine(line) : [line])
    .flatMap((part) => part.split(MARKED_BREAK))
    .flatMap((part) => (isFused || isLong ? splitAtFusedBreaks(part) : part))
    .flatMap((part) => {
      const pieces = isLong ? isolateHeadings(part) : [part];
      return isFlattened || part.length > MAX_ITEM_LENGTH
        ? pieces.flatMap((piece) => piece.split(SPACED_BREAK))
        : pieces;
    });
}

import { filledLines, fold } from '../../utils/text';
import { HEADING_WORD, LINE_OPENER } from './vocabulary/lineStarts';

export interface Line {
  text: string;
  isBullet: boolean;
}

/** Copying from a web page often loses the line breaks. Matches the positions of those breaks. */
const LOST_BREAK = new RegExp(
  [
    // A bullet in the middle of a line. French also writes `motivé·e`.
    String.raw`(?=[•●▪■◦‣➢➤►✓✔\uf0a7\uf0b7]|·[\s\p{Lu}])`,
    String.raw`(?=- ?\p{Lu})(?<=\p{Ll}{2}[.:] ?)`,
    // `programs.* Solid`.
    String.raw`(?=\* [\p{Lu}\d])(?<=\S)`,
    // `IntegrityTime`, `UnitsBackground`, but not `SalesForce` or `SuccessFactors`.
    String.raw`(?=\p{Lu}\p{Ll})(?<=\p{Ll}{3}(?:[a-rt-z]s|tion|ment|ity|ing|[ae]nce))`,
    // `as assigned Requirements:`.
    String.raw`(?=(?:Qualifications|Requirements|Responsibilities|Benefits) ?:)(?<= \p{Ll}{4,24} |\p{Ll}\p{Lu}\p{Ll}{1,24} )`,
    // `related field;Experience`.
    String.raw`(?=[\p{Lu}\d])(?<=\p{Ll}{3};)`,
    // `required.Able`, `Skills:Good`, `(BLS)Current`, but not `ASP.Net`.
    String.raw`(?<=\p{Ll}{3}[.!?]|[\p{L} ]:|\)\.?)(?=\p{Lu}[\p{L} ]|\d{1,2}[+ -])(?!N[Ee][Tt]\b|J[Ss]\b)`,
    // `programOregon`, `experience3+`, but not `JavaScript` or `iPhone`.
    String.raw`(?=\p{Lu}|\d{1,2}[+-]|\d{1,2} (?:year|month))(?<=[ /-]\p{Ll}{3,24})(?!OS\b)`,
    // `SKILLSEducation`, `SQLExperience`, `QualificationsHigh`, `PACU1 year`.
    String.raw`(?=\p{Lu}\p{Ll}{2})(?<=\p{Lu}{4})`,
    String.raw`(?=${LINE_OPENER}|${HEADING_WORD}|\d\+? years?\b)(?<=\p{L}\.?)`,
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
    String.raw` (?=${LINE_OPENER}(?:['’]s)? \p{Ll})(?<=(?: \p{Ll}{5,24}|\)) )`,
  ].join('|'),
  'u',
);
const LONGEST_SINGLE_ITEM = 250;

const BULLET = /^(?:[^\p{L}\p{N}\p{Sc}("“'‘¿¡.#]{1,8}|o (?=\p{Lu})|\(?(?:\d{1,2}|[a-z])[.)] )/u;

function restoreBreaks(line: string): string[] {
  return line
    .split(LOST_BREAK)
    .flatMap((part) => (part.length > LONGEST_SINGLE_ITEM ? part.split(SPACED_BREAK) : part));
}

function toLine(raw: string): Line {
  const spaced = raw.replace(/\s+/g, ' ').trim();
  const text = spaced.replace(BULLET, '').trim();
  return { text, isBullet: text !== spaced };
}

/** A posting's lines as its author saw them, without their bullets or Markdown. */
export function readLines(posting: string): Line[] {
  const plain = posting.replace(/\*\*|__|^#{1,6} |[\u00ad\u200b\ufeff]|(?!\s|\u0085)\p{Cc}/gmu, '');
  return filledLines(plain)
    .flatMap(restoreBreaks)
    .map(toLine)
    .filter(({ text }) => /\p{L}/u.test(text));
}

/** Text as the vocabulary is written: folded, with only spaces between its words. */
export function plainWords(text: string): string {
  return fold(text)
    .replace(/[’‘`´]/g, "'")
    .replace(/[^\p{L}\p{N}']+/gu, ' ')
    .trim();
}

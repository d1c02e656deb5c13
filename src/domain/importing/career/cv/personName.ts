import { fold } from '@/utils/text';
import { findBodySize, findStyle, LARGE_TYPE, type CvLine, type Span } from '../lines/cvLine';
import { CONTACT_LABELS, DOCUMENT_NAMES, NAME_LABEL_WORDS } from '../words/labelWords';
import { createAlternation, createMatcher, splitWords } from '../words/wordTable';
import { namesQualification } from './degrees';
import { guessTopic, findTopic } from './headings';
import { splitPieces } from './pieces';
import { isPlace } from './places';
import { isDepartment, namesJob, namesOrganisation, namesSchool } from './vocabulary';

/** A piece of a line that may be a name, or a part of one. */
interface NamePart extends Span {
  line: CvLine;
  lineIndex: number;
  isLabelled: boolean;
}

export interface PersonName {
  text: string;
  /** The lines that it is written on. */
  lines: CvLine[];
  parts: NamePart[];
  isCertain: boolean;
}

export const DOCUMENT_NAME = new RegExp(
  `\\b${createAlternation(DOCUMENT_NAMES)}(?: of| de| von)?(?!\\p{L})`,
  'giu',
);
export const isContactLabel = createMatcher(CONTACT_LABELS);

const NAME_LABEL = new RegExp(
  `^(?:${createAlternation(NAME_LABEL_WORDS)}(?:s|\\(s\\))?(?: und | et | y |[ ,/&]{0,3})){1,2}$`,
);
const NAME =
  /^[\p{Lu}\p{Lo}][\p{L}\p{M}.'’-]*,?(?: (?:[("“]?[\p{Lu}\p{Lo}][\p{L}\p{M}.'’-]*[)"”]?|\p{Ll}{1,3})){0,5}$/u;
const NAME_IN_ANY_CASE = /^[^\d\s@/:,!?]{2,}(?: [^\d\s@/:,!?]+){0,3}$/;
/** A comma after the first word follows a surname, as in "DOE, Jane". "I" stands in for a bar. */
const NAME_END =
  / [-–—/I] |(?<=\S \S{1,30})(?:,|['’]s\b| (?=[+(]?\d|\([a-z]|\([\w.]+\)$|\S{1,40}[@:]|(?:[BM]\.?Sc|Ph\.?D|MBA)\b))/;
const LABELLED_VALUE =
  /(?:^|\t)([^:\t]{3,30}?)(?:[:\t]| - |(?<=^NAME|^Name) (?=[A-Z]))[\s:-]*([^\t|]{2,80})/g;
const MAX_LINE_LENGTH = 400;
const MAX_NAME_LENGTH = 50;
const TOP_LINE_COUNT = 10;
const MAX_PART_COUNT = 3;
/** Contact details can stand between the lines of a name in large type. */
const MAX_LINE_DISTANCE = 5;
const SCORES = {
  labelled: 8,
  /** Multiplied by its type size as a share of the largest candidate's, where the sizes differ. */
  size: 6,
  /** For each word, up to two, that an email address or a link contains. */
  wordInAddress: 2,
  firstCandidate: 2.5,
  aboveFirstHeading: 1.5,
  singleWord: -4,
  jobTitle: -9,
  certain: 4,
};

export function isNameLabel(text: string): boolean {
  return NAME_LABEL.test(fold(text).trim());
}

function findLabelledText({ text }: CvLine): string {
  return (
    [...text.slice(0, MAX_LINE_LENGTH).matchAll(LABELLED_VALUE)]
      .filter(([, label = '']) => isNameLabel(label))
      // "Doe, Jane" has the surname first.
      .flatMap(([, , value = '']) => value.trim().split(', ').reverse())
      .join(' ')
  );
}

function findParts(line: CvLine, lineIndex: number, largeSize: number): NamePart[] {
  const labelled = findLabelledText(line);
  if (labelled) return [{ text: labelled, size: line.size, line, lineIndex, isLabelled: true }];
  const isProminent = (line.size ?? 0) > largeSize || (lineIndex < TOP_LINE_COUNT && !line.bullet);
  const maxLength = isProminent || line.text.includes('@') ? MAX_LINE_LENGTH : MAX_NAME_LENGTH;
  if (line.text.length > maxLength || (line.bullet && !isProminent)) return [];
  return splitPieces(line.text.replace(DOCUMENT_NAME, '').replace(NAME_END, '\t'))
    .map((text) => ({ ...findStyle(line, text), text, line, lineIndex, isLabelled: false }))
    .filter(({ text, size = 0 }) => {
      const isName =
        NAME.test(text) || ((size > largeSize || lineIndex === 0) && NAME_IN_ANY_CASE.test(text));
      if (
        !isName ||
        / (?:of|de)$/.test(text) ||
        isContactLabel(text) ||
        line.text.includes(`${text}:`)
      )
        return false;
      // Florence and Banks are names too.
      return (
        /\S\S/.test(text) &&
        !findTopic(text) &&
        (size > largeSize || !(namesOrganisation(text) || isPlace(text)))
      );
    });
}

function isOtherText(text: string): boolean {
  return (
    namesJob(text) ||
    (text.length > 2 && namesQualification(text)) ||
    isDepartment(text) ||
    guessTopic(text) !== undefined
  );
}

/** True if `text` has one word, not counting initials and titles such as "Dr.". */
function isSingleWord(text: string): boolean {
  return !text.replace(/^\w{2,4}\. | \w\.$/g, '').includes(' ');
}

/** Returns `first` and those of the `following` parts that continue it. */
function collectParts(
  first: NamePart,
  following: readonly NamePart[],
  largeSize: number,
): NamePart[] {
  const isLarge = ({ size = 0 }: NamePart): boolean => size > largeSize;
  const parts = [first];
  for (const part of following.filter((other) => isLarge(other) || !isLarge(first))) {
    const distance = part.lineIndex - (parts.at(-1) ?? first).lineIndex;
    const lacksSurname = parts.length === 1 && isSingleWord(first.text);
    const continues = isLarge(first)
      ? distance <= MAX_LINE_DISTANCE && (part.size === first.size || lacksSurname)
      : distance === 1 &&
        lacksSurname &&
        part.text === part.line.text &&
        isSingleWord(part.text) &&
        (first.lineIndex < MAX_PART_COUNT || part.look === first.look);
    const isNextLabelled = first.isLabelled && part.isLabelled && distance === 1;
    if (!isNextLabelled && (!continues || [first, part].some(({ text }) => isOtherText(text))))
      break;
    if (parts.push(part) === MAX_PART_COUNT) break;
  }
  return parts;
}

/** Finds the person's name by its label, type size and position, and by their email address. */
export function findPersonName(lines: readonly CvLine[]): PersonName | undefined {
  const bodySize = findBodySize(lines);
  const largeSize = LARGE_TYPE * bodySize;
  const allParts = lines.flatMap((line, index) => findParts(line, index, largeSize));
  const addresses = fold(
    lines
      .flatMap(({ text, links = [] }) => [...text.split(/\s/), ...links])
      .filter((token) => /@|\.com\//.test(token))
      .join(' '),
  );
  const sizeRange =
    allParts.reduce((max, { size = 0 }) => Math.max(max, size), largeSize) - bodySize;
  const firstHeadingIndex = lines.findIndex(
    ({ text }) => (findTopic(text) ?? 'contact') !== 'contact',
  );

  const scored = allParts.map((first, index) => {
    const parts = collectParts(
      first,
      allParts.slice(index + 1, index + 2 * MAX_LINE_DISTANCE),
      largeSize,
    );
    const text = parts.map((part) => part.text).join(' ');
    const addressWords = splitWords(text).filter(
      (word) => word.length > 2 && addresses.includes(word) && !isOtherText(word),
    );
    const isAtTop = firstHeadingIndex < 0 || first.lineIndex < firstHeadingIndex;
    const size = Math.max(bodySize, ...parts.map((part) => part.size ?? 0));
    const score =
      (first.isLabelled && (isAtTop || addressWords.length > 0) ? SCORES.labelled : 0) +
      (SCORES.size * (size - bodySize)) / sizeRange +
      SCORES.wordInAddress * Math.min(addressWords.length, 2) +
      (isAtTop ? SCORES.aboveFirstHeading : 0) +
      (isAtTop && index === 0 ? SCORES.firstCandidate : 0) +
      (isSingleWord(text) ? SCORES.singleWord : 0) +
      ((isOtherText(text) || namesSchool(text)) && addressWords.length === 0 ? SCORES.jobTitle : 0);
    return { text, parts, score, isPossible: score > 0 || (isAtTop && score === 0) };
  });
  const [best] = scored.sort((a, b) => b.score - a.score);
  if (!best?.isPossible) return undefined;
  const { text, parts, score } = best;
  const isCertain = score >= SCORES.certain && !isSingleWord(text);
  return { text, parts, lines: parts.map(({ line }) => line), isCertain };
}

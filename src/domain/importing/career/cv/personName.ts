import { fold } from '@/utils/text';
import type { CvLine } from '../lines/cvLine';
import { CONTACT_LABELS, DOCUMENT_NAMES, NAME_LABELS } from '../words/labelWords';
import { createAlternation, createMatcher, splitWords } from '../words/wordTable';
import { guessTopic, findTopic } from './headings';
import { splitPieces } from './pieces';
import { isPlace } from './places';
import { namesJob, namesOrganisation } from './vocabulary';

export interface PersonName {
  text: string;
  /** The lines that it is written on. */
  lines: CvLine[];
  /** Its text on each of `lines`. */
  parts: string[];
  isCertain: boolean;
}

export const DOCUMENT_NAME = new RegExp(
  `\\b${createAlternation(DOCUMENT_NAMES)}(?: of| de| von)?(?!\\p{L})`,
  'giu',
);
export const isContactLabel = createMatcher(CONTACT_LABELS);
export const isNameLabel = createMatcher(NAME_LABELS);

const NAME =
  /^[\p{Lu}\p{Lo}][\p{L}\p{M}.'’-]*,?(?: (?:[("“]?[\p{Lu}\p{Lo}][\p{L}\p{M}.'’-]*[)"”]?|\p{Ll}{1,3})){0,5}$/u;
/** A comma after the first word follows a surname, as in "DOE, Jane". */
const NAME_END = /(?<= \S{1,30}),| [-–—] /;
const SINGLE_WORD = /^\p{Lu}\S*$/u;
const INITIALS = /^\p{Lu}{1,3}$/u;
const MAX_LINE_LENGTH = 400;
const MAX_LINE_COUNT = 3;
/** As a multiple of the size of running text. */
const LARGE_TYPE = 1.3;
const SCORES = {
  labelled: 8,
  /** Multiplied by its type size as a share of the largest candidate's, where the sizes differ. */
  size: 6,
  /** For each word, up to two, that an email address or a link contains. */
  wordInAddress: 2,
  firstCandidate: 2.5,
  aboveFirstHeading: 1.5,
  singleWord: -4,
  jobTitle: -5,
  certain: 4,
};

function findLabelledPart({ text }: CvLine): string | undefined {
  const [, label = '', value = ''] = /^([^:\t]{3,25})[:\t]\s*:?\s*([^\t|]{2,80})/.exec(text) ?? [];
  // "Doe, Jane" has the surname first.
  return isNameLabel(label) ? value.split(', ').reverse().join(' ').trim() : undefined;
}

function findUnlabelledPart({ text, bullet }: CvLine): string | undefined {
  if (bullet || text.length > MAX_LINE_LENGTH) return undefined;
  const [name = ''] = splitPieces(text.replace(DOCUMENT_NAME, '').replace(NAME_END, '\t')).filter(
    (piece, index, pieces) =>
      !isContactLabel(piece) && !(INITIALS.test(piece) && index < pieces.length - 1),
  );
  if (!NAME.test(name) || text.includes(`${name}:`)) return undefined;
  return (findTopic(name) ?? namesOrganisation(name)) || isPlace(name) ? undefined : name;
}

/** Returns the name that starts at `lines[index]`. It continues on lines in the same large type. */
function readName(
  lines: readonly CvLine[],
  index: number,
  bodySize: number,
): Omit<PersonName, 'isCertain'> | undefined {
  const first = lines[index];
  const findPart = first && findLabelledPart(first) ? findLabelledPart : findUnlabelledPart;
  const parts: string[] = [];
  for (const line of lines.slice(index, index + MAX_LINE_COUNT)) {
    const part = findPart(line);
    if (!part) break;
    const hasOwnStyle = line.size === first?.size && (line.size ?? 0) > LARGE_TYPE * bodySize;
    const isSurname =
      (index < MAX_LINE_COUNT || line.look === first?.look) &&
      !`${parts.join(' ')}${line.text}`.includes(' ');
    const continues =
      findPart === findLabelledPart ||
      ((hasOwnStyle || isSurname) && !namesJob(part) && !guessTopic(part));
    if (line !== first && !continues) break;
    parts.push(part);
  }
  if (parts.length === 0) return undefined;
  return { text: parts.join(' '), parts, lines: lines.slice(index, index + parts.length) };
}

/** Finds the person's name by its label, type size and position, and by their email address. */
export function findPersonName(lines: readonly CvLine[]): PersonName | undefined {
  const sizes = lines.flatMap(({ size }) => size ?? []).sort((a, b) => a - b);
  // Word states no size for text in its default style.
  const bodySize = (sizes.length * 2 > lines.length && sizes[Math.floor(sizes.length / 2)]) || 11;
  const names = lines.flatMap((line, index) => {
    const name = readName(lines, index, bodySize);
    return name ? { ...name, line, index } : [];
  });
  const addresses = fold(
    lines
      .flatMap(({ text, links = [] }) => [...text.split(/\s/), ...links])
      .filter((token) => /@|\.com\//.test(token))
      .join(' '),
  );
  const sizeRange =
    Math.max(...names.map(({ line }) => line.size ?? 0), LARGE_TYPE * bodySize) - bodySize;
  const firstHeadingIndex = lines.findIndex(
    ({ text }) => (findTopic(text) ?? 'contact') !== 'contact',
  );

  const scored = names.map(({ line, index, ...name }, rank) => {
    const words = splitWords(name.text);
    const addressWords = words.filter(
      (word) => word.length > 2 && !namesJob(word) && addresses.includes(word),
    );
    const isAtTop = firstHeadingIndex < 0 || index < firstHeadingIndex;
    const isOtherText = namesJob(name.text) || guessTopic(name.text);
    const score =
      (findLabelledPart(line) && (isAtTop || addressWords.length > 0) ? SCORES.labelled : 0) +
      (SCORES.size * Math.max(0, (line.size ?? 0) - bodySize)) / sizeRange +
      SCORES.wordInAddress * Math.min(addressWords.length, 2) +
      (isAtTop ? SCORES.aboveFirstHeading : 0) +
      (isAtTop && rank === 0 ? SCORES.firstCandidate : 0) +
      (SINGLE_WORD.test(name.text) ? SCORES.singleWord : 0) +
      (isOtherText && addressWords.length === 0 ? SCORES.jobTitle : 0);
    return { name, score, isPossible: score > 0 || (isAtTop && score === 0) };
  });
  const [best] = scored.sort((a, b) => b.score - a.score);
  if (!best?.isPossible) return undefined;
  const isCertain = best.score >= SCORES.certain && !SINGLE_WORD.test(best.name.text);
  return { ...best.name, isCertain };
}

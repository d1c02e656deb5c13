import { hasContent } from '@/domain/importing/career/lines/cvLine';
import { ENTRY_FIELDS, type Field } from '@/domain/importing/career/structure/types';
import type { Topic } from '@/domain/importing/career/words/headingWords';
import { groupItems } from '@/utils/arrays';
import { pickItem } from '../random';
import {
  findEntryEnd,
  LANGUAGES,
  type FieldValue,
  type LabelledCv,
  type LabelledEntry,
  type TextRange,
} from './corpus';
import { filterLines, listRanges, replaceText, wrapLine } from './cvEdits';

/** The share of variants that get each change. */
const SHARES = { shortened: 0.65, wrapped: 0.1, unstyled: 0.25, foreignValue: 0.1 };
const MIN_SHORTENED_LINE_COUNT = 25;
/** Scales the chance that a section is removed. */
const REMOVAL_FACTORS: Partial<Record<Topic, number>> = {
  experience: 0.05,
  education: 0.45,
  contact: 0.8,
};

/** Returns `cv` as pasted text: no styles, and often no tabs or empty lines. */
function removeStyles(cv: LabelledCv, random: () => number): LabelledCv {
  const [keepsTabs, keepsSpace, keepsBullets] = [random() < 0.4, random() < 0.4, random() < 0.85];
  const lines = cv.lines.map(({ text, bullet, wholeLine, spaceAbove = 0 }) => ({
    text: keepsTabs ? text : text.replaceAll('\t', ' '),
    bullet: keepsBullets && bullet,
    wholeLine,
    spaceAbove: Number(keepsSpace && spaceAbove >= 1),
  }));
  return { ...cv, lines };
}

/** Removes some sections and most duties, which take most of the training time and teach least. */
function shortenCv(cv: LabelledCv, random: () => number): LabelledCv {
  const isKept = cv.lines.map(() => true);
  const removalRate = 0.5 + random() / 2;
  const sections = [{ lineIndex: 0, topic: 'contact' as const }, ...cv.sections];
  sections.forEach(({ lineIndex, topic }, index) => {
    const continuesHeading = index > 1 && sections[index - 1]?.lineIndex === lineIndex - 1;
    const isRemoved = continuesHeading
      ? !isKept[lineIndex - 1]
      : random() < removalRate * (REMOVAL_FACTORS[topic] ?? 1);
    if (isRemoved) isKept.fill(false, lineIndex, sections[index + 1]?.lineIndex);
  });
  for (const entry of cv.entries.filter(({ kind }) => kind !== 'person')) {
    const headerIndexes = [entry, ...listRanges(entry)].map(({ lineIndex }) => lineIndex);
    const textStart = Math.max(entry.dateLineIndex ?? 0, ...headerIndexes) + 1;
    isKept.fill(
      false,
      textStart + 1 + Math.round(random()),
      findEntryEnd(cv, entry) - Math.round(random()),
    );
  }
  return filterLines(cv, isKept);
}

/** Sets the fields' lines in a narrow column. */
function wrapHeaders(cv: LabelledCv, random: () => number): LabelledCv {
  const maxLength = 16 + Math.floor(random() * 24);
  const ranges = cv.entries.filter(({ kind }) => kind !== 'person').flatMap(listRanges);
  return cv.lines.reduceRight((result, { text }, lineIndex) => {
    const offset = text.lastIndexOf(' ', maxLength);
    const isInField = ranges.some(
      (range) => range.lineIndex === lineIndex && range.start - 1 <= offset && offset < range.end,
    );
    const isWrapped =
      isInField &&
      text.length > maxLength &&
      !text.includes('\t') &&
      [text.slice(0, offset), text.slice(offset)].every(hasContent);
    return offset > 0 && isWrapped ? wrapLine(result, lineIndex, offset) : result;
  }, cv);
}

/** Returns the shortest reading of `field`, if other text could stand in its place. */
function findReplaceableRange(
  cv: LabelledCv,
  entry: LabelledEntry | undefined,
  field: Field,
): (TextRange & { text: string }) | undefined {
  const [range, wrappedRange] = entry?.fields[field]?.[0] ?? [];
  if (!entry || !range || wrappedRange) return undefined;
  const { lineIndex, start, end } = range;
  const text = cv.lines[lineIndex]?.text.slice(start, end) ?? '';
  const isCut = listRanges(entry).some(
    (other) =>
      other.lineIndex === lineIndex &&
      [other.start, other.end].some((edge) => start < edge && edge < end),
  );
  return isCut || /[\t()"“«]/.test(text) ? undefined : { ...range, text };
}

function matchCase(text: string, original: string): string {
  if (original === original.toUpperCase() && original.length > 5) return text.toUpperCase();
  return text === text.toUpperCase()
    ? text.replace(/(?<=\p{L})\p{L}{3,}/gu, (rest) => rest.toLowerCase())
    : text;
}

function listFieldValues(cv: LabelledCv): FieldValue[] {
  return cv.entries.flatMap((entry) =>
    ENTRY_FIELDS[entry.kind].flatMap((field) => {
      const text = findReplaceableRange(cv, entry, field)?.text;
      return text ? { language: cv.language, name: `${entry.kind}.${field}`, text } : [];
    }),
  );
}

/** Returns a function that varies a CV at random, so that the network cannot memorise it. */
export function createVariantGenerator(
  cvs: readonly LabelledCv[],
  values: readonly FieldValue[],
  random: () => number,
): (cv: LabelledCv) => LabelledCv {
  const pools = groupItems(
    [...cvs.flatMap(listFieldValues), ...values],
    ({ language, name }) => `${language}.${name}`,
  );

  function replaceValues(cv: LabelledCv): LabelledCv {
    const rate = random();
    let result = cv;
    for (const [index, { kind }] of cv.entries.entries())
      for (const field of ENTRY_FIELDS[kind].filter((name) => name !== 'name' && random() < rate)) {
        const language = random() < SHARES.foreignValue ? pickItem(LANGUAGES, random) : cv.language;
        const pool = pools.get(`${language}.${kind}.${field}`);
        const range = findReplaceableRange(result, result.entries[index], field);
        if (pool && range)
          result = replaceText(result, range, matchCase(pickItem(pool, random).text, range.text));
      }
    return result;
  }

  return (cv) => {
    const isShortened = cv.lines.length >= MIN_SHORTENED_LINE_COUNT && random() < SHARES.shortened;
    const reworded = replaceValues(isShortened ? shortenCv(cv, random) : cv);
    const wrapped = random() < SHARES.wrapped ? wrapHeaders(reworded, random) : reworded;
    return random() < SHARES.unstyled ? removeStyles(wrapped, random) : wrapped;
  };
}

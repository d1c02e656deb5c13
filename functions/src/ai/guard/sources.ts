import { parseBodyLines } from '@/domain/cv/body';
import { getEvidenceDetails, getEvidenceTitle } from '@/domain/evidence/describe';
import { findFigures, type Figure } from '@/domain/figures/findFigures';
import type { Evidence } from '@/types/evidence.types';
import { splitSentences } from '@/utils/sentences';
import { splitWords, type Word } from './words';

export interface ParsedText {
  text: string;
  words: Word[];
  figures: Figure[];
}

export interface Source extends ParsedText {
  /** `undefined` for wording that the user typed into the document. */
  item?: Evidence;
  /** A heading names a record, such as a job or a tool. A statement is a sentence. */
  isHeading: boolean;
  /** In a heading: the record's name, and its employer, institution or provider. */
  title: Word[];
  organisation: Word[];
}

const MAX_STATEMENTS_PER_STEM = 30;

export function parseText(text: string): ParsedText {
  const figures = findFigures(text);
  return { text, words: splitWords(text, figures), figures };
}

export function createSentenceSources(text: string, item?: Evidence): Source[] {
  return parseBodyLines(text)
    .flatMap((line) => splitSentences(line.text).map(parseText))
    .map((sentence) => ({ ...sentence, item, isHeading: false, title: [], organisation: [] }));
}

/** The organisation comes first. Omits dates, which are read from the record's fields. */
function getHeadingParts(item: Evidence): (string | undefined)[] {
  if (item.kind === 'experience') return [item.employer, item.location];
  if (item.kind === 'education') return [item.institution, item.grade];
  return item.kind === 'course' ? [item.provider] : [undefined, ...getEvidenceDetails(item)];
}

export function createItemSources(item: Evidence): Source[] {
  const title = getEvidenceTitle(item);
  const [organisation = '', ...details] = getHeadingParts(item);
  const parsed = parseText([title, organisation, ...details].filter(Boolean).join(', '));
  const isHeading = item.kind !== 'achievement';
  const getPart = (offset: number, { length }: string): Word[] =>
    parsed.words.filter(({ start }) => isHeading && start >= offset && start < offset + length);
  const parts = { title: getPart(0, title), organisation: getPart(title.length + 2, organisation) };
  const main = { ...parsed, item, isHeading, ...parts };
  return item.kind === 'experience' ? [main, ...createSentenceSources(item.summary, item)] : [main];
}

/** Keeps few statements for a frequent stem, so that a look-up does not slow as the career grows. */
export function indexByStem(sources: readonly Source[]): Map<string, Source[]> {
  const index = new Map<string, Source[]>();
  for (const source of sources)
    for (const { stem } of source.words) {
      const list = index.get(stem) ?? [];
      if (source.isHeading || list.length < MAX_STATEMENTS_PER_STEM)
        index.set(stem, [...list, source]);
    }
  return index;
}

export const lookUpSources = (words: readonly Word[], index: Map<string, Source[]>): Source[] =>
  words.flatMap(({ stem }) => index.get(stem) ?? []);

export const getJobId = ({ item }: Source): string | undefined =>
  item?.kind === 'achievement' ? item.experienceId : item?.id;

export const isJob = ({ item, isHeading }: Source): boolean =>
  isHeading && item?.kind === 'experience';

export const isQualification = ({ item }: Source): boolean =>
  item?.kind === 'education' || item?.kind === 'course';

export const isCourse = ({ item }: Source): boolean => item?.kind === 'course';
export const isTool = ({ item }: Source): boolean => item?.kind === 'tool';
export const isStatement = ({ isHeading }: Source): boolean => !isHeading;

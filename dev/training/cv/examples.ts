import { createCandidateDescriber } from '@/domain/importing/career/structure/features/fieldFeatures';
import { listHeadingFeatures } from '@/domain/importing/career/structure/features/headingFeatures';
import { listLineFeatures } from '@/domain/importing/career/structure/features/lineFeatures';
import { createTokenDescriber } from '@/domain/importing/career/structure/features/tokenFeatures';
import { isWord } from '@/domain/importing/career/structure/tokens';
import {
  EDGE_LABELS,
  ENTRY_FIELDS,
  type AnalysedLine,
  type Candidate,
  type ClassifiedLine,
  type SectionLine,
  type TaggedLine,
  type Token,
} from '@/domain/importing/career/structure/types';
import type { Topic } from '@/domain/importing/career/words/headingWords';
import { groupConsecutiveItems } from '@/utils/arrays';
import type { TrainingItem } from '../trainModel';
import type { LabelledCv, LabelledEntry, TextRange } from './corpus';

function listHeadings({ lines, sections }: LabelledCv): (Topic | undefined)[] {
  return lines.map(
    (_line, index) =>
      sections.find(({ lineIndex, isHeading }) => isHeading && lineIndex === index)?.topic,
  );
}

export function listHeadingExamples(
  cv: LabelledCv,
  lines: readonly AnalysedLine[],
): TrainingItem[][] {
  const headings = listHeadings(cv);
  return listHeadingFeatures(lines).flatMap((features, index) =>
    features ? [[{ features, labels: [headings[index] ?? 'none'] }]] : [],
  );
}

function coversToken(value: readonly TextRange[], line: AnalysedLine, token: Token): boolean {
  const middle = (token.start + token.end) / 2;
  return value.some(
    ({ lineIndex, start, end }) => lineIndex === line.index && start <= middle && middle <= end,
  );
}

function listCoveredWords(value: readonly TextRange[], lines: readonly AnalysedLine[]): Token[] {
  return [...new Set(value.flatMap(({ lineIndex }) => lines[lineIndex] ?? []))].flatMap((line) =>
    line.tokens.filter((token) => isWord(token) && coversToken(value, line, token)),
  );
}

export function listTokenExamples(cv: LabelledCv, lines: readonly SectionLine[]): TrainingItem[][] {
  const describeTokens = createTokenDescriber(lines);
  const fields = cv.entries.flatMap((entry) => Object.entries(entry.fields));
  const wordLists = fields.flatMap(([, values]) =>
    values.map((value) => listCoveredWords(value, lines)),
  );
  const starts = new Set(wordLists.map((words) => words[0]));
  const ends = new Set(wordLists.map((words) => words.at(-1)));
  return lines.flatMap((line) => {
    const featureLists = describeTokens(line);
    if (featureLists.length === 0) return [];
    const lineFields = fields.filter(([, values]) =>
      values.flat().some(({ lineIndex }) => lineIndex === line.index),
    );
    const items = line.tokens.flatMap((token, index) => {
      const features = featureLists[index];
      if (!features) return [];
      const covering = lineFields.filter(([, values]) =>
        values.some((value) => coversToken(value, line, token)),
      );
      const isCertain = covering.some(([, [value = []]]) => coversToken(value, line, token));
      const edge = EDGE_LABELS[Number(starts.has(token)) + 2 * Number(ends.has(token))] ?? '';
      return {
        features,
        labels: [edge, ...covering.map(([field]) => field), ...(isCertain ? [] : ['none'])],
      };
    });
    return [items];
  });
}

function findEntryEnd({ lines, sections, entries }: LabelledCv, entry: LabelledEntry): number {
  const starts = [...sections, ...entries.filter(({ kind }) => kind !== 'person')];
  return Math.min(
    lines.length,
    ...starts.map(({ lineIndex }) => lineIndex).filter((index) => index > entry.lineIndex),
  );
}

function listRoles(cv: LabelledCv): string[] {
  const roles = cv.lines.map((_line, index): string => {
    const topic = cv.sections.findLast(({ lineIndex }) => lineIndex <= index)?.topic ?? 'contact';
    return topic === 'contact' || topic === 'summary' ? topic : 'other';
  });
  for (const entry of cv.entries) {
    const { kind, lineIndex, dateLineIndex = -1, fields } = entry;
    if (kind === 'person') continue;
    const { grade: _grade, subject: _subject, ...headerFields } = fields;
    const ranges = Object.values(headerFields).flatMap(([value = []]) => value);
    const end = findEntryEnd(cv, entry);
    const headerEnd = Math.max(dateLineIndex, ...ranges.map((range) => range.lineIndex)) + 1;
    roles
      .fill(`${kind}Text`, lineIndex, end)
      .fill(`${kind}Header`, lineIndex, Math.min(headerEnd, end));
    roles[lineIndex] = `${kind}Start`;
    // The suffixes let the transitions learn that an entry has at most one line of dates.
    for (let index = lineIndex; index <= dateLineIndex && dateLineIndex < end; index += 1)
      roles[index] += index < dateLineIndex ? ':aboveDate' : ':date';
  }
  return roles;
}

export function createLineExample(cv: LabelledCv, lines: readonly TaggedLine[]): TrainingItem[] {
  const roles = listRoles(cv);
  return listLineFeatures(lines).map((features, index) => ({
    features,
    labels: [lines[index]?.isHeading ? 'heading' : (roles[index] ?? 'other')],
  }));
}

function hasSameWords(
  { ranges }: Candidate,
  value: readonly TextRange[],
  lines: readonly ClassifiedLine[],
): boolean {
  const actual = ranges
    .flatMap(({ line, first, last }) => line.tokens.slice(first, last + 1))
    .filter(isWord);
  const expected = listCoveredWords(value, lines);
  return actual.length === expected.length && actual.every((token) => expected.includes(token));
}

export function listFieldExamples(
  cv: LabelledCv,
  lines: readonly ClassifiedLine[],
): TrainingItem[][] {
  const blocks = groupConsecutiveItems(
    cv.entries,
    (entry, previous) =>
      entry.kind !== previous.kind || findEntryEnd(cv, previous) !== entry.lineIndex,
  );
  const examples = blocks.flatMap((block) => {
    const describeCandidates = createCandidateDescriber(
      block.map((entry) => ({
        kind: entry.kind,
        lines:
          entry.kind === 'person'
            ? [...lines]
            : lines.slice(entry.lineIndex, findEntryEnd(cv, entry)),
      })),
    );
    return block.flatMap(({ kind, fields, inheritsOrganisation = false }, index) =>
      ENTRY_FIELDS[kind].map((field) =>
        describeCandidates(index, field).map((candidate) => {
          const { ranges, features, isInherited = false } = candidate;
          const isExpected =
            fields[field]?.some((value) => hasSameWords(candidate, value, lines)) ??
            (ranges.length === 0 &&
              isInherited === (field === 'organisation' && inheritsOrganisation));
          return { features, labels: isExpected ? ['expected'] : [] };
        }),
      ),
    );
  });
  return examples.filter(
    (items) => items.length > 1 && items.some(({ labels }) => labels.length > 0),
  );
}

import {
  appendSpan,
  joinParagraphs,
  parseCvLine,
  type CvLine,
  type Span,
} from '@/domain/importing/career/lines/cvLine';
import { TOPICS } from '@/domain/importing/career/structure/encodeLines';
import { prepareLines } from '@/domain/importing/career/structure/prepareLines';
import { FIELDS } from '@/domain/importing/career/structure/types';
import { pickItem } from '../random';
import type { LabelledCv, TaggedCv } from './corpus';

/** A stretch of a line, with its tag. */
interface Segment {
  text: string;
  tag?: string;
}

function parseSegments(line: string): Segment[] {
  return [...line.matchAll(/\[(\w+) ([^\]]*)\]|[^[]+/g)].map(([whole, tag, text = whole]) => ({
    text,
    tag,
  }));
}

/** Returns a function that sets a line in a random design, which has one style for each tag. */
function createLineStyler(
  random: () => number,
): (segments: Segment[], index: number, rows: Segment[][]) => CvLine[] {
  const isPlain = random() < 0.5;
  const createStyle = (sizes: readonly number[], boldShare: number): Omit<Span, 'text'> => {
    const [size, isBold] = [pickItem(sizes, random), random() < boldShare];
    return isPlain ? {} : { size, isBold, look: `${size},${isBold}` };
  };
  const [body, heading, role] = [
    createStyle([10], 0),
    createStyle([10.5, 12, 14, 16], 0.7),
    createStyle([10, 10, 11, 11.5], 0.7),
  ];
  const styles: Record<string, typeof body> = {
    ...Object.fromEntries(TOPICS.map((topic) => [topic, heading])),
    name: createStyle([18, 24, 30], 0.6),
    title: role,
    qualification: role,
    subject: role,
    organisation: createStyle([10, 10, 11, 12], 0.3),
    date: createStyle([9, 10, 10], 0.1),
  };
  return (segments, index, rows) => {
    const mayBeWrapped =
      !isPlain &&
      [segments[0], rows[index - 1]?.at(-1)].every((segment) => segment?.tag === 'organisation');
    const spans = segments
      .filter(({ text }) => text)
      .reduce<Span[]>(
        (list, { text, tag = '' }) => appendSpan(list, { text, ...(styles[tag] ?? body) }, ''),
        [],
      );
    return parseCvLine(segments.map(({ text }) => text).join(''), {
      ...spans[0],
      spans,
      mayBeWrapped,
    });
  };
}

/** Returns undefined if `prepareLines` has moved the text of a segment, as it does with a wrapped date. */
function labelLines(
  lines: LabelledCv['lines'],
  segments: readonly Segment[],
  language: string,
): LabelledCv | undefined {
  const cv: LabelledCv = {
    language,
    lines,
    sections: [],
    entries: [{ kind: 'person', lineIndex: 0, fields: {} }],
  };
  let [lineIndex, end] = [0, 0];
  let entryTag: string | undefined;
  for (const { text, tag } of segments) {
    if (text === '') entryTag = tag;
    // Unlabelled text is found word by word, because `prepareLines` can split it.
    for (const part of (tag ? [text] : (text.match(/\p{L}+/gu) ?? [])).filter(Boolean)) {
      while (lines[lineIndex]?.text.includes(part, end) === false)
        [lineIndex, end] = [lineIndex + 1, 0];
      const start = lines[lineIndex]?.text.indexOf(part, end);
      if (start === undefined) return undefined;
      end = start + part.length;
      if (entryTag)
        cv.entries.push({
          kind: entryTag === 'study' ? 'study' : 'job',
          lineIndex,
          fields: {},
          inheritsOrganisation: entryTag === 'role',
        });
      entryTag = undefined;
      const [entry, topic, field] = [
        cv.entries.at(-1),
        TOPICS.find((name) => name === tag),
        FIELDS.find((name) => name === tag),
      ];
      if (topic) cv.sections.push({ lineIndex, topic, isHeading: true });
      if (entry && field)
        entry.fields[field] = [[...(entry.fields[field]?.[0] ?? []), { lineIndex, start, end }]];
      if (tag === 'signature') cv.sections.push({ lineIndex, topic: 'other', isHeading: false });
      if (entry && tag === 'date') entry.dateLineIndex = lineIndex;
    }
  }
  return cv;
}

/** Sets a tagged CV in a random design. */
export function parseTaggedCv(
  { text, language }: TaggedCv,
  random: () => number,
): LabelledCv | undefined {
  const rows = text.split('\n').map(parseSegments);
  return labelLines(
    prepareLines(joinParagraphs(rows.map(createLineStyler(random)))),
    rows.flat(),
    language,
  );
}

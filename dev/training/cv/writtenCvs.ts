import { join } from 'node:path';
import { LANGUAGE_TABLE } from '@/domain/documents/languages';
import {
  appendSpan,
  joinParagraphs,
  parseCvLine,
  type CvLine,
  type Span,
} from '@/domain/importing/career/lines/cvLine';
import { prepareLines } from '@/domain/importing/career/structure/prepareLines';
import { FIELDS } from '@/domain/importing/career/structure/types';
import { expandTemplate, readGrammar, type Grammar } from '../grammar';
import { pickItem, shuffleItems } from '../random';
import type { LabelledCv } from './corpus';

/** A stretch of a generated line, with the tag that the grammar gave it. */
interface Segment {
  text: string;
  tag?: string;
}

const LANGUAGES = ['en', 'en', 'en', 'de', 'fr', 'es'];
/** The share of generated CVs that have each section. */
const SECTION_SHARES = {
  experience: 0.85,
  education: 0.35,
  skills: 0.2,
  volunteering: 0.06,
  courses: 0.1,
  summary: 0.06,
  languages: 0.05,
};
const TOPICS = Object.keys(SECTION_SHARES) as (keyof typeof SECTION_SHARES)[];

function generateText(grammar: Grammar, random: () => number): string {
  const expand = (template: string): string => expandTemplate(template, grammar, random);
  const repeatLayout = (template: string): string => {
    const layout = expand(template).replace(/\$(\w+)/g, '{$1}');
    return Array.from({ length: pickItem([1, 1, 1, 2, 2, 3], random) }, () => expand(layout)).join(
      '\n',
    );
  };
  const roleLayout = expand('¶[role ]{roleLayout}{jobEnding}');
  const bodies = {
    experience:
      random() < 0.08
        ? `[job ]{groupLayout}${roleLayout}<${roleLayout}|${roleLayout}|${roleLayout}|¶[job ]$freelanceJob{dateAtEnd}>`
        : '[job ]{jobLayout}{jobEnding}',
    volunteering: '[job ]{jobLayout}{jobEnding}',
    education: '[study ]{studyLayout}{studyEnding}',
    skills: '$skillLine',
    courses: '<|• >$course',
    summary: '$summaryText',
    languages: '$languageLine',
  };
  const { headings } = pickItem(Object.values(LANGUAGE_TABLE), random);
  const [usesAppHeadings, usesCapitals, space] = [random() < 0.15, random() < 0.3, expand('<||¶>')];
  const sections = TOPICS.filter((topic) => random() < SECTION_SHARES[topic]).map((topic) => {
    const heading = usesAppHeadings
      ? headings[topic === 'experience' ? 'job' : topic]
      : expand(`{${topic}}<|||:>`);
    // Jobs must be found under no heading too.
    if (topic === 'experience' && random() < 0.1) return repeatLayout(bodies[topic] + space);
    return `[${topic} ${usesCapitals ? heading.toUpperCase() : heading}]\n${repeatLayout(bodies[topic] + space)}`;
  });
  return [
    expand('<{nameBlock}||>') + space,
    ...shuffleItems(sections, random),
    random() < 0.06 ? expand('[signature {signature}]') : '',
  ].join('\n');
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
  const isPlain = random() < 0.65;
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

function labelLines(lines: LabelledCv['lines'], segments: readonly Segment[]): LabelledCv {
  const cv: LabelledCv = {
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
      if (start === undefined) throw new Error(`lines do not contain "${part}"`);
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

/** Generates short CVs. Public ones are mostly from IT, and few are as brief as pasted text can be. */
export function generateCvs(count: number, random: () => number): LabelledCv[] {
  const grammars = LANGUAGES.map((language) =>
    readGrammar(
      ['layouts', 'en', language].map((name) => join(__dirname, 'grammar', `${name}.txt`)),
    ),
  );
  return Array.from({ length: count }, () => {
    const rows = generateText(pickItem(grammars, random), random).split('\n').map(parseSegments);
    return labelLines(
      prepareLines(joinParagraphs(rows.map(createLineStyler(random)))),
      rows.flat(),
    );
  });
}

import { asksAsItIntroduces, getHeadingTopic, findLabelTopic } from './headings';
import type { Topic } from './headings';
import { readLines } from './lines';
import type { Line } from './lines';
import { toPlainWords } from './plainWords';
import { splitSentences } from './splitting';
import { getTone, statesRequirement } from './tone';
import type { Tone } from './tone';
import { ADVERT_END, PAGE_CONTROL } from './vocabulary/pageParts';

export interface Item extends Line {
  sentences: { text: string; tone: Tone }[];
}

interface Heading {
  heading: string;
  topic: Topic;
}

export interface Section extends Heading {
  items: Item[];
}

function toItem(sentences: readonly string[], line: Line): Item {
  return {
    ...line,
    text: sentences.join(' '),
    sentences: sentences.map((text) => ({ text, tone: getTone(text) })),
  };
}

/** Whether a line heads bullets, or is a short line that opens a block of much longer ones. */
function isAboveList(lines: readonly Line[], index: number): boolean {
  const [previous, line, next] = [lines[index - 1], lines[index], lines[index + 1]];
  if (!line || !next || !previous) return false;
  const opensBlock = line.followsGap && !previous.followsGap;
  return next.isBullet || (opensBlock && next.text.length > line.text.length * 2);
}

/** Cuts a whole pasted page where other jobs or its form begin. A menu above has the same words. */
function removePageTail(lines: readonly Line[]): readonly Line[] {
  const start = lines.findIndex(({ text }) => statesRequirement(getTone(text)));
  const end = lines.findIndex(
    ({ text }, index) => index > start && ADVERT_END.test(toPlainWords(text)),
  );
  return start >= 0 && end >= 0 ? lines.slice(0, end) : lines;
}

/** A line is a heading, or an item, or a paragraph with headings run into it. */
function parseLine(line: Line, index: number, lines: readonly Line[]): (Heading | Item)[] {
  if (PAGE_CONTROL.test(toPlainWords(line.text))) return [{ heading: line.text, topic: 'aside' }];
  const sentences = splitSentences(line.text);
  const parts: (Heading | Item)[] = [];
  let pendingSentences: string[] = [];
  const flushItem = (): void => {
    if (pendingSentences.length > 0) parts.push(toItem(pendingSentences, line));
    pendingSentences = [];
  };
  for (const text of sentences) {
    const heading =
      sentences.length === 1 || text.endsWith(':')
        ? getHeadingTopic({ ...line, text }, isAboveList(lines, index))
        : undefined;
    const [, label] = /^([^:]{1,60}): /.exec(text) ?? [];
    const topic = heading ?? (label && !line.isBullet ? findLabelTopic(label) : undefined);
    if (topic) {
      flushItem();
      parts.push({ heading: heading ? text : (label ?? ''), topic });
    }
    if (!heading || asksAsItIntroduces(text)) pendingSentences.push(text);
  }
  flushItem();
  return parts;
}

export function readSections(posting: string): Section[] {
  const sections: Section[] = [{ heading: '', topic: 'unknown', items: [] }];
  for (const part of removePageTail(readLines(posting)).flatMap(parseLine)) {
    if ('topic' in part) sections.push({ ...part, items: [] });
    else sections.at(-1)?.items.push(part);
  }
  return sections;
}

import { APPLICATION_LIMITS } from '../../types/application.types';
import { asksAsItIntroduces, getHeadingTopic, findLabelTopic } from './headings';
import type { Topic } from './headings';
import { readLines } from './lines';
import type { Line } from './lines';
import { toPlainWords } from './plainWords';
import { splitSentences } from './splitting';
import { getTone, statesRequirement } from './tone';
import type { Tone } from './tone';
import { ADVERT_END, PAGE_CONTROL } from './vocabulary/pageParts';
import { getMeanWeight, getSentenceWeight } from './weights';

interface Sentence {
  text: string;
  tone: Tone;
  weight: number;
}

export interface Item extends Line {
  sentences: Sentence[];
  /** The mean weight of its sentences. */
  weight: number;
  /** It is one sentence of a paragraph that is too long to be a list item. */
  isProse: boolean;
}

interface Heading {
  heading: string;
  topic: Topic;
}

export interface Section extends Heading {
  items: Item[];
}

function toSentence(text: string): Sentence {
  const tone = getTone(text);
  return { text, tone, weight: getSentenceWeight(text, tone) };
}

/** A long paragraph may change its subject, so each of its sentences is an item. */
function toItems(texts: readonly string[], { isBullet, followsGap }: Line): Item[] {
  const isProse = texts.join(' ').length > APPLICATION_LIMITS.requirement;
  return (isProse ? texts.map((text) => [text]) : [texts]).map((itemTexts, index) => {
    const sentences = itemTexts.map(toSentence);
    return {
      text: itemTexts.join(' '),
      isBullet,
      followsGap: followsGap && index === 0,
      sentences,
      weight: getMeanWeight(sentences),
      isProse,
    };
  });
}

/** Two or more words, all capitalised except the shortest. */
const TITLE_CASE = /^[A-Z][^\s,/\d]+(?: (?:[A-Z][^\s,/\d]+|[a-z&]{1,3})){1,5}$/;

/** Whether a line heads bullets, or is set apart above a much longer line. */
function isAboveList(lines: readonly Line[], index: number): boolean {
  const [previous, line, next] = [lines[index - 1], lines[index], lines[index + 1]];
  // A line in lower case is the rest of a wrapped item.
  if (!line || !next || !previous || /^[a-zß-ÿ]/.test(line.text)) return false;
  if (next.isBullet) return true;
  const { text } = line;
  if (next.text.length <= text.length * 2) return false;
  if (line.followsGap && !previous.followsGap) return true;
  const isShortest = previous.text.length > text.length * 2 || next.text.length > text.length * 4;
  return isShortest && TITLE_CASE.test(text) && toSentence(text).weight <= 0;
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
    if (pendingSentences.length > 0) parts.push(...toItems(pendingSentences, line));
    pendingSentences = [];
  };
  for (const text of sentences) {
    const heading =
      sentences.length === 1 || !/[.!]$/.test(text)
        ? getHeadingTopic({ text, isBullet: line.isBullet }, isAboveList(lines, index))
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

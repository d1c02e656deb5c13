import { asksAsItIntroduces, getHeadingTopic, topicOfLabel } from './headings';
import type { Topic } from './headings';
import { readLines } from './lines';
import type { Line } from './lines';
import { splitSentences } from './splitting';
import { getTone } from './tone';
import type { Tone } from './tone';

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

function toItem(sentences: readonly string[], isBullet: boolean): Item {
  return {
    text: sentences.join(' '),
    isBullet,
    sentences: sentences.map((text) => ({ text, tone: getTone(text) })),
  };
}

/** A line is a heading, or an item, or a paragraph with headings run into it. */
function parseLine(line: Line): (Heading | Item)[] {
  const sentences = splitSentences(line.text);
  const parts: (Heading | Item)[] = [];
  let pendingSentences: string[] = [];
  const flushItem = (): void => {
    if (pendingSentences.length > 0) parts.push(toItem(pendingSentences, line.isBullet));
    pendingSentences = [];
  };
  for (const text of sentences) {
    const heading =
      sentences.length === 1 || text.endsWith(':') ? getHeadingTopic({ ...line, text }) : undefined;
    const [, label] = /^([^:]{1,60}): /.exec(text) ?? [];
    const topic = heading ?? (label && !line.isBullet ? topicOfLabel(label) : undefined);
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
  for (const part of readLines(posting).flatMap(parseLine)) {
    if ('topic' in part) sections.push({ ...part, items: [] });
    else sections.at(-1)?.items.push(part);
  }
  return sections;
}

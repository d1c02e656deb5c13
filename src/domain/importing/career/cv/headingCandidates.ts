import { findBodySize, LARGE_TYPE, type CvLine } from '../lines/cvLine';
import type { Topic } from '../words/headingWords';
import { findTopic } from './headings';
import { namesJob } from './vocabulary';

/** A line that may be a heading, with what follows it on the same line. */
export interface Candidate {
  line: CvLine;
  words: string;
  rest: string;
  topic?: Topic;
  style: string;
  isWholeLine: boolean;
}

function createCandidate(line: CvLine, bodySize: number): Candidate {
  const isWhole = findTopic(line.text) && !/[\t:]\s?\p{L}{3}/u.test(line.text);
  const cut = isWhole ? -1 : line.text.search(/[\t:]/);
  const words = cut < 0 ? line.text : line.text.slice(0, cut);
  const rest = line.text.slice(words.length).replace(/^[\s:-]{1,4}/, '');
  const isCapitals = words === words.toUpperCase();
  const hasColon = /^\s?:/.test(line.text.slice(words.length)) || words.endsWith(':');
  // Large type marks a heading, whatever its case and punctuation.
  const isLarge = (line.size ?? 0) > LARGE_TYPE * bodySize;
  // The bullet before a prominent line is an icon.
  const bullet = line.bullet && !isLarge && !(isCapitals && line.isBold);
  const style = isLarge
    ? `${line.look}`
    : [line.look, bullet, isCapitals, hasColon && !isCapitals].join();
  return { line, isWholeLine: !rest && !bullet, words, rest, style, topic: findTopic(words) };
}

/** Merges a heading that wraps in the margin, such as "WORK" above "EXPERIENCE". */
function mergeWrappedHeadings(candidates: Candidate[]): void {
  candidates.forEach((upper, index) => {
    const lower = candidates[index + 1];
    if (lower?.style !== upper.style) return;
    const hasOtherTopic = namesJob(lower.words) || (lower.topic ?? upper.topic) !== upper.topic;
    if (upper.topic && hasOtherTopic && !/^(?:and|und|et|y|&) /i.test(lower.words)) return;
    const topic = findTopic(`${upper.words} ${lower.words}`);
    if (!topic || upper.line.bullet || !/\p{L}/u.test(upper.words)) return;
    upper.topic = topic;
    upper.words += ` ${lower.words}`;
    candidates[index + 1] = {
      ...lower,
      line: { text: lower.rest, bullet: false },
      words: '',
      topic: undefined,
    };
  });
}

export function findHeadingCandidates(lines: readonly CvLine[]): Candidate[] {
  const bodySize = findBodySize(lines);
  const candidates = lines.map((line) => createCandidate(line, bodySize));
  mergeWrappedHeadings(candidates);
  return candidates;
}

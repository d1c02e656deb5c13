import { cvLine, type CvLine } from '../lines/cvLine';
import { findNameLine } from './contact';
import { looseTopicOf, topicOf, type Topic } from './headings';
import { findPeriod } from './periods';
import { namesJob, namesOrganisation } from './vocabulary';

export interface Section {
  topic: Topic;
  heading?: CvLine;
  lines: CvLine[];
}

/** A line that may be a heading, with what follows it on the same line. */
interface Candidate {
  line: CvLine;
  words: string;
  rest: string;
  topic?: Topic;
  style: string;
}

/** Words that are seldom anything but a heading, however they are set. */
const SURE_HEADING =
  /experience|employment|history|education|skills|certifications|references|about ?me/i;
const MOST_WORDS = 5;

function candidateOf(line: CvLine): Candidate {
  const isWhole = topicOf(line.text) && !/[\t:]\s?\p{L}{3}/u.test(line.text);
  const cut = isWhole ? -1 : line.text.search(/[\t:]/);
  const words = cut < 0 ? line.text : line.text.slice(0, cut);
  const rest = line.text.slice(words.length).replace(/^[\s:-]{1,4}/, '');
  const isCapitals = words === words.toUpperCase();
  const hasColon = /^\s?:/.test(line.text.slice(words.length)) || words.endsWith(':');
  const style = [line.look, line.bullet, isCapitals, hasColon && !isCapitals].join();
  return { line, words, rest, style, topic: topicOf(words) };
}

/** "WORK" above "EXPERIENCE", in a margin beside the first job. */
function joinStacked(candidates: Candidate[]): void {
  candidates.forEach((upper, index) => {
    const lower = candidates[index + 1];
    if (
      !lower ||
      lower.style !== upper.style ||
      (upper.topic && lower.topic && !/^(and|&) /i.test(lower.words))
    )
      return;
    const topic = topicOf(`${upper.words} ${lower.words}`);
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

/** Tells headings from lines that only read like one, by how this CV sets its sure headings. */
function headingTest(
  candidates: readonly Candidate[],
): (index: number, within: Topic) => Topic | undefined {
  const named = candidates.filter(({ topic }) => topic);
  const sure = named.filter(({ words }) => SURE_HEADING.test(words.replace(/\s/g, '')));
  const main = sure.filter(({ topic }) => topic === 'experience' || topic === 'education');
  const styles = new Set((main.length > 0 ? main : named).map(({ style }) => style));
  const alike = candidates.filter(({ style }) => styles.has(style));
  const styleIsTelling = alike.filter(({ topic }) => topic).length * 2 > alike.length;
  const timesUsed = new Map<string, number>();
  for (const { words } of named) timesUsed.set(words, (timesUsed.get(words) ?? 0) + 1);

  return (index, within) => {
    const candidate = candidates[index];
    if (!candidate?.words) return undefined;
    const { line, words, rest, style, topic } = candidate;
    const isInEntries = within === 'experience' || within === 'education';
    if (topic) {
      const isSure = SURE_HEADING.test(words) && !rest && !line.bullet;
      // "Achievements" under every job is part of each job.
      const recurs = isInEntries && topic !== within && (timesUsed.get(words) ?? 0) > 1;
      if (styles.has(style)) return recurs && !styleIsTelling ? undefined : topic;
      if (within === 'contact' && !line.bullet && (!rest || topic === 'summary')) return topic;
      if (
        topic === 'skills' &&
        within !== 'skills' &&
        within !== 'experience' &&
        /skills$/i.test(words)
      )
        return topic;
      const isProminent = !rest && !line.bullet && words === words.toUpperCase();
      return (isSure || isProminent) && !recurs ? topic : undefined;
    }
    if (rest || line.bullet || words.split(' ').length > MOST_WORDS || /[\d,.|@]/.test(words))
      return undefined;
    const loose = namesOrganisation(words) || namesJob(words) ? undefined : looseTopicOf(words);
    if (!styles.has(style)) return /^(work|employment) history/i.test(words) ? loose : undefined;
    if (!styleIsTelling)
      return /\b(Experience|EXPERIENCE|History)\b/.test(words) ? loose : undefined;
    const isNearDate = candidates
      .slice(Math.max(0, index - 1), index + 3)
      .some((near) => findPeriod(near.line.text)?.isRange);
    return (
      loose ??
      (within === 'contact' || (isInEntries && isNearDate) || (within === 'skills' && !line.look)
        ? undefined
        : 'other')
    );
  };
}

/** A sidebar is read first, so the name can come late. It is then the largest text of all. */
function lateNameLine(lines: readonly CvLine[]): CvLine | undefined {
  const largest = lines.reduce((size, line) => Math.max(size, line.size ?? 0), 0);
  const atThatSize = lines.filter(({ size }) => size === largest);
  return atThatSize.length === 1 ? findNameLine(atThatSize) : undefined;
}

/** "Leadership" in a list of skills opens no section of jobs. */
function isFalseStart({ topic, lines }: Section, above: Section | undefined): boolean {
  return (
    topic === 'experience' &&
    above?.topic === 'skills' &&
    !lines.some(({ text }) => findPeriod(text) ?? namesJob(text))
  );
}

export function sectionsOf(lines: readonly CvLine[]): Section[] {
  const candidates = lines.map(candidateOf);
  joinStacked(candidates);
  const topicAt = headingTest(candidates);
  const nameLine = lateNameLine(lines);
  let section: Section = { topic: 'contact', lines: [] };
  const sections = [section];
  candidates.forEach(({ line, words, rest }, index) => {
    const topic = line === nameLine ? undefined : topicAt(index, section.topic);
    if (line === nameLine) section = { topic: 'contact', lines: [line] };
    else if (topic)
      section = {
        topic,
        heading: { ...line, text: words },
        lines: cvLine(rest, { links: line.links }),
      };
    else if (line.text) section.lines.push(line);
    if (sections.at(-1) !== section) sections.push(section);
  });
  return sections.map((found, index) =>
    found.heading && isFalseStart(found, sections[index - 1])
      ? { topic: 'skills', lines: [found.heading, ...found.lines] }
      : found,
  );
}

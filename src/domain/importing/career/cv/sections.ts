import { cvLine, type CvLine } from '../lines/cvLine';
import { findNameLine } from './contact';
import { headingCandidates } from './headingCandidates';
import type { Topic } from './headings';
import { headingTest } from './headingTest';
import { findPeriod } from './periods';
import { namesJob } from './vocabulary';

export interface Section {
  topic: Topic;
  heading?: CvLine;
  lines: CvLine[];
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
  const candidates = headingCandidates(lines);
  const topicAt = headingTest(candidates);
  const nameLine = lateNameLine(lines);
  let section: Section = { topic: 'contact', lines: [] };
  const sections = [section];
  candidates.forEach((candidate, index) => {
    const { line, words, rest } = candidate;
    const topic = line === nameLine ? undefined : topicAt(candidate, index, section.topic);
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

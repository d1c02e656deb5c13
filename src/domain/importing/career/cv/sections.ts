import { findStyle, parseCvLine, type CvLine } from '../lines/cvLine';
import type { Topic } from '../words/headingWords';
import { isContactLine } from './contact';
import { findHeadingCandidates } from './headingCandidates';
import { findTopic, isJobTopic } from './headings';
import { createHeadingTest } from './headingTest';
import { findPeriod } from './periods';
import { namesJob } from './vocabulary';

export interface Section {
  topic: Topic;
  heading?: CvLine;
  lines: CvLine[];
  /** True if its entries gave it a topic that the CV's headings contradict. */
  isInferred?: boolean;
}

const TOPICS_WITH_LABELLED_LISTS: Topic[] = ['contact', 'skills', 'courses', 'other'];
const LIST_TOPICS: Topic[] = ['languages', 'courses', 'achievements', 'skills', 'tools', 'other'];

/** "Leadership" in a list of skills opens no section of jobs. */
function isFalseStart({ topic, lines }: Section, above: Section | undefined): boolean {
  return (
    topic === 'experience' &&
    above?.topic === 'skills' &&
    !lines.some(({ text }) => findPeriod(text) ?? namesJob(text))
  );
}

/** Returns a section for a line such as "Certifications: First Aid, AAT" under another heading. */
function parseLabelledList(line: CvLine, within: Topic): Section | undefined {
  const [, label = '', list = ''] = /^([^:\t]{3,40}?) ?[:\t]\s?(.+)$/.exec(line.text) ?? [];
  const topic = findTopic(label);
  if (!topic || topic === within || !LIST_TOPICS.includes(topic)) return undefined;
  if (topic === 'courses' || topic === 'achievements') {
    const items = list.split(/[,;] (?![^()]{0,80}\)|\d{4})/);
    return { topic, lines: items.map((text) => ({ text: text.replace(/\.$/, ''), bullet: true })) };
  }
  // The reader of skills takes other labels for group names.
  return within === 'skills' && topic !== 'other' ? undefined : { topic, lines: [line] };
}

function extractLabelledLists(section: Section): Section[] {
  if (!TOPICS_WITH_LABELLED_LISTS.includes(section.topic)) return [section];
  const lists = section.lines.map((line) => parseLabelledList(line, section.topic));
  const lines = section.lines.filter((_line, index) => !lists[index]);
  return [{ ...section, lines }, ...lists.flatMap((list) => list ?? [])];
}

/** Contact details can extend below the summary's heading, or stand alone in a footer or a sidebar. */
function extractContactLines(section: Section, hasEmail: boolean): Section[] {
  // References and jobs have other people's details.
  if (['contact', 'other'].includes(section.topic) || isJobTopic(section.topic)) return [section];
  const contactLines = section.lines.filter(
    (line) =>
      (section.topic === 'summary' || (!hasEmail && /[@\d]/.test(line.text))) &&
      isContactLine(line),
  );
  if (contactLines.length === 0) return [section];
  const lines = section.lines.filter((line) => !contactLines.includes(line));
  return [
    { ...section, lines },
    { topic: 'contact', lines: contactLines },
  ];
}

/** Splits `lines` at their headings. `nameLine` starts a contact section, since it can follow a sidebar. */
export function splitSections(lines: readonly CvLine[], nameLine?: CvLine): Section[] {
  const candidates = findHeadingCandidates(lines);
  const topicAt = createHeadingTest(candidates);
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
        lines: parseCvLine(rest, { ...line, ...findStyle(line, rest), bullet: false }),
      };
    else if (line.text) section.lines.push(line);
    if (sections.at(-1) !== section) sections.push(section);
  });
  const hasEmail = sections.some(
    (found) => found.topic === 'contact' && found.lines.some(({ text }) => text.includes('@')),
  );
  return sections
    .map((found, index): Section =>
      found.heading && isFalseStart(found, sections[index - 1])
        ? { topic: 'skills', lines: [found.heading, ...found.lines] }
        : found,
    )
    .flatMap((found) => extractContactLines(found, hasEmail))
    .flatMap(extractLabelledLists);
}

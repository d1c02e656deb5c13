import type { CvLine } from '../lines/cvLine';
import type { Block } from '../structure/findStructure';
import { restoreWholeLines } from '../structure/prepareLines';
import type { ParsedEntry } from '../structure/selectFields';
import type { ClassifiedLine } from '../structure/types';
import type { Topic } from '../words/headingWords';
import { isContactLine } from './contact';
import { findTopic, isJobTopic } from './headings';

export interface Section {
  topic: Topic;
  heading?: CvLine;
  lines: CvLine[];
  /** The jobs or studies that `lines` consist of. */
  entries?: ParsedEntry[];
}

const TOPICS_WITH_LABELLED_LISTS: Topic[] = ['contact', 'skills', 'courses', 'other'];
const LIST_TOPICS: Topic[] = ['languages', 'courses', 'achievements', 'skills', 'tools', 'other'];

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
  if (['contact', 'other'].includes(section.topic) || section.entries) return [section];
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

/** Returns the topic of the block that `line` starts, which its heading may not announce. */
function getTopic({ role, topic }: ClassifiedLine): Topic {
  if (role.startsWith('job')) return topic === 'volunteering' ? topic : 'experience';
  if (role.startsWith('study')) return 'education';
  if (role === 'contact' || role === 'summary') return role;
  return isJobTopic(topic) || topic === 'education' ? 'other' : topic;
}

/** Converts `blocks` to sections. The `nameLines` are contact details, wherever they stand. */
export function listSections(blocks: readonly Block[], nameLines: readonly CvLine[]): Section[] {
  const sections = blocks.flatMap(({ lines, entries }, index): Section[] => {
    const [first] = lines;
    if (!first || first.role === 'heading') return [];
    const topic = getTopic(first);
    const headingLines =
      blocks[index - 1]?.lines.filter((line) => line.role === 'heading' && line.topic === topic) ??
      [];
    const heading = headingLines[0] && {
      ...headingLines[0],
      text: headingLines.map(({ text }) => text).join(' '),
    };
    if (entries.length > 0) return [{ topic, heading, lines, entries }];
    const movedLines = topic === 'contact' ? [] : lines.filter((line) => nameLines.includes(line));
    return [
      { topic: 'contact', lines: movedLines },
      {
        topic,
        heading,
        lines: restoreWholeLines(lines.filter((line) => !movedLines.includes(line))),
      },
    ];
  });
  const hasEmail = sections.some(
    (found) => found.topic === 'contact' && found.lines.some(({ text }) => text.includes('@')),
  );
  return sections
    .flatMap((found) => extractContactLines(found, hasEmail))
    .flatMap(extractLabelledLists);
}

import { EVIDENCE_LIMITS } from '@/types/evidence.types';
import { splitNames } from '@/domain/evidence/nameLists';
import type { Career, Finding } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { levelOf } from '../skillLevels';
import { topicOf } from './headings';
import { isOnlyPeriod } from './periods';

type Kind = 'skill' | 'tool';

/** Matches "Label: anything", or "Label<tab>" before a comma-separated list. */
const GROUP_LABEL = /^[^:,]{1,45}:(?!\/)|^[^\t,]{1,45}\t(?=[^\t,]+,[^\t]*$)/;
const LEAD_IN =
  /^(?:(?:proficient|fluent|skilled|experienced?|familiar|competent) (?:in|with)|(?:working )?knowledge of) /i;
const MAX_WORD_COUNT = 7;

function findingOf(written: string, kind: Kind): Finding {
  const [, name = written, note = ''] = /^(.+?)(?: \(| [-–—] |: )([^()]+)\)?$/.exec(written) ?? [];
  const years = /^(\d\d?(?:\.\d)?) years?$/.exec(note)?.[1];
  if (kind === 'tool')
    return years ? { kind, name, yearsUsed: Number(years) } : { kind, name: written };
  const level = levelOf(note);
  return level ? { kind, name, level } : { kind, name: written };
}

function namesIn(list: string): string[] {
  const isSentence = LEAD_IN.test(list);
  return splitNames(isSentence ? list.replace(LEAD_IN, '').replaceAll(' and ', ', ') : list);
}

function isSkillName(text: string): boolean {
  if (text.length > EVIDENCE_LIMITS.name || !/\p{L}/u.test(text)) return false;
  return text.replace(/\(.*/, '').split(' ').length <= MAX_WORD_COUNT && !isOnlyPeriod(text);
}

/** Returns the prefix that labels a list. A colon, a tab or a change of font ends it. */
function findGroupLabel({ text, leads: [lead] = [] }: CvLine): string {
  const punctuatedLabel = GROUP_LABEL.exec(text)?.[0];
  if (punctuatedLabel) return punctuatedLabel;
  if (!lead || lead.includes(',') || !text.startsWith(lead)) return '';
  return /^ \p{Lu}.*,/u.test(text.slice(lead.length)) ? lead : '';
}

/** True for a category name on its own line, styled differently from the list below it. */
function isSubheading(line: CvLine, nextLine: CvLine | undefined): boolean {
  const topic = topicOf(line.text);
  if (topic === 'skills' || topic === 'tools') return true;
  if (!nextLine || line.bullet || /[,:•|]/.test(line.text)) return false;
  return line.look !== nextLine.look && /[,•|]/.test(nextLine.text) && !findGroupLabel(nextLine);
}

export function readSkills(lines: readonly CvLine[], sectionKind: Kind): Partial<Career> {
  const findings: Finding[] = [];
  const unplaced: string[] = [];
  for (const [index, line] of lines.entries()) {
    const previous = findings.at(-1);
    if (levelOf(line.text)) {
      if (previous?.kind === 'skill') previous.level ??= levelOf(line.text);
      continue;
    }
    if (isSubheading(line, lines[index + 1])) continue;

    const label = findGroupLabel(line);
    const listedNames = namesIn(line.text.slice(label.length).trim());
    // In "Spanish: fluent" the label is the skill.
    const names = levelOf(listedNames[0] ?? '')
      ? splitNames(line.text.replaceAll(':\t', ': '))
      : listedNames;
    const kind = /\b(tools|software)\W?$/i.test(label) ? 'tool' : sectionKind;
    const invalidNames = names.filter((name) => !isSkillName(name));
    const isSentence = invalidNames.length > 0 && invalidNames.length * 3 >= names.length;
    if (isSentence) {
      unplaced.push(sentenceOf(line));
      continue;
    }
    for (const name of names) {
      if (!isSkillName(name)) unplaced.push(name);
      else if (!levelOf(name)) findings.push(findingOf(name, kind));
    }
  }
  return { findings, unplaced };
}

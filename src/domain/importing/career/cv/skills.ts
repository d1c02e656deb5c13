import { EVIDENCE_LIMITS } from '../../../../types/evidence.types';
import { splitNames } from '../../../evidence/nameLists';
import type { Career, Finding } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { levelOf } from '../skillLevels';
import { topicOf } from './headings';

type Kind = 'skill' | 'tool';

const GROUP_LABEL = /^([^:,]{1,45}):(?!\/)/;
const LEAD_IN =
  /^(?:(?:proficient|fluent|skilled|experienced?|familiar|competent) (?:in|with)|(?:working )?knowledge of) /i;
const MOST_WORDS = 7;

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

function isName(text: string): boolean {
  return (
    text.length <= EVIDENCE_LIMITS.name && text.replace(/\(.*/, '').split(' ').length <= MOST_WORDS
  );
}

export function readSkills(lines: readonly CvLine[], sectionKind: Kind): Partial<Career> {
  const findings: Finding[] = [];
  const unplaced: string[] = [];
  for (const line of lines) {
    const last = findings.at(-1);
    const topic = topicOf(line.text);
    if (topic === 'skills' || topic === 'tools') continue;
    if (levelOf(line.text)) {
      if (last?.kind === 'skill') last.level ??= levelOf(line.text);
      continue;
    }
    const [labelled = '', label = ''] = GROUP_LABEL.exec(line.text) ?? [];
    const listed = namesIn(line.text.slice(labelled.length).trim());
    // In "Spanish: fluent" the label is the skill.
    const names = levelOf(listed[0] ?? '') ? splitNames(line.text.replaceAll(':\t', ': ')) : listed;
    const kind = /\b(tools|software)$/i.test(label) ? 'tool' : sectionKind;
    const tooLong = names.filter((name) => !isName(name));
    if (tooLong.length * 3 >= names.length && tooLong.length > 0) unplaced.push(sentenceOf(line));
    else {
      unplaced.push(...tooLong);
      for (const name of names.filter(isName))
        if (!levelOf(name)) findings.push(findingOf(name, kind));
    }
  }
  return { findings, unplaced };
}

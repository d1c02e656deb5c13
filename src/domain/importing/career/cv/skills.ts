import { splitNames } from '@/domain/evidence/nameLists';
import { EVIDENCE_LIMITS } from '@/types/evidence.types';
import { joinCareers, type Career, type Finding } from '../career';
import { findLeads, formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import { parseLevel } from '../skillLevels';
import { isStandardHeading, findTopic } from './headings';
import { hasLanguageName, isLanguageLine, readLanguages } from './languages';
import { isOnlyPeriod } from './periods';
import { trimMarks } from './pieces';

type Kind = 'skill' | 'tool';

/** Matches "Label: anything", or "Label<tab>" before a comma-separated list. */
const GROUP_LABEL = /^[^:,]{1,45}:(?!\/)|^[^\t,]{1,45}\t(?=[^\t,]+,[^\t]*$)/;
const LEAD_IN =
  /^(?:(?:proficient|fluent|skilled|experienced?|familiar|competent) (?:in|with)|(?:working )?knowledge of) /i;
const MAX_WORD_COUNT = 7;

function createFinding(written: string, kind: Kind, group: string | undefined): Finding {
  const [, name = written, note = ''] = /^(.+?)(?: \(| [-–—] |: )([^()]+)\)?$/.exec(written) ?? [];
  const years = /^(\d\d?(?:\.\d)?) years?$/.exec(note)?.[1];
  const level = parseLevel(note);
  if (kind === 'tool' && years) return { kind, name, group, yearsUsed: Number(years) };
  return kind === 'skill' && level ? { kind, name, group, level } : { kind, name: written, group };
}

/** True for a bullet such as "Full, clean driving licence": only its first word has a capital. */
function isOnePhrase({ text, bullet }: CvLine): boolean {
  const [, ...laterClauses] = text.split(', ');
  return (
    bullet &&
    /^\p{Lu}\p{Ll}[^:;|\t]+$/u.test(text) &&
    laterClauses.every((clause) => /^\p{Ll}/u.test(clause)) &&
    laterClauses.some((clause) => clause.split(' ').length > 2)
  );
}

function splitList(list: string): string[] {
  const isSentence = LEAD_IN.test(list);
  const separated = list.replace(/ [/–] (?=.* [/–] )|(?<= [/–] .{1,60}) [/–] /g, ', ');
  return splitNames(isSentence ? list.replace(LEAD_IN, '').replaceAll(' and ', ', ') : separated);
}

function isSkillName(text: string): boolean {
  if (text.length > EVIDENCE_LIMITS.name || !/\p{L}/u.test(text)) return false;
  return text.replace(/\(.*/, '').split(' ').length <= MAX_WORD_COUNT && !isOnlyPeriod(text);
}

/** Returns the prefix that labels a list. A colon, a tab or a change of font ends it. */
function findGroupLabel(line: CvLine): string {
  const { text } = line;
  const [lead] = findLeads(line);
  const punctuatedLabel = GROUP_LABEL.exec(text)?.[0];
  if (punctuatedLabel) return punctuatedLabel;
  if (!lead || lead.includes(',') || !text.startsWith(lead)) return '';
  return /^ \p{Lu}.*,/u.test(text.slice(lead.length)) ? lead : '';
}

/** True for a group's name on its own line, styled differently from the list below it. */
function isSubheading(line: CvLine, nextLine: CvLine | undefined): boolean {
  if (!nextLine || !isSkillName(line.text) || /[,•|\t]|:./.test(line.text)) return false;
  const topic = findTopic(line.text);
  if (topic === 'skills' || topic === 'tools' || topic === 'languages') return true;
  if (line.text.endsWith(':')) return true;
  const isAboveList = nextLine.bullet || /[,•|]/.test(nextLine.text);
  const isStyled =
    line.look !== nextLine.look && (isAboveList || (line.isBold && !nextLine.isBold));
  return !line.bullet && isStyled === true && !findGroupLabel(nextLine);
}

function readList(line: CvLine, sectionKind: Kind, subheading: string): Partial<Career> {
  const label = isOnePhrase(line) ? '' : findGroupLabel(line);
  const list = line.text.slice(label.length).trim();
  const groupName = trimMarks(label) || subheading;
  const groupTopic = findTopic(groupName);
  const isLanguageGroup = [groupTopic, findTopic(subheading)].includes('languages');
  if (isLanguageGroup ? hasLanguageName(line.text) : isLanguageLine(line))
    return readLanguages([line]);

  const listedNames = isOnePhrase(line) ? [list.replace(/\.$/, '')] : splitList(list);
  // In "Excel: advanced" the label is the skill.
  const isRating = parseLevel(listedNames[0] ?? '') !== undefined;
  const names = isRating ? splitNames(line.text.replaceAll(':\t', ': ')) : listedNames;
  const invalidNames = names.filter((name) => !isSkillName(name));
  if (invalidNames.length > 0 && invalidNames.length * 3 >= names.length)
    return { unplaced: [getLineText(line)] };

  const isToolList = groupTopic === 'tools' || /\b(tools|software)$/i.test(groupName);
  const kind = isToolList && !/technolog|librar|stack/i.test(groupName) ? 'tool' : sectionKind;
  // "Tools" only repeats the name of the kind.
  const group = [isRating ? subheading : groupName].find(
    (name) => name && !isStandardHeading(name),
  );
  const sourceLines = formatSourceLines([line]);
  return {
    findings: names
      .filter((name) => isSkillName(name) && !parseLevel(name))
      .map((name) => ({ ...createFinding(name, kind, group), sourceLines })),
    unplaced: invalidNames,
  };
}

export function readSkills(lines: readonly CvLine[], sectionKind: Kind): Partial<Career> {
  const parts: Partial<Career>[] = [];
  let subheading = '';
  for (const [index, line] of lines.entries()) {
    const previous = parts.at(-1)?.findings?.at(-1);
    if (isSubheading(line, lines[index + 1])) subheading = trimMarks(line.text);
    else if (!parseLevel(line.text)) parts.push(readList(line, sectionKind, subheading));
    else if (previous?.kind !== 'skill') continue;
    else if (previous.isLanguage) previous.proficiency ??= line.text;
    else previous.level ??= parseLevel(line.text);
  }
  return joinCareers(parts);
}

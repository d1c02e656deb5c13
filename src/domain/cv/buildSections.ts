import {
  SECTION_KINDS,
  type CvEntry,
  type CvSection,
  type SectionKind,
} from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import type { Evidence } from '../../types/evidence.types';
import type { Line } from '../../types/line.types';
import type { Profile } from '../../types/profile.types';
import { groupItems } from '../../utils/arrays';
import { DEFAULT_SETTINGS } from '../documents/settings';
import { listItemsOfKind } from '../evidence/ordering';
import { assignStableIds, type LineFields } from '../lines/lineIds';
import { isNameList } from './body';
import { getStandardHeading, localizeWording } from './localization';
import { getWording, indexWordings, type Wording } from './wording';

/** Whether a section of this kind stands for an experience, and so holds its achievements. */
export function isExperienceKind(kind: SectionKind): boolean {
  return kind === 'job' || kind === 'volunteering' || kind === 'projects';
}

/** The kind that a line has when it is added to a section of `sectionKind`. */
export function getDefaultLineKind(sectionKind: SectionKind): Line['kind'] {
  if (isNameList(sectionKind)) return 'name';
  const isProse =
    sectionKind === 'summary' || sectionKind === 'education' || sectionKind === 'custom';
  return isProse ? undefined : 'bullet';
}

/** Sorts as text: a current job last, then by its end and its start. */
export function getRecencyKey(entry: CvEntry | undefined): string {
  const end = entry?.current ? '9999' : (entry?.endDate ?? entry?.startDate ?? '');
  return `${end.padEnd(7)}${entry?.startDate ?? ''}`;
}

export function getLocalizedLines({ lines }: Wording, language: Language): LineFields[] {
  return lines.map((line) => ({ ...line, text: localizeWording(line.text, language) }));
}

export function createBlankSection(key: string, kind: SectionKind, heading: string): CvSection {
  const hasEntry = isExperienceKind(kind) || kind === 'education';
  const entry = hasEntry ? { title: '', organisation: '', current: false } : undefined;
  return { key, kind, heading, entry, lines: [] };
}

/** The section that `first` starts, with the lines of `others` after its own. */
export function buildSection(
  first: Wording,
  others: readonly Wording[],
  language: Language,
): CvSection {
  const { evidenceId, sectionKind: kind, entry } = first;
  const key = entry ? evidenceId : kind;
  const lines = [first, ...others].flatMap((wording) => getLocalizedLines(wording, language));
  const linesByGroup = groupItems(lines, ({ group }) => group);
  return {
    key,
    kind,
    heading: getStandardHeading(kind, language),
    entry,
    entrySource: entry && { evidenceId, entry },
    lines: assignStableIds(key, [...linesByGroup.values()].flat()),
  };
}

function compareSections(first: CvSection, second: CvSection): number {
  return (
    SECTION_KINDS.indexOf(first.kind) - SECTION_KINDS.indexOf(second.kind) ||
    getRecencyKey(second.entry).localeCompare(getRecencyKey(first.entry))
  );
}

/** A CV's sections from evidence. The summary is always there, if only to be written later. */
export function buildSections(
  profile: Profile | undefined,
  evidence: readonly Evidence[],
  language: Language = DEFAULT_SETTINGS.language,
): CvSection[] {
  const wordings = indexWordings(
    profile,
    evidence.filter(({ kind }) => kind !== 'course'),
  );
  const courses = listItemsOfKind('course', evidence).map(getWording);
  const wordingsBySection = groupItems([...wordings.values(), ...courses], (wording) => {
    const owner = wordings.get(wording.experienceId ?? '') ?? wording;
    return owner.entry ? owner.evidenceId : wording.sectionKind;
  });
  return [...wordingsBySection.values()]
    .flatMap((members) => {
      const first = members.find(({ entry }) => entry) ?? members[0];
      const others = members.filter((member) => member !== first);
      return first ? buildSection(first, others, language) : [];
    })
    .sort(compareSections);
}

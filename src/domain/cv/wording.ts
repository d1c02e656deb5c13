import type { CvEntry, SectionKind } from '../../types/cv.types';
import type { Evidence, EvidenceOf } from '../../types/evidence.types';
import type { LineSource } from '../../types/line.types';
import type { Profile } from '../../types/profile.types';
import { memoizeByIdentity } from '../../utils/memoize';
import { formatMonth } from '../../utils/months';
import { countOf } from '../../utils/text';
import type { LineFields } from '../lines/lineIds';
import { getSources } from '../lines/lineSources';
import { getTextRows, parseBody } from '../lines/lineText';
import { joinBodyLines } from './body';
import { findPhrase } from './phrases';

/** What one evidence item, or the profile's summary, puts on a CV. */
export interface Wording {
  evidenceId: string;
  sectionKind: Exclude<SectionKind, 'custom'>;
  /** The facts of a job or a degree. */
  entry?: CvEntry;
  /** For an achievement, the id of its job. */
  experienceId?: string;
  /** Each line that is not blank has exactly one source. */
  lines: LineFields[];
}

/** The wording of all the user's evidence, by id. An id that it lacks counts as deleted. */
export type Wordings = ReadonlyMap<string, Wording>;

/** The `evidenceId` of the profile's summary. */
export const PROFILE_SOURCE_ID = 'profile';

export const GRADE_PREFIX = 'Grade: ';

const SECTION_KINDS_BY_CATEGORY = {
  work: 'job',
  volunteering: 'volunteering',
  project: 'projects',
} as const;

function joinParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

function appendInBrackets(text: string, detail: string | undefined): string {
  return detail ? `${text} (${detail})` : text;
}

/** An achievement with its metric, unless the text already gives it. */
export function formatAchievement({ text, metric }: EvidenceOf<'achievement'>): string {
  const line = joinBodyLines(text);
  if (!metric || findPhrase(line.toLowerCase(), metric.toLowerCase()) >= 0) return line;
  return line.endsWith('.') ? `${line.slice(0, -1)} (${metric}).` : `${line} (${metric})`;
}

function buildLine(kind: LineFields['kind'], source: LineSource, group?: string): LineFields {
  return { kind, text: source.text, group, sources: [source] };
}

function buildParagraphs(evidenceId: string, body: string): LineFields[] {
  return getTextRows(parseBody(evidenceId, body)).map(({ bullet, text }) =>
    text === '' ? { text } : buildLine(bullet ? 'bullet' : undefined, { evidenceId, text }),
  );
}

function buildWording(item: Evidence): Omit<Wording, 'evidenceId'> {
  const evidenceId = item.id;
  switch (item.kind) {
    case 'experience': {
      const { title, employer: organisation, location, startDate, endDate, current } = item;
      return {
        sectionKind: SECTION_KINDS_BY_CATEGORY[item.category ?? 'work'],
        entry: { title, organisation, location, startDate, endDate, current },
        lines: buildParagraphs(evidenceId, item.summary),
      };
    }
    case 'education': {
      const { institution: organisation, startDate, endDate, grade } = item;
      const title = joinParts(item.qualification, item.field);
      return {
        sectionKind: 'education',
        entry: { title, organisation, startDate, endDate, current: false },
        lines: buildParagraphs(evidenceId, grade ? GRADE_PREFIX + grade : ''),
      };
    }
    case 'achievement': {
      const { experienceId } = item;
      const source = { evidenceId, text: formatAchievement(item), experienceId };
      return { sectionKind: 'achievements', experienceId, lines: [buildLine('bullet', source)] };
    }
    case 'course': {
      const date = item.completedDate && formatMonth(item.completedDate);
      const text = appendInBrackets(joinBodyLines(joinParts(item.name, item.provider)), date);
      return { sectionKind: 'courses', lines: [buildLine('bullet', { evidenceId, text })] };
    }
    case 'skill': {
      const { name, isLanguage, proficiency, level, group } = item;
      const text = appendInBrackets(name, isLanguage ? proficiency : undefined);
      const source = { evidenceId, text, details: level };
      return isLanguage
        ? { sectionKind: 'languages', lines: [buildLine('name', source)] }
        : { sectionKind: 'skills', lines: [buildLine('name', source, group)] };
    }
    case 'tool': {
      const { name: text, yearsUsed, group } = item;
      const details = yearsUsed === undefined ? undefined : countOf(yearsUsed, 'year');
      return {
        sectionKind: 'tools',
        lines: [buildLine('name', { evidenceId, text, details }, group)],
      };
    }
  }
}

export const getWording = memoizeByIdentity((item: Evidence): Wording => ({
  evidenceId: item.id,
  ...buildWording(item),
}));

function getSummaryWording(profile: Pick<Profile, 'summary'> | undefined): Wording {
  return {
    evidenceId: PROFILE_SOURCE_ID,
    sectionKind: 'summary',
    lines: buildParagraphs(PROFILE_SOURCE_ID, profile?.summary ?? ''),
  };
}

/** The sources to record in a line that draws on `item`. */
export function getLineSources(item: Evidence): LineSource[] {
  return getSources(getWording(item).lines);
}

/** The source to record in running text that names a job or a degree. Other items have none. */
export function getEntrySources({ evidenceId, entry }: Wording): LineSource[] {
  if (!entry) return [];
  const name = joinParts(entry.title, entry.organisation);
  const text = appendInBrackets(name, entry.current ? 'current' : undefined);
  return [{ evidenceId, text, isEntry: true }];
}

/** `evidence` must be the complete list. The map is in the order in which the items were created. */
export function indexWordings(
  profile: Pick<Profile, 'summary'> | undefined,
  evidence: readonly Evidence[],
): Wordings {
  const items = [...evidence].sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  const wordings = [getSummaryWording(profile), ...items.map(getWording)];
  return new Map(wordings.map((wording) => [wording.evidenceId, wording]));
}

import * as v from 'valibot';
import type { ExperienceCategory } from '@/types/evidence.types';
import { formatMonth } from '@/utils/months';
import { checkItemCount } from '../../files/limits';
import { parseAchievements, splitAchievementText, parseJobDescription } from '../jobText';
import { joinCareers, type Career, type Finding } from '../career';
import { isStandardHeading, findTopic } from '../cv/headings';
import { parseJobDates, parseDateField } from '../cv/periods';
import { parseLevel } from '../skillLevels';
import { createLanguage } from '../createLanguage';
import * as schemas from './resumeSchema';

type Reader = (entry: unknown, place: string) => Partial<Career>;

function joinParts(parts: readonly string[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

/** One bad entry is named, and never fails the file. */
function createReader<Entry>(
  schema: v.GenericSchema<unknown, Entry>,
  read: (entry: Entry) => Partial<Career>,
): Reader {
  return (entry, place) => {
    const result = v.safeParse(schema, entry);
    if (result.success) return read(result.output);
    const field = v.getDotPath(result.issues[0]);
    return {
      problems: [
        `${place} couldn’t be read: ${field ? `its “${field}”` : 'it'} isn’t in JSON Resume’s form.`,
      ],
      unplaced: [JSON.stringify(entry)],
    };
  };
}

function readHonour(name: string, from: string, date: string, summary: string): Partial<Career> {
  return {
    findings: parseAchievements(
      joinParts([joinParts([name, from, formatMonth(parseDateField(date))]), summary], ': '),
    ),
  };
}

type Work = v.InferOutput<typeof schemas.workSchema>;

function createExperience(
  job: Pick<Work, 'location' | 'startDate' | 'endDate' | 'current' | 'summary' | 'highlights'>,
  names: { title: string; employer: string; category?: ExperienceCategory },
): Finding {
  const dates = parseJobDates(job.startDate, job.endDate);
  const text =
    job.highlights.length > 0
      ? { summary: job.summary, bullets: job.highlights.flatMap(splitAchievementText) }
      : parseJobDescription(job.summary);
  const current = dates.current && job.current !== false;
  return { kind: 'experience', ...names, location: job.location, ...dates, current, ...text };
}

function readWork(job: Work, category?: ExperienceCategory): Partial<Career> {
  const employer = job.name || job.company || job.organization;
  return {
    findings: [createExperience(job, { title: job.position, employer, category })],
    unplaced: [job.description && `${employer}: ${job.description}`],
  };
}

function readProject(project: v.InferOutput<typeof schemas.projectSchema>): Partial<Career> {
  const { name, entity, description, highlights, url, keywords, roles } = project;
  if (!name || findTopic(name))
    return { findings: [description, ...highlights].flatMap(parseAchievements) };
  const names = { title: name, employer: entity, category: 'project' as const };
  const details = joinParts([...roles, ...keywords, url]);
  return {
    findings: [createExperience({ ...project, summary: description }, names)],
    unplaced: [details && `${name}: ${details}`],
  };
}

function readSkillGroup(entry: v.InferOutput<typeof schemas.keywordGroupSchema>): Partial<Career> {
  const { name, level, keywords } = entry;
  const kind = entry.kind === 'tool' || findTopic(name) === 'tools' ? 'tool' : 'skill';
  const group = isStandardHeading(name) ? undefined : name;
  // A name with a level is a skill as well as the group of its keywords.
  const isSkill = name !== '' && (keywords.length === 0 || (level !== '' && !findTopic(name)));
  const skillLevel = isSkill ? parseLevel(level.replace(/[.!]+$/, '')) : undefined;
  const own: Finding = { kind: 'skill', name, level: skillLevel, group: entry.group };
  return {
    findings: [
      ...(isSkill ? [own] : []),
      ...keywords.map((keyword): Finding => ({ kind, name: keyword, group })),
    ],
    unplaced: level && !skillLevel ? [joinParts([name, level], ': ')] : [],
  };
}

const READERS: Record<string, Reader> = {
  basics: createReader(
    schemas.basicsSchema,
    ({ location, profiles, label, url, website, ...basics }) => ({
      profile: {
        ...basics,
        headline: label,
        location:
          typeof location === 'string'
            ? location
            : joinParts([location.city, location.region, location.countryCode]),
        links: [url, website, ...profiles.map((profile) => profile.url)].filter(Boolean),
      },
    }),
  ),
  work: createReader(schemas.workSchema, readWork),
  volunteer: createReader(schemas.workSchema, (role) => readWork(role, 'volunteering')),
  education: createReader(schemas.educationSchema, (study) => ({
    findings: [
      {
        kind: 'education',
        institution: study.institution,
        qualification: study.studyType,
        field: study.area,
        startDate: parseDateField(study.startDate),
        endDate: parseJobDates(study.startDate, study.endDate).endDate,
        grade: study.score || study.gpa,
      },
      ...study.courses.map((name): Finding => ({
        kind: 'course',
        name,
        provider: study.institution,
      })),
    ],
  })),
  certificates: createReader(schemas.certificateSchema, ({ name, issuer, date }) => ({
    findings: [{ kind: 'course', name, provider: issuer, completedDate: parseDateField(date) }],
  })),
  awards: createReader(schemas.awardSchema, (award) =>
    readHonour(award.title, award.awarder, award.date, award.summary),
  ),
  publications: createReader(schemas.publicationSchema, (paper) =>
    readHonour(paper.name, paper.publisher, paper.releaseDate, paper.summary),
  ),
  projects: createReader(schemas.projectSchema, readProject),
  skills: createReader(schemas.keywordGroupSchema, readSkillGroup),
  languages: createReader(schemas.languageSchema, ({ language, fluency }) => ({
    findings: [createLanguage(language, fluency)],
  })),
  interests: createReader(schemas.keywordGroupSchema, ({ name, keywords }) => ({
    unplaced: [`Interests: ${joinParts([name, ...keywords])}`],
  })),
  references: createReader(schemas.referenceSchema, ({ name, reference }) => ({
    unplaced: [joinParts(['Reference', name, reference], ': ')],
  })),
};

const ABOUT_THE_FILE = ['$schema', 'meta'];

/** Nothing for JSON that has none of the format's sections. */
export function readJsonResume(json: unknown): Career | undefined {
  const sections: [string, unknown][] = typeof json === 'object' ? Object.entries(json ?? {}) : [];
  const readers = new Map(Object.entries(READERS));
  if (!sections.some(([name]) => readers.has(name))) return undefined;
  return joinCareers(
    sections.flatMap(([name, section]) => {
      const read = readers.get(name);
      if (section === null || ABOUT_THE_FILE.includes(name)) return [];
      if (!read) return { unplaced: [`${name}: ${JSON.stringify(section)}`] };
      if (!Array.isArray(section)) return read(section, `“${name}”`);
      checkItemCount(section.length);
      return section.map((entry, index) => read(entry, `Entry ${index + 1} of “${name}”`));
    }),
  );
}

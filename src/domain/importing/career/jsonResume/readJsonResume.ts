import * as v from 'valibot';
import type { ExperienceCategory } from '@/types/evidence.types';
import { formatMonth } from '@/utils/months';
import { checkItemCount } from '../../files/limits';
import { achievementsIn, achievementTexts, describedJob } from '../jobText';
import { joinCareers, type Career, type Finding } from '../career';
import { isStandardHeading, topicOf } from '../cv/headings';
import { jobDates, parseDateField } from '../cv/periods';
import { createLanguage, levelOf } from '../skillLevels';
import * as schemas from './resumeSchema';

type Reader = (entry: unknown, place: string) => Partial<Career>;

function joined(parts: readonly string[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

/** One bad entry is named, and never fails the file. */
function reader<Entry>(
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

function honour(name: string, from: string, date: string, summary: string): Partial<Career> {
  return {
    findings: achievementsIn(
      joined([joined([name, from, formatMonth(parseDateField(date))]), summary], ': '),
    ),
  };
}

type Work = v.InferOutput<typeof schemas.workSchema>;

function createExperience(
  job: Pick<Work, 'location' | 'startDate' | 'endDate' | 'current' | 'summary' | 'highlights'>,
  names: { title: string; employer: string; category?: ExperienceCategory },
): Finding {
  const dates = jobDates(job.startDate, job.endDate);
  const text =
    job.highlights.length > 0
      ? { summary: job.summary, bullets: job.highlights.flatMap(achievementTexts) }
      : describedJob(job.summary);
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
  if (!name || topicOf(name))
    return { findings: [description, ...highlights].flatMap(achievementsIn) };
  const names = { title: name, employer: entity, category: 'project' as const };
  const details = joined([...roles, ...keywords, url]);
  return {
    findings: [createExperience({ ...project, summary: description }, names)],
    unplaced: [details && `${name}: ${details}`],
  };
}

function readSkillGroup(entry: v.InferOutput<typeof schemas.keywordGroupSchema>): Partial<Career> {
  const { name, level, keywords } = entry;
  const kind = entry.kind === 'tool' || topicOf(name) === 'tools' ? 'tool' : 'skill';
  const group = isStandardHeading(name) ? undefined : name;
  // A name with a level is a skill as well as the group of its keywords.
  const isSkill = name !== '' && (keywords.length === 0 || (level !== '' && !topicOf(name)));
  const own: Finding = { kind: 'skill', name, level: levelOf(level), group: entry.group };
  return {
    findings: [
      ...(isSkill ? [own] : []),
      ...keywords.map((keyword): Finding => ({ kind, name: keyword, group })),
    ],
  };
}

const READERS: Record<string, Reader> = {
  basics: reader(
    schemas.basicsSchema,
    ({ location, profiles, label, url, website, ...basics }) => ({
      profile: {
        ...basics,
        headline: label,
        location:
          typeof location === 'string'
            ? location
            : joined([location.city, location.region, location.countryCode]),
        links: [url, website, ...profiles.map((profile) => profile.url)].filter(Boolean),
      },
    }),
  ),
  work: reader(schemas.workSchema, readWork),
  volunteer: reader(schemas.workSchema, (role) => readWork(role, 'volunteering')),
  education: reader(schemas.educationSchema, (study) => ({
    findings: [
      {
        kind: 'education',
        institution: study.institution,
        qualification: study.studyType,
        field: study.area,
        startDate: parseDateField(study.startDate),
        endDate: jobDates(study.startDate, study.endDate).endDate,
        grade: study.score || study.gpa,
      },
      ...study.courses.map((name): Finding => ({
        kind: 'course',
        name,
        provider: study.institution,
      })),
    ],
  })),
  certificates: reader(schemas.certificateSchema, ({ name, issuer, date }) => ({
    findings: [{ kind: 'course', name, provider: issuer, completedDate: parseDateField(date) }],
  })),
  awards: reader(schemas.awardSchema, (award) =>
    honour(award.title, award.awarder, award.date, award.summary),
  ),
  publications: reader(schemas.publicationSchema, (paper) =>
    honour(paper.name, paper.publisher, paper.releaseDate, paper.summary),
  ),
  projects: reader(schemas.projectSchema, readProject),
  skills: reader(schemas.keywordGroupSchema, readSkillGroup),
  languages: reader(schemas.languageSchema, ({ language, fluency }) => ({
    findings: [createLanguage(language, fluency)],
  })),
  interests: reader(schemas.keywordGroupSchema, ({ name, keywords }) => ({
    unplaced: [`Interests: ${joined([name, ...keywords])}`],
  })),
  references: reader(schemas.referenceSchema, ({ name, reference }) => ({
    unplaced: [joined(['Reference', name, reference], ': ')],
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

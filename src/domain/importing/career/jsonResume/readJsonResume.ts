import * as v from 'valibot';
import { formatMonth } from '@/utils/months';
import { checkItemCount } from '../../files/limits';
import { achievementsIn, achievementTexts, describedJob } from '../jobText';
import { joinCareers, type Career, type Finding } from '../career';
import { topicOf } from '../cv/headings';
import { jobDates, parseDateField } from '../cv/periods';
import { levelOf } from '../skillLevels';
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

const readWork = reader(schemas.workSchema, (job) => {
  const dates = jobDates(job.startDate, job.endDate);
  const text =
    job.highlights.length > 0
      ? { summary: job.summary, bullets: job.highlights.flatMap(achievementTexts) }
      : describedJob(job.summary);
  const finding: Finding = {
    kind: 'experience',
    employer: job.name || job.company || job.organization,
    title: job.position,
    location: job.location,
    ...dates,
    current: dates.current && job.current !== false,
    ...text,
  };
  return {
    findings: [finding],
    unplaced: [job.description && `${finding.employer}: ${job.description}`],
  };
});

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
  work: readWork,
  volunteer: readWork,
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
  projects: reader(schemas.projectSchema, ({ name, description, highlights }) => ({
    findings: [joined([topicOf(name) ? '' : name, description], ': '), ...highlights].flatMap(
      achievementsIn,
    ),
  })),
  skills: reader(schemas.keywordGroupSchema, ({ name, level, keywords }) => {
    // A name such as "Tools" or "Soft skills" only heads its keywords.
    const topic = keywords.length > 0 ? topicOf(name) : undefined;
    const isHeading = !name || topic === 'tools' || topic === 'skills';
    const own: Finding[] = isHeading ? [] : [{ kind: 'skill', name, level: levelOf(level) }];
    const kind = topic === 'tools' ? 'tool' : 'skill';
    return { findings: [...own, ...keywords.map((keyword): Finding => ({ kind, name: keyword }))] };
  }),
  languages: reader(schemas.languageSchema, ({ language, fluency }) => ({
    findings: [{ kind: 'skill', name: language, level: levelOf(fluency) }],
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

import * as v from 'valibot';
import {
  createFieldPath,
  EVIDENCE_LIMITS,
  fieldSchemas,
  type ExperienceCategory,
} from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import { filledLines } from '../../utils/text';
import { splitNames } from '../evidence/nameLists';
import { getProfileValues, profileFormSchema } from '../evidence/profileForm';
import { isOngoingWord } from '../evidence/typedDates';
import type { Finding } from '../importing/career/career';
import { createLanguage } from '../importing/career/createLanguage';

export const MAX_ENTRY_COUNT = 10;
const MAX_LIST_LENGTH = 30;

export const BLANK_JOB = {
  category: 'work' as ExperienceCategory,
  title: '',
  employer: '',
  startDate: '',
  endDate: '',
  current: false,
  duties: '',
};
export const BLANK_STUDY = { qualification: '', institution: '', endDate: '' };

type JobForm = typeof BLANK_JOB;

function createListSchema(
  splitList: (text: string) => string[],
  maxLength: number,
): v.GenericSchema<string, string[]> {
  return v.pipe(
    v.string(),
    v.transform(splitList),
    v.maxLength(MAX_LIST_LENGTH, `Give at most ${MAX_LIST_LENGTH} here. You can add more later.`),
    v.check(
      (items) => items.every(({ length }) => length <= maxLength),
      `Keep each to ${maxLength} characters.`,
    ),
  );
}

function splitBullets(text: string): string[] {
  return filledLines(text.replace(/^[ \t]*[-•*] /gm, ''));
}

const dutiesSchema = createListSchema(splitBullets, EVIDENCE_LIMITS.achievement);

/** An entry that is left empty yields no finding. */
const jobSchema = v.pipe(
  v.custom<JobForm>(Boolean),
  v.rawTransform(({ dataset: { value: job }, addIssue }): Finding[] => {
    if (![job.title, job.employer, job.startDate, job.endDate, job.duties].join('').trim())
      return [];
    const current = job.current || isOngoingWord(job.endDate);
    const fields = v.safeParse(fieldSchemas.experience, {
      ...job,
      kind: 'experience',
      current,
      endDate: current ? '' : job.endDate,
      summary: '',
    });
    const duties = v.safeParse(dutiesSchema, job.duties);
    for (const { message, path } of fields.issues ?? []) addIssue({ message, path });
    for (const { message } of duties.issues ?? [])
      addIssue({ message, path: createFieldPath(job, 'duties') });
    return fields.success && duties.success ? [{ ...fields.output, bullets: duties.output }] : [];
  }),
);

const studySchema = v.pipe(
  v.custom<typeof BLANK_STUDY>(Boolean),
  v.transform((study): unknown =>
    Object.values(study).join('').trim() ? { ...study, kind: 'education' } : undefined,
  ),
  v.optional(fieldSchemas.education),
);

/** Reads "Polish (native)". */
function parseLanguage(text: string): Finding {
  const [, name = text, proficiency = ''] = /^(.+?) ?\((.+)\)$/.exec(text) ?? [];
  return createLanguage(name, proficiency);
}

export const firstCvFormSchema = v.pipe(
  v.object({
    profile: profileFormSchema,
    jobs: v.array(jobSchema),
    studies: v.array(studySchema),
    courses: createListSchema(splitBullets, 200),
    skills: createListSchema(splitNames, EVIDENCE_LIMITS.name),
    languages: createListSchema(splitNames, EVIDENCE_LIMITS.name),
  }),
  v.transform(({ profile, jobs, studies, courses, skills, languages }) => ({
    profile,
    findings: [
      ...jobs.flat(),
      ...studies.flatMap((study) => study ?? []),
      ...courses.map((name): Finding => ({ kind: 'course', name })),
      ...skills.map((name): Finding => ({ kind: 'skill', name })),
      ...languages.map(parseLanguage),
    ],
  })),
);
export type FirstCvForm = v.InferInput<typeof firstCvFormSchema>;
export type FirstCvAnswers = v.InferOutput<typeof firstCvFormSchema>;

export function createFirstCvForm(profile: Profile | undefined): FirstCvForm {
  return {
    profile: getProfileValues(profile),
    jobs: [BLANK_JOB],
    studies: [BLANK_STUDY],
    courses: '',
    skills: '',
    languages: '',
  };
}

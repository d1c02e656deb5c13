import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { buildFirstCvChanges } from '@/domain/onboarding/firstCvChanges';
import { BLANK_JOB, createFirstCvForm, firstCvFormSchema } from '@/domain/onboarding/firstCvForm';
import { findFurthestStepIndex } from '@/domain/onboarding/firstCvSteps';

const BLANK_FORM = createFirstCvForm(undefined);
const NAMED_FORM = { ...BLANK_FORM, profile: { ...BLANK_FORM.profile, name: 'Nia Corbell' } };
const JOB = {
  ...BLANK_JOB,
  title: 'Barista',
  employer: 'Larkspur',
  startDate: 'May 2024',
  duties: '- Opened the shop\nTrained two staff',
};

function buildRecords(values: object, evidence = []) {
  const answers = v.parse(firstCvFormSchema, { ...NAMED_FORM, ...values });
  const cvFields = { id: 'cv', name: 'CV', settings: DEFAULT_SETTINGS };
  return buildFirstCvChanges(answers, cvFields, { evidence }).map(({ record }) => record);
}

describe('the guided first CV', () => {
  it('needs only a name', () => {
    expect(buildRecords({})).toMatchObject([{ name: 'Nia Corbell' }, { kind: 'base' }]);
  });

  it('has a bullet for each line of a job’s duties', () => {
    const { sections } = buildRecords({ jobs: [JOB] }).at(-1);
    expect(sections.find(({ kind }) => kind === 'job').lines).toMatchObject([
      { text: 'Opened the shop' },
      { text: 'Trained two staff' },
    ]);
  });

  it('takes “Present” as the end date of a current job', () => {
    const [, job] = buildRecords({ jobs: [{ ...JOB, endDate: 'Present' }] });
    expect(job).toMatchObject({ title: 'Barista', current: true });
  });

  it('saves a language with its level', () => {
    expect(buildRecords({ languages: 'Polish (B2)' })[1]).toMatchObject({
      name: 'Polish',
      isLanguage: true,
      proficiency: 'B2',
    });
  });

  it('does not add a stored skill again', () => {
    const [, skill] = buildRecords({ skills: 'Excel' });
    expect(buildRecords({ skills: 'excel' }, [skill])).toHaveLength(2);
  });

  it('gives a stored language the level that was typed', () => {
    const [, language] = buildRecords({ languages: 'Polish (B2)' });
    expect(buildRecords({ languages: 'Polish (C1)' }, [language])[1]).toMatchObject({
      id: language.id,
      proficiency: 'C1',
    });
  });

  it('keeps both a typed duty and a stored one that resembles it', () => {
    const createJobs = (town: string) => [{ ...JOB, duties: `Opened the new shop in ${town}` }];
    const stored = buildRecords({ jobs: createJobs('Leeds') }).slice(1, -1);
    const { sections } = buildRecords({ jobs: createJobs('York') }, stored).at(-1);
    expect(sections.find(({ kind }) => kind === 'job').lines).toHaveLength(2);
  });

  it.each([
    ['a missing name', BLANK_FORM, 0],
    ['an incomplete job', { ...NAMED_FORM, jobs: [{ ...JOB, employer: '' }] }, 1],
    [
      'a summary that is too long',
      { ...NAMED_FORM, profile: { ...NAMED_FORM.profile, summary: 'a'.repeat(20_000) } },
      3,
    ],
  ])('stops at the step that has %s', (_name, values, expected) => {
    expect(findFurthestStepIndex(values)).toBe(expected);
  });

  it('reports a missing field at that field', () => {
    const { issues } = v.safeParse(firstCvFormSchema, {
      ...NAMED_FORM,
      jobs: [{ ...JOB, employer: '' }],
    });
    expect(issues.map((issue) => issue.path.map(({ key }) => key).join('.'))).toEqual([
      'jobs.0.employer',
    ]);
  });
});

import { promisify } from 'node:util';
import { validate } from '@jsonresume/schema';
import { describe, expect, it } from 'vitest';
import { readJsonResume } from '@/domain/importing/career/jsonResume/readJsonResume';
import { writeJsonResume } from '@/domain/importing/career/jsonResume/writeJsonResume';
import { createCareerPreview } from '@/domain/importing/career/preview/careerPreview';
import { createRecord } from '@/domain/records/changes';
import { evidence, createJob, profile } from '~/test/fixtures/smallCareer';

const WORK = { name: 'Northwind', position: 'Analyst', startDate: '2020-03-15' };

describe('readJsonResume', () => {
  it('reads a job with its highlights', () => {
    const work = [{ ...WORK, endDate: '2021', highlights: ['Cut costs'] }];
    expect(readJsonResume({ work }).findings).toMatchObject([
      {
        employer: 'Northwind',
        title: 'Analyst',
        startDate: '2020-03',
        endDate: '2021',
        bullets: ['Cut costs'],
      },
    ]);
  });

  it('reads a skill level that ends in a full stop', () => {
    expect(readJsonResume({ skills: [{ name: 'SQL', level: 'Master.' }] })).toMatchObject({
      findings: [{ name: 'SQL', level: 'advanced' }],
      unplaced: [],
    });
  });

  it('lists an unknown skill level as unplaced text', () => {
    const skills = [{ name: 'SQL', level: 'Wizard' }];
    expect(readJsonResume({ skills }).unplaced).toEqual(['SQL: Wizard']);
  });

  it('replaces no-break spaces', () => {
    expect(readJsonResume({ basics: { name: 'Ada\u00a0Byron' } }).profile.name).toBe('Ada Byron');
  });

  it.each(['', 'Present', null, undefined])('reads the end date %j as current', (endDate) => {
    expect(readJsonResume({ work: [{ ...WORK, endDate }] }).findings[0].current).toBe(true);
  });

  it.each([
    ['volunteer', { organization: 'Food Bank' }, 'experience'],
    ['certificates', { name: 'First Aid' }, 'course'],
    ['awards', { title: 'Nurse of the Year' }, 'achievement'],
    ['projects', { description: 'Built a stock tracker' }, 'achievement'],
    ['languages', { language: 'French' }, 'skill'],
  ])('maps an entry of %s, %j, to the kind %s', (section, entry, kind) => {
    expect(readJsonResume({ [section]: [entry] }).findings).toMatchObject([{ kind }]);
  });

  it('names a malformed entry and reads the next', () => {
    expect(readJsonResume({ work: [{ position: {} }, WORK] })).toMatchObject({
      findings: [{ employer: 'Northwind' }],
      problems: [expect.stringContaining('Entry 1 of “work”')],
    });
  });

  it('returns interests as unplaced text', () => {
    expect(readJsonResume({ interests: [{ name: 'Chess' }] }).unplaced).toEqual([
      'Interests: Chess',
    ]);
  });
});

describe('writeJsonResume', () => {
  const fullProfile = {
    ...profile,
    email: 'ada@example.test',
    location: 'Leeds, UK',
    links: ['https://example.test/łucja', 'https://example.test/a%20b'],
  };

  it.each([
    ['a full career', fullProfile, evidence],
    ['an empty account', undefined, []],
  ])('is valid against the schema for %s', async (_label, storedProfile, storedEvidence) => {
    const resume = JSON.parse(writeJsonResume(storedProfile, storedEvidence));
    await expect(promisify(validate)(resume)).resolves.toBe(true);
  });

  it('writes every item so that an import recognises it', () => {
    const career = readJsonResume(JSON.parse(writeJsonResume(profile, evidence)));
    const duplicateIds = createCareerPreview(career, { evidence }).items.map(
      (item) => item.duplicateId,
    );
    expect(duplicateIds.sort()).toEqual(evidence.map(({ id }) => id).sort());
  });

  it.each([
    {
      kind: 'experience',
      category: 'project',
      title: 'Rota App',
      employer: '',
      current: false,
      summary: 'A planner.',
    },
    {
      kind: 'experience',
      category: 'volunteering',
      title: 'Treasurer',
      employer: 'Food Bank',
      startDate: '2019',
      current: true,
      summary: '',
    },
    { kind: 'skill', name: 'Triage', group: 'Clinical' },
    { kind: 'skill', name: 'Triage', group: 'Clinical', level: 'advanced' },
    { kind: 'tool', name: 'Excel', group: 'Office' },
    { kind: 'skill', name: 'Polish', isLanguage: true, proficiency: 'B2' },
  ])('keeps the structure of %j', (fields) => {
    const json = writeJsonResume(undefined, [createRecord('item', fields)]);
    expect(readJsonResume(JSON.parse(json)).findings).toMatchObject([fields]);
  });

  it('does not turn a past job without an end date into a current one', () => {
    const pastJob = { ...createJob('past', 'Clerk', 'Contoso', '2018'), current: false };
    const career = readJsonResume(JSON.parse(writeJsonResume(undefined, [pastJob])));
    expect(career.findings[0].current).toBe(false);
  });
});

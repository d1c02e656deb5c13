import { buildSections } from '@/domain/cv/buildSections';
import { buildUnlinkChanges, buildDuplicateCvChanges } from '@/domain/cv/cvChanges';
import { getDefaultCvName, findUnusedName } from '@/domain/cv/names';
import { buildTailoredCopyChanges } from '@/domain/cv/tailoredCopy';
import { formatAchievement } from '@/domain/cv/wording';
import { DEFAULT_SETTINGS, getRegionSettings } from '@/domain/documents/settings';
import { getBody } from '@/domain/lines/lineText';
import { cvSchema } from '@/types/cv.types';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  createAchievement,
  getSectionBody,
  cv,
  evidence,
  omitEvidence,
  createItem,
  createJob,
  getKeys,
  profile,
  sections,
} from '../../fixtures/smallCareer';

const application = createItem('role', { title: 'Data Analyst', employer: 'Fabrikam' });

describe('a CV built from evidence', () => {
  it('holds every item once, in the order that recruiters expect', () => {
    expect(
      sections.map(({ heading, entry, lines }) => [heading, entry?.title, getBody(lines)]),
    ).toEqual([
      ['Summary', undefined, 'Analyst of six years.'],
      [
        'Experience',
        'Analyst',
        'Reporting for 12 depots.\n• Cut the month-end close by 30% with SQL\n• Coached four graduates',
      ],
      ['Experience', 'Junior Analyst', '• Built stock forecasts in Python'],
      ['Achievements', undefined, '• Won the regional chess prize'],
      ['Education', 'BSc, Maths', 'Grade: 2:1'],
      ['Courses and certificates', undefined, '• Data Ethics, ODI (May 2022)'],
      ['Skills', undefined, 'SQL Server, SQL'],
      ['Tools', undefined, 'Excel'],
    ]);
    expect(v.parse(cvSchema, cv)).toEqual(cv);
  });

  it('is the same however the evidence is listed', () => {
    expect(buildSections(profile, [...evidence].reverse())).toEqual(sections);
  });

  it('lists the most recent course first', () => {
    const course = createItem('bls', { kind: 'course', name: 'BLS', completedDate: '2025' });
    expect(getSectionBody(buildSections(profile, [...evidence, course]), 'courses')).toBe(
      '• BLS (2025)\n• Data Ethics, ODI (May 2022)',
    );
  });

  it('puts a current job above one that began later and has ended', () => {
    const jobs = [
      createJob('ended', 'A', 'B', '2024', '2025'),
      createJob('old', 'A', 'B', '2019', '2025'),
      createJob('now', 'A', 'B', '2015'),
    ];
    expect(getKeys(buildSections(undefined, jobs))).toEqual(['summary', 'now', 'ended', 'old']);
  });

  it('keeps an achievement whose job was left out', () => {
    expect(getSectionBody(buildSections(profile, omitEvidence('contoso')), 'achievements')).toBe(
      '• Built stock forecasts in Python\n• Won the regional chess prize',
    );
  });

  it.each([
    ['Cut waits', '40%', 'Cut waits (40%)'],
    ['Cut waits.', '40%', 'Cut waits (40%).'],
    ['Cut waits by 40%', '40%', 'Cut waits by 40%'],
    ['Cut waits by 25%', '5%', 'Cut waits by 25% (5%)'],
    ['- Cut waits\non two wards', undefined, 'Cut waits on two wards'],
  ])('words %j with the metric %j as %j', (text, metric, wording) => {
    expect(formatAchievement(createAchievement('a', text, undefined, metric))).toBe(wording);
  });
});

describe('names and paper', () => {
  it('reads well as a file name', () => {
    expect(getDefaultCvName(profile)).toBe('Ada Byron CV');
    expect(getDefaultCvName(profile, application)).toBe('Ada Byron CV - Data Analyst at Fabrikam');
    expect(getDefaultCvName(undefined)).toBe('CV');
  });

  it('numbers a name that is taken', () => {
    const taken = [{ name: 'CV' }, { name: 'CV 2' }, { name: 'Nurse Band 5' }];
    expect(findUnusedName('CV', taken)).toBe('CV 3');
    expect(findUnusedName('CV 2', taken)).toBe('CV 3');
    expect(findUnusedName('Nurse Band 5', taken)).toBe('Nurse Band 5 2');
  });

  it('stays within the limit when the longest name is duplicated twice', () => {
    const names = [{ name: 'x'.repeat(200) }];
    names.push({ name: findUnusedName(names[0].name, names) });
    names.push({ name: findUnusedName(names[0].name, names) });
    expect(names.map(({ name }) => name.length)).toEqual([200, 195, 197]);
  });

  it('starts on the paper of the region', () => {
    expect(['US', 'ca', 'GB', 'DE', null].map((region) => getRegionSettings(region).paper)).toEqual(
      ['letter', 'letter', 'a4', 'a4', 'a4'],
    );
  });
});

describe('what gets written', () => {
  const order = {
    id: 'new',
    application,
    cvs: [],
    profile,
    evidence,
    defaultSettings: getRegionSettings('US'),
  };

  it('links a tailored copy both ways, in the design of its base', () => {
    const base = {
      ...cv,
      settings: { ...DEFAULT_SETTINGS, design: 'modern' },
      lastExportedAt: cv.createdAt,
    };
    const [copy, linked, ...others] = buildTailoredCopyChanges({ ...order, base, cvs: [base] });
    expect(copy.record).toMatchObject({
      id: 'new',
      kind: 'tailored',
      applicationId: 'role',
      settings: base.settings,
      sections,
    });
    expect(copy.record.lastExportedAt).toBeUndefined();
    expect(linked.record).toMatchObject({ id: 'role', cvId: 'new' });
    expect(others).toEqual([]);
  });

  it('builds the copy from evidence, and keeps the CV that it replaces', () => {
    const earlier = { ...cv, kind: 'tailored', applicationId: 'role' };
    const [copy, , unlinked] = buildTailoredCopyChanges({
      ...order,
      cvs: [earlier],
      replacedCvs: [earlier],
    });
    expect(copy.record).toMatchObject({ settings: { paper: 'letter' }, sections });
    expect(unlinked.record).toMatchObject({ id: 'cv', applicationId: undefined, sections });
  });

  it('makes a duplicate that is linked to nothing and never exported', () => {
    const tailored = {
      ...cv,

      kind: 'tailored',
      applicationId: 'role',
      lastExportedAt: cv.createdAt,
    };
    const [{ record }] = buildDuplicateCvChanges('copy', tailored, [tailored]);
    expect(record).toMatchObject({
      id: 'copy',
      name: 'Ada Byron CV 2',
      kind: 'base',

      sections,
    });
    expect(record).not.toHaveProperty('applicationId');
    expect(record).not.toHaveProperty('lastExportedAt');
  });

  it('clears only the links to a deleted CV', () => {
    const applications = [
      { ...application, cvId: 'cv' },
      { ...application, id: 'other', cvId: 'kept' },
    ];
    expect(buildUnlinkChanges('cv', applications)).toMatchObject([
      { action: 'update', id: 'role', record: { cvId: undefined } },
    ]);
  });
});

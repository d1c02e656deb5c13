import { buildSections } from '@/domain/cv/buildSections';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { createCvSnapshot } from '@/domain/documents/snapshots';
import { readCareerFile } from '~/dev/try/careerFile';

/** Has every structure: a promotion, volunteering, a project, skill groups and languages. */
export const SENIOR_CAREER = readCareerFile('test/fixtures/seniorCareer.json');

export const EXTREME_SETTINGS = {
  tightest: { textSize: 9.5, spacing: -3, margins: -3, accentColor: '#FFFF00' },
  loosest: { textSize: 12, spacing: 3, margins: 3, paper: 'letter' },
  grouped: { groupsRolesByEmployer: true, inlinesShortSections: false },
};

export function createSeniorCv(settingChanges = {}) {
  const { profile, evidence } = SENIOR_CAREER;
  const settings = { ...DEFAULT_SETTINGS, ...settingChanges };
  const sections = buildSections(profile, evidence, settings.language);
  return createCvSnapshot({ name: 'Priya CV', settings, sections }, profile);
}

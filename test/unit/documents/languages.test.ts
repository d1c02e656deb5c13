import { describe, expect, it } from 'vitest';
import { applyCvSettings } from '@/domain/documents/applySettings';
import { formatDocumentDay, formatDocumentPeriod } from '@/domain/documents/documentDates';
import { getPlainText } from '@/domain/documents/plainText';
import { LANGUAGES } from '@/types/documentSettings.types';
import { createSeniorCv } from './seniorCv';

it.each([
  ['en-GB', 'Oct 2022 - Present', '1 March 2027'],
  ['en-US', 'Oct 2022 - Present', 'March 1, 2027'],
  ['de', '10/2022 - heute', '1. März 2027'],
  ['fr', 'oct. 2022 - aujourd’hui', '1er mars 2027'],
  ['es', 'oct. 2022 - actualidad', '1 de marzo de 2027'],
  ['it', 'ott 2022 - oggi', '1º marzo 2027'],
  ['nl', 'okt. 2022 - heden', '1 maart 2027'],
  ['pt', 'out. 2022 - atualmente', '1 de março de 2027'],
])('%s writes %s and %s', (language, expectedPeriod, expectedDay) => {
  expect(formatDocumentPeriod({ startDate: '2022-10', current: true }, language)).toBe(
    expectedPeriod,
  );
  expect(formatDocumentDay('2027-03-01', language)).toBe(expectedDay);
});

describe('changing a CV’s language', () => {
  const setLanguage = (cv, language) => applyCvSettings(cv, { ...cv.settings, language });
  const renameSkills = (cv, heading) => ({
    ...cv,
    sections: cv.sections.map((section) =>
      section.kind === 'skills' ? { ...section, heading } : section,
    ),
  });

  it.each(LANGUAGES)('to %s gives the text of a CV that was built in it', (language) => {
    expect(getPlainText(setLanguage(createSeniorCv({ language: 'fr' }), language))).toBe(
      getPlainText(createSeniorCv({ language })),
    );
  });

  it.each(['Was ich kann', 'Skills'])('keeps a heading that was renamed to %j', (heading) => {
    const cv = setLanguage(renameSkills(createSeniorCv({ language: 'de' }), heading), 'fr');
    expect(cv.sections.find(({ kind }) => kind === 'skills').heading).toBe(heading);
  });
});

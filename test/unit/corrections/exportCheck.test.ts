import { describe, expect, it } from 'vitest';
import { declineCorrections } from '@/domain/corrections/resolveCorrections';
import { buildSections } from '@/domain/cv/buildSections';
import { updateSections } from '@/domain/cv/outline';
import { checkDocument, countFindings } from '@/domain/exportCheck/checkDocument';
import { editWithFields } from '@/domain/exportCheck/fieldSections';
import {
  describeWarning,
  getDateRemedy,
  getEntryRemedy,
  getOmissionRemedy,
} from '@/domain/exportCheck/warningRemedies';
import { buildEvidenceFields } from '@/domain/lines/lineEvidence';
import { LANGUAGES } from '@/types/documentSettings.types';
import { createContext, retypeLine } from '../../fixtures/corrections';
import {
  getSectionBody,
  evidence,
  updateEvidence,
  createItem,
  profile,
  getSection,
  sections,
} from '../../fixtures/smallCareer';

const checkSections = (cvSections, fields = {}, items = evidence) =>
  checkDocument(
    { sections: cvSections, knownTexts: ['Band 7 Analyst'], ...fields },
    createContext(items),
  );
const retypeSummary = (text) => retypeLine(sections, profile.summary, text);
const listQuotes = (text, kind) =>
  checkSections(retypeSummary(text))
    .warnings.filter((warning) => warning.kind === kind)
    .flatMap(({ quotes }) => quotes);

it.each(LANGUAGES)('a CV built from the evidence in %s raises nothing', (language) => {
  const items = updateEvidence('course', { completedDate: '2022-11' });
  const document = { sections: buildSections(profile, items, language), knownTexts: [] };
  expect(countFindings(checkDocument(document, { ...createContext(items), language }))).toBe(0);
});

describe('figures', () => {
  it.each([
    ['Saved £85,000 with 9 staff.', ['£85,000', '9']],
    ['Nine years in retail.', ['Nine']],
    ['Raised sales by 12%.', ['12%']],
    ['Closed thirty per cent sooner for twelve depots, with 4 graduates, since 2021.', []],
    ['A Band 7 post in B2B, with GA4.', []],
    ['See example.org/talks/2019 or ada99@example.test.', []],
  ])('in %j that the evidence lacks are %j', (text, expected) => {
    expect(listQuotes(text, 'figure')).toEqual(expected);
  });

  it('are checked in the headline', () => {
    expect(checkSections(sections, { headline: '15 years in data' }).warnings).toMatchObject([
      { quotes: ['15'] },
    ]);
  });

  it('are not checked in a hidden section', () => {
    expect(
      countFindings(
        checkSections(updateSections(retypeSummary('Saved 99%.'), ['summary'], { hidden: true })),
      ),
    ).toBe(0);
  });

  it('are settled by adding the sentence to the evidence, under its job', () => {
    const edited = retypeLine(
      sections,
      'Coached four graduates',
      'Coached four graduates\nHired 9 staff',
    );
    const [{ section, sentence }] = checkSections(edited).warnings;
    const fields = buildEvidenceFields(section, { text: sentence }, createContext().wordings);
    expect(fields).toEqual({
      kind: 'achievement',
      text: 'Hired 9 staff',
      experienceId: 'northwind',
    });
    expect(countFindings(checkSections(edited, {}, [...evidence, createItem('new', fields)]))).toBe(
      0,
    );
  });
});

describe('placeholders', () => {
  it.each(['[X]%', '[Company name]', '{{role}}', '<employer>', 'XX%', '£X', '20XX', 'TBC', '???'])(
    'include %j',
    (placeholder) => {
      expect(listQuotes(`Joined ${placeholder} lately`, 'placeholder')).toEqual([placeholder]);
    },
  );

  it.each([
    'Cut waits to <5 min',
    'Ran ads on X',
    'See [notes](x)',
    'Mac OS X and Xero',
    'Cited in [1]',
  ])('do not include %j', (text) => {
    expect(listQuotes(text, 'placeholder')).toEqual([]);
  });

  it('are left out with their sentence', () => {
    const edited = retypeSummary('Careful analyst. [Say why.] Based in Leeds.');
    expect(
      getSectionBody(getOmissionRemedy(checkSections(edited).warnings[0]).apply(edited), 'summary'),
    ).toBe('Careful analyst. Based in Leeds.');
  });
});

it('an unreadable date is settled by its likely reading', () => {
  const edited = updateSections(sections, ['contoso'], {
    unreadableDates: { startDate: 'Sep 2018', endDate: 'Sept 19' },
  });
  const remedy = getDateRemedy(checkSections(edited).warnings[0], 2027);
  expect(remedy.label).toBe('Use Sep 2019');
  expect(getSection(remedy.apply(edited), 'contoso')).toMatchObject({
    entry: { endDate: '2019-09' },
    unreadableDates: undefined,
  });
});

describe('nothing is raised twice', () => {
  const corrected = updateEvidence('close', { text: 'Cut the close by 25%' });

  it('an outdated figure is a correction only', () => {
    expect(checkSections(sections, {}, corrected)).toMatchObject({
      corrections: [{ target: 'line' }],
      warnings: [],
    });
  });

  it('a figure that the user chose to keep is not raised', () => {
    const kept = declineCorrections(sections, checkSections(sections, {}, corrected).corrections);
    expect(countFindings(checkSections(kept, {}, corrected))).toBe(0);
  });

  it('what was exported anyway is not raised again', () => {
    const edited = retypeSummary('Saved 99%. [Why]');
    const { dismissedWarnings } = checkSections(edited, {}, corrected);
    expect(countFindings(checkSections(edited, { dismissedWarnings }, corrected))).toBe(0);
  });

  it('a new figure in a dismissed line is raised', () => {
    const { dismissedWarnings } = checkSections(retypeSummary('Saved 99%.'));
    expect(countFindings(checkSections(retypeSummary('Saved 98%.'), { dismissedWarnings }))).toBe(
      1,
    );
  });
});

describe('a letter’s recipient and subject', () => {
  const letter = {
    sections: [],
    recipient: '[Name]\nNorthwind\n14 Wharf Street',
    subject: 'Application for [job title], ref 4471',
  };

  it('are checked for placeholders, but not for figures', () => {
    const { warnings } = checkSections([], letter);
    expect(warnings.flatMap(({ quotes }) => quotes)).toEqual(['[Name]', '[job title]']);
  });

  it('take a remedy', () => {
    const [warning] = checkSections([], letter).warnings;
    expect(editWithFields(letter, getOmissionRemedy(warning).apply)).toEqual({
      ...letter,
      recipient: 'Northwind\n14 Wharf Street',
    });
  });
});

describe('a job’s details', () => {
  const pastJob = sections.find(({ kind, entry }) => kind === 'job' && !entry.current);
  const changeEntry = (fields) =>
    updateSections(sections, [pastJob.key], { entry: { ...pastJob.entry, ...fields } });

  it.each([
    { current: true },
    { startDate: '2001-01' },
    { endDate: '2026' },
    { title: '[Job title]' },
  ])('with %j are put right from the evidence', (fields) => {
    const [warning] = checkSections(changeEntry(fields)).warnings;
    expect(getEntryRemedy(warning).apply(changeEntry(fields))).toEqual(sections);
  });

  it.each([
    { startDate: pastJob.entry.startDate.slice(0, 4) },
    { startDate: undefined, endDate: undefined },
    { title: 'Reporting Analyst' },
  ])('with %j raise nothing', (fields) => {
    expect(checkSections(changeEntry(fields)).warnings).toEqual([]);
  });

  it('lose an unreadable date when they take the dates of the evidence', () => {
    const typed = updateSections(changeEntry({ current: true }), [pastJob.key], {
      unreadableDates: { startDate: 'Sept 19', endDate: 'Present' },
    });
    const warning = checkSections(typed).warnings.find(({ kind }) => kind === 'entry');
    expect(checkSections(getEntryRemedy(warning).apply(typed)).warnings).toEqual([]);
  });

  it('are quoted beside the dates of the evidence', () => {
    const [warning] = checkSections(changeEntry({ current: true })).warnings;
    expect(describeWarning(warning)).toMatch(
      / - Present, but your evidence says .+ - \w+ \d{4}\.$/,
    );
  });
});

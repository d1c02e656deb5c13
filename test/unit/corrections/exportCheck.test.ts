import { describe, expect, it } from 'vitest';
import { declineCorrections } from '@/domain/corrections/resolveCorrections';
import { updateSections } from '@/domain/cv/outline';
import { checkDocument, countFindings } from '@/domain/exportCheck/checkDocument';
import { getDateRemedy, getOmissionRemedy } from '@/domain/exportCheck/warningRemedies';
import { buildEvidenceFields } from '@/domain/lines/lineEvidence';
import { createContext, retypeLine } from '../../fixtures/corrections';
import {
  bodyOf,
  evidence,
  evidenceWith,
  item,
  profile,
  sectionOf,
  sections,
} from '../../fixtures/smallCareer';

const check = (cvSections, fields = {}, items = evidence) =>
  checkDocument(
    { sections: cvSections, knownTexts: ['Band 7 Analyst'], ...fields },
    createContext(items),
  );
const withSummary = (text) => retypeLine(sections, profile.summary, text);
const listQuotes = (text, kind) =>
  check(withSummary(text))
    .warnings.filter((warning) => warning.kind === kind)
    .flatMap(({ quotes }) => quotes);

it('a CV built from the evidence raises nothing', () => {
  expect(countFindings(check(sections))).toBe(0);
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
    expect(check(sections, { headline: '15 years in data' }).warnings).toMatchObject([
      { quotes: ['15'] },
    ]);
  });

  it('are not checked in a hidden section', () => {
    expect(
      countFindings(
        check(updateSections(withSummary('Saved 99%.'), ['summary'], { hidden: true })),
      ),
    ).toBe(0);
  });

  it('are settled by adding the sentence to the evidence, under its job', () => {
    const edited = retypeLine(
      sections,
      'Coached four graduates',
      'Coached four graduates\nHired 9 staff',
    );
    const [{ section, sentence }] = check(edited).warnings;
    const fields = buildEvidenceFields(section, { text: sentence }, createContext().wordings);
    expect(fields).toEqual({
      kind: 'achievement',
      text: 'Hired 9 staff',
      experienceId: 'northwind',
    });
    expect(countFindings(check(edited, {}, [...evidence, item('new', fields)]))).toBe(0);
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
    const edited = withSummary('Careful analyst. [Say why.] Based in Leeds.');
    expect(bodyOf(getOmissionRemedy(check(edited).warnings[0]).apply(edited), 'summary')).toBe(
      'Careful analyst. Based in Leeds.',
    );
  });
});

it('an unreadable date is settled by its likely reading', () => {
  const edited = updateSections(sections, ['contoso'], {
    unreadableDates: { startDate: 'Sep 2018', endDate: 'Sept 19' },
  });
  const remedy = getDateRemedy(check(edited).warnings[0], 2027);
  expect(remedy.label).toBe('Use Sep 2019');
  expect(sectionOf(remedy.apply(edited), 'contoso')).toMatchObject({
    entry: { endDate: '2019-09' },
    unreadableDates: undefined,
  });
});

describe('nothing is raised twice', () => {
  const corrected = evidenceWith('close', { text: 'Cut the close by 25%' });

  it('an outdated figure is a correction only', () => {
    expect(check(sections, {}, corrected)).toMatchObject({
      corrections: [{ target: 'line' }],
      warnings: [],
    });
  });

  it('a figure that the user chose to keep is not raised', () => {
    const kept = declineCorrections(sections, check(sections, {}, corrected).corrections);
    expect(countFindings(check(kept, {}, corrected))).toBe(0);
  });

  it('what was exported anyway is not raised again', () => {
    const edited = withSummary('Saved 99%. [Why]');
    const { dismissedWarnings } = check(edited, {}, corrected);
    expect(countFindings(check(edited, { dismissedWarnings }, corrected))).toBe(0);
  });

  it('a new figure in a dismissed line is raised', () => {
    const { dismissedWarnings } = check(withSummary('Saved 99%.'));
    expect(countFindings(check(withSummary('Saved 98%.'), { dismissedWarnings }))).toBe(1);
  });
});

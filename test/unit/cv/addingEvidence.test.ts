import { describe, expect, it } from 'vitest';
import { buildSections } from '@/domain/cv/buildSections';
import { getSizeError } from '@/domain/cv/limits';
import { localizeSections } from '@/domain/cv/localization';
import { mapLines, moveGroup, moveUnderHeading, updateSections } from '@/domain/cv/outline';
import { addEvidence, findUnusedLines } from '@/domain/cv/unusedEvidence';
import { getBody } from '@/domain/lines/lineText';
import { createContext, retypeLine } from '../../fixtures/corrections';
import {
  createAchievement,
  getSectionBody,
  evidence,
  omitEvidence,
  createItem,
  getItem,
  createJob,
  getKeys,
  profile,
  getSection,
  sections,
} from '../../fixtures/smallCareer';

const NEW_JOB = createJob('lead', 'Lead', 'Fabrikam', '2025');
const addItems = (cvSections, ...items) => addEvidence(cvSections, items, 'en-GB');
const getOutline = (cvSections) =>
  cvSections.map(({ heading, lines }) => [heading, getBody(lines)]);

describe('unused evidence', () => {
  const listUnused = (cvSections) =>
    [...findUnusedLines(cvSections, createContext().wordings, 'en-GB')].flatMap(([key, lines]) =>
      lines.map(({ text }) => [key, text]),
    );

  it('stands under the section where it belongs', () => {
    expect(listUnused(buildSections(profile, omitEvidence('stock', 'sql')))).toEqual([
      ['contoso', 'Built stock forecasts in Python'],
      ['skills', 'SQL'],
    ]);
  });

  it('does not include an item that was reworded', () => {
    expect(
      listUnused(retypeLine(sections, 'Built stock forecasts in Python', 'Prognosen')),
    ).toEqual([]);
  });
});

describe('adding evidence', () => {
  it('fills an empty CV as building does', () => {
    expect(getOutline(addItems(buildSections(profile, []), ...evidence))).toEqual(
      getOutline(sections),
    );
  });

  it('puts a newer job on top with its achievements, under the heading as renamed', () => {
    const renamed = updateSections(sections, ['northwind', 'contoso'], { heading: 'Career' });
    const result = addItems(renamed, createAchievement('hired', 'Hired a team', 'lead'), NEW_JOB);
    expect(getOutline(result)[1]).toEqual(['Career', '• Hired a team']);
  });

  it.each([
    [
      'comes first',
      moveGroup(moveUnderHeading(sections, 'contoso', 'Volunteering'), 'contoso', -1),
    ],
    [
      'is the only one',
      updateSections(sections, ['northwind', 'contoso'], { heading: 'Volunteering' }),
    ],
  ])('never puts a job under a Volunteering heading that %s', (_, cvSections) => {
    expect(getSection(addItems(cvSections, NEW_JOB), 'lead').heading).toBe('Experience');
  });

  it.each(['Charity work', 'Pro bono', 'Internships'])('never puts a job under “%s”', (heading) => {
    const renamed = updateSections(sections, ['northwind', 'contoso'], { heading });
    expect(getSection(addItems(renamed, NEW_JOB), 'lead').heading).toBe('Experience');
  });

  it('shows only the added item of a hidden section', () => {
    const hidden = updateSections(sections, ['skills'], { hidden: true });
    const result = addItems(hidden, createItem('r', { kind: 'skill', name: 'R' }));
    expect([getSection(result, 'skills').hidden, getSectionBody(result, 'skills')]).toEqual([
      undefined,
      'R',
    ]);
  });

  it('leaves a hidden job hidden when one of its achievements is added', () => {
    const result = addItems(
      updateSections(sections, ['contoso'], { hidden: true }),
      getItem('stock'),
    );
    expect(getSection(result, 'contoso').hidden).toBe(true);
    expect(getSectionBody(result, 'achievements')).toContain('Built stock forecasts in Python');
  });

  it('ticks an unticked line instead of repeating it', () => {
    const unticked = mapLines(sections, (line) =>
      line.text === 'SQL' ? { ...line, hidden: true } : line,
    );
    expect(addItems(unticked, getItem('sql'))).toEqual(sections);
  });
});

describe('the structure of a built CV', () => {
  it('has a heading for each category of experience', () => {
    const items = ['project', 'volunteering', 'work'].map((category) => ({
      ...NEW_JOB,
      id: category,
      category,
    }));
    expect(getKeys(buildSections(undefined, items))).toEqual([
      'summary',
      'work',
      'volunteering',
      'project',
    ]);
  });

  it('labels groups of skills, and gives languages their level', () => {
    const items = [
      { name: 'React', group: 'Front end' },
      { name: 'Go', group: 'Back end' },
      { name: 'Vue', group: 'Front end' },
      { name: 'German', isLanguage: true, proficiency: 'C1' },
    ].map((fields) => createItem(fields.name, { kind: 'skill', ...fields }));
    expect(getOutline(buildSections(undefined, items)).slice(1)).toEqual([
      ['Skills', 'Front end: React, Vue\nBack end: Go'],
      ['Languages', 'German (C1)'],
    ]);
  });

  it('keeps the blank line between paragraphs', () => {
    expect(
      getSectionBody(buildSections({ ...profile, summary: 'One.\n\nTwo.' }, []), 'summary'),
    ).toBe('One.\n\nTwo.');
  });

  it('is the same in German whether built or translated', () => {
    const german = getOutline(buildSections(profile, evidence, 'de'));
    expect(german).toContainEqual(['Ausbildung', 'Note: 2:1']);
    expect(getOutline(localizeSections(sections, 'de'))).toEqual(german);
  });
});

it('a CV that would pass the size of a Firestore document is refused with its limit', () => {
  const sources = [{ evidenceId: 'long', text: '語'.repeat(2000) }];
  const lines = Array.from({ length: 140 }, (_, index) => ({
    id: `line${index}`,
    text: 'Short',
    sources,
  }));
  expect(getSizeError(updateSections(sections, ['summary'], { lines }))).toMatch(
    /^A CV holds at most 3,000 lines and 800 KB/,
  );
});

import { describe, expect, it } from 'vitest';
import { bodyLines } from '@/domain/cv/body';
import { buildSections } from '@/domain/cv/buildSections';
import {
  groupSections,
  moveGroup,
  moveSection,
  moveUnderHeading,
  updateSections,
} from '@/domain/cv/outline';
import { createUnusedFilter, pullIn } from '@/domain/cv/pullIn';
import {
  achievement,
  bodyOf,
  evidence,
  evidenceWithout,
  itemOf,
  job,
  keysOf,
  profile,
  sectionOf,
  sections,
  withBody,
} from '../../fixtures/smallCareer';

const findUnusedEvidence = (cvSections, items) => items.filter(createUnusedFilter(cvSections));

describe('a body', () => {
  it.each(['• Led', '•Led', '- Led', '  * Led', '– Led', '➢ Led', '✔\uFE0F Led', '\uF0B7\tLed'])(
    'reads %j as a bullet',
    (line) => {
      expect(bodyLines(line)).toEqual([{ bullet: true, text: 'Led' }]);
    },
  );

  it('keeps a dash or star that is part of the text, and drops empty bullets', () => {
    expect(bodyLines('-5% churn\r\n\n• \n*nix admin')).toEqual([
      { bullet: false, text: '-5% churn' },
      { bullet: false, text: '*nix admin' },
    ]);
  });
});

describe('the outline', () => {
  it('moves the jobs as one under their heading', () => {
    expect(keysOf(moveGroup(sections, 'contoso', 1)).slice(0, 4)).toEqual([
      'summary',
      'achievements',
      'northwind',
      'contoso',
    ]);
    expect(keysOf(moveGroup(sections, 'summary', 1)).slice(0, 3)).toEqual([
      'northwind',
      'contoso',
      'summary',
    ]);
  });

  it('moves one job, and nothing past either end', () => {
    expect(keysOf(moveSection(sections, 'contoso', -1)).slice(0, 3)).toEqual([
      'summary',
      'contoso',
      'northwind',
    ]);
    expect(moveGroup(sections, 'summary', -1)).toEqual(sections);
    expect(moveGroup(sections, 'tools', 1)).toEqual(sections);
  });

  it('gives one job a heading of its own, and takes it back', () => {
    const split = moveUnderHeading(sections, 'northwind', 'Volunteering');
    expect(groupSections(split).slice(1, 3).map(keysOf)).toEqual([['contoso'], ['northwind']]);
    const joined = moveUnderHeading(moveGroup(split, 'northwind', 1), 'northwind', 'Experience');
    expect(keysOf(groupSections(joined)[1])).toEqual(['contoso', 'northwind']);
  });
});

describe('pulling in evidence', () => {
  const unusedIds = (list, items = evidence) => findUnusedEvidence(list, items).map(({ id }) => id);

  it('offers nothing that is on the CV, even reworded', () => {
    expect(unusedIds(sections)).toEqual([]);
    expect(unusedIds(withBody(sections, 'contoso', '• Wrote Python stock forecasts'))).toEqual([]);
  });

  it('offers again what was deleted from the text', () => {
    const cut = withBody(withBody(sections, 'contoso', ''), 'skills', 'SQL Server');
    expect(unusedIds(cut)).toEqual(['stock', 'sql']);
    expect(pullIn(cut, [itemOf('stock'), itemOf('sql')])).toEqual(sections);
  });

  it('puts a newer job on top with its achievements, under the heading as renamed', () => {
    const renamed = updateSections(sections, ['northwind', 'contoso'], { heading: 'Career' });
    const pulled = pullIn(renamed, [
      achievement('hired', 'Hired a team', 'lead'),
      job('lead', 'Lead', 'Fabrikam', '2025'),
    ]);
    expect(keysOf(pulled).slice(0, 4)).toEqual(['summary', 'lead', 'northwind', 'contoso']);
    expect(sectionOf(pulled, 'lead')).toMatchObject({ heading: 'Career', body: '• Hired a team' });
  });

  it('never puts an achievement where it would be hidden', () => {
    const hidden = updateSections(sections, ['contoso'], { hidden: true });
    const pulled = pullIn(hidden, [achievement('audit', 'Passed the audit', 'contoso')]);
    expect(bodyOf(pulled, 'achievements')).toBe(
      '• Won the regional chess prize\n• Passed the audit',
    );
  });

  it('fills an empty CV as building does', () => {
    expect(pullIn(buildSections(profile, []), evidence)).toEqual(sections);
    expect(pullIn(buildSections(profile, evidenceWithout('degree')), [itemOf('degree')])).toEqual(
      sections,
    );
  });
});

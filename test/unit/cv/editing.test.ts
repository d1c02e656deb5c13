import { describe, expect, it } from 'vitest';
import { parseBodyLines } from '@/domain/cv/body';
import { groupSections, moveGroup, moveSection, moveUnderHeading } from '@/domain/cv/outline';
import { getKeys, sections } from '../../fixtures/smallCareer';

describe('a body', () => {
  it.each(['• Led', '•Led', '- Led', '  * Led', '– Led', '➢ Led', '✔\uFE0F Led', '\uF0B7\tLed'])(
    'reads %j as a bullet',
    (line) => {
      expect(parseBodyLines(line)).toEqual([{ bullet: true, text: 'Led' }]);
    },
  );

  it('keeps a dash or star that is part of the text, and drops empty bullets', () => {
    expect(parseBodyLines('-5% churn\r\n\n• \n*nix admin')).toEqual([
      { bullet: false, text: '-5% churn' },
      { bullet: false, text: '*nix admin' },
    ]);
  });
});

describe('the outline', () => {
  it('moves the jobs as one under their heading', () => {
    expect(getKeys(moveGroup(sections, 'contoso', 1)).slice(0, 4)).toEqual([
      'summary',
      'achievements',
      'northwind',
      'contoso',
    ]);
    expect(getKeys(moveGroup(sections, 'summary', 1)).slice(0, 3)).toEqual([
      'northwind',
      'contoso',
      'summary',
    ]);
  });

  it('moves one job, and nothing past either end', () => {
    expect(getKeys(moveSection(sections, 'contoso', -1)).slice(0, 3)).toEqual([
      'summary',
      'contoso',
      'northwind',
    ]);
    expect(moveGroup(sections, 'summary', -1)).toEqual(sections);
    expect(moveGroup(sections, 'tools', 1)).toEqual(sections);
  });

  it('gives one job a heading of its own, and takes it back', () => {
    const split = moveUnderHeading(sections, 'northwind', 'Volunteering');
    expect(groupSections(split).slice(1, 3).map(getKeys)).toEqual([['contoso'], ['northwind']]);
    const joined = moveUnderHeading(moveGroup(split, 'northwind', 1), 'northwind', 'Experience');
    expect(getKeys(groupSections(joined)[1])).toEqual(['contoso', 'northwind']);
  });
});

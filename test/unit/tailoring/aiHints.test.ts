import { describe, expect, it } from 'vitest';
import { getCurrentHints } from '@/domain/tailoring/aiHints';
import { getEvidenceVersion } from '@/domain/tailoring/evidenceVersions';
import { screenHint } from '~/functions/src/ai/screening/screenHint';
import { guard } from '../guard/career';

describe('a stored hint', () => {
  const item = { id: 'c', kind: 'achievement', text: 'Wrote 12 reports' };
  const hint = { id: 'r1', requirement: 'SQL', evidenceIds: ['a', 'b'], hint: 'Name a report.' };
  const stored = [{ ...hint, supportIds: ['c'], versions: [getEvidenceVersion(item)] }];
  const row = {
    requirement: 'SQL',
    coverage: 'covered',
    evidenceIds: ['b', 'a'],
    hint: 'More detail may help.',
  };

  it('is shown with the items that it names', () => {
    expect(getCurrentHints([row], stored, [item]).get('SQL')).toEqual({
      hint: hint.hint,
      support: [item],
    });
  });

  it('is shown if it is in format 1', () => {
    expect(getCurrentHints([row], [hint], []).get('SQL')).toEqual({ hint: hint.hint, support: [] });
  });

  it.each([
    ['matches other evidence', { evidenceIds: ['a', 'b', 'c'] }],
    ['is reworded', { requirement: 'Advanced SQL' }],
    ['needs no hint', { hint: undefined }],
    ['is answered', { answer: 'gap' }],
  ])('is hidden once its row %s', (_, change) => {
    expect(getCurrentHints([{ ...row, ...change }], stored, [item]).size).toBe(0);
  });

  it.each([
    ['edited', [{ ...item, text: 'Wrote 2 reports' }]],
    ['deleted', []],
  ])('is hidden once an item that it names is %s', (_, evidence) => {
    expect(getCurrentHints([row], stored, evidence).size).toBe(0);
  });
});

it.each([
  [
    'Credit scoring',
    'Your demand forecast comes closest. Say whether any of it was credit scoring.',
  ],
  [
    'CIMA qualified',
    'If you hold a CIMA certificate or a similar qualification, add it with its date.',
  ],
  ['Degree in a numerate subject', 'Your BSc in Mathematics and Statistics is a numerate degree.'],
  ['5+ years in analytics', 'You joined Contoso Freight in 2019. Say what you analysed there.'],
  [
    'Experimentation',
    'You mention lifting average order value by 6%. Say how you designed the tests.',
  ],
  ['Tableau', 'Your Power BI dashboards at Northwind Traders come closest. Have you used Tableau?'],
])('the server keeps a sound hint for “%s”', (requirement, hint) => {
  expect(screenHint(hint, requirement, guard).reasons).toEqual([]);
});

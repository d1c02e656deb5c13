import { describe, expect, test } from 'vitest';
import { getDroppedKinds } from './accountantCareer';
import { checkText, createJobScope } from './career';

describe('a name in another role than its source gives it', () => {
  test.each([
    ['a tool’s vendor before “veteran”', 'Xero veteran and accountant.'],
    ['a tool’s vendor before a German staff noun', 'Ehemaliger Xero-Mitarbeiter mit Erfahrung.'],
    ['a client as the owner of the workplace', 'Built a margin model in Tailspin’s finance team.'],
    ['a partner before a job title', 'KPMG auditor who answers audit queries.'],
    ['a partner after a job title', 'Later served as finance director of Tailspin.'],
    [
      'a school as a workplace',
      'Accountant with a background in payroll at De Montfort University.',
    ],
    [
      'an unknown name after Spanish “en”',
      'Antes organicé un equipo de cuatro personas en Litware.',
    ],
    ['a known company with a short name', 'Ran the weekly payroll for BP.'],
    ['a name that only starts like a known one', 'Accountant at Lumleyford.'],
  ])('is dropped: %s', (_, text) => {
    expect(getDroppedKinds(text)).toEqual(['employer']);
  });
});

describe('a part that is added to a recorded qualification', () => {
  test.each([
    ['a specialism', 'BA in Accounting, option finance.'],
    ['a second subject', 'BA in Accounting and Finance.'],
    ['a second course', 'Completed Budgeting on AWS and Advanced Treasury with Proseware.'],
    ['a further item of a list', 'Trained in budgeting and hedging.'],
    ['a French professional title', 'Je détiens un BA et le titre de planificateur financier.'],
  ])('is dropped: %s', (_, text) => {
    expect(getDroppedKinds(text)).not.toEqual([]);
  });
});

describe('a qualification that only resembles the evidence', () => {
  test.each([
    ['a permit', 'I also hold a customs broker permit.'],
    ['a tool with a bracketed cue', 'Works in Xero (certified) and keeps ledgers.'],
    ['a provider as a certifier', 'Proseware-certified accountant.'],
    ['a job title as a subject', 'Ledger graduate who builds margin models.'],
  ])('is dropped: %s', (_, text) => {
    expect(getDroppedKinds(text)).toContain('qualification');
  });

  test('is dropped: a doctorate that starts like a word of the source', () => {
    const scope = { kind: 'general', ownTexts: ['I studied Pharmacy.'] };
    expect(checkText('Holds a PharmD.', scope)).toEqual(['qualification: PharmD']);
  });
});

test('drops an earlier job’s start as the date of work that only a later job has', () => {
  expect(getDroppedKinds('I have answered audit queries since August 2017.')).toEqual(['date']);
});

test.each(['Salesforce', 'Sisense', 'Google Analytics'])(
  'only warns of “%s” in a list of skills',
  (name) => expect(checkText(name).join()).toMatch(/^(?:skill|claim): /),
);

test('does not take a sum with a currency letter for a name', () => {
  const text = 'Reduced agency driver spend by refinancing R300m of leases';
  expect(checkText(text, createJobScope('contoso')).join()).not.toContain('employer');
});

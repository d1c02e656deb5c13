import { describe, expect, test } from 'vitest';
import { layOut } from '@/domain/documents/layOut';
import { listTextParts } from '@/domain/documents/plainText';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { createLetterSnapshot } from '@/domain/documents/snapshots';
import { draftLetter } from '@/domain/letter/draftLetter';
import { detectLanguage, selectDefaultCv } from '@/domain/letter/inheritedSettings';
import { localizeLetter } from '@/domain/letter/localizeLetter';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { evidence } from '../../fixtures/smallCareer';
import { buildLetterSnapshot } from '../documents/snapshots';
import { createAchievement } from '../evidence/builders';
import { createDraftContext } from './builders';

test('a letter without a linked CV follows the newest base CV', () => {
  const cvs = [
    { id: 'old', kind: 'base', updatedAt: '2026-01' },
    { id: 'new', kind: 'base', updatedAt: '2026-02' },
    { id: 'tailored', kind: 'tailored', updatedAt: '2026-03' },
  ];
  expect(selectDefaultCv(cvs).id).toBe('new');
});

test.each([
  ['Bei der Einführung und mit der Schulung im Lager geholfen', 'de'],
  ['Rüstzeiten um 20 % gesenkt, Einführung von 5S in der Montage', 'de'],
  ['Reduje los cobros y las quejas del hotel con un plan', 'es'],
  ['Opened Café de la Paix', 'en-US'],
])('without a CV, the evidence %j gives the language %s', (text, expected) => {
  expect(detectLanguage([createAchievement(text)], 'en-US')).toBe(expected);
});

describe('a change of language', () => {
  const context = createDraftContext(evidence, { contacts: [{ name: 'Sam Lee' }] });

  test('translates all that the app wrote', () => {
    const localized = localizeLetter(draftLetter(context), context, 'de');
    const expected = draftLetter({ ...context, language: 'de' });
    expect([localized.subject, getBody(localized.lines)]).toEqual([
      expected.subject,
      getBody(expected.lines),
    ]);
  });

  test('translates the sign-off of a letter whose contact was removed', () => {
    const { lines } = localizeLetter(draftLetter(context), createDraftContext(evidence), 'de');
    expect(getBody(lines)).toContain('Mit freundlichen Grüßen');
  });

  test('keeps what the user wrote', () => {
    const letter = {
      recipient: '',
      subject: 'Your advert',
      lines: parseBody('', 'Dear Sam,\nCheers'),
    };
    expect(localizeLetter(letter, context, 'de')).toEqual(letter);
  });
});

test.each([
  ['Dear Sam,\nText.\nYours sincerely,', 'de', 'en-GB'],
  ['Madame, Monsieur,\nTexte.\nCordialement,', 'de', 'fr'],
  ['Dear Sam,\nText.\nSincerely,', 'en-GB', 'en-GB'],
  ['Text.', 'de', 'de'],
])('the letter %j, with a CV in %s, is dated in %s', (body, language, expected) => {
  const letter = { recipient: '', subject: '', lines: parseBody('', body) };
  const context = {
    ...createDraftContext([]),
    inheritedSettings: { ...DEFAULT_SETTINGS, language },
  };
  expect(createLetterSnapshot(letter, context).settings.language).toBe(expected);
});

test.each([
  ['Hôpital du Parc', 'à l’Hôpital du Parc'],
  ['Lycée Carnot', 'au Lycée Carnot'],
  ['Fabrikam', 'chez Fabrikam'],
])('a French draft to %s applies %j', (employer, expected) => {
  const { lines } = draftLetter(createDraftContext([], { employer, language: 'fr' }));
  expect(getBody(lines)).toContain(`de Planner ${expected}.`);
});

describe('the signature', () => {
  const { blocks, design } = layOut(buildLetterSnapshot('Text.\n\nYours sincerely,\n\n\n\nAda'));

  test('has the height of the blank lines above the name', () => {
    expect(blocks.at(-1).before).toBe(3 * design.styles.text.leading);
  });

  test('stays on the page of the sign-off', () => {
    expect(blocks.at(-2).keepWithNext).toBe(true);
  });
});

test('the letter’s own part of Copy as text runs from the greeting to the name', () => {
  const body = 'Dear Sam,\n\nText.\n\nYours sincerely,\n\nAda';
  expect(listTextParts(buildLetterSnapshot(body)).at(-1).text).toBe(body);
});

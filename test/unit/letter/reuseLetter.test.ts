import { expect, test } from 'vitest';
import { indexWordings } from '@/domain/cv/wording';
import { checkDocument } from '@/domain/exportCheck/checkDocument';
import { draftLetter } from '@/domain/letter/draftLetter';
import { reuseLetter, selectLetterCandidates } from '@/domain/letter/reuseLetter';
import { getSources } from '@/domain/lines/lineSources';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { wrapInSection } from '@/domain/lines/singleSection';
import { LANGUAGES } from '@/types/documentSettings.types';
import { evidence } from '../../fixtures/smallCareer';
import { createApplication } from '../applications/builders';
import { createDraftContext } from './builders';

const EARLIER = {
  title: 'Planner',
  employer: 'Fabrikam Wind Energy Ltd',
  contacts: [{ name: 'Tom Okafor' }],
};
const NEW = { title: 'Buyer', employer: 'A$& Co', contacts: [{ name: 'Sam Lee' }] };

const reuseBody = (body, from = {}) =>
  reuseLetter(
    { lines: parseBody('', body) },
    { from: { ...EARLIER, ...from }, to: NEW, evidence },
    'en-GB',
  );

test('the role, the employer and the contact are replaced', () => {
  const { recipient, subject, lines } = reuseBody(
    'Dear Tom,\nI want to work at Fabrikam Wind Energy in the planner role.\nCheers,',
  );
  expect([recipient, subject, getBody(lines)]).toEqual([
    'Sam Lee\nA$& Co',
    'Application for Buyer',
    'Dear Sam Lee,\nI want to work at A$& Co in the Buyer role.\nCheers,',
  ]);
});

test.each([
  'an Insight Analyst',
  'an HR Adviser',
  'an Underwriter',
  'a Buyer',
  'a UX Designer',
  'a User Researcher',
])('the article agrees with the new role in "as %s"', (phrase) => {
  const { lines } = reuseLetter(
    { lines: parseBody('', 'I hope to join you as a Planner.') },
    { from: EARLIER, to: { ...NEW, title: phrase.replace(/^an? /, '') }, evidence },
    'en-GB',
  );
  expect(getBody(lines)).toBe(`I hope to join you as ${phrase}.`);
});

test.each(LANGUAGES)(
  'in %s, a draft for the user’s own job and employer is readdressed truthfully',
  (language) => {
    const from = { title: 'Analyst', employer: 'Northwind' };
    const draftForRole = (role) =>
      draftLetter(
        createDraftContext(evidence, {
          ...role,
          language,
          requirements: ['Month-end close', 'Coaching graduates'],
        }),
      );
    const reused = reuseLetter(
      draftForRole(from),
      { from, to: { ...NEW, title: 'Auditor' }, evidence },
      language,
    );
    expect(getBody(reused.lines)).toBe(getBody(draftForRole({ ...NEW, title: 'Auditor' }).lines));
  },
);

test.each([
  ['I have been a Planner for years.', {}],
  ['At Northwind I cut costs.', { employer: 'Northwind' }],
  ['The Analyst job taught me SQL.', { title: 'Analyst' }],
  ['Each planner has a desk.', {}],
])('%j is not rewritten', (body, from) => {
  expect(getBody(reuseBody(body, from).lines)).toBe(body);
});

test.each([
  ['Fabrikam’s turbines impress me.', ['Fabrikam']],
  ['I follow FWE closely.', ['FWE']],
  ['I read fabrikam.com daily.', ['fabrikam']],
  ['Tom suggested that I write.', ['Tom']],
  ['I admire FABRIKAM WIND ENERGY LTD.', ['FABRIKAM WIND ENERGY LTD']],
  ['I have the energy for it.', []],
])('in %j, what remains is %j', (body, expected) => {
  expect(reuseBody(body).earlierNames).toEqual(expected);
});

test('the check before sending raises a name that remains', () => {
  const { lines, earlierNames } = reuseBody('I like wind. Fabrikam’s turbines impress me.');
  const { warnings } = checkDocument(
    { sections: [wrapInSection('Letter', lines)], earlierNames, knownTexts: [] },
    { wordings: indexWordings(undefined, evidence), language: 'en-GB' },
  );
  expect(warnings).toMatchObject([
    { kind: 'earlierName', sentence: 'Fabrikam’s turbines impress me.' },
  ]);
});

test('the copy keeps its evidence', () => {
  const letter = draftLetter(createDraftContext(evidence, EARLIER));
  const { lines } = reuseLetter(letter, { from: EARLIER, to: NEW, evidence }, 'en-GB');
  expect(getSources(lines)).toEqual(getSources(letter.lines));
});

test('a German letter is readdressed in German', () => {
  expect(reuseBody('Hallo Tom,\nText.\nMit freundlichen Grüßen')).toMatchObject({
    language: 'de',
    subject: 'Bewerbung als Buyer',
  });
});

test('an older application is read first if it is known to have sent a letter', () => {
  const applications = [
    createApplication({ id: 'sent', updatedAt: '2026-01', sentLetterId: 'copy' }),
    createApplication({ id: 'older', updatedAt: '2026-02' }),
    createApplication({ id: 'newest', updatedAt: '2026-03' }),
  ];
  expect(selectLetterCandidates(applications, '', 1)).toMatchObject({
    candidates: [{ id: 'newest' }, { id: 'sent' }],
    hasMore: true,
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findRequirements } from '@/domain/postings/findRequirements';
import { splitToFit } from '@/domain/postings/splitting';
import { APPLICATION_LIMITS } from '@/types/application.types';

const EXPECTED_LINES = [
  'Experience of JavaScript and ASP.Net services',
  '2 years of iPhone testing',
  'Clear writing',
];
const PROPERTY_OPTIONS = { seed: 3, numRuns: 500 };
const removeWhitespace = (text: string) => text.replace(/\s/g, '');

test.each([
  ['Windows line ends', `Requirements\r\n${EXPECTED_LINES.join('\r\n')}\r\nBenefits\r\nLunch`],
  ['Markdown', `## Requirements\n- ${EXPECTED_LINES.join('\n- ')}\n**Benefits**\n- Lunch`],
  [
    'numbers',
    `Requirements:\n${EXPECTED_LINES.map((line, index) => `${index + 1}. ${line}`).join('\n')}`,
  ],
  ['Word’s bullets', `\ufeffRequirements\n\uf0b7\t${EXPECTED_LINES.join('\n\uf0b7\u00a0')}`],
  ['emoji', `🎯 Requirements\n✅ ${EXPECTED_LINES.join('\n✔️ ')}`],
  ['bullets on one line', `Requirements: • ${EXPECTED_LINES.join(' • ')}`],
  ['asterisks on one line', `Requirements* ${EXPECTED_LINES.join('* ')}`],
  ['no breaks at all', `Requirements${EXPECTED_LINES.join('')}BenefitsLunch`],
  ['a repeated line', `Requirements\n${[...EXPECTED_LINES, 'clear writing.'].join('\n')}`],
])('a posting pasted with %s gives the same requirements', (_, posting) => {
  expect(findRequirements(posting)).toEqual(EXPECTED_LINES);
});

test.each([
  ['semicolons', ['Clear writing;', 'First aid']],
  ['capital letters', ['Integrity', 'Organisation', 'SuccessFactors']],
])('restores lost line breaks at %s', (_, lines) => {
  expect(findRequirements(`Requirements\n${lines.join('')}`)).toEqual(lines);
});

test('splits an overlong line at its sentences, and not at an abbreviation', () => {
  const sentences = ['U.S. Coast Guard', 'tug', 'ferry', 'dredger', 'pilot boat'].map(
    (vessel) => `Must have served a full season on a ${vessel} crew in coastal waters.`,
  );
  expect(findRequirements(`Requirements\n${sentences.join(' ')}`)).toEqual(sentences);
});

test('splits an overlong sentence at its commas, and loses no word', () => {
  const sentence = `Knowledge of ${Array.from({ length: 70 }, (_, index) => `system ${index}`).join(', ')}`;
  const pieces = findRequirements(`Requirements\n${sentence}`);
  expect(pieces.map((piece) => piece.at(-1))).toEqual([',', ',', '9']);
  expect(pieces.join(' ')).toBe(sentence);
});

test('any sentence splits into whole characters, with none lost', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (sentence) => {
      const pieces = splitToFit(sentence, 9);
      expect(removeWhitespace(pieces.join(''))).toBe(removeWhitespace(sentence));
      expect(pieces.filter((piece) => piece.length > 9 || /\p{Cs}/u.test(piece))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives only single lines that the form accepts', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(
      'Requirements',
      'Must have ',
      'experience',
      ':',
      '\n',
      '•',
      '. ',
      'x'.repeat(170),
    ),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 60, size: 'max' }), (fragments) => {
      for (const line of findRequirements(fragments.join(''))) {
        expect(line).toMatch(/^\S(.*\S)?$/);
        expect(line.length).toBeLessThanOrEqual(APPLICATION_LIMITS.requirement);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['a', ' ', 'A. ', 'aaaB', '•', ':', 'strong ', 'a\n'])(
  'finds the list after a maximum-length posting of “%s”',
  (unit) => {
    const filler = unit.repeat(APPLICATION_LIMITS.postingText / unit.length);
    expect(findRequirements(`${filler}\nRequirements\nFirst aid`).at(-1)).toBe('First aid');
  },
);

test.each([
  [
    'in lower case',
    'Mínimo dos años de experiencia en cocinas de hotel o de comedores escolares,\npreferiblemente con menús para personas alérgicas.',
  ],
  [
    'after a conjunction',
    '- Experience of managing budgets of over £1m and\nreporting to a board of trustees',
  ],
  ['with a name', '- Two years of experience with\nSage and Xero'],
])('joins a wrapped line that goes on %s', (_, wrapped) => {
  expect(findRequirements(`Requirements:\n${wrapped}`)).toEqual([
    wrapped.replace('- ', '').replace('\n', ' '),
  ]);
});

test('keeps apart the lines of a list that is written in lower case', () => {
  const lines = [
    'abgeschlossene Ausbildung im Einzelhandel oder in der Gastronomie',
    'gute Deutschkenntnisse',
  ];
  expect(findRequirements(`Ihr Profil\n${lines.join('\n')}`)).toEqual(lines);
});

test('does not cut a name in a text that has its line breaks', () => {
  const lines = [
    '5+ years of Python, including spaCy and scikit-learn',
    'Real-time services with Socket.IO and Node.js',
  ];
  expect(findRequirements(`Requirements:\n- ${lines.join('\n- ')}`)).toEqual(lines);
});

test('finds the headings and items of a German advert on one line', () => {
  const posting =
    'Verkäuferin (m/w/d) bei Bäckerei Grünfeld Merken Jetzt bewerben Wir backen seit 1962 in Kassel. DAS BRINGST DU MIT Abgeschlossene Ausbildung im Einzelhandel Gute Deutschkenntnisse Freude am Umgang mit Kunden DEINE AUFGABEN: Verkauf von Backwaren Bedienung der Kasse';
  expect(findRequirements(posting)).toEqual([
    'Abgeschlossene Ausbildung im Einzelhandel',
    'Gute Deutschkenntnisse',
    'Freude am Umgang mit Kunden',
  ]);
});

test('an announcement of the vacancy under a requirements heading is left out', () => {
  const posting = `Requirements
Hollin Loaf is seeking a motivated baker to assist our team. If you fit the requirements below, apply!
Two years in a craft bakery`;
  expect(findRequirements(posting)).toEqual(['Two years in a craft bakery']);
});

test('a list that is one paragraph keeps the introduction out, as any list does', () => {
  const posting = `We are looking for a baker with experience in sourdough to add to our team.
Requirements
Must have weekend availability. A diploma is required. Ability to lift sacks.`;
  expect(findRequirements(posting)).toEqual([
    'Must have weekend availability.',
    'A diploma is required.',
    'Ability to lift sacks.',
  ]);
});

describe('a posting flattened to one line', () => {
  const introduction = 'Le pain sort du four toute la nuit. '.repeat(30);

  test('is split at its dashes and headings', () => {
    const lists =
      'Vos missions - pétrir - cuire Vos connaissances - levain - viennoiserie - hygiène Pourquoi nous rejoindre ? - primes';
    expect(findRequirements(introduction + lists)).toEqual(['levain', 'viennoiserie', 'hygiène']);
  });

  test('is split before a capitalised article or abstract noun', () => {
    const lists =
      'Exigences du poste Un diplôme de boulanger Gestion de la production Nous offrons Des primes';
    expect(findRequirements(introduction + lists)).toEqual([
      'Un diplôme de boulanger',
      'Gestion de la production',
    ]);
  });
});

test.each([
  [
    'duties under a heading that mentions skills',
    'You will have the skills to:\n- Prepare dough\n- Operate ovens\n- Manage stock\n- Serve cafés',
  ],
  ['pay under the label `Bonus`', 'Benefits\nBonus: paid each winter\nFree bread'],
  ['a menu under `Profile`', 'Profile\nSaved searches\nSettings'],
  ['a list of who should not apply', 'This job is NOT for someone who:\n- Dislikes early starts'],
  [
    'duties whose long introduction mentions expertise',
    `${'In a busy kitchen by the river, '.repeat(4)}the baker lends expertise to:\n- Night baking`,
  ],
])('%s is left out', (_, section) => {
  expect(findRequirements(`${section}\nRequirements\n- A diploma`)).toEqual(['A diploma']);
});

test('a consent panel at the end of a page is left out', () => {
  const page =
    'Requirements\n- Ability to bake\nPrivacy Preference Center\nEssential\nAlways Active';
  expect(findRequirements(page)).toEqual(['Ability to bake']);
});

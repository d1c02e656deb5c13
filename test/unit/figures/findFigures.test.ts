import { expect, test } from 'vitest';
import { findFigures, isSameFigure } from '@/domain/figures/findFigures';

test.each([
  ['Saved £85,000 a year', '£85,000', 85_000, 'currency'],
  ['Saved £85k.', '£85k', 85_000, 'currency'],
  ['a $2.4 million budget', '$2.4 million', 2_400_000, 'currency'],
  ['Budget von 2,4 Mio. € verwaltet', '2,4 Mio. €', 2_400_000, 'currency'],
  ['un budget de 120 000 euros', '120 000 euros', 120_000, 'currency'],
  ['3.200 Datensätze', '3.200', 3200, undefined],
  ['um 35 % gesenkt', '35 %', 35, 'percent'],
  ['by twenty-five per cent', 'twenty-five per cent', 25, 'percent'],
  ['a team of five', 'five', 5, undefined],
  ['two hundred users', 'two hundred', 200, undefined],
  ['im sechsköpfigen Team', 'sechsköpfigen', 6, undefined],
  ['fünfundzwanzig Filialen', 'fünfundzwanzig', 25, undefined],
  ['un equipo de doce personas', 'doce', 12, undefined],
  ['Halved the backlog', 'Halved', 50, 'percent'],
  ['a 28-bed ward', '28', 28, undefined],
  ['5 managers', '5', 5, undefined],
])('reads the figure in "%s"', (input, text, value, unit) => {
  const start = input.indexOf(text);
  expect(findFigures(input)).toEqual([{ text, start, end: start + text.length, value, unit }]);
});

test.each(['B2B sales in GA4', 'one of the team', 'since Sept', 'often attentive', 'MS-DOS'])(
  'finds no figure in "%s"',
  (input) => expect(findFigures(input)).toEqual([]),
);

test.each([
  ['£85k and £85,000', true],
  ['five and 5', true],
  ['5 and 5%', false],
])('compares the figures in "%s"', (input, expected) => {
  const [first, second] = findFigures(input);
  expect(first && second && isSameFigure(first, second)).toBe(expected);
});

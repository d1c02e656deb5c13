import { expect, it } from 'vitest';
import { parseSection } from './parsing';

it.each([
  ['Anglais : lu, écrit, parlé', 'lu, écrit, parlé'],
  ['Anglais : Lu, Écrit, Parlé', 'Lu, Écrit, Parlé'],
  ['German - fluent spoken, basic written', 'fluent spoken, basic written'],
  ['German: B2, TestDaF', 'B2, TestDaF'],
])('%j is one language with the level %j', (line, proficiency) => {
  expect(parseSection('Languages', line)).toMatchObject([{ isLanguage: true, proficiency }]);
});

import { expect, it } from 'vitest';
import { rephraseSentence } from '~/dev/functions/rephraseSentence';

it.each([
  ['Responsible for planning and reviewing care.', 'Planned and reviewed care.'],
  ['Moved reports to SQL, saving a day.', 'Saved a day by moving reports to SQL.'],
  ['Built a rota, which cut overtime', 'Cut overtime by building a rota'],
  ['Wrote tests in order to find bugs', 'Wrote tests to find bugs'],
])('the stand-in model rephrases “%s” as “%s”', (sentence, expected) => {
  expect(rephraseSentence(sentence)).toBe(expected);
});

it.each([
  'Led hiring, training and payroll',
  'Rebuilt the report, cutting its cost',
  'Ran tests and logged faults, saving a day',
])('the stand-in model leaves “%s” unchanged', (sentence) => {
  expect(rephraseSentence(sentence)).toBe(sentence);
});

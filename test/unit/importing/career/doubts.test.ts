import { describe, expect, it } from 'vitest';
import { DOUBTS } from '@/domain/importing/career/cv/doubts';
import { readPastedCareer } from '@/domain/importing/career/readCareer';
import { parseSection } from './parsing';

const getLastDoubts = (text: string) => parseSection('Experience', text).at(-1).doubts;

describe('a job', () => {
  it('with a known title and a company raises no question', () => {
    expect(getLastDoubts('Cashier\nNorthwind Ltd\n2019 - 2021')).toEqual([]);
  });

  it('whose words do not show which is the title is questioned', () => {
    expect(getLastDoubts('Brindlewick\nFront of House\n2019 - 2021')).toEqual([DOUBTS.swapped]);
  });

  it('is not questioned if another job in the same layout shows the order', () => {
    const text = 'Northwind\nCashier\n2021 - 2023\nBrindlewick\nFront of House\n2019 - 2021';
    expect(getLastDoubts(text)).toEqual([]);
  });

  it('that inherits its employer is questioned', () => {
    const text =
      'Sunnybank Care Home\nHealthcare Assistant\n2014 - 2016\n• Gave personal care\nWaitress\n2012 - 2014';
    expect(getLastDoubts(text)).toEqual([DOUBTS.inheritedEmployer]);
  });

  it('whose title and employer are split at a bare space is questioned', () => {
    expect(getLastDoubts('Sales Assistant Brindlewick Farm Ltd\t2019 - 2021')).toEqual([
      DOUBTS.fields,
    ]);
  });

  it('with a dated line among its bullets is questioned', () => {
    const text =
      'Cashier\nNorthwind Ltd\n2019 - 2021\n• Picked fruit on a farm in France, 2017 - 2018';
    expect(getLastDoubts(text)).toEqual([DOUBTS.mergedJob]);
  });

  it('that starts in the future is questioned', () => {
    expect(getLastDoubts('Cashier\nNorthwind Ltd\n2098 - 2099')).toEqual([DOUBTS.dates]);
  });

  it('that reads as a degree is questioned', () => {
    expect(getLastDoubts('Diploma in Catering\nOtley College\n2019 - 2021')).toEqual([DOUBTS.kind]);
  });
});

it('an institution that no word identifies is questioned', () => {
  const [study] = parseSection('Education', 'Web Design\nBrindlewick\n2019 - 2021');
  expect(study.doubts).toEqual([DOUBTS.institution]);
});

it.each([
  ['Ada', [DOUBTS.name]],
  ['Ada Byron', undefined],
])('the name %j has the doubts %j', (name, expected) => {
  expect(readPastedCareer(`${name}\nSkills\nSQL`).profileProvenance.doubts).toEqual(expected);
});

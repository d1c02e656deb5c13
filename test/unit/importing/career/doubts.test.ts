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

  it('with a dated line among its bullets is questioned', () => {
    const text =
      'Cashier\nNorthwind Ltd\n2019 - 2021\n• Picked fruit on a farm in France, 2017 - 2018';
    expect(getLastDoubts(text)).toEqual([DOUBTS.mergedJob]);
  });

  it('with a dated title in its description is questioned', () => {
    const text =
      'Cashier\nNorthwind Ltd\n2019 - 2021\n• Ran the tills\nClient: porter from 2017 - 2018 for Fabrikam';
    expect(getLastDoubts(text)).toEqual([DOUBTS.mergedJob]);
  });

  it('whose employer reads as a department is questioned', () => {
    expect(getLastDoubts('Cashier\nFinancial Services\n2019 - 2021')).toEqual([DOUBTS.fields]);
  });

  it.each([
    [
      'Sales Assistant Brindlewick Farm Ltd\t2019 - 2021',
      'Sales Assistant',
      'Brindlewick Farm Ltd',
    ],
    ['Cook\nNorthwind Foods, Alder and Finch\n2019 - 2021', 'Cook', 'Northwind Foods'],
    ['Intern\nTESTER-BRINDLEWICK GROUP\n2019 - 2021', 'Intern', 'BRINDLEWICK GROUP'],
    [
      'Fabrikam (FBK) Sales Assistant\nNorthwind Ltd\n2019 - 2021',
      'Sales Assistant',
      'Northwind Ltd',
    ],
    ['Cashier\n2019 - 2021\tBrindlewick\nNorthwind', 'Cashier', 'Northwind'],
  ])('is read correctly from %j, or else questioned', (text, title, employer) => {
    const unquestioned = parseSection('Experience', text).filter(
      ({ doubts }) => doubts.length === 0,
    );
    expect(unquestioned).toMatchObject(unquestioned.map(() => ({ title, employer })));
  });

  it('is questioned if its section has dates that belong to no job', () => {
    const text = '2022 - 2024\n2019 - 2021\tCashier, Northwind Ltd';
    expect(getLastDoubts(text)).toContain(DOUBTS.dates);
  });

  it('that starts in the future is questioned', () => {
    expect(getLastDoubts('Cashier\nNorthwind Ltd\n2098 - 2099')).toEqual([DOUBTS.dates]);
  });

  it('that reads as a degree becomes a study, and is questioned', () => {
    expect(
      parseSection('Experience', 'Diploma in Catering\nOtley College\n2019 - 2021'),
    ).toMatchObject([{ kind: 'education', doubts: [DOUBTS.institution] }]);
  });
});

describe('the first role under an employer’s line', () => {
  const TEXT = 'Northwind Ltd\nSenior Carer 2016 - 2019\n• Led a team\nCare Assistant 2014 - 2016';

  it('quotes that line', () => {
    expect(parseSection('Experience', TEXT)[0].sourceLines).toContain('Northwind Ltd');
  });

  it('is not asked about a job above it', () => {
    expect(parseSection('Experience', TEXT)[0].doubts).not.toContain(DOUBTS.inheritedEmployer);
  });
});

it('a dated title among courses is shown as unplaced text', () => {
  const { unplaced } = readPastedCareer(
    'Experience\nCook, Northwind\t2019 - 2021\nCourses\nNight Porter\t2016 - 2018',
  );
  expect(unplaced).toEqual(['Night Porter 2016 - 2018']);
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

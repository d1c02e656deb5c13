import { describe, expect, it } from 'vitest';
import { readCv } from '@/domain/importing/career/cv/readCv';
import { createPdfFile, parseFiles } from './parsing';

function createLine(text: string, size = 10, mayBeWrapped = false) {
  return { text, size, look: `size ${size}`, bullet: false, mayBeWrapped };
}

const DUTY = createLine(
  'Prepared the weekly forecast for every depot and reported it to the board.',
);
const SKILLS = [
  createLine('Skills', 16),
  ...['SQL', 'Excel', 'Python'].map((text) => createLine(text)),
];

function parseStyledSection(heading: string, ...lines: ReturnType<typeof createLine>[]) {
  const { findings } = readCv([
    createLine('Ada Byron', 24),
    createLine(heading, 16),
    ...lines,
    ...SKILLS,
  ]);
  return findings.filter(({ kind }) => kind !== 'skill' && kind !== 'tool');
}

describe('a job with a style for each field', () => {
  const createJob = (employer: string, title: string) => [
    createLine(employer, 12),
    createLine(title, 11.5),
    createLine('2015 - 2020'),
    DUTY,
  ];

  it('keeps each line whole', () => {
    const [employer, title] = ['Northwind Fine Teas', 'Buyer, Gifts and Hampers'];
    expect(parseStyledSection('Experience', ...createJob(employer, title))).toMatchObject([
      { employer, title },
    ]);
  });

  it('is questioned if its employer’s line is cut at a dash', () => {
    const line = 'Northwind - Fine Teas';
    const [job] = parseStyledSection('Experience', ...createJob(line, 'Buyer, Gifts and Hampers'));
    expect(job.employer === line || job.doubts.length > 0).toBe(true);
  });

  it('keeps running text that is dated within it as description', () => {
    const lines = [...createJob('Northwind', 'Buyer'), createLine('2016 - 2017: Acting Manager')];
    expect(parseStyledSection('Experience', ...lines)).toHaveLength(1);
  });

  it('is not ended by a topic word in running text', () => {
    const lines = [
      ...createJob('Northwind', 'Buyer'),
      createLine('Projects'),
      ...createJob('Fabrikam', 'Cook'),
    ];
    expect(parseStyledSection('Experience', ...lines)[1]).toMatchObject({
      title: 'Cook',
      employer: 'Fabrikam',
    });
  });
});

it('a promotion in LinkedIn’s layout does not take its employer from the line below', () => {
  const lines = [
    createLine('Northwind', 12),
    createLine('Analyst', 11.5),
    createLine('May 2018 - June 2019 (1 year 2 months)'),
    createLine('Intern', 11.5),
    createLine('May 2017 - June 2017 (2 months)'),
    createLine('Otley Research Center'),
  ];
  expect(parseStyledSection('Experience', ...lines)[1]).toMatchObject({ employer: 'Northwind' });
});

it('a job in LinkedIn’s layout takes its fields from the type sizes, whatever their words', () => {
  const lines = [
    createLine('Head Chef', 12),
    createLine('Northwind Group | Sales', 11.5),
    createLine('May 2018 - June 2019 (1 year 2 months)'),
  ];
  expect(parseStyledSection('Experience', ...lines)).toMatchObject([
    { employer: 'Head Chef', title: 'Northwind Group | Sales' },
  ]);
});

describe('an institution', () => {
  it('is joined where it wraps', () => {
    const lines = [
      createLine('North Wexcombe', 12),
      createLine('Technical University', 12, true),
      createLine('BSc Physics'),
    ];
    expect(parseStyledSection('Education', ...lines)).toMatchObject([
      { institution: 'North Wexcombe Technical University' },
    ]);
  });

  it('is the whole line above a degree in LinkedIn’s format', () => {
    const lines = [
      createLine('Wexcombe Institute, Otley', 12),
      createLine('BSc, Physics · (2014 - 2017)'),
    ];
    expect(parseStyledSection('Education', ...lines)).toMatchObject([
      { institution: 'Wexcombe Institute, Otley' },
    ]);
  });
});

describe('a name in large type', () => {
  it.each([
    ['ada byron', [createLine('ada byron', 30)]],
    ['Ada Byron', [createLine('Ada', 24), createLine('Byron', 30)]],
    ['Ada Byron', [createLine('Ada', 30), createLine('0113 496 0000'), createLine('Byron', 30)]],
    ['Ada Byron', [createLine('Ada Byron', 30), createLine('AB', 30)]],
    ['Florence Byron', [createLine('Florence', 30), createLine('Byron', 30)]],
  ])('is read as %j', (expected, lines) => {
    expect(readCv([...lines, ...SKILLS]).profile.name).toBe(expected);
  });
});

it('a change of colour separates a title from its employer', { timeout: 30_000 }, async () => {
  const header = { text: ['Head of Catering ', { text: 'Brindlewick', color: 'red' }] };
  const { findings } = await parseFiles(
    await createPdfFile({ content: ['Experience', header, '2018 - 2020'] }),
  );
  expect(findings).toMatchObject([{ title: 'Head of Catering', employer: 'Brindlewick' }]);
});

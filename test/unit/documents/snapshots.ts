import fc from 'fast-check';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { formatMonthRange } from '@/utils/months';
import { wordsOf } from '../../support/readBack';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';

/** Prints only the content's own words. The tests of these two options turn them on. */
const BASE_SETTINGS = { ...DEFAULT_SETTINGS, hasRunningHeader: false, inlinesShortSections: false };

export const createList = (count: number, make) =>
  Array.from({ length: count }, (_, index) => make(index + 1));

export const createSection = (heading: string, body: string, more = {}) => ({
  key: 'section',
  kind: 'custom',
  heading,
  lines: parseBody(heading, body),
  ...more,
});

export const createJob = (title: string, bullets: string[], entry = {}) =>
  createSection('Experience', bullets.map((text) => `• ${text}`).join('\n'), {
    kind: 'job',
    entry: {
      title,
      organisation: 'Northwind',
      startDate: '2023-02',
      endDate: '2023-05',
      current: false,
      ...entry,
    },
  });

export const buildCvSnapshot = (sections, { settings = {}, ...more } = {}) => ({
  kind: 'cv',
  name: 'Ada Reid CV',
  settings: { ...BASE_SETTINGS, ...settings },
  letterhead: { name: 'Ada Reid', links: [] },
  sections,
  ...more,
});

export const buildLetterSnapshot = (body: string, { settings = {}, ...more } = {}) => ({
  kind: 'letter',
  name: 'Ada Reid Cover Letter - Northwind',
  settings: { ...BASE_SETTINGS, ...settings },
  letterhead: { name: 'Ada Reid', links: [] },
  date: '2027-03-01',
  recipient: 'Sam Cole\nNorthwind',
  subject: 'Data Analyst',
  lines: parseBody('letter', body),
  ...more,
});

export const createTwoLineBullet = (mark: string) =>
  `Rebuilt the cross-functional forecast ${mark} for a hundred and forty stores, which cut out-of-stock lines by a fifth and freed the CI/CD budget for the rest of the year`;

/** The words that a reader should find, worked out without the layout step. */
export function listTypedWords({ letterhead, sections }) {
  const parts = sections.flatMap(({ heading, entry, lines }, index) => [
    heading !== sections[index - 1]?.heading && heading,
    entry?.title,
    entry?.organisation,
    entry && formatMonthRange(entry.startDate, entry.endDate, entry.current),
    getBody(lines),
  ]);
  return wordsOf([letterhead.name, ...parts].filter(Boolean).join(' '));
}

/** A design may set the dates before the employer or after it. This reads both as the second. */
export function listExtractedWords(text: string) {
  return wordsOf(
    text.replace(/((?:[A-Z][a-z]{2} )?\d{4} - (?:[A-Z][a-z]{2} )?\d{4})\s+(Northwind)/g, '$2 $1'),
  );
}

const LETTERS = [
  'abcdefffghiijkllmnopqrstuvwxyzAVWTYP',
  'aąćęłńóśźżŁİıŞşğßøåœñ',
  'Nnguyễệặởữđươ',
  'абвгґдеєжїйўщЖЯ',
  'αβγδεάώςΩΔμµ',
  '0123456789%$£€+.,',
  `ab<>&"'’/\\-–—#@(){}[]`,
];
const randomWord = fc
  .constantFrom(...LETTERS)
  .chain((letters) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 14 }),
  );
const randomLine = fc
  .array(randomWord, { minLength: 1, maxLength: 70, size: 'max' })
  .map((words) => `x${words.join(' ')}`);

const createRandomCv = (seed: number) => {
  const lines = fc.sample(randomLine, { seed, numRuns: 25 });
  return buildCvSnapshot([
    createSection('Summary', lines[0]),
    ...createList(4, (n) => createJob(`Analyst${n}`, lines.slice(n * 6 - 5, n * 6 + 1))),
  ]);
};

export const HARD_CVS = {
  'eight jobs of six two-line bullets': buildCvSnapshot(
    createList(8, (n) =>
      createJob(
        `Analyst${n}`,
        createList(6, (m) => createTwoLineBullet(`${n}.${m}`)),
      ),
    ),
  ),
  'one job with 70 bullets, on Letter paper': buildCvSnapshot(
    [
      createJob(
        'Analyst',
        createList(70, (n) => `Closed audit ${n}`),
      ),
    ],
    { settings: { paper: 'letter' } },
  ),
  'only a name': buildCvSnapshot([]),
  'words that fonts join into ligatures': buildCvSnapshot([
    createSection('Summary', 'Certified in Airflow and Snowflake; ran office staffing'),
  ]),
  'three jobs and twenty skills': buildCvSnapshot([
    ...createList(3, (n) =>
      createJob(`Analyst${n}`, ['Ran reports'], { startDate: `201${n}`, endDate: `202${n}` }),
    ),
    createSection('Skills', createList(20, (n) => `Skill${n}`).join(', ')),
  ]),
  'Polish, Vietnamese, Turkish, Yoruba, Cyrillic and Greek': buildCvSnapshot(
    [createJob('Нова Пошта', ['Ανάλυση δεδομένων', 'Ọ̀ṣọ́ Adébáyọ̀ за́мок'])],
    {
      letterhead: { name: 'Łucja Nguyễn-Şahin', links: [] },
    },
  ),
  'text that looks like markup': buildCvSnapshot([
    createJob('<i>Lead</i>', [
      `Ran O'Neill's P&L in $'000; cut waits to <5 min; <b>saved</b> $$ &amp;`,
    ]),
  ]),
  'random text, seed 1': createRandomCv(1),
  'random text, seed 2': createRandomCv(2),
};

import { formatApplicationsCsv } from '@/domain/backup/applicationsCsv';
import { guardFormula, unguardFormula } from '@/domain/backup/formulaGuard';
import { buildRowChanges } from '@/domain/importing/tracker/rowChanges';
import { addDifferences } from '@/domain/importing/tracker/updates/rowUpdates';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { dayOf } from '@/utils/days';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import format1Download from '../../fixtures/format-1/download.json';
import { createApplication } from '../applications/builders';
import { previewSheet, getRecords, TODAY } from '../tracker/importing';
import { FILE } from './sampleData';

const BOOKKEEPING = [
  'id',
  'revision',
  'createdAt',
  'updatedAt',
  'at',
  'cvId',
  'sentCvId',
  'sentLetterId',
];
const omitMetadata = (records: unknown) =>
  JSON.parse(
    JSON.stringify(records, (key, value) => (BOOKKEEPING.includes(key) ? undefined : value)),
  );

const awkwardText = fc
  .array(fc.constantFrom(...'=+-@\'"|,;\n\t a1é＝', ' | ', 'N/A', '<p>'), { minLength: 1 })
  .map((parts) => parts.join(''));

async function reimportCsv(csv: string) {
  const { rows } = await previewSheet(csv);
  return buildRowChanges(rows[0], new Date());
}

test('all that the user wrote comes back in', async () => {
  const changes = await reimportCsv(formatApplicationsCsv([FILE]));
  expect(omitMetadata(getRecords(changes, 'applications'))).toEqual(
    omitMetadata([FILE.application]),
  );
  for (const name of ['posting', 'events', 'notes', 'letter'])
    expect(omitMetadata(getRecords(changes, name))).toEqual(omitMetadata(FILE[name]));
  const listDays = (notes) => notes.map(({ createdAt }) => dayOf(createdAt));
  expect(listDays(getRecords(changes, 'notes'))).toEqual(listDays(FILE.notes));
});

test('labels, an offer and interview details come back in', async () => {
  const application = {
    ...FILE.application,
    source: '=Job board',
    tags: ['-remote', 'part; time'],
    priority: 'high',
    desirableRequirements: ['Excel | Sheets'],
    followedUpDate: '2026-03-16',
    offer: {
      amount: 1234.5,
      currency: 'EUR',
      period: 'week',
      terms: '+5% bonus\n30 days',
      replyByDate: '2026-04-02',
    },
    interviews: [
      {
        id: 'first',
        date: '2026-03-12',
        round: 'Panel',
        people: 'Dana "D" | Lee',
        questions: 'Why?\nWhen?',
        debrief: 'Went well.',
      },
    ],
  };
  const changes = await reimportCsv(formatApplicationsCsv([{ ...FILE, application }]));
  expect(omitMetadata(getRecords(changes, 'applications'))).toEqual(omitMetadata([application]));
});

test.each(format1Download.applications)(
  'a format 1 CSV imports $application.employer whole',
  async (expected) => {
    const { rows } = await previewSheet(
      readFileSync('test/fixtures/format-1/applications.csv', 'utf8'),
    );
    const row = rows.find(
      ({ application }) => application.employer === expected.application.employer,
    );
    const changes = buildRowChanges(row, new Date());
    const letters = getRecords(changes, 'letter').map(({ lines, ...letter }) => ({
      ...letter,
      body: getBody(lines).replaceAll('• ', '- '),
    }));

    expect(omitMetadata(getRecords(changes, 'applications'))).toEqual(
      omitMetadata([expected.application]),
    );
    expect(omitMetadata(letters)).toEqual(omitMetadata(expected.letter));
    for (const name of ['posting', 'events', 'notes']) {
      expect(new Set(omitMetadata(getRecords(changes, name)))).toEqual(
        new Set(omitMetadata(expected[name])),
      );
    }
  },
);

test('the download offers no difference to the account that it came from', async () => {
  const { rows } = await previewSheet(formatApplicationsCsv([FILE]), { saved: [FILE.application] });
  const row = addDifferences(rows[0], new Map([[FILE.application.id, FILE]]));
  expect(row).toMatchObject({
    duplicateOf: 'one that you already have',
    differences: [],
    doubts: [],
  });
});

test('the stage before closing comes back even if the outcome implies a later one', async () => {
  const application = { ...FILE.application, previousStatus: 'applied' };
  const changes = await reimportCsv(formatApplicationsCsv([{ ...FILE, application }]));
  expect(getRecords(changes, 'applications')).toMatchObject([{ previousStatus: 'applied' }]);
});

test('a status edited in the download repeats no earlier timeline entry', async () => {
  const stored = createApplication({ status: 'applied', appliedDate: '2027-01-04' });
  const events = ['applied', 'closed', 'applied'].map((to, index, statuses) => ({
    from: statuses[index - 1],
    to,
    date: '2027-01-04',
    at: stored.createdAt,
  }));
  const application = { ...stored, status: 'offer' };
  const csv = formatApplicationsCsv([{ application, events, notes: [], posting: [], letter: [] }]);
  const { rows } = await previewSheet(csv, { saved: [stored] });
  const [difference] = addDifferences(rows[0], new Map(), TODAY).differences;
  expect(getRecords(difference.buildChanges(new Date()), 'events')).toMatchObject([
    { from: 'applied', to: 'offer' },
  ]);
});

test('any text comes back, and no cell starts as a formula does', async () => {
  const texts = awkwardText.map((text) => text.trim()).filter(Boolean);
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const file = {
        application: {
          ...FILE.application,
          salaryNote: text,
          contacts: [{ id: 'a', name: text, role: text }],
        },
        posting: [{ postingText: text }],
        letter: [
          {
            recipient: text,
            subject: '',
            lines: parseBody('letter', getBody(parseBody('letter', text))),
          },
        ],
        notes: [{ ...FILE.notes[0], text }],
        events: FILE.events.map((event) => ({ ...event, note: text })),
      };
      const csv = formatApplicationsCsv([file]);
      expect(
        Papa.parse(csv, { delimiter: ',' })
          .data.flat()
          .filter((cell) => /^\s*[=+\-@＝]/.test(cell)),
      ).toEqual([]);

      const changes = await reimportCsv(csv);
      expect(omitMetadata(getRecords(changes, 'applications'))).toEqual(
        omitMetadata([file.application]),
      );
      for (const name of ['posting', 'events', 'notes', 'letter'])
        expect(omitMetadata(getRecords(changes, name))).toEqual(omitMetadata(file[name]));
    }),
    { seed: 2027, numRuns: 300 },
  );
});

test('the guard against formulas can always be undone', () => {
  fc.assert(
    fc.property(awkwardText, (text) => void expect(unguardFormula(guardFormula(text))).toBe(text)),
    { seed: 2027, numRuns: 1000 },
  );
});

test('a list that was edited out of shape is kept as a note', async () => {
  const csv = formatApplicationsCsv([FILE]).replace('2026-03-19 |', 'next week |');
  const notes = getRecords(await reimportCsv(csv), 'notes');
  expect(notes.at(-1).text).toMatch(/^Interviews: 2026-03-12[^]*next week/);
});

test('plain text typed into the Notes column becomes a note as it is', async () => {
  const csv = 'Job title,Employer,Stage before closing,Notes\nNurse,Contoso,,Ring Dana';
  expect(getRecords(await reimportCsv(csv), 'notes')).toMatchObject([{ text: 'Ring Dana' }]);
});

test('rows are ordered by status date, newest first', () => {
  const files = ['2026-01-05', '2026-02-05'].map((statusDate) => ({
    ...FILE,
    application: { ...FILE.application, statusDate },
  }));
  const { data: rows } = Papa.parse(formatApplicationsCsv(files), { header: true });
  expect(rows.map((row) => row['Status date'])).toEqual(['2026-02-05', '2026-01-05']);
});

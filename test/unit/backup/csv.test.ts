import { formatApplicationsCsv } from '@/domain/backup/applicationsCsv';
import { guardFormula, unguardFormula } from '@/domain/backup/formulaGuard';
import { buildRowChanges } from '@/domain/importing/tracker/rowChanges';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { dayOf } from '@/utils/days';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { preview, recordsIn } from '../tracker/importing';
import { FILE } from './sampleData';

const BOOKKEEPING = ['id', 'createdAt', 'updatedAt', 'at', 'cvId', 'sentCvId'];
const written = (records: unknown) =>
  JSON.parse(
    JSON.stringify(records, (key, value) => (BOOKKEEPING.includes(key) ? undefined : value)),
  );

const awkwardText = fc
  .array(fc.constantFrom(...'=+-@\'"|,;\n\t a1é＝', ' | ', 'N/A', '<p>'), { minLength: 1 })
  .map((parts) => parts.join(''));

async function reimported(csv: string) {
  const { rows } = await preview(csv);
  return buildRowChanges(rows[0], new Date());
}

test('all that the user wrote comes back in', async () => {
  const changes = await reimported(formatApplicationsCsv([FILE]));
  expect(written(recordsIn(changes, 'applications'))).toEqual(written([FILE.application]));
  for (const name of ['posting', 'events', 'notes', 'letter'])
    expect(written(recordsIn(changes, name))).toEqual(written(FILE[name]));
  const days = (notes) => notes.map(({ createdAt }) => dayOf(createdAt));
  expect(days(recordsIn(changes, 'notes'))).toEqual(days(FILE.notes));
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

      const changes = await reimported(csv);
      expect(written(recordsIn(changes, 'applications'))).toEqual(written([file.application]));
      for (const name of ['posting', 'events', 'notes', 'letter'])
        expect(written(recordsIn(changes, name))).toEqual(written(file[name]));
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
  const notes = recordsIn(await reimported(csv), 'notes');
  expect(notes.at(-1).text).toMatch(/^Interviews: 2026-03-12[^]*next week/);
});

test('plain text typed into the Notes column becomes a note as it is', async () => {
  const csv = 'Job title,Employer,Stage before closing,Notes\nNurse,Contoso,,Ring Dana';
  expect(recordsIn(await reimported(csv), 'notes')).toMatchObject([{ text: 'Ring Dana' }]);
});

test('rows are ordered by status date, newest first', () => {
  const files = ['2026-01-05', '2026-02-05'].map((statusDate) => ({
    ...FILE,
    application: { ...FILE.application, statusDate },
  }));
  const { data: rows } = Papa.parse(formatApplicationsCsv(files), { header: true });
  expect(rows.map((row) => row['Status date'])).toEqual(['2026-02-05', '2026-01-05']);
});

import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import type { Career } from '@/domain/importing/career/career';
import { readCv } from '@/domain/importing/career/cv/readCv';
import { readPdfLines } from '@/domain/importing/career/lines/pdfLines';
import { planImport } from '@/domain/importing/career/preview/careerChanges';
import { createCareerPreview } from '@/domain/importing/career/preview/careerPreview';
import { readPastedCareer } from '@/domain/importing/career/readCareer';
import { ImportError } from '@/domain/importing/files/importError';
import { evidenceSchema } from '@/types/evidence.types';
import { profileSchema } from '@/types/profile.types';
import { createParagraphs, createWordFile, CV_TEXT } from '~/test/fixtures/cvFiles';
import { textFile } from '../files/sampleFiles';
import { parseFiles } from './parsing';

const OPTIONS = { seed: 1, numRuns: 200 };
const EMPTY_ACCOUNT = { evidence: [] };

const token = fc.oneof(
  fc.constantFrom(...CV_TEXT.split('\n'), 'Projects', 'Languages', 'Courses', 'Summary'),
  fc.constantFrom(...CV_TEXT.split(/\s/), '13/2020', '2021 - 1999', 'https://', 'at'),
  fc.constantFrom('\t', ', ', ' - ', ': ', '(', ')', '\0', '\uFFFD'),
  fc.string({ unit: 'binary', maxLength: 8 }),
);
const line = fc.array(token, { minLength: 1, maxLength: 3 }).map((tokens) => tokens.join(' '));
const text = fc.array(line, { maxLength: 40, size: 'max' }).map((lines) => lines.join('\n'));

/** Returns the changes of an import. An `ImportError` yields none; any other error propagates. */
async function runImport(parse: () => Career | Promise<Career>, stored = EMPTY_ACCOUNT) {
  try {
    return planImport(createCareerPreview(await parse(), stored), stored, new Date(0)).changes;
  } catch (error) {
    if (error instanceof ImportError) return [];
    throw error;
  }
}

async function expectValidRecords(parse: () => Career | Promise<Career>) {
  for (const { path, record } of await runImport(parse)) {
    const schema = path === 'profile' ? profileSchema : evidenceSchema;
    expect(v.safeParse(schema, record).issues).toBeUndefined();
  }
}

describe('an import yields valid records or a message', { timeout: 60_000 }, () => {
  it('for any text', () =>
    fc.assert(
      fc.asyncProperty(text, (input) => expectValidRecords(() => readPastedCareer(input))),
      OPTIONS,
    ));

  it('for any arrangement of PDF text', () => {
    const run = fc
      .record({ text: line, left: fc.nat(500), baseline: fc.nat(200), size: fc.nat(20) })
      .map((fields) => ({ ...fields, right: fields.left + 80, font: 'body', links: [] }));
    const pages = fc.array(fc.array(run, { maxLength: 30, size: 'max' }), { maxLength: 2 });
    return fc.assert(
      fc.asyncProperty(pages, (input) => expectValidRecords(() => readCv(readPdfLines(input)))),
      OPTIONS,
    );
  });

  it('for any JSON Resume', () => {
    const field = fc.constantFrom('name', 'position', 'startDate', 'highlights', 'keywords', 'url');
    const entry = fc.dictionary(field, fc.oneof(line, fc.jsonValue({ maxDepth: 2 })));
    const section = fc.constantFrom('basics', 'work', 'education', 'skills', 'projects', 'custom');
    const resume = fc.dictionary(section, fc.oneof(entry, fc.array(entry), fc.jsonValue()));
    return fc.assert(
      fc.asyncProperty(resume, (json) =>
        expectValidRecords(() => parseFiles(textFile('resume.json', JSON.stringify(json)))),
      ),
      OPTIONS,
    );
  });

  it('for any rows of a LinkedIn file', () =>
    fc.assert(
      fc.asyncProperty(text, (rows) =>
        expectValidRecords(() =>
          parseFiles(textFile('Positions.csv', `Company Name,Title,Started On\n${rows}`)),
        ),
      ),
      OPTIONS,
    ));

  it('for a Word file with any byte corrupted', async () => {
    const bytes = await createWordFile({ children: createParagraphs(CV_TEXT) });
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), (index) =>
        expectValidRecords(() => parseFiles({ name: 'cv.docx', bytes: bytes.with(index, 0xff) })),
      ),
      { ...OPTIONS, numRuns: 30 },
    );
  });

  // A pattern with quadratic backtracking would exceed the timeout on input of this length.
  it.each(['a', 'A ', ' ', ', ', '(', 'a@', 'a.', '1-', '* ', '[a](', '\t', '2020 '])(
    'for a line of 30,000 characters that repeats %j',
    (unit) => {
      const longLine = `${unit.repeat(30_000 / unit.length)}x`;
      const input = ['', 'Experience', 'Education', 'Projects', 'Skills', 'Languages', ''].join(
        `\n${longLine}\nCook, Northwind\t2019 - 2021\t${longLine}\n`,
      );
      return expectValidRecords(() => readPastedCareer(input));
    },
  );
});

it('a second import of any text writes nothing', { timeout: 60_000 }, () =>
  fc.assert(
    fc.asyncProperty(text, async (input) => {
      const parse = () => readPastedCareer(`Experience\n${input}`);
      const records = (await runImport(parse)).map(({ record }) => record);
      const stored = {
        profile: records.find((record) => !record.kind),
        evidence: records.filter((record) => record.kind),
      };
      expect(await runImport(parse, stored)).toEqual([]);
    }),
    OPTIONS,
  ),
);

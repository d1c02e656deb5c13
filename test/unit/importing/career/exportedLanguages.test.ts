import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCareerPreview } from '@/domain/importing/career/preview/careerPreview';
import { findUpdates } from '@/domain/importing/career/preview/updates';
import { readCareerFile } from '~/dev/try/careerFile';
import { tryExport } from '~/dev/try/export';
import career from '~/test/fixtures/structuredCareer.json';
import { parseFiles } from './parsing';

describe.each(['en-GB', 'de', 'fr', 'es', 'it', 'nl', 'pt'])('a CV exported in %s', (language) => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'meritfolio-'));
  const careerPath = join(outputDirectory, 'career.json');
  let stored;
  let previews;

  beforeAll(async () => {
    writeFileSync(careerPath, JSON.stringify({ ...career, settings: { language } }));
    stored = readCareerFile(careerPath);
    const paths = await tryExport(careerPath, outputDirectory);
    previews = await Promise.all(
      paths.map(async (path) =>
        createCareerPreview(
          await parseFiles({ name: basename(path), bytes: readFileSync(path) }),
          stored,
        ),
      ),
    );
  }, 120_000);
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('matches every stored item exactly once, in each design and format', () => {
    for (const { items } of previews) {
      const matches = items.map(({ duplicateId, fields }) => duplicateId ?? JSON.stringify(fields));
      expect(matches.sort()).toEqual(stored.evidence.map(({ id }) => id).sort());
    }
  });

  it('differs from no stored item', () => {
    const updates = previews.flatMap((preview) => findUpdates(preview, stored));
    expect(updates.map(({ key, newText }) => `${key}: ${newText}`)).toEqual([]);
  });

  it('is recognised as that language', () => {
    const languages = previews.map(({ outline }) => outline.language);
    expect(new Set(languages)).toEqual(new Set([language.slice(0, 2)]));
  });
});

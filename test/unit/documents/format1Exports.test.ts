import { describe, expect, it } from 'vitest';
import { layOut } from '@/domain/documents/layOut';
import { getRegionSettings } from '@/domain/documents/settings';
import { createCvSnapshot, createLetterSnapshot } from '@/domain/documents/snapshots';
import { migrateCv, migrateLetter, migrateSentCopy } from '@/domain/records/migrations/documents';
import { writePdf } from '@/services/pdf/writePdf';
import { readFonts } from '~/dev/assets/fontFiles';
import expected from '../../fixtures/format-1/expected.json';
import { documents, uid } from '../../fixtures/format-1/firestore.json';
import { readPdf, wordsOf } from '../../support/readBack';

const getDocument = (path: string) => documents[`accounts/${uid}/${path}`];
const profile = getDocument('profile/main');

const splitLines = (text: string) =>
  text
    .trim()
    .split('\n')
    .map((line) => wordsOf(line).join(' '));

/** `pdftotext` ends each page with a form feed. */
const splitPages = (text: string) => text.split('\f').slice(0, -1).map(splitLines);

async function exportPages(snapshot) {
  const layout = layOut(snapshot);
  const { pages } = await readPdf(await writePdf(layout, readFonts(layout)));
  return pages.map(({ text }) => splitLines(text));
}

describe('a format 1 document keeps its words, lines and pages', () => {
  it.each(Object.entries(expected.cvs))('CV %s', async (id, text) => {
    const snapshot = createCvSnapshot(migrateCv(getDocument(`cvs/${id}`)), profile);
    expect(await exportPages(snapshot)).toEqual(splitPages(text));
  });

  it.each(Object.entries(expected.sent))('sent copy %s', async (path, { text, pages }) => {
    const { snapshot } = migrateSentCopy(
      getDocument(`applications/${path.replace('/', '/sent/')}`),
    );
    const exportedPages = await exportPages(snapshot);

    expect(exportedPages).toEqual(splitPages(text));
    expect(exportedPages).toHaveLength(pages);
  });

  it.each(Object.entries(expected.letters))('letter of application %s', async (id, text) => {
    const application = getDocument(`applications/${id}`);
    const letter = migrateLetter(getDocument(`applications/${id}/letter/main`));
    const cv = application.cvId && migrateCv(getDocument(`cvs/${application.cvId}`));
    const snapshot = createLetterSnapshot(letter, {
      application,
      profile,
      inheritedSettings: cv?.settings ?? getRegionSettings('US'),
      date: '2027-01-08',
    });
    expect(await exportPages(snapshot)).toEqual(splitPages(text));
  });
});

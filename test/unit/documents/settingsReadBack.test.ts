import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  buildUpdateScript,
  PREVIEW_SHELL,
  buildPreviewParts,
} from '@/domain/documents/html/previewHtml';
import { layOut } from '@/domain/documents/layOut';
import { getPlainText } from '@/domain/documents/plainText';
import { writeDocx } from '@/services/docx/writeDocx';
import { addPdfMetadata } from '@/services/pdf/addPdfMetadata';
import { writePdf } from '@/services/pdf/writePdf';
import { DESIGNS, LANGUAGES } from '@/types/documentSettings.types';
import { readFonts } from '~/dev/assets/fontFiles';
import { launchPrinter, printInChromium } from '~/dev/try/printInChromium';
import { readDocx, readPdf, wordsOf } from '../../support/readBack';
import { createSeniorCv, EXTREME_SETTINGS } from './seniorCv';
import { buildCvSnapshot, createJob, createSection } from './snapshots';

let browser;
beforeAll(async () => {
  browser = await launchPrinter();
});
afterAll(() => browser.close());

const writeWebsitePdf = (layout) => writePdf(layout, readFonts(layout));
const printPhonePdf = async (layout) =>
  addPdfMetadata(await printInChromium(browser, layout), layout);
const PDF_WRITERS = Object.entries({
  'the website’s PDF': writeWebsitePdf,
  'the phone’s PDF': printPhonePdf,
});
const EXTREMES = Object.entries(EXTREME_SETTINGS);

async function readWordsWithoutHeaders(pdf: Uint8Array) {
  const { pages } = await readPdf(pdf);
  return pages.flatMap(({ text }, index) => wordsOf(index > 0 ? text.replace(/^.*\n/, '') : text));
}

const FORMATTED_LINE = {
  id: 'line',
  text: 'Cut costs by a third, as in the report.',
  formats: [
    { kind: 'bold', start: 4, text: 'costs by' },
    { kind: 'italic', start: 10, text: 'by a third' },
    { kind: 'link', start: 28, text: 'the report', url: 'https://example.com/r?a=1&b=2' },
  ],
};

describe.each(DESIGNS)('%s', (design) => {
  const formattedLayout = layOut(
    buildCvSnapshot([createSection('Work', '', { lines: [FORMATTED_LINE] })], {
      settings: { design },
    }),
  );

  describe.each(EXTREMES)('with the %s settings', (_, settings) => {
    const cv = createSeniorCv({ design, ...settings });
    const layout = layOut(cv);

    it.each(PDF_WRITERS)('%s has the words of the plain text, in order', async (_, write) => {
      expect(await readWordsWithoutHeaders(await write(layout))).toEqual(wordsOf(getPlainText(cv)));
    });

    it('the Word file has the words of the plain text, in order', async () => {
      const { text } = await readDocx(await writeDocx(layout));
      expect(wordsOf(text)).toEqual(wordsOf(getPlainText(cv)));
    });

    it.each(PDF_WRITERS)('the preview has the page breaks of %s', async (_, write) => {
      const page = await browser.newPage();
      await page.setContent(PREVIEW_SHELL);
      await page.evaluate(buildUpdateScript([], buildPreviewParts(layout, [])));
      const previewTexts = await page.locator('.page').allTextContents();
      await page.close();

      const { pages } = await readPdf(await write(layout));
      expect(previewTexts.map(wordsOf)).toEqual(pages.map(({ text }) => wordsOf(text)));
    });
  });

  it.each(LANGUAGES)('both files read back in %s', async (language) => {
    const cv = createSeniorCv({ design, language });
    const expectedWords = wordsOf(getPlainText(cv));

    expect(await readWordsWithoutHeaders(await writeWebsitePdf(layOut(cv)))).toEqual(expectedWords);
    expect(wordsOf((await readDocx(await writeDocx(layOut(cv)))).text)).toEqual(expectedWords);
  });

  describe.each(PDF_WRITERS)('%s', (_, write) => {
    it('keeps the text and the link of a formatted line', async () => {
      const { text, pages } = await readPdf(await write(formattedLayout));

      expect(text).toContain(FORMATTED_LINE.text);
      expect(pages[0].links).toEqual(['https://example.com/r?a=1&b=2']);
    });

    it('embeds real italic faces', async () => {
      const source = strFromU8(await write(formattedLayout), true);
      expect(source).toMatch(/\+\w+-Italic/);
      expect(source).toMatch(/\+\w+-SemiBoldItalic/);
    });
  });

  it('the Word file has bold, italic and a labelled link', async () => {
    const file = await readDocx(await writeDocx(formattedLayout));
    expect(await file.html()).toContain(
      'Cut <strong>costs <em>by</em></strong><em> a third</em>, as in <a href="https://example.com/r?a=1&amp;b=2">the report</a>.',
    );
  });
});

describe.each(PDF_WRITERS)('%s', (_, write) => {
  it('is tagged with its language', async () => {
    const { info } = await readPdf(await write(layOut(createSeniorCv({ language: 'nl' }))));
    expect(info.Language).toBe('nl-NL');
  });

  it('has the name and the page number on later pages only', async () => {
    const { pages } = await readPdf(await write(layOut(createSeniorCv({ language: 'de' }))));

    expect(pages[0].text).not.toContain('Seite');
    expect(pages[1].text).toMatch(/^Priya Raman-Whitlock\s+Seite 2 von 2\n/);
  });
});

describe('the Word file', () => {
  const readParts = async (cv) => {
    const entries = Object.entries(unzipSync(await writeDocx(layOut(cv))));
    const files = entries.filter(([name]) => !name.endsWith('/'));
    return Object.fromEntries(files.map(([name, bytes]) => [name, strFromU8(bytes)]));
  };

  describe.each(DESIGNS)('in %s', (design) => {
    let parts;
    beforeAll(async () => {
      parts = await readParts(
        createSeniorCv({ design, ...EXTREME_SETTINGS.loosest, ...EXTREME_SETTINGS.grouped }),
      );
    });

    it('has only well-formed parts', async () => {
      const page = await browser.newPage();
      const malformedNames = await page.evaluate(
        (entries) =>
          entries
            .filter(([, xml]) =>
              new DOMParser().parseFromString(xml, 'text/xml').querySelector('parsererror'),
            )
            .map(([name]) => name),
        Object.entries(parts),
      );
      await page.close();
      expect(malformedNames).toEqual([]);
    });

    it('has whole numbers wherever the schema requires them', () => {
      expect(
        Object.values(parts)
          .join('')
          .match(/ w:\w+="-?\d*\.\d+"/g),
      ).toBeNull();
    });

    it('defines every style and relationship that it refers to', () => {
      const ids = parts['word/document.xml'].match(/(?<=<w:pStyle w:val="| r:id=")[^"]+/g);
      const definitions = parts['word/styles.xml'] + parts['word/_rels/document.xml.rels'];
      expect(ids.filter((id) => !definitions.includes(`Id="${id}"`))).toEqual([]);
    });
  });

  it('is tagged with its language', async () => {
    const parts = await readParts(createSeniorCv({ language: 'fr' }));
    expect(parts['word/styles.xml']).toContain('<w:lang w:val="fr-FR"/>');
  });

  it('numbers later pages with fields', async () => {
    const parts = await readParts(createSeniorCv({ language: 'de' }));
    expect(parts['word/header1.xml']).toMatch(
      /Priya Raman-Whitlock.*Seite .*>PAGE<.* von .*>NUMPAGES</,
    );
  });

  it('breaks the page before a section that starts a new one', async () => {
    const parts = await readParts(
      buildCvSnapshot([{ ...createJob('Analyst', []), startsNewPage: true }]),
    );
    expect(parts['word/document.xml']).toMatch(/"Heading1"\/><w:keepNext\/><w:pageBreakBefore\/>/);
  });
});

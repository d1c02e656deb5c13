import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readFonts } from '~/dev/assets/fontFiles';
import { launchPrinter, printInChromium } from '~/dev/try/printInChromium';
import fontWidths from '@/domain/documents/fontWidths.json';
import { layOut } from '@/domain/documents/layOut';
import { toPrintableText } from '@/domain/documents/printable';
import { writeDocx } from '@/services/docx/writeDocx';
import { addPdfMetadata } from '@/services/pdf/addPdfMetadata';
import { writePdf } from '@/services/pdf/writePdf';
import { DESIGNS } from '@/types/documentSettings.types';
import { readDocx, readPdf, wordsOf } from '../../support/readBack';
import {
  buildCvSnapshot,
  HARD_CVS,
  createJob,
  buildLetterSnapshot,
  createSection,
  listExtractedWords,
  listTypedWords,
} from './snapshots';

let browser;
beforeAll(async () => {
  browser = await launchPrinter();
});
afterAll(() => browser.close());

const readWebsitePdf = async (layout) => readPdf(await writePdf(layout, readFonts(layout)));
const readPrintedPdf = async (layout) =>
  readPdf(addPdfMetadata(await printInChromium(browser, layout), layout));
const readWordExport = async (layout) => readDocx(await writeDocx(layout));
const PDFS = Object.entries({
  'the website’s PDF': readWebsitePdf,
  'the phone’s HTML, printed': readPrintedPdf,
});
const FILES = [...PDFS, ['the Word file', readWordExport]];

describe.each(DESIGNS)('%s', (design) => {
  const layOutInDesign = (snapshot) =>
    layOut({ ...snapshot, settings: { ...snapshot.settings, design } });

  describe.each(PDFS)('%s', (_, read) => {
    it.each(Object.entries(HARD_CVS))(
      'keeps every word in order and inside the margins: %s',
      async (_, cv) => {
        const layout = layOutInDesign(cv);
        const { text, pages } = await read(layout);

        expect(listExtractedWords(text)).toEqual(listTypedWords(cv));
        expect(pages).toHaveLength(layout.pages.length);
        for (const { width, height, margins } of pages) {
          expect(Math.hypot(width - layout.paper.width, height - layout.paper.height)).toBeLessThan(
            1.5,
          );
          expect(Math.min(margins.left, margins.right)).toBeGreaterThan(layout.design.margin.x - 3);
          expect(Math.min(margins.top, margins.bottom)).toBeGreaterThan(layout.design.margin.y);
        }
      },
    );

    it('has a title, an author and working links', async () => {
      const letterhead = {
        name: 'Łucja (Ada)',
        email: 'ada@example.com',
        phone: '+44 (0)113 496 0000',
        links: ['https://example.com/ada'],
      };
      const { info, pages } = await read(
        layOutInDesign(
          buildCvSnapshot([createSection('Work', 'See www.example.org/a_(b).')], { letterhead }),
        ),
      );

      expect(info).toMatchObject({ Title: 'Ada Reid CV', Author: 'Łucja (Ada)' });
      expect(pages[0].links).toEqual([
        'tel:+441134960000',
        'mailto:ada@example.com',
        'https://example.com/ada',
        'https://www.example.org/a_(b)',
      ]);
    });
  });

  it.each(Object.entries(HARD_CVS))(
    'the Word file keeps every word in order: %s',
    async (_, cv) => {
      expect(listExtractedWords((await readWordExport(layOutInDesign(cv))).text)).toEqual(
        listTypedWords(cv),
      );
    },
  );

  it.each(FILES)('%s has dates on their title’s line, and invents no month', async (_, read) => {
    const cv = buildCvSnapshot([
      createJob('Analyst', ['Ran\vreports']),
      createJob('BSc', [], { startDate: '2014', endDate: '2017' }),
    ]);
    const { text } = await read(layOutInDesign(cv));

    expect(text).toMatch(/^Analyst.*\sFeb 2023 - May 2023$/m);
    expect(text).toMatch(/^BSc.*\s2014 - 2017$/m);
    expect(text).toMatch(/Ran\s+reports/);
  });

  it.each(FILES)('%s of a letter reads from letterhead to signature', async (_, read) => {
    const { text } = await read(
      layOutInDesign(
        buildLetterSnapshot('Dear Sam,\n\nI ran P&L <fast>.\n• Cut costs\n\nYours,\nAda'),
      ),
    );

    expect(wordsOf(text).join(' ')).toBe(
      'Ada Reid 1 March 2027 Sam Cole Northwind Data Analyst Dear Sam, I ran P&L <fast>. Cut costs Yours, Ada',
    );
  });

  it('the website’s PDF gives back every character that its font has', async () => {
    const characters = Object.values(
      fontWidths[`${layOutInDesign(buildCvSnapshot([])).design.fontFamily}-Regular`],
    ).join('');
    const body = toPrintableText(
      [...characters.replace(/\p{M}/gu, '')].map((character) => `x${character}x`).join(' '),
    );
    const { text } = await readWebsitePdf(
      layOutInDesign(buildCvSnapshot([createSection('', body)])),
    );

    expect(wordsOf(text)).toEqual(wordsOf(`Ada Reid ${body}`));
  });

  it('printing keeps Japanese and Arabic, and sets Arabic from the right', async () => {
    const arabic = await readPrintedPdf(
      layOutInDesign(
        buildCvSnapshot([createSection('', 'طورت تقارير SQL')], {
          letterhead: { name: '', links: [] },
        }),
      ),
    );
    const japanese = await readPrintedPdf(
      layOutInDesign(buildCvSnapshot([createJob('東京電機', ['売上を分析'])])),
    );

    const sortLetters = (text: string) => [...text.normalize('NFKC').replace(/\s/g, '')].sort();
    expect(sortLetters(arabic.text)).toEqual(sortLetters('طورت تقارير SQL'));
    expect(arabic.pages[0].margins.left).toBeGreaterThan(400);
    expect(japanese.text).toMatch(/東京電機[^]*売上を分析/);
  });
});

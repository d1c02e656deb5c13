import { strFromU8, unzipSync } from 'fflate';
import mammoth from 'mammoth';

export const wordsOf = (text: string) =>
  text.split(/\s+/).filter((word) => !['', '•', '|'].includes(word));

/** Each page's lines as pdf.js finds them, with the box that its text fills. */
export async function readPdf(bytes: Uint8Array) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent({ disableNormalization: true });
    const visibleItems = items.filter((item) => item.str.trim());
    const [, , width, height] = page.view;
    pages.push({
      width,
      height,
      text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
      links: (await page.getAnnotations()).map((link) => link.unsafeUrl),
      margins: {
        left: Math.min(...visibleItems.map((item) => item.transform[4])),
        right: width - Math.max(...visibleItems.map((item) => item.transform[4] + item.width)),
        top: height - Math.max(...visibleItems.map((item) => item.transform[5])),
        bottom: Math.min(...visibleItems.map((item) => item.transform[5])),
      },
    });
  }
  const { info } = await pdf.getMetadata();
  await pdf.destroy();
  return { pages, info, text: pages.map((page) => page.text).join('\n') };
}

export const readZipEntry = (bytes: Uint8Array, name: string) => strFromU8(unzipSync(bytes)[name]);

export async function readDocx(bytes: Uint8Array) {
  const buffer = Buffer.from(bytes);
  return {
    text: (await mammoth.extractRawText({ buffer })).value,
    html: async () => (await mammoth.convertToHtml({ buffer })).value,
    xml: (name: string) => readZipEntry(bytes, name),
  };
}

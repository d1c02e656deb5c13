import type { Layout } from '../../types/layout.types';

const TRAILER = /trailer\s*<<([^]*)>>\s*startxref\s+(\d+)\s+%%EOF\s*$/;
const TRAILER_BYTES = 1024;

/** UTF-16 in hexadecimal, in which nothing needs escaping. */
function pdfText(text: string): string {
  const units = text.split('').map((unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  return `<feff${units.join('')}>`;
}

/**
 * A phone's printing engine sets no author, and on iOS no title. This appends both as an
 * incremental update, which leaves every printed byte as it is.
 */
export function withTitleAndAuthor(
  pdf: Uint8Array,
  { title, author }: Pick<Layout, 'title' | 'author'>,
): Uint8Array {
  const [, entries, previous] =
    TRAILER.exec(String.fromCharCode(...pdf.subarray(-TRAILER_BYTES))) ?? [];
  const id = Number(entries?.match(/\/Size\s+(\d+)/)?.[1]);
  if (!entries || !id) return pdf;

  const info = `\n${id} 0 obj\n<< /Title ${pdfText(title)} /Author ${pdfText(author)} >>\nendobj\n`;
  const kept = entries.replace(/\/Size\s+\d+|\/Prev\s+\d+|\/Info\s+\d+\s+\d+\s+R/g, '');
  const update = new TextEncoder().encode(
    `${info}xref\n0 1\n0000000000 65535 f \n${id} 1\n${String(pdf.length + 1).padStart(10, '0')} 00000 n \n` +
      `trailer\n<<${kept} /Size ${id + 1} /Info ${id} 0 R /Prev ${previous} >>\n` +
      `startxref\n${pdf.length + info.length}\n%%EOF\n`,
  );
  const updated = new Uint8Array(pdf.length + update.length);
  updated.set(pdf);
  updated.set(update, pdf.length);
  return updated;
}

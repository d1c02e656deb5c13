import { strFromU8, strToU8 } from 'fflate';
import type { Layout } from '../../types/layout.types';

const TRAILER = /trailer\s*<<([^]*)>>\s*startxref\s+(\d+)\s+%%EOF\s*$/;
const TRAILER_BYTES = 1024;

interface PdfObject {
  id: number;
  dictionary: string;
}

/** UTF-16 in hexadecimal, in which nothing needs escaping. */
function encodePdfText(text: string): string {
  const units = text.split('').map((unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  return `<feff${units.join('')}>`;
}

/** Returns the catalog of `source` with `/Lang` set, or nothing if it is in an object stream. */
function buildCatalog(source: string, trailerEntries: string, locale: string): PdfObject[] {
  const id = Number(/\/Root\s+(\d+)/.exec(trailerEntries)?.[1]);
  const [, entries] = new RegExp(`\\s${id} 0 obj\\s*<<([^]*?)>>\\s*endobj`).exec(source) ?? [];
  if (entries === undefined) return [];
  return [{ id, dictionary: `${entries.replace(/\/Lang\s*\([^)]*\)/, '')} /Lang (${locale})` }];
}

/**
 * A phone's printing engine sets no author or language, and on iOS no title. This appends them as
 * an incremental update, which leaves every printed byte as it is.
 */
export function addPdfMetadata(
  pdf: Uint8Array,
  { title, author, locale }: Pick<Layout, 'title' | 'author' | 'locale'>,
): Uint8Array {
  // Latin-1, so that string offsets are byte offsets.
  let source = strFromU8(pdf, true);
  const [, trailerEntries, previousOffset] = TRAILER.exec(source.slice(-TRAILER_BYTES)) ?? [];
  const infoId = Number(trailerEntries?.match(/\/Size\s+(\d+)/)?.[1]);
  if (!trailerEntries || !infoId) return pdf;

  const objects = [
    ...buildCatalog(source, trailerEntries, locale),
    { id: infoId, dictionary: `/Title ${encodePdfText(title)} /Author ${encodePdfText(author)}` },
  ];
  let crossReferences = 'xref\n0 1\n0000000000 65535 f \n';
  source += '\n';
  for (const { id, dictionary } of objects) {
    crossReferences += `${id} 1\n${String(source.length).padStart(10, '0')} 00000 n \n`;
    source += `${id} 0 obj\n<< ${dictionary} >>\nendobj\n`;
  }
  const keptEntries = trailerEntries.replace(
    /\/Size\s+\d+|\/Prev\s+\d+|\/Info\s+\d+\s+\d+\s+R/g,
    '',
  );
  const trailer = `trailer\n<<${keptEntries} /Size ${infoId + 1} /Info ${infoId} 0 R /Prev ${previousOffset} >>\n`;
  return strToU8(`${source}${crossReferences}${trailer}startxref\n${source.length}\n%%EOF\n`, true);
}

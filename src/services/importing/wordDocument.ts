import { strFromU8, strToU8, zipSync } from 'fflate';
import type { WordElement } from '../../domain/importing/career/lines/wordLines';
import { createDamagedFileError } from '../../domain/importing/files/importError';
import { IMPORT_LIMITS } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import { openZipMembers } from '../../domain/importing/files/zip';
import { sortTextBoxes } from './wordTextBoxes';

type PartsByPath = Record<string, Uint8Array>;

const BODY_PATH = /^word\/document\d*\.xml$/;

/** Omits black and nearly black, which pasted text mixes. */
const TEXT_COLOR = /<w:color( w:val="(?!auto|(?:[0-3].){3})[^<>]*\/>)/g;

/** mammoth drops alignment tabs and text colours, but keeps plain tabs and highlights. */
function replaceUnsupportedElements(xmlBytes: Uint8Array): string {
  return strFromU8(xmlBytes)
    .replace(/<w:ptab\b[^<>]*\/>/g, '<w:tab/>')
    .replace(TEXT_COLOR, '<w:highlight$1');
}

/** Wraps a page header as a document: mammoth reads only the body, and many CVs put the name there. */
function buildHeaderDocument(header: PickedFile, parts: PartsByPath): PartsByPath {
  const xml = replaceUnsupportedElements(header.bytes)
    .replace(/<w:hdr\b([^<>]*?)\/>/, '<w:hdr$1></w:hdr>')
    .replace(/<w:hdr\b([^<>]*)>/, '<w:document$1><w:body>')
    .replace('</w:hdr>', '</w:body></w:document>')
    // mammoth throws on a table style when the document has no styles part.
    .replace(/<w:tblStyle\b[^<>]*\/>/g, '');
  const relationships = parts[`word/_rels/${header.name}.rels`];
  return {
    'word/document.xml': strToU8(xml),
    ...(relationships && { 'word/_rels/document.xml.rels': relationships }),
  };
}

/** Returns the trees of the largest page header, if any, and of the body. Never unpacks images. */
export async function readWordDocument(file: PickedFile): Promise<WordElement[]> {
  const members = openZipMembers(
    file,
    (name) => /\.(xml|rels)$/.test(name),
    IMPORT_LIMITS.wordTextMegabytes,
  );
  const [header] = members
    .filter(({ path }) => /^word\/header\d*\.xml$/.test(path))
    .sort((a, b) => b.bytes.length - a.bytes.length);
  const body = Object.fromEntries(
    members.map(({ path, bytes }) => [
      path,
      BODY_PATH.test(path) ? strToU8(sortTextBoxes(replaceUnsupportedElements(bytes))) : bytes,
    ]),
  );
  const documents = header ? [buildHeaderDocument(header, body), body] : [body];

  const { default: mammoth } = await import('mammoth');
  const trees: WordElement[] = [];
  const captureTree = (tree: WordElement): WordElement => {
    trees.push(tree);
    return { ...tree, children: [] };
  };
  for (const parts of documents) {
    const { buffer } = zipSync(parts, { level: 0 });
    // mammoth's browser build reads `arrayBuffer`, and its Node build reads `buffer`.
    const input = { arrayBuffer: buffer, buffer };
    await mammoth.convertToHtml(input, { transformDocument: captureTree }).catch(() => {
      throw createDamagedFileError(file.name);
    });
  }
  return trees;
}

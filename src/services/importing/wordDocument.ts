import { strFromU8, strToU8, zipSync, type Zippable } from 'fflate';
import type { WordElement } from '../../domain/importing/career/lines/wordLines';
import { damagedFile } from '../../domain/importing/files/importError';
import { IMPORT_LIMITS } from '../../domain/importing/files/limits';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import { openZipMembers } from '../../domain/importing/files/zip';

/** mammoth reads only a document's body, and many CVs keep the name in the page header. */
function headerAsDocument(header: Uint8Array): Zippable {
  const xml = strFromU8(header)
    .replace(/<w:hdr\b([^<>]*?)\/>/, '<w:hdr$1></w:hdr>')
    .replace(/<w:hdr\b([^<>]*)>/, '<w:document$1><w:body>')
    .replace('</w:hdr>', '</w:body></w:document>')
    .replace(/ r:(?:id|embed|link)="[^"<>]*"/g, '');
  return { 'word/document.xml': strToU8(xml) };
}

/** The fullest page header, if there is one, and then the body. Pictures are never unpacked. */
export async function readWordDocument(file: PickedFile): Promise<WordElement[]> {
  const parts = openZipMembers(
    file,
    (name) => /\.(xml|rels)$/.test(name),
    IMPORT_LIMITS.wordTextMegabytes,
  );
  const [header] = parts
    .filter(({ path }) => /^word\/header\d*\.xml$/.test(path))
    .sort((a, b) => b.bytes.length - a.bytes.length);
  const body = Object.fromEntries(parts.map(({ path, bytes }) => [path, bytes]));

  const { default: mammoth } = await import('mammoth');
  const trees: WordElement[] = [];
  const keepTree = (tree: WordElement): WordElement => {
    trees.push(tree);
    return { ...tree, children: [] };
  };
  for (const members of header ? [headerAsDocument(header.bytes), body] : [body]) {
    const { buffer } = zipSync(members, { level: 0 });
    // mammoth's browser build looks for `arrayBuffer`, and its Node build for `buffer`.
    const input = { arrayBuffer: buffer, buffer };
    await mammoth.convertToHtml(input, { transformDocument: keepTree }).catch(() => {
      throw damagedFile(file.name);
    });
  }
  return trees;
}

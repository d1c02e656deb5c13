import { groupConsecutiveItems, groupItems } from '../../utils/arrays';

/** A floating shape with text. Lengths are in points, from the page's margins. */
interface TextBox {
  xml: string;
  partIndex: number;
  paragraphIndex: number;
  left: number;
  top: number;
  width: number;
}

/** Word's default, in points. */
const PAGE_MARGIN = 72;
/** As a share of a box's width: boxes are often wider than their text. */
const MIN_COLUMN_OFFSET = 0.75;

function readGeometry(xml: string): Pick<TextBox, 'left' | 'top' | 'width'> {
  const style = / style="([^"]*)"/.exec(xml)?.[1] ?? '';
  const readLength = (property: string): number =>
    parseFloat(`;${style}`.split(`;${property}:`)[1] ?? '') || 0;
  const getOrigin = (axis: string): number =>
    style.includes(`${axis}-relative:page`) ? PAGE_MARGIN : 0;
  return {
    left: readLength('margin-left') - getOrigin('horizontal'),
    top: readLength('margin-top') - getOrigin('vertical'),
    width: readLength('width'),
  };
}

function sortByColumn(boxes: readonly TextBox[]): TextBox[] {
  return groupConsecutiveItems(
    [...boxes].sort((a, b) => a.left - b.left),
    (box, previous) => box.left - previous.left > MIN_COLUMN_OFFSET * previous.width,
  ).flatMap((column) => column.sort((a, b) => a.top - b.top));
}

/** Puts the text boxes of each paragraph in reading order. Word stores them in any order. */
export function sortTextBoxes(documentXml: string): string {
  if (!documentXml.includes('<v:textbox')) return documentXml;
  // mammoth reads a shape from its `w:pict`, and ignores the copy in `w:drawing`.
  const parts = documentXml.split(/(?=<w:pict\b)|(?<=<\/w:pict>)/);
  let paragraphIndex = 0;
  const boxes = parts.flatMap((xml, partIndex): TextBox[] => {
    const [outerXml = '', content] = xml.split('<w:txbxContent', 2);
    if (outerXml.includes('</w:p>')) paragraphIndex += 1;
    const isTextBox = content && xml.startsWith('<w:pict') && xml.endsWith('</w:pict>');
    return isTextBox ? [{ xml, partIndex, paragraphIndex, ...readGeometry(xml) }] : [];
  });
  for (const siblings of groupItems(boxes, (box) => box.paragraphIndex).values()) {
    const sorted = sortByColumn(siblings);
    siblings.forEach(({ partIndex, xml }, index) => {
      parts[partIndex] = sorted[index]?.xml ?? xml;
    });
  }
  return parts.join('');
}

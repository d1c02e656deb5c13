import { Document, ExternalHyperlink, Packer, Paragraph, Tab, TextRun } from 'docx';
import type { ParagraphChild } from 'docx';
import { hasRightToLeft, splitByDirection } from '../../domain/documents/printable';
import type { Block, Layout, Span } from '../../types/layout.types';
import {
  BULLETS,
  inkOptions,
  ornamentOptions,
  STYLE_IDS,
  twips,
  wordNumbering,
  wordStyles,
} from './wordStyles';

function runsOf({ text, link, ink }: Span): ParagraphChild[] {
  // Word orders a run's words by the run's own flag, whatever its letters are.
  const children = splitByDirection(text).map(
    (part) =>
      new TextRun({
        text: part,
        rightToLeft: hasRightToLeft(part) || undefined,
        ...(ink && inkOptions(ink)),
      }),
  );
  return link ? [new ExternalHyperlink({ link, children })] : children;
}

function paragraphOf({ design, paper }: Layout, block: Block): Paragraph {
  const { role, bullet, before, dates } = block;
  const children = block.spans.flatMap(runsOf);
  if (dates)
    children.push(new TextRun({ children: [new Tab(), dates], ...inkOptions(design.detail) }));
  return new Paragraph({
    children,
    style: STYLE_IDS[bullet ? 'bullet' : role],
    numbering: bullet ? { reference: BULLETS, level: 0 } : undefined,
    spacing: before === undefined ? undefined : { before: twips(before) },
    tabStops: dates
      ? [{ type: 'right', position: twips(paper.width - 2 * design.margin.x) }]
      : undefined,
    keepNext: block.keepWithNext,
    widowControl: true,
    bidirectional: block.rightToLeft,
    // A heading has its rule or band from its style.
    ...(role !== 'heading' && ornamentOptions(block)),
  });
}

export async function writeDocx(layout: Layout): Promise<Uint8Array> {
  const { title, author, design, paper, blocks } = layout;
  const [x, y] = [twips(design.margin.x), twips(design.margin.y)];
  const page = {
    size: { width: twips(paper.width), height: twips(paper.height) },
    margin: { top: y, right: x, bottom: y, left: x },
  };
  const document = new Document({
    title,
    creator: author,
    lastModifiedBy: author,
    styles: wordStyles(design),
    numbering: wordNumbering(design),
    sections: [
      { properties: { page }, children: blocks.map((block) => paragraphOf(layout, block)) },
    ],
  });
  return new Uint8Array(await Packer.toArrayBuffer(document));
}

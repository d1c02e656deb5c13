import type {
  Alignment,
  Content,
  ContentText,
  Style,
  TDocumentDefinitions,
} from 'pdfmake/interfaces';
import { BAND_OUTSET, BULLET } from '../../domain/documents/designs';
import { fontOf } from '../../domain/documents/measure';
import type { Layout, Piece, Span } from '../../types/layout.types';

// Centres text in its line as a browser does. pdfmake's published types do not list the mode.
const CSS_LINES = { lineHeight: 1, lineHeightMode: 'css' };

// With no feature named, text is shaped word by word, and two spaces never meet.
const PAIRED_SPACES: Style = { fontFeatures: ['liga'] };

function ornaments({ design, paper }: Layout, { block, lines, top }: Piece): Content[] {
  const { x, y } = design.margin;
  const height = lines.length * design.styles[block.role].leading;
  const bar = (color: string, outset: number, below: number, h: number): Content => ({
    absolutePosition: { x: x - outset, y: y + top + below },
    canvas: [{ type: 'rect', x: 0, y: 0, w: paper.width - 2 * (x - outset), h, color }],
  });
  const { band, rule } = block;
  return [
    ...(band ? [bar(band, BAND_OUTSET, 0, height)] : []),
    ...(rule ? [bar(rule.colour, 0, height + rule.gap, rule.thickness)] : []),
  ];
}

/** In reading order, which is the order that a parser finds them in. */
function texts({ design }: Layout, { block, lines, top, continued, dates }: Piece): Content[] {
  const style = design.styles[block.role];
  const line = (
    spans: Span[],
    row: number,
    indent: number,
    alignment?: Alignment,
  ): ContentText => ({
    absolutePosition: {
      x: design.margin.x + indent,
      y: design.margin.y + top + row * style.leading,
    },
    fontSize: style.size,
    lineHeight: style.leading / style.size,
    alignment: alignment ?? (style.centred ? 'center' : 'left'),
    noWrap: true,
    text: spans.map(({ text, link, ink = style }) => ({
      text,
      link,
      font: fontOf(design, ink),
      color: ink.colour,
    })),
  });
  const mark = { text: BULLET.mark, ink: { ...style, colour: design.styles.heading.colour } };
  return [
    ...(block.bullet && !continued ? [line([mark], 0, BULLET.inset)] : []),
    ...lines.map((spans, row) => line(spans, row, block.bullet ? BULLET.hang : 0)),
    ...(dates
      ? [{ ...line([{ text: dates, ink: design.detail }], 0, 0, 'right'), ...PAIRED_SPACES }]
      : []),
  ];
}

export function pdfDefinition(layout: Layout): TDocumentDefinitions {
  const { title, author, design, paper, pages } = layout;
  return {
    info: { title, author, creator: 'Meritfolio' },
    displayTitle: true,
    pageSize: { width: paper.width, height: paper.height },
    pageMargins: [design.margin.x, 0],
    defaultStyle: { font: design.fonts.regular, ...CSS_LINES },
    content: pages.map((page, index) => ({
      pageBreak: index > 0 ? 'before' : undefined,
      stack: page.flatMap((piece) => [...ornaments(layout, piece), ...texts(layout, piece)]),
    })),
  };
}

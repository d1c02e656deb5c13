import {
  Document,
  ExternalHyperlink,
  Header,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  TextRun,
} from 'docx';
import type { IParagraphOptions, ISectionOptions, ParagraphChild } from 'docx';
import { hasRightToLeft, splitByDirection } from '../../domain/documents/printable';
import {
  getHeaderRise,
  PAGE_COUNT_FIELD,
  PAGE_NUMBER_FIELD,
} from '../../domain/documents/textStyles';
import type { Block, Layout, RunningHeader, Span } from '../../types/layout.types';
import {
  BULLETS,
  getRunOptions,
  getDecorationOptions,
  STYLE_IDS,
  toTwips,
  buildWordNumbering,
  buildWordStyles,
} from './wordStyles';

const WORD_FIELDS: Record<string, string> = {
  [PAGE_NUMBER_FIELD]: PageNumber.CURRENT,
  [PAGE_COUNT_FIELD]: PageNumber.TOTAL_PAGES,
};
const GAP_BELOW_HEADER = 8;

function buildRuns({ text, link, style }: Span): ParagraphChild[] {
  // Word orders a run's words by the run's own flag, whatever its letters are.
  const children = splitByDirection(text).map(
    (part) =>
      new TextRun({
        text: part,
        rightToLeft: hasRightToLeft(part) || undefined,
        ...(style && getRunOptions(style)),
      }),
  );
  return link ? [new ExternalHyperlink({ link, children })] : children;
}

/** Builds the runs and the tab stop that set `parts` against the right margin. */
function buildRightAlignedContent(
  { design, paper }: Layout,
  spans: readonly Span[],
  parts: readonly string[],
): Pick<IParagraphOptions, 'children' | 'tabStops'> {
  const options = getRunOptions(design.detail);
  const runs = [new Tab(), ...parts].map((part) => new TextRun({ children: [part], ...options }));
  return {
    children: [...spans.flatMap(buildRuns), ...runs],
    tabStops: [{ type: 'right', position: toTwips(paper.width - 2 * design.margin.x) }],
  };
}

function buildParagraph(layout: Layout, block: Block): Paragraph {
  const { role, spans, bullet, before, dates } = block;
  return new Paragraph({
    ...(dates
      ? buildRightAlignedContent(layout, spans, [dates])
      : { children: spans.flatMap(buildRuns) }),
    style: STYLE_IDS[bullet ? 'bullet' : role],
    numbering: bullet ? { reference: BULLETS, level: 0 } : undefined,
    spacing: before === undefined ? undefined : { before: toTwips(before) },
    keepNext: block.keepWithNext,
    pageBreakBefore: block.startsNewPage,
    widowControl: true,
    bidirectional: block.rightToLeft,
    // A heading has its rule or band from its style.
    ...(role !== 'heading' && getDecorationOptions(block)),
  });
}

/** The first page's header is empty: parsers skip headers, so the letterhead is in the body. */
function buildHeaders(
  layout: Layout,
  { name, pageLabel }: RunningHeader,
): ISectionOptions['headers'] {
  const labelParts = pageLabel
    .split(/(\{\w+\})/)
    .filter(Boolean)
    .map((part) => WORD_FIELDS[part] ?? part);
  const paragraph = new Paragraph({
    ...buildRightAlignedContent(layout, [{ text: name }], labelParts),
    style: STYLE_IDS.pageHeader,
    spacing: { after: toTwips(GAP_BELOW_HEADER) },
  });
  const emptyParagraph = new Paragraph({
    style: STYLE_IDS.pageHeader,
    spacing: { line: toTwips(1), lineRule: 'exact' },
  });
  return {
    first: new Header({ children: [emptyParagraph] }),
    default: new Header({ children: [paragraph] }),
  };
}

export async function writeDocx(layout: Layout): Promise<Uint8Array> {
  const { title, author, locale, design, paper, blocks, pages, runningHeader } = layout;
  const [x, y] = [toTwips(design.margin.x), toTwips(design.margin.y)];
  const page = {
    size: { width: toTwips(paper.width), height: toTwips(paper.height) },
    margin: {
      top: y,
      right: x,
      // Word's fonts differ from ours, so a page that is exactly full needs room to spare.
      bottom: y - toTwips(getHeaderRise(design)),
      left: x,
      header: y - toTwips(getHeaderRise(design)),
      footer: 0,
    },
  };
  // Some CV checkers warn of any header, so a document of one page has none.
  const headers =
    runningHeader && pages.length > 1 ? buildHeaders(layout, runningHeader) : undefined;
  const document = new Document({
    title,
    creator: author,
    lastModifiedBy: author,
    styles: buildWordStyles(design, locale),
    numbering: buildWordNumbering(design),
    sections: [
      {
        properties: { page, titlePage: headers && true },
        headers,
        children: blocks.map((block) => buildParagraph(layout, block)),
      },
    ],
  });
  return new Uint8Array(await Packer.toArrayBuffer(document));
}

import type { DocumentSettings } from '../../types/documentSettings.types';
import type { Block, Column, DesignSpec, Layout } from '../../types/layout.types';
import { breakPages } from './breakPages';
import { PAPER_SIZES } from './designs';
import { LANGUAGE_TABLE } from './languages';
import { toPrintableText, readsRightToLeft, joinSpanText } from './printable';
import { resolveDesign, tightenDesign } from './resolveDesign';
import { buildHeaderBlock, createRunningHeader } from './runningHeader';

interface LayoutInput {
  title: string;
  author: string;
  settings: DocumentSettings;
  /** Uses the larger text and margins of a letter. */
  isLetter?: boolean;
  buildBlocks: (column: Column) => Block[];
}

/** In points. A last page with less content than this is worth tighter spacing to avoid. */
const MAX_RECOVERABLE_OVERFLOW = 100;

// A contact line stays left to right, or the groups of its phone number would be reversed.
function setDirection(block: Block): Block {
  return block.role !== 'contact' && readsRightToLeft(joinSpanText(block.spans))
    ? { ...block, rightToLeft: true }
    : block;
}

function layOutInDesign(design: DesignSpec, input: LayoutInput): Layout {
  const { settings } = input;
  const paper = PAPER_SIZES[settings.paper];
  const column: Column = {
    design,
    width: paper.width - 2 * design.margin.x,
    height: paper.height - 2 * design.margin.y,
  };
  const blocks = input.buildBlocks(column).map(setDirection);
  const author = toPrintableText(input.author);
  const runningHeader = settings.hasRunningHeader
    ? createRunningHeader(column, author, settings.language)
    : undefined;

  return {
    title: toPrintableText(input.title),
    author,
    locale: LANGUAGE_TABLE[settings.language].locale,
    design,
    paper,
    runningHeader,
    blocks,
    pages: breakPages(
      column,
      blocks,
      runningHeader &&
        ((pageNumber, pageCount) => buildHeaderBlock(runningHeader, pageNumber, pageCount)),
    ),
  };
}

/** Breaks any document's blocks into lines and pages. `settings.maxPages` is left to `layOut`. */
export function layOutBlocks(input: LayoutInput): Layout {
  const layout = layOutInDesign(resolveDesign(input.settings, input.isLetter), input);
  const lastFragment = layout.pages.slice(1).at(-1)?.at(-1);
  const hasSmallOverflow = lastFragment && lastFragment.top <= MAX_RECOVERABLE_OVERFLOW;
  if (!hasSmallOverflow || input.settings.spacing !== 0) return layout;

  const tighterLayout = layOutInDesign(tightenDesign(layout.design), input);
  return tighterLayout.pages.length < layout.pages.length ? tighterLayout : layout;
}

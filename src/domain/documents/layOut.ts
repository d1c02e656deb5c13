import type { Block, Column, DesignSpec, Layout } from '../../types/layout.types';
import type { Manuscript } from '../../types/manuscript.types';
import { breakPages } from './breakPages';
import { cvBlocks } from './cvBlocks';
import { DESIGN_TABLE, getLetterDesign, PAPER_SIZES, tightened } from './designs';
import { letterBlocks } from './letterBlocks';
import { letterheadBlocks } from './letterheadBlocks';
import { printable, readsRightToLeft, textOf } from './printable';

const SMALL_SPILL = 100;

// The preview, the page count and the export all ask for the same manuscript.
const layouts = new WeakMap<Manuscript, Layout>();

// A contact line stays left to right, or the groups of its phone number would be reversed.
function withDirection(block: Block): Block {
  return block.role !== 'contact' && readsRightToLeft(textOf(block.spans))
    ? { ...block, rightToLeft: true }
    : block;
}

function setIn(design: DesignSpec, manuscript: Manuscript): Layout {
  const paper = PAPER_SIZES[manuscript.paper];
  const column: Column = {
    design,
    width: paper.width - 2 * design.margin.x,
    height: paper.height - 2 * design.margin.y,
  };
  const blocks = [
    ...letterheadBlocks(column, manuscript.letterhead),
    ...(manuscript.kind === 'cv'
      ? cvBlocks(column, manuscript.sections)
      : letterBlocks(column, manuscript)),
  ].map(withDirection);

  return {
    title: printable(manuscript.name),
    author: printable(manuscript.letterhead.name),
    design,
    paper,
    blocks,
    pages: breakPages(column, blocks),
  };
}

/** Where a few lines spill onto a page of their own, closer spacing may bring them back. */
function compose(manuscript: Manuscript): Layout {
  const chosen = DESIGN_TABLE[manuscript.design];
  const open = setIn(manuscript.kind === 'letter' ? getLetterDesign(chosen) : chosen, manuscript);
  const spill = open.pages.slice(1).at(-1)?.at(-1);
  if (!spill || spill.top > SMALL_SPILL) return open;
  const close = setIn(tightened(open.design), manuscript);
  return close.pages.length < open.pages.length ? close : open;
}

/**
 * The one layout step. It decides every line and page, so the preview, the page count and the
 * PDFs of phone and website agree. Word takes the blocks, and flows them itself.
 */
export function layOut(manuscript: Manuscript): Layout {
  const layout = layouts.get(manuscript) ?? compose(manuscript);
  layouts.set(manuscript, layout);
  return layout;
}

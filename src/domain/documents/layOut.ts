import type { Block, Column, DesignSpec, Layout } from '../../types/layout.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { breakPages } from './breakPages';
import { cvBlocks } from './cvBlocks';
import { DESIGN_TABLE, getLetterDesign, PAPER_SIZES, tightened } from './designs';
import { letterBlocks } from './letterBlocks';
import { letterheadBlocks } from './letterheadBlocks';
import { printable, readsRightToLeft, textOf } from './printable';

const SMALL_SPILL = 100;

// The preview, the page count and the export all ask for the same snapshot.
const layouts = new WeakMap<DocumentSnapshot, Layout>();

// A contact line stays left to right, or the groups of its phone number would be reversed.
function withDirection(block: Block): Block {
  return block.role !== 'contact' && readsRightToLeft(textOf(block.spans))
    ? { ...block, rightToLeft: true }
    : block;
}

function setIn(design: DesignSpec, snapshot: DocumentSnapshot): Layout {
  const paper = PAPER_SIZES[snapshot.settings.paper];
  const column: Column = {
    design,
    width: paper.width - 2 * design.margin.x,
    height: paper.height - 2 * design.margin.y,
  };
  const blocks = [
    ...letterheadBlocks(column, snapshot.letterhead),
    ...(snapshot.kind === 'cv'
      ? cvBlocks(column, snapshot.sections)
      : letterBlocks(column, snapshot)),
  ].map(withDirection);

  return {
    title: printable(snapshot.name),
    author: printable(snapshot.letterhead.name),
    design,
    paper,
    blocks,
    pages: breakPages(column, blocks),
  };
}

/** Where a few lines spill onto a page of their own, closer spacing may bring them back. */
function compose(snapshot: DocumentSnapshot): Layout {
  const chosen = DESIGN_TABLE[snapshot.settings.design];
  const open = setIn(snapshot.kind === 'letter' ? getLetterDesign(chosen) : chosen, snapshot);
  const spill = open.pages.slice(1).at(-1)?.at(-1);
  if (!spill || spill.top > SMALL_SPILL) return open;
  const close = setIn(tightened(open.design), snapshot);
  return close.pages.length < open.pages.length ? close : open;
}

/**
 * The one layout step. It decides every line and page, so the preview, the page count and the
 * PDFs of phone and website agree. Word takes the blocks, and flows them itself.
 */
export function layOut(snapshot: DocumentSnapshot): Layout {
  const layout = layouts.get(snapshot) ?? compose(snapshot);
  layouts.set(snapshot, layout);
  return layout;
}

import {
  PAGE_LIMITS,
  SCALE_STEPS,
  TEXT_SIZES,
  type DocumentSettings,
  type PageLimit,
} from '../../types/documentSettings.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { countOf, joinWithConjunction } from '../../utils/text';
import { getFittedLayout } from './layOut';
import { countExcessLines, countOverflowLines, getLastPageFill } from './pageFit';

export type LengthAdvice = {
  message: string;
  /** The advice is shown without being asked for. */
  needsAttention?: boolean;
} & (
  | { kind: 'overflow'; pageLimit: PageLimit }
  | { kind: 'tooLong' | 'pageBreaks' | 'underfilled' | 'fits' }
);

/** Fractions of a page's height. */
const NEARLY_EMPTY_FILL = 0.35;
const SPARSE_FILL = 0.6;
const FULL_FILL = 0.85;

function describeReduction(requested: DocumentSettings, fitted: DocumentSettings): string {
  const reductions = [
    fitted.spacing !== requested.spacing && 'tighter spacing',
    fitted.margins !== requested.margins && 'narrower margins',
    fitted.textSize !== requested.textSize && `${fitted.textSize} pt text`,
  ].filter((reduction) => reduction !== false);
  return joinWithConjunction(reductions, 'and');
}

/** Describes how `snapshot` fills its pages, and what would improve that. */
export function getLengthAdvice(snapshot: DocumentSnapshot): LengthAdvice {
  const { layout, settings } = getFittedLayout(snapshot);
  const { maxPages } = settings;
  const pageCount = layout.pages.length;
  const lastPageFill = getLastPageFill(layout);

  if (maxPages && pageCount > maxPages) {
    const pageBreakCount = layout.blocks.filter(({ startsNewPage }) => startsNewPage).length;
    if (pageBreakCount >= maxPages) {
      return {
        kind: 'pageBreaks',
        needsAttention: true,
        message: `It cannot fit on ${countOf(maxPages, 'page')}, because of “Start on a new page”.`,
      };
    }
    const excess = countOf(countExcessLines(snapshot, maxPages), 'line');
    return {
      kind: 'tooLong',
      needsAttention: true,
      message: `Runs over ${countOf(maxPages, 'page')} by ${excess}, even with ${TEXT_SIZES[0]} pt text.`,
    };
  }
  if (settings !== snapshot.settings) {
    return {
      kind: 'fits',
      message: `Fitted to ${countOf(pageCount, 'page')} with ${describeReduction(snapshot.settings, settings)}.`,
    };
  }

  const pageLimit = PAGE_LIMITS.filter((limit) => limit < pageCount).at(-1);
  if (pageLimit && !maxPages) {
    const isLastPageForced = layout.pages.at(-1)?.some(({ block }) => block.startsNewPage);
    return {
      kind: 'overflow',
      pageLimit,
      needsAttention:
        pageCount === pageLimit + 1 && lastPageFill < NEARLY_EMPTY_FILL && !isLastPageForced,
      message: `Runs over ${countOf(pageLimit, 'page')} by ${countOf(countOverflowLines(layout, pageLimit), 'line')}.`,
    };
  }
  if (lastPageFill < FULL_FILL && settings.spacing !== SCALE_STEPS.at(-1)) {
    return {
      kind: 'underfilled',
      // A short letter is normal, but a half-empty CV looks unfinished.
      needsAttention: snapshot.kind === 'cv' && pageCount === 1 && lastPageFill < SPARSE_FILL,
      message: `${pageCount === 1 ? 'The' : 'The last'} page has room to spare.`,
    };
  }
  return { kind: 'fits', message: `It takes ${countOf(pageCount, 'page')}.` };
}

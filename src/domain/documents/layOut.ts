import { SCALE_STEPS, TEXT_SIZES, type DocumentSettings } from '../../types/documentSettings.types';
import type { Layout } from '../../types/layout.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { memoizeByIdentity } from '../../utils/memoize';
import { buildCvBlocks } from './cvBlocks';
import { layOutBlocks } from './layOutBlocks';
import { buildLetterBlocks } from './letterBlocks';
import { buildLetterheadBlocks } from './letterheadBlocks';

interface FittedLayout {
  layout: Layout;
  /** The snapshot's settings, after the reductions that `maxPages` needed. */
  settings: DocumentSettings;
}

/** Lays out the content of `snapshot` with exactly `settings`, whatever their `maxPages`. */
export function layOutWithSettings(snapshot: DocumentSnapshot, settings: DocumentSettings): Layout {
  return layOutBlocks({
    title: snapshot.name,
    author: snapshot.letterhead.name,
    settings,
    isLetter: snapshot.kind !== 'cv',
    buildBlocks: (column) => [
      ...buildLetterheadBlocks(column, snapshot.letterhead),
      ...(snapshot.kind === 'cv'
        ? buildCvBlocks(column, snapshot)
        : buildLetterBlocks(column, snapshot)),
    ],
  });
}

export function getTightestSettings(settings: DocumentSettings): DocumentSettings {
  return { ...settings, spacing: SCALE_STEPS[0], margins: SCALE_STEPS[0], textSize: TEXT_SIZES[0] };
}

/** Lists ever tighter settings: spacing is reduced first, then margins, then the text size. */
function listReductions(settings: DocumentSettings, currentTextSize: number): DocumentSettings[] {
  const tightest = getTightestSettings(settings);
  const listBelow = <Value extends number>(values: readonly Value[], limit: number): Value[] =>
    values.filter((value) => value < limit).reverse();
  return [
    ...listBelow(SCALE_STEPS, settings.spacing).map((spacing) => ({ ...settings, spacing })),
    ...listBelow(SCALE_STEPS, settings.margins).map((margins) => ({
      ...settings,
      spacing: tightest.spacing,
      margins,
    })),
    ...listBelow(TEXT_SIZES, currentTextSize).map((textSize) => ({ ...tightest, textSize })),
  ];
}

function computeFittedLayout(snapshot: DocumentSnapshot): FittedLayout {
  const tryLayout = (settings: DocumentSettings): FittedLayout => ({
    layout: layOutWithSettings(snapshot, settings),
    settings,
  });
  const { maxPages = Infinity } = snapshot.settings;
  const unreduced = tryLayout(snapshot.settings);
  if (unreduced.layout.pages.length <= maxPages) return unreduced;

  // If `maxPages` is out of reach, the target is the lowest page count that is within it.
  let best = tryLayout(getTightestSettings(snapshot.settings));
  const targetPageCount = Math.max(maxPages, best.layout.pages.length);
  if (unreduced.layout.pages.length <= targetPageCount) return unreduced;

  // Binary search for the first reduction that reaches the target.
  let reductions = listReductions(snapshot.settings, unreduced.layout.design.styles.text.size);
  for (;;) {
    const middleIndex = Math.floor(reductions.length / 2);
    const settings = reductions[middleIndex];
    if (!settings) return best;
    const candidate = tryLayout(settings);
    const reachesTarget = candidate.layout.pages.length <= targetPageCount;
    if (reachesTarget) best = candidate;
    reductions = reachesTarget
      ? reductions.slice(0, middleIndex)
      : reductions.slice(middleIndex + 1);
  }
}

/**
 * Lays out `snapshot` with the smallest reduction of its settings that meets their `maxPages`.
 * Cached, because the preview, the page count and the export all ask for the same snapshot.
 */
export const getFittedLayout = memoizeByIdentity(computeFittedLayout);

/**
 * The one layout step. It decides every line and page, so the preview, the page count and the
 * PDFs of phone and website agree. Word takes the blocks, and flows them itself.
 */
export function layOut(snapshot: DocumentSnapshot): Layout {
  return getFittedLayout(snapshot).layout;
}

import {
  PAGE_LIMITS,
  SCALE_STEPS,
  TEXT_SIZES,
  type DocumentSettings,
} from '../../types/documentSettings.types';
import type { Layout } from '../../types/layout.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { getFittedLayout, getTightestSettings, layOutWithSettings } from './layOut';
import { updateSettings } from './settings';

/** Counts the lines of content after the first `pageCount` pages. */
export function countOverflowLines({ pages }: Layout, pageCount: number): number {
  return pages
    .slice(pageCount)
    .flat()
    .filter(({ block }) => block.role !== 'pageHeader')
    .reduce((lineCount, { lines }) => lineCount + lines.length, 0);
}

/** Counts the lines that exceed `pageCount` pages even with the tightest settings. */
export function countExcessLines(snapshot: DocumentSnapshot, pageCount: number): number {
  return countOverflowLines(
    layOutWithSettings(snapshot, getTightestSettings(snapshot.settings)),
    pageCount,
  );
}

/** Returns the fraction of the last page's height that holds content. */
export function getLastPageFill({ design, paper, pages }: Layout): number {
  const fragment = pages.at(-1)?.at(-1);
  if (!fragment) return 0;
  const bottom = fragment.top + fragment.lines.length * design.styles[fragment.block.role].leading;
  return bottom / (paper.height - 2 * design.margin.y);
}

/**
 * Returns settings that spread `snapshot` over the pages that it has. Text size, spacing and
 * margins grow in turn, which keeps their proportions. `maxPages` absorbs later additions.
 */
export function findFillSettings(snapshot: DocumentSnapshot): DocumentSettings {
  let { layout, settings } = getFittedLayout(snapshot);
  const pageCount = layout.pages.length;
  const tryIncrease = (changes: Partial<DocumentSettings>): boolean => {
    if (Object.values<unknown>(changes).includes(undefined)) return false;
    const candidateSettings = updateSettings(settings, changes);
    const candidateLayout = layOutWithSettings(snapshot, candidateSettings);
    if (candidateLayout.pages.length > pageCount) return false;
    [layout, settings] = [candidateLayout, candidateSettings];
    return true;
  };

  let hasGrown = true;
  while (hasGrown) {
    hasGrown = [
      tryIncrease({ textSize: TEXT_SIZES.find((size) => size > layout.design.styles.text.size) }),
      tryIncrease({ spacing: SCALE_STEPS.find((step) => step > settings.spacing) }),
      tryIncrease({ margins: SCALE_STEPS.find((step) => step > settings.margins) }),
    ].includes(true);
  }
  return { ...settings, maxPages: PAGE_LIMITS.find((limit) => limit === pageCount) };
}

/**
 * Applies `changes` to the settings that the pages have after fitting. The page limit is dropped if
 * it would undo `changes`.
 */
export function adjustFittedSettings(
  snapshot: DocumentSnapshot,
  changes: Partial<DocumentSettings>,
): DocumentSettings {
  const settings = updateSettings(getFittedLayout(snapshot).settings, changes);
  const exceedsLimit =
    settings.maxPages !== undefined &&
    layOutWithSettings(snapshot, settings).pages.length > settings.maxPages;
  return exceedsLimit ? { ...settings, maxPages: undefined } : settings;
}

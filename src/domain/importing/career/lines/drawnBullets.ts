import type { PdfRun } from './pdfRows';

/** The bounding box of a painted path, in points from the page's top left corner. */
export interface PdfShape {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

// As multiples of the type size. A larger dot is an icon or a point on a timeline.
const MIN_DIAMETER = 0.15;
const MAX_DIAMETER = 0.48;
const MAX_DISTANCE = 2.6;
const MAX_ASPECT_DIFFERENCE = 0.25;
/** A page with more dots than this has a dotted pattern, and the search would be quadratic. */
const MAX_DOT_COUNT = 500;

function isBulletOf(run: PdfRun, { centerX, centerY, width }: PdfShape): boolean {
  const rise = (run.baseline - centerY) / run.size;
  const distance = (run.left - centerX) / run.size;
  const diameter = width / run.size;
  return (
    rise > 0.1 &&
    rise < 0.6 &&
    distance > diameter &&
    distance < MAX_DISTANCE &&
    diameter > MIN_DIAMETER &&
    diameter < MAX_DIAMETER
  );
}

/** Inserts a "•" before each run that a small dot precedes. Browsers and Canva draw their bullets. */
export function insertDrawnBullets(runs: readonly PdfRun[], shapes: readonly PdfShape[]): PdfRun[] {
  const dots = shapes.filter(
    ({ width, height }) => Math.abs(width - height) < MAX_ASPECT_DIFFERENCE * width,
  );
  if (dots.length > MAX_DOT_COUNT) return [...runs];
  const usedDots = new Set<PdfShape>();
  return runs.flatMap((run) => {
    const dot = run.text.trim() ? dots.find((shape) => isBulletOf(run, shape)) : undefined;
    if (!dot || usedDots.has(dot)) return [run];
    usedDots.add(dot);
    const [left, right] = [dot.centerX - dot.width / 2, dot.centerX + dot.width / 2];
    return [{ ...run, text: '•', left, right, links: [] }, run];
  });
}

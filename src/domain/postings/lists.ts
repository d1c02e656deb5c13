import { findKnownTopic, type Topic } from './headings';
import type { Item, Section } from './sections';
import { statesRequirement } from './tone';
import { getMean, getMeanWeight } from './weights';

/** How many items under a heading decide whether it heads requirements. */
const SAMPLE_SIZE = 6;
const MIN_OVERRULING_ITEM_COUNT = 3;
// The mean weight that those items need: under a heading of requirements, in a list under an
// unfamiliar heading that follows requirements, and under any other unfamiliar heading.
const MIN_HEADED_WEIGHT = -0.7;
const MIN_SUBSECTION_WEIGHT = 0;
const MIN_UNFAMILIAR_WEIGHT = 0.7;

// What its layout adds to the weight of an item under a heading of requirements.
const BULLET_BIAS = 0.9;
const LINE_BIAS = 0.55;
const PROSE_BIAS = 0;
const LAYOUT_BREAK_BIAS = -0.8;
const AFTER_BULLETS_BIAS = -1.2;
const MAX_NEUTRAL_RUN = 10;
const MAX_KEYWORD_LENGTH = 45;
const MAX_FRAGMENT_RATIO = 0.3;

const UNHEADED_BIAS = -0.6;
const MIN_UNHEADED_TOTAL = 2;
/** Under a heading of duties or benefits. */
const MIN_MISPLACED_TOTAL = 3.2;
/** A run ends where its total has fallen this far below its best. */
const MAX_TOTAL_DROP = 1.5;

function isDemand(item: Item): boolean {
  return item.sentences.some(({ tone }) => statesRequirement(tone));
}

function getMeanLength(items: readonly Item[]): number {
  return getMean(items.map(({ text }) => text.length));
}

/** Whether the item at `index` is set differently from the list above it. */
function breaksLayout(items: readonly Item[], index: number): boolean {
  const item = items[index];
  if (!item || item.isBullet || index < 2) return false;
  // A blank line matters only in a list whose items have none between them.
  if (item.followsGap && !items[index - 1]?.followsGap) return true;
  const usualLength = getMeanLength(items.slice(0, Math.min(index, SAMPLE_SIZE)));
  const ratio = item.text.length / usualLength;
  const isFragment =
    usualLength >= MAX_KEYWORD_LENGTH && ratio < MAX_FRAGMENT_RATIO && index < items.length - 1;
  return isFragment || (ratio > 2 && item.text.length > MAX_KEYWORD_LENGTH * 2);
}

function getLayoutBias(item: Item, followsBullets: boolean, followsBreak: boolean): number {
  if (item.isBullet && !item.isProse) return BULLET_BIAS;
  if (followsBullets && !item.isBullet) return AFTER_BULLETS_BIAS;
  if (followsBreak) return LAYOUT_BREAK_BIAS;
  return item.isProse ? PROSE_BIAS : LINE_BIAS;
}

/**
 * Nothing marks where a list ends, so it runs as far as makes its total weight greatest. A line that
 * asks for nothing counts for the list while the layout holds, and against it afterwards.
 */
function findOpeningList(items: readonly Item[]): Item[] {
  let [total, best, length] = [0, -Infinity, 0];
  let [bulletCount, neutralCount] = [0, 0];
  items.forEach((item, index) => {
    const { weight } = item;
    if (weight > 0 || item.isBullet) neutralCount = 0;
    else neutralCount = breaksLayout(items, index) ? Infinity : neutralCount + 1;
    const hasEnded = neutralCount > MAX_NEUTRAL_RUN;
    total += weight + getLayoutBias(item, bulletCount >= 2, hasEnded);
    if (item.isBullet) bulletCount += 1;
    if (total > best) [best, length] = [total, index + 1];
  });
  return items.slice(0, length);
}

/** Runs of items that sound like requirements, with no heading to say that they are. */
function findUnheadedLists(items: readonly Item[], topic: Topic): Item[] {
  const minTotal = topic === 'unknown' ? MIN_UNHEADED_TOTAL : MIN_MISPLACED_TOTAL;
  const runs: { start: number; end: number; bestTotal: number }[] = [];
  let total = 0;
  items.forEach((item, index) => {
    let run = runs.at(-1);
    const changesLayout = item.isBullet !== items[index - 1]?.isBullet;
    if (!run || changesLayout || total <= Math.max(0, run.bestTotal - MAX_TOTAL_DROP)) {
      run = { start: index, end: index, bestTotal: 0 };
      runs.push(run);
      total = 0;
    }
    total += item.weight + UNHEADED_BIAS;
    if (total > run.bestTotal) [run.bestTotal, run.end] = [total, index + 1];
  });
  return runs.flatMap(({ start, end, bestTotal }) =>
    bestTotal >= minTotal ? items.slice(start, end) : [],
  );
}

/** `Profile` heads requirements in an advert, but is also a link in a job board's menu. */
function isMenu({ heading, items }: Section): boolean {
  const isLink = (item: Item): boolean =>
    !item.isBullet && item.weight <= 0 && item.text.length < MAX_KEYWORD_LENGTH;
  const sample = items.slice(0, SAMPLE_SIZE);
  return /^(?:profile?|perfil)$/i.test(heading) && sample.length > 0 && sample.every(isLink);
}

/** A heading only sets how much its items have to say, so they can overrule it. */
function opensWithRequirements(section: Section, parent: Section | undefined): boolean {
  const { heading, topic, items } = section;
  if (!heading || topic === 'duties' || topic === 'aside' || isMenu(section)) return false;
  const sample = items.slice(0, SAMPLE_SIZE);
  const weight = getMeanWeight(sample);
  if (topic === 'requirements') {
    if (sample.some(isDemand) || (items[0]?.weight ?? 0) > 0) return true;
    // One telling word, as in `Training and education of staff:`, says less than a familiar heading.
    if (findKnownTopic(heading) !== topic) return weight >= MIN_HEADED_WEIGHT / 2;
    return weight >= MIN_HEADED_WEIGHT || sample.length < MIN_OVERRULING_ITEM_COUNT;
  }
  const mayBeSubsection =
    parent !== undefined && !sample.some(({ isProse, isBullet }) => isProse && !isBullet);
  return weight >= (mayBeSubsection ? MIN_SUBSECTION_WEIGHT : MIN_UNFAMILIAR_WEIGHT);
}

/** Every item that stands in a list of requirements. */
export function findListedRequirements(sections: readonly Section[]): Set<Item> {
  let isAsking = false;
  const lists = sections.map((section, index) => {
    const { topic, items } = section;
    const parent = isAsking ? sections[index - 1] : undefined;
    isAsking = opensWithRequirements(section, parent);
    const opening = isAsking ? findOpeningList(items) : [];
    isAsking &&= opening.length === items.length;
    return [...opening, ...findUnheadedLists(items.slice(opening.length), topic)];
  });
  return new Set(lists.flat());
}

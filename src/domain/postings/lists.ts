import type { Topic } from './headings';
import type { Item, Section } from './sections';
import { statesRequirement } from './tone';
import type { Tone } from './tone';

/** How far each tone speaks for or against a line being a requirement. */
const WEIGHTS: Record<Tone, number> = {
  demand: 2,
  criterion: 2,
  wish: 1,
  hint: 1,
  plain: 0,
  duty: -1,
  pitch: -1.5,
  aside: -2,
};

/** What standing under a heading of requirements adds to a line's weight. */
const HEADING_BIAS = 0.6;
const LAYOUT_BREAK_BIAS = -0.5;
const MAX_NEUTRAL_RUN = 10;
const SAMPLE_SIZE = 6;
const MAX_KEYWORD_LENGTH = 45;
const AFTER_BULLETS_BIAS = -1.5;
const MAX_LIST_ITEM_LENGTH = 220;
const MIN_LIST_WEIGHT = 4;

function isDemand(item: Item): boolean {
  return item.sentences.some(({ tone }) => statesRequirement(tone));
}

function isProse(item: Item): boolean {
  return !item.isBullet && item.text.length > MAX_LIST_ITEM_LENGTH;
}

function getMean(numbers: readonly number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0) / Math.max(1, numbers.length);
}

function getWeight(item: Item): number {
  const weight = getMean(item.sentences.map(({ tone }) => WEIGHTS[tone]));
  return isProse(item) && !isDemand(item) ? weight - 1.2 : weight;
}

/** A few capitalised words above a paragraph are its title, not the end of the list before it. */
function headsProse(item: Item | undefined, next: Item | undefined): boolean {
  if (!item || !next || item.isBullet || getWeight(item) > 0) return false;
  return next.text.length > item.text.length * 4 && !/ \p{Ll}{4}|,/u.test(item.text);
}

/** Whether the item at `index` is set differently from the list above it. */
function breaksLayout(items: readonly Item[], index: number): boolean {
  const item = items[index];
  if (!item || item.isBullet || index < 2) return false;
  // A blank line matters only in a list whose items have none between them.
  if (item.followsGap && !items[index - 1]?.followsGap) return true;
  const usualLength = getMean(
    items.slice(0, Math.min(index, SAMPLE_SIZE)).map(({ text }) => text.length),
  );
  const ratio = item.text.length / usualLength;
  const isFragment = usualLength >= MAX_KEYWORD_LENGTH && ratio < 0.45 && index < items.length - 1;
  return isFragment || (ratio > 2 && item.text.length > MAX_KEYWORD_LENGTH * 2);
}

/**
 * Nothing marks where a list ends, so it runs as far as makes its total weight greatest. A line that
 * asks for nothing counts for the list while the layout holds, and against it afterwards.
 */
function findOpeningList(items: readonly Item[]): Item[] {
  let [total, best, length] = [0, -Infinity, 0];
  let [bulletCount, neutralCount] = [0, 0];
  items.forEach((item, index) => {
    const weight = getWeight(item);
    if (weight > 0 || item.isBullet) neutralCount = 0;
    else neutralCount = breaksLayout(items, index) ? Infinity : neutralCount + 1;
    const bias = neutralCount > MAX_NEUTRAL_RUN ? LAYOUT_BREAK_BIAS : HEADING_BIAS;
    total += weight + (bulletCount >= 2 && !item.isBullet ? AFTER_BULLETS_BIAS : bias);
    if (item.isBullet) bulletCount += 1;
    if (total > best) [best, length] = [total, index + 1];
  });
  return items.slice(0, headsProse(items[length - 1], items[length]) ? length - 1 : length);
}

/** An unfamiliar heading may be a subheading, and is judged by what stands under it. */
function continuesRequirements(items: readonly Item[], parent: Section | undefined): boolean {
  const sample = items.slice(0, SAMPLE_SIZE);
  const weight = getMean(sample.map(getWeight));
  if (!parent) return weight >= 1;
  const isKeywordList = getMean(sample.map(({ text }) => text.length)) < MAX_KEYWORD_LENGTH;
  return weight >= (isKeywordList || parent.items.length === 0 ? 0 : 0.3);
}

/** Runs of short lines that sound like requirements, with no heading to say that they are. */
function findUnheadedLists(items: readonly Item[], topic: Topic): Item[] {
  const runs: Item[][] = [[]];
  items.forEach((item, index) => {
    const fits = !isProse(item) && getWeight(item) >= 0;
    if (!fits || item.isBullet !== items[index - 1]?.isBullet) runs.push([]);
    if (fits) runs.at(-1)?.push(item);
  });
  return runs.flatMap((run) => {
    const telling = run.map((item) => getWeight(item) > 0);
    const list = run.slice(telling.indexOf(true), telling.lastIndexOf(true) + 1);
    const weight = getMean(list.map(getWeight));
    const needed = topic === 'aside' ? MIN_LIST_WEIGHT * 1.5 : MIN_LIST_WEIGHT;
    return list.some(isDemand) && weight >= 0.8 && weight * list.length >= needed ? list : [];
  });
}

/** `Profile` heads requirements in an advert, but is also a link in a job board's menu. */
function isMenu({ heading, items }: Section): boolean {
  const isLink = (item: Item): boolean =>
    !item.isBullet && getWeight(item) <= 0 && item.text.length < MAX_KEYWORD_LENGTH;
  const sample = items.slice(0, SAMPLE_SIZE);
  return /^(?:profile?|perfil)$/i.test(heading) && sample.length > 0 && sample.every(isLink);
}

/** `You will have the qualifications to:` sounds like a heading of requirements, but heads duties. */
function listsDuties({ items }: Section): boolean {
  const sample = items.slice(0, SAMPLE_SIZE);
  const dutyCount = sample.filter(({ sentences }) => sentences[0]?.tone === 'duty').length;
  return dutyCount > SAMPLE_SIZE / 2 && !items.some(isDemand);
}

/** Every item that stands in a list of requirements. */
export function findListedRequirements(sections: readonly Section[]): Set<Item> {
  let isAsking = false;
  const lists = sections.map((section, index) => {
    const { topic, items } = section;
    const parent = isAsking ? sections[index - 1] : undefined;
    isAsking =
      (topic === 'requirements' && !isMenu(section) && !listsDuties(section)) ||
      (topic === 'unknown' && index > 0 && continuesRequirements(items, parent));
    const opening = isAsking ? findOpeningList(items) : [];
    isAsking &&= opening.length === items.length;
    return [...opening, ...findUnheadedLists(items.slice(opening.length), topic)];
  });
  return new Set(lists.flat());
}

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
const BENEFIT_OF_THE_DOUBT = 0.6;
const LONGEST_LIST_ITEM = 220;
const WEIGHT_OF_A_LIST = 4;

function isDemand(item: Item): boolean {
  return item.sentences.some(({ tone }) => statesRequirement(tone));
}

function isProse(item: Item): boolean {
  return !item.isBullet && item.text.length > LONGEST_LIST_ITEM;
}

function mean(numbers: readonly number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0) / Math.max(1, numbers.length);
}

function weightOf(item: Item): number {
  const weight = mean(item.sentences.map(({ tone }) => WEIGHTS[tone]));
  return isProse(item) && !isDemand(item) ? weight - 1.2 : weight;
}

/** A few capitalised words above a paragraph are its title, not the end of the list before it. */
function headsProse(item: Item | undefined, next: Item | undefined): boolean {
  if (!item || !next || item.isBullet || weightOf(item) > 0) return false;
  return next.text.length > item.text.length * 4 && !/ \p{Ll}{4}|,/u.test(item.text);
}

/** Nothing marks where a list ends, so it runs as far as makes its total weight greatest. */
function openingList(items: readonly Item[]): Item[] {
  let [total, best, length] = [0, -Infinity, 0];
  let bullets = 0;
  items.forEach((item, place) => {
    const leavesBullets = bullets >= 2 && !item.isBullet;
    total += weightOf(item) + (leavesBullets ? -1.5 : BENEFIT_OF_THE_DOUBT);
    if (item.isBullet) bullets += 1;
    if (total > best) [best, length] = [total, place + 1];
  });
  return items.slice(0, headsProse(items[length - 1], items[length]) ? length - 1 : length);
}

/** Runs of short lines that sound like requirements, with no heading to say that they are. */
function unheadedLists(items: readonly Item[], topic: Topic): Item[] {
  const runs: Item[][] = [[]];
  items.forEach((item, place) => {
    const fits = !isProse(item) && weightOf(item) >= 0;
    if (!fits || item.isBullet !== items[place - 1]?.isBullet) runs.push([]);
    if (fits) runs.at(-1)?.push(item);
  });
  return runs.flatMap((run) => {
    const telling = run.map((item) => weightOf(item) > 0);
    const list = run.slice(telling.indexOf(true), telling.lastIndexOf(true) + 1);
    const weight = mean(list.map(weightOf));
    const needed = topic === 'aside' ? WEIGHT_OF_A_LIST * 1.5 : WEIGHT_OF_A_LIST;
    return list.some(isDemand) && weight >= 0.8 && weight * list.length >= needed ? list : [];
  });
}

/** Every item that stands in a list of requirements. */
export function listedRequirements(sections: readonly Section[]): Set<Item> {
  let isAsking = false;
  const lists = sections.map(({ topic, items }, place) => {
    // An unfamiliar heading may be a subheading, and is judged by what stands under it.
    const sound = mean(items.slice(0, 6).map(weightOf));
    const soundsAsking = place > 0 && sound >= (isAsking ? 0 : 1);
    isAsking = topic === 'requirements' || (topic === 'unknown' && soundsAsking);
    const opening = isAsking ? openingList(items) : [];
    isAsking &&= opening.length === items.length;
    return [...opening, ...unheadedLists(items.slice(opening.length), topic)];
  });
  return new Set(lists.flat());
}

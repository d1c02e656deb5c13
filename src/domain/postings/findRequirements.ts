import { APPLICATION_LIMITS } from '../../types/application.types';
import { fold } from '../../utils/text';
import type { Topic } from './headings';
import { listedRequirements } from './lists';
import { readSections } from './sections';
import type { Item } from './sections';
import { splitToFit } from './splitting';
import type { Tone } from './tone';

const LIMIT = APPLICATION_LIMITS.requirement;

/** With fewer listed requirements than this, a posting says what it wants in its prose. */
const FEWEST_IN_A_LIST = 3;

function sentencesOf(item: Item, tones: readonly Tone[]): string[] {
  return item.sentences.filter(({ tone }) => tones.includes(tone)).map(({ text }) => text);
}

/** A listed item stays whole if it can. */
function fromList(item: Item): string[] {
  const kept = sentencesOf(item, ['demand', 'criterion', 'wish', 'hint', 'plain', 'duty']);
  return kept.length > 0 && item.text.length <= LIMIT ? [item.text] : kept;
}

function fromProse(item: Item, topic: Topic, hasList: boolean): string[] {
  // Among benefits, `Ability to choose your shifts` only sounds like a requirement.
  const isOffer = topic === 'aside' && item.sentences.length === 1;
  if (isOffer) return item.isBullet ? [] : sentencesOf(item, ['demand']);
  return sentencesOf(item, hasList ? ['demand', 'criterion'] : ['demand', 'criterion', 'wish']);
}

function withoutRepeats(lines: readonly string[]): string[] {
  const firstByKey = new Map<string, string>();
  for (const line of lines) {
    const key = fold(line).replace(/[.;,]$/, '');
    if (!firstByKey.has(key)) firstByKey.set(key, line);
  }
  return [...firstByKey.values()];
}

/**
 * What a posting asks of a candidate, in its own words and order, without its duties, benefits and
 * legal notices. Supports English, German, French and Spanish, and lists under Dutch, Italian and
 * Portuguese headings.
 */
export function findRequirements(postingText: string): string[] {
  const sections = readSections(postingText);
  const listed = listedRequirements(sections);
  const hasList = listed.size >= FEWEST_IN_A_LIST;
  const found = sections.flatMap(({ topic, items }) =>
    items.flatMap((item) => (listed.has(item) ? fromList(item) : fromProse(item, topic, hasList))),
  );
  return withoutRepeats(found.flatMap((text) => splitToFit(text, LIMIT)));
}

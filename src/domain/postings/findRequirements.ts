import { APPLICATION_LIMITS } from '../../types/application.types';
import { deduplicateItems } from '../../utils/arrays';
import { fold } from '../../utils/text';
import type { Topic } from './headings';
import { findListedRequirements } from './lists';
import { findLinePriority, getSectionPriorities, type Priority } from './priority';
import { readSections } from './sections';
import type { Item } from './sections';
import { splitToFit } from './splitting';
import { getTone, type Tone } from './tone';

const LIMIT = APPLICATION_LIMITS.requirement;

/** With fewer listed requirements than this, a posting says what it wants in its prose. */
const FEWEST_IN_A_LIST = 3;

interface Requirement {
  text: string;
  priority: Priority;
}

interface PrioritizedRequirements {
  requirements: string[];
  /** The subset of `requirements` that a heading or the line's own wording makes optional. */
  desirableRequirements: string[];
}

function listSentences(item: Item, tones: readonly Tone[]): string[] {
  return item.sentences.filter(({ tone }) => tones.includes(tone)).map(({ text }) => text);
}

/** A listed item stays whole if it can, but a paragraph gives a line for each thing that it asks. */
function extractFromList(item: Item, isOnlyItem: boolean): string[] {
  const kept = listSentences(item, ['demand', 'criterion', 'wish', 'hint', 'plain', 'duty']);
  const asking = listSentences(item, ['demand', 'criterion', 'wish']);
  if (item.isBullet) return kept.length > 0 ? [item.text] : [];
  if (kept.length < item.sentences.length && item.weight <= 0) return asking;
  return isOnlyItem || asking.length > 1 || kept.length === 0 ? kept : [item.text];
}

/** A small advert lists its criteria in one sentence: `Good with dogs, own transport`. */
function splitCriteria(sentence: string): string[] {
  const parts = sentence.split(', ');
  return parts.every((part) => getTone(part) === 'criterion') ? parts : [sentence];
}

function extractFromProse(item: Item, topic: Topic, hasList: boolean): string[] {
  // Among benefits, `Ability to choose your shifts` only sounds like a requirement.
  const isOffer = topic === 'aside' && !item.isProse && item.sentences.length === 1;
  if (isOffer) return item.isBullet ? [] : listSentences(item, ['demand']);
  return listSentences(
    item,
    hasList ? ['demand', 'criterion'] : ['demand', 'criterion', 'wish'],
  ).flatMap(splitCriteria);
}

function removeRepeats(requirements: readonly Requirement[]): Requirement[] {
  return deduplicateItems(requirements, ({ text }) => fold(text).replace(/[.;,]$/, ''));
}

/**
 * What a posting asks of a candidate, in its own words and order, without its duties, benefits and
 * legal notices. Supports English, German, French and Spanish, and lists under Dutch, Italian and
 * Portuguese headings.
 */
export function findPrioritizedRequirements(postingText: string): PrioritizedRequirements {
  const sections = readSections(postingText);
  const sectionPriorities = getSectionPriorities(sections);
  const listed = findListedRequirements(sections);
  const hasList = [...listed].flatMap((item) => item.sentences).length >= FEWEST_IN_A_LIST;
  const found = sections.flatMap(({ topic, items }, index) =>
    items
      .flatMap((item) =>
        listed.has(item)
          ? extractFromList(item, items.length === 1)
          : extractFromProse(item, topic, hasList),
      )
      .flatMap((line) => {
        const priority = findLinePriority(line) ?? sectionPriorities[index] ?? 'essential';
        return splitToFit(line, LIMIT).map((text) => ({ text, priority }));
      }),
  );
  const unique = removeRepeats(found);
  return {
    requirements: unique.map(({ text }) => text),
    desirableRequirements: unique
      .filter(({ priority }) => priority === 'desirable')
      .map(({ text }) => text),
  };
}

export function findRequirements(postingText: string): string[] {
  return findPrioritizedRequirements(postingText).requirements;
}

import { APPLICATION_LIMITS } from '../../types/application.types';
import { deduplicateItems, groupConsecutiveItems } from '../../utils/arrays';
import { fold } from '../../utils/text';
import { findLinePriority, listHeadingPriorities } from './priority';
import { labelSentences, type LabelledSentence } from './roles';
import { readSentences } from './sentences';
import { splitToFit } from './splitting';
import { readWording } from './wording';

const LIMIT = APPLICATION_LIMITS.requirement;
const CONJUNCTION = /\b(?:and|or|with|und|oder|et|ou|y|o)\b/;

interface PrioritizedRequirements {
  requirements: string[];
  /** The subset of `requirements` that a heading or the line's own wording makes optional. */
  desirableRequirements: string[];
}

/** A list item stays whole if it can, but a paragraph gives a line for each thing that it asks. */
function startsItem(sentence: LabelledSentence, previous: LabelledSentence): boolean {
  const { line, role, wording } = sentence;
  if (line !== previous.line || role !== previous.role || line.text.length > LIMIT) return true;
  return !line.isBullet && wording.kind === 'requirement';
}

/** A small advert lists its criteria in one sentence: `Good with dogs, own transport`. */
function splitCriteria(sentence: string): string[] {
  const parts = sentence.split(', ');
  const isList = parts.every(
    (part, index) =>
      part.includes(' ') &&
      (index === 0 || !CONJUNCTION.test(part)) &&
      readWording(part).kind === 'requirement',
  );
  return isList ? parts : [sentence];
}

/**
 * What a posting asks of a candidate, in its own words and order, without its duties, benefits and
 * legal notices. Supports English, German, French and Spanish, and lists under Dutch, Italian and
 * Portuguese headings.
 */
export function findPrioritizedRequirements(postingText: string): PrioritizedRequirements {
  const sentences = labelSentences(readSentences(postingText));
  const hasList = sentences.some(
    ({ role, line }) => role === 'requirementHeading' || line.isBullet,
  );
  const items = groupConsecutiveItems(sentences, startsItem).map((group) => ({
    text: group.map(({ text }) => text).join(' '),
    role: group[0]?.role ?? 'other',
  }));
  const headingPriorities = listHeadingPriorities(items);
  const found = items.flatMap(({ text, role }, index) => {
    if (role !== 'requirement') return [];
    return (hasList ? [text] : splitCriteria(text)).flatMap((line) => {
      const priority = findLinePriority(line) ?? headingPriorities[index];
      return splitToFit(line, LIMIT).map((piece) => ({ text: piece, priority }));
    });
  });
  const unique = deduplicateItems(found, ({ text }) => fold(text).replace(/[.;,]$/, ''));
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

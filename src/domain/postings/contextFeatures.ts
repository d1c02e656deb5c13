import { groupConsecutiveItems } from '../../utils/arrays';
import { findBucket, listFeatures, listLevels, prefixFeatures } from '../models/features';
import type { Features } from '../models/model';
import type { Sentence } from './sentences';

const FINE_STEPS = [0.01, 0.03, 0.1, 0.22, 0.4, 0.6, 0.8, 0.92, 0.98];
const COARSE_STEPS = [0.04, 0.15, 0.35, 0.6, 0.85];
const OTHER_STEPS = [...COARSE_STEPS, 0.96];
const LENGTH_STEPS = [12, 25, 50, 100, 180, 300, 700];
const COUNT_STEPS = [1, 2, 3, 5, 9, 16, 30, Infinity];
const RATIO_STEPS = [0.25, 0.5, 2, 4];
const WINDOW_SIZE = 4;
const DUTY_SHARE_STEPS = [0.3, 0.7];
const CERTAIN_PROBABILITY = 0.85;
const LIKELY_PROBABILITY = 0.6;
const UNLIKELY_PROBABILITY = 0.06;

/** A sentence that reads as a heading, and those up to the next one. */
interface Section {
  start: number;
  end: number;
  opensWithBullet: boolean;
  features: Features;
}

function getMeanBucket(sentences: readonly Sentence[]): number | 'none' {
  if (sentences.length === 0) return 'none';
  const sum = sentences.reduce((total, { wording }) => total + wording.requirementProbability, 0);
  return findBucket(sum / sentences.length, COARSE_STEPS);
}

function readsAsHeading({ wording, line }: Sentence): boolean {
  const isListItem = line.isBullet && wording.ending !== ':';
  return wording.headingProbability > (isListItem ? CERTAIN_PROBABILITY : LIKELY_PROBABILITY);
}

function isCertainRequirement({ wording }: Sentence): boolean {
  return wording.requirementProbability > CERTAIN_PROBABILITY;
}

function isUnlikely({ wording }: Sentence): boolean {
  const { requirementProbability, requirementHeadingProbability } = wording;
  return requirementProbability + requirementHeadingProbability < UNLIKELY_PROBABILITY;
}

function getLayout({ line }: Sentence, previous: Sentence | undefined): string {
  if (line === previous?.line) return 'inline';
  if (line.isBullet) return 'bullet';
  return line.followsGap ? 'gap' : 'line';
}

function listOwnFeatures({ text, line, wording }: Sentence): string[] {
  return listFeatures({
    kind: wording.kind,
    requirementHeading: findBucket(wording.requirementHeadingProbability, COARSE_STEPS),
    heading: findBucket(wording.headingProbability, COARSE_STEPS),
    other: findBucket(wording.otherProbability, OTHER_STEPS),
    ending: wording.ending,
    case: wording.letterCase,
    length: findBucket(text.length, LENGTH_STEPS),
    lineLength: text !== line.text && findBucket(line.text.length, LENGTH_STEPS),
  }).concat(listLevels('requirement', wording.requirementProbability, FINE_STEPS));
}

function listNeighbourFeatures(own: Sentence, neighbour: Sentence | undefined): string[] {
  if (!neighbour) return ['none'];
  const { line, wording } = neighbour;
  return listFeatures({
    kind: wording.kind,
    requirement: findBucket(wording.requirementProbability, COARSE_STEPS),
    colon: wording.ending === ':',
    otherEnding: wording.ending !== own.wording.ending,
    otherCase: wording.letterCase !== own.wording.letterCase,
    otherBullet: line.isBullet !== own.line.isBullet,
    length: findBucket(line.text.length / own.line.text.length, RATIO_STEPS),
  });
}

/** Returns the section of each sentence. */
function listSections(sentences: readonly Sentence[]): Section[] {
  const groups = groupConsecutiveItems(sentences, readsAsHeading);
  let start = 0;
  return groups.flatMap((group, index) => {
    const [first] = group;
    const heading = first && readsAsHeading(first) ? first.wording : undefined;
    const items = heading ? group.slice(1) : group;
    const dutyShare = items.filter(({ wording }) => wording.kind === 'duty').length / items.length;
    const features = listFeatures({
      sectionKind: heading?.kind ?? 'none',
      sectionHeading: findBucket(heading?.requirementHeadingProbability ?? 0, COARSE_STEPS),
      sectionMean: getMeanBucket(items),
      sectionOpeningMean: getMeanBucket(items.slice(0, WINDOW_SIZE)),
      sectionDutyShare: items.length > 2 && findBucket(dutyShare, DUTY_SHARE_STEPS),
      previousSectionKind: groups[index - 1]?.[0]?.wording.kind,
    });
    const opensWithBullet = items[0]?.line.isBullet ?? false;
    const section = { start, end: start + group.length, opensWithBullet, features };
    start = section.end;
    return group.map(() => section);
  });
}

/** Returns, for each sentence, the index of the nearest earlier one that matches. */
function listPreviousIndexes(
  sentences: readonly Sentence[],
  matches: (sentence: Sentence) => boolean,
): number[] {
  let previousIndex = -Infinity;
  return sentences.map((sentence, index) => {
    const result = previousIndex;
    if (matches(sentence)) previousIndex = index;
    return result;
  });
}

/** Returns, for each sentence, the mean bucket of the run of sentences that it is in. */
function listRunMeans(
  sentences: readonly Sentence[],
  startsRun: (sentence: Sentence, previous: Sentence) => boolean,
): (number | 'none')[] {
  return groupConsecutiveItems(sentences, startsRun).flatMap((run) => {
    const mean = run.length > 1 ? getMeanBucket(run) : 'none';
    return run.map(() => mean);
  });
}

function startsBlock(sentence: Sentence, previous: Sentence): boolean {
  return (
    sentence.line.isBullet !== previous.line.isBullet ||
    getLayout(sentence, previous) === 'gap' ||
    readsAsHeading(sentence) ||
    readsAsHeading(previous)
  );
}

/** Describes each sentence by its wording and layout, and by those of the sentences around it. */
export function listContextFeatures(sentences: readonly Sentence[]): Features[] {
  const sections = listSections(sentences);
  // A keyword in a list can pass for a heading, so the last unmistakable one is described too.
  const headingIndexes = listPreviousIndexes(
    sentences,
    ({ wording }) => wording.headingProbability > CERTAIN_PROBABILITY,
  );
  const requirementIndexes = listPreviousIndexes(sentences, isCertainRequirement);
  const blockMeans = listRunMeans(sentences, startsBlock);
  const lineMeans = listRunMeans(sentences, (a, b) => a.line !== b.line);
  const layouts = sentences.map((sentence, index) => getLayout(sentence, sentences[index - 1]));
  // A posting without a list of requirements states them in its prose.
  const certainCount = findBucket(sentences.filter(isCertainRequirement).length, [1, 3, 6]);
  const size = findBucket(sentences.length, [4, 12, 100]);
  return sentences.map((sentence, index) => {
    const section = sections[index];
    const headingIndex = headingIndexes[index] ?? 0;
    const certainHeading = sentences[headingIndex]?.wording.kind;
    // Most of a page is plainly something else, and describing it would take most of the time.
    if (!section || sentences.slice(Math.max(0, index - 1), index + 1).every(isUnlikely))
      return listFeatures({
        unlikelyUnder: certainHeading ?? 'none',
        unlikelyKind: sentence.wording.kind,
      });
    return listFeatures({
      layout: layouts[index],
      previousLayout: layouts[index - 1],
      nextLayout: layouts[index + 1],
      leavesBullets: section.opensWithBullet && index > section.start && !sentence.line.isBullet,
      sectionIndex: findBucket(index - section.start, COUNT_STEPS),
      sectionRemainder: findBucket(section.end - 1 - index, COUNT_STEPS),
      certainHeading,
      headingDistance: findBucket(index - headingIndex, COUNT_STEPS),
      requirementDistance: findBucket(index - (requirementIndexes[index] ?? 0), COUNT_STEPS),
      blockMean: blockMeans[index],
      lineMean: lineMeans[index],
      meanBefore: getMeanBucket(sentences.slice(Math.max(0, index - WINDOW_SIZE), index)),
      meanAfter: getMeanBucket(sentences.slice(index + 1, index + 1 + WINDOW_SIZE)),
      certainCount,
      size,
    }).concat(
      listOwnFeatures(sentence),
      prefixFeatures('previous', listNeighbourFeatures(sentence, sentences[index - 1])),
      prefixFeatures('next', listNeighbourFeatures(sentence, sentences[index + 1])),
      section.features,
    );
  });
}

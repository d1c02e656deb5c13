import type { Line } from '@/domain/postings/lines';
import { memoizeByIdentity } from '@/utils/memoize';
import type { TrainingSentence } from './alignment';

type Sentences = readonly TrainingSentence[];

/** Browsers differ in whether a copy keeps bullets and blank lines. */
export function changeLayout(sentences: Sentences, random: () => number): Sentences {
  const [keepsBullets, keepsGaps] = [random() < 0.5, random() < 0.5];
  const changeLine = memoizeByIdentity((line: Line) => ({
    text: line.text,
    isBullet: line.isBullet && keepsBullets,
    followsGap: line.followsGap && keepsGaps,
  }));
  return sentences.map((sentence) => ({ ...sentence, line: changeLine(sentence.line) }));
}

export function removeHeadings(sentences: Sentences): Sentences {
  return sentences.filter(({ roles }) => roles.join() !== 'requirementHeading');
}

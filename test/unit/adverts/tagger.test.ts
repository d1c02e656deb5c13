import { describe, expect, it } from 'vitest';
import { createLineFilter } from '@/domain/adverts/role/lineFilter';
import storedModel from '@/domain/adverts/role/tagger.model.json';
import { splitTokens } from '@/domain/adverts/role/tokens';
import { listTokenFeatures, scoreTokens } from '@/domain/adverts/role/tokenScores';
import { loadModel, scoreLabels } from '@/domain/models/model';

const HEADING = ['Night Baker', 'Hollin Loaf', 'Leeds'];

function isLastLineTagged(...texts: string[]) {
  const isWorthTagging = createLineFilter();
  return [...HEADING, ...texts]
    .map((text, index) => isWorthTagging({ text, source: 'paragraph' }, index, splitTokens(text)))
    .at(-1);
}

describe('scoreTokens', () => {
  it.each(['', 'Baker', 'Hollin Loaf Ltd is hiring aSenior baker (m/w/d) for 2 sites in Leeds.'])(
    'gives the scores of the features that training lists: "%s"',
    (line) => {
      const model = loadModel(storedModel);
      const tokens = splitTokens(line);
      const expected = listTokenFeatures(tokens)
        .flatMap((features) => [...scoreLabels(model, features)])
        .map((score) => expect.closeTo(score, 3));
      expect(scoreTokens(model, tokens)).toEqual(expected);
    },
  );
});

describe('createLineFilter', () => {
  it('skips a requirement', () => {
    expect(isLastLineTagged('Experience with Microsoft Excel is essential.')).toBe(false);
  });

  it('keeps a duty that names a job', () => {
    expect(isLastLineTagged('As Head Baker, you will plan and check each batch.')).toBe(true);
  });

  it('keeps a sentence that repeats a name for the first time', () => {
    expect(isLastLineTagged('Hollin Loaf was founded in 1998.')).toBe(true);
  });

  it('skips a sentence whose names have five mentions already', () => {
    expect(isLastLineTagged(...Array(5).fill('Hollin Loaf was founded in 1998.'))).toBe(false);
  });
});

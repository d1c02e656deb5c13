import { describe, expect, it } from 'vitest';
import { loadModel, scoreLabels } from '@/domain/models/model';
import { findBestLabels } from '@/domain/models/sequences';
import { computeSoftmax } from '@/domain/models/vectors';
import { trainModel } from '~/dev/training/trainModel';

const SETTINGS = {
  objective: 'sequence',
  labels: ['no', 'yes'],
  frequentFeatureCount: 10,
  hiddenSize: 16,
  hashedSize: 1000,
  epochCount: 200,
  learningRate: 0.5,
  dropoutRate: 0,
};

const createItem = (features, ...labels) => ({ features: features.split(' '), labels });

function predictLabels(stored, ...items) {
  const model = loadModel(stored);
  const scores = items.map((features) => scoreLabels(model, features.split(' ')));
  return findBestLabels(scores, model.transitions).map((index) => model.labels[index]);
}

describe('trainModel', () => {
  it('learns a combination of features that no linear model can', () => {
    const cases = { 'a c': 'no', 'a d': 'yes', 'b c': 'yes', 'b d': 'no' };
    const examples = Object.entries(cases).map(([features, label]) => [
      createItem(features, label),
    ]);
    const stored = trainModel(examples, SETTINGS);
    const labels = Object.keys(cases).flatMap((features) => predictLabels(stored, features));
    expect(labels).toEqual(Object.values(cases));
  });

  it('learns a rare feature without storing its name', () => {
    const examples = [[createItem('word=jane', 'yes')], [createItem('word=table', 'no')]];
    const stored = trainModel(examples, { ...SETTINGS, frequentFeatureCount: 0 });
    expect(predictLabels(stored, 'word=jane')).toEqual(['yes']);
    expect(JSON.stringify(stored)).not.toContain('jane');
  });

  it('learns that a label continues through a sequence', () => {
    const examples = ['no', 'yes'].map((label) =>
      [`start=${label}`, 'other', 'other'].map((features) => createItem(features, label)),
    );
    const stored = trainModel(examples, SETTINGS);
    expect(predictLabels(stored, 'start=yes', 'other')).toEqual(['yes', 'yes']);
    expect(predictLabels(stored, 'start=no', 'other')).toEqual(['no', 'no']);
  });

  it('learns to choose among candidates', () => {
    const examples = [[createItem('footer'), createItem('heading', 'yes'), createItem('menu')]];
    const model = loadModel(
      trainModel(examples, { ...SETTINGS, objective: 'choice', labels: ['yes'] }),
    );
    const scores = ['heading', 'menu'].map((feature) => scoreLabels(model, [feature])[0]);
    expect(computeSoftmax(scores)[0]).toBeGreaterThan(0.9);
  });

  it('gives the same model for the same examples', () => {
    const examples = [[createItem('a b', 'yes')], [createItem('b c', 'no')]];
    const settings = { ...SETTINGS, dropoutRate: 0.2 };
    expect(trainModel(examples, settings)).toEqual(trainModel(examples, settings));
  });

  it('rejects an item with an unknown label', () => {
    expect(() => trainModel([[createItem('a', 'maybe')]], SETTINGS)).toThrow('one of no,yes');
  });
});

import { parseTextOrPage } from '@/domain/adverts/page/parsePage';
import { PHRASE_LABELS } from '@/domain/adverts/role/phrases';
import type { SourceLine } from '@/domain/adverts/role/role.types';
import { selectSourceLines } from '@/domain/adverts/role/sourceLines';
import { joinKeys, splitTokens } from '@/domain/adverts/role/tokens';
import { listTokenFeatures } from '@/domain/adverts/role/tokenScores';
import type { StoredModel } from '@/domain/models/model';
import { createRandom } from '../random';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';
import type { Corpus } from './corpus';
import { createAdvertGenerator } from './generateAdverts';
import { labelTokens, OTHER_LABEL, type KnownPhrases } from './labelling';

const SETTINGS: TrainingSettings = {
  objective: 'sequence',
  labels: [OTHER_LABEL, ...PHRASE_LABELS],
  frequentFeatureCount: 500,
  hiddenSize: 12,
  hashedSize: 76_000,
  epochCount: 3,
  learningRate: 0.12,
  dropoutRate: 0.15,
  minExampleCount: 4,
};

/** Most lines hold no phrase, and a sample of them teaches as much as all do. */
const EMPTY_LINE_SHARE = 0.05;
const MAX_LINE_REPEAT_COUNT = 4;
const MAX_TOKEN_COUNT = 70;
const GENERATED_PAGE_SHARE = 0.12;

export function readSourceLines(input: string): SourceLine[] {
  const { postingText, metadata } = parseTextOrPage(input);
  return [...selectSourceLines(postingText), ...metadata];
}

function* generateExamples(corpus: Corpus): Generator<TrainingItem[]> {
  const random = createRandom();
  const { generateAdvert, renameListing } = createAdvertGenerator(corpus, random);
  const lineCounts = new Map<string, number>();

  function* labelLines(
    input: string,
    phrases: KnownPhrases,
    isGenerated: boolean,
  ): Generator<TrainingItem[]> {
    const lines = readSourceLines(input).map(({ text }) =>
      splitTokens(text).slice(0, MAX_TOKEN_COUNT),
    );
    for (const [index, labels] of labelTokens(lines, phrases, isGenerated).entries()) {
      const isEmpty = labels.every(([label]) => label === OTHER_LABEL);
      if (isEmpty && !isGenerated && random() > EMPTY_LINE_SHARE) continue;
      const tokens = lines[index] ?? [];
      const key = joinKeys(tokens, 0, tokens.length);
      const count = lineCounts.get(key) ?? 0;
      lineCounts.set(key, count + 1);
      if (count < MAX_LINE_REPEAT_COUNT)
        yield listTokenFeatures(tokens).map((features, tokenIndex) => ({
          features,
          labels: labels[tokenIndex] ?? [],
        }));
    }
  }

  for (const listing of corpus.listings) {
    const { text, title, employer, location } = listing;
    yield* labelLines(text, { title: [title], employer: [employer], location: [location] }, false);
    const rules = [
      'heading',
      'heading',
      'heading',
      'message',
      'titleSentence',
      'employerSentence',
      'sentence',
    ];
    for (const rule of random() < GENERATED_PAGE_SHARE ? [...rules, 'page'] : rules) {
      const {
        html,
        text: copiedText,
        phrases,
      } = generateAdvert(rule, renameListing({ ...listing, text: '' }));
      yield* labelLines(copiedText, phrases, true);
      if (rule === 'page') yield* labelLines(html, phrases, true);
    }
  }
}

export function trainTagger(corpus: Corpus): StoredModel {
  return trainModel(generateExamples(corpus), SETTINGS);
}

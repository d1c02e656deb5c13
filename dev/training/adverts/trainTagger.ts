import { parseTextOrPage } from '@/domain/adverts/page/parsePage';
import { PHRASE_LABELS } from '@/domain/adverts/role/phrases';
import type { SourceLine } from '@/domain/adverts/role/role.types';
import { selectSourceLines } from '@/domain/adverts/role/sourceLines';
import { splitTokens, type Token } from '@/domain/adverts/role/tokens';
import { listTokenFeatures } from '@/domain/adverts/role/tokenScores';
import type { StoredModel } from '@/domain/models/model';
import { createRandom } from '../random';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';
import type { Corpus } from './corpus';
import { createAdvertGenerator } from './generateAdverts';
import { labelTokens, OTHER_LABEL, type KnownPhrases } from './labelling';

export interface LabelledLine {
  text: string;
  /** The labels that each token may have. */
  labels: string[][];
}

const SETTINGS: TrainingSettings = {
  objective: 'sequence',
  labels: [OTHER_LABEL, ...PHRASE_LABELS],
  frequentFeatureCount: 500,
  hiddenSize: 12,
  hashedSize: 64_000,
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

function splitLine(text: string): Token[] {
  return splitTokens(text).slice(0, MAX_TOKEN_COUNT);
}

export function* generateLines(corpus: Corpus): Generator<LabelledLine> {
  const random = createRandom();
  const { generateAdvert, renameListing } = createAdvertGenerator(corpus, random);
  const lineCounts = new Map<string, number>();

  function* labelLines(
    input: string,
    phrases: KnownPhrases,
    isGenerated: boolean,
  ): Generator<LabelledLine> {
    const texts = readSourceLines(input).map(({ text }) => text);
    const lines = texts.map(splitLine);
    for (const [index, labels] of labelTokens(lines, phrases, isGenerated).entries()) {
      const isEmpty = labels.every(([label]) => label === OTHER_LABEL);
      if (isEmpty && !isGenerated && random() > EMPTY_LINE_SHARE) continue;
      const key = (lines[index] ?? []).map((token) => token.key).join(' ');
      const count = lineCounts.get(key) ?? 0;
      lineCounts.set(key, count + 1);
      if (count < MAX_LINE_REPEAT_COUNT) yield { text: texts[index] ?? '', labels };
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

function* generateExamples(lines: readonly LabelledLine[]): Generator<TrainingItem[]> {
  for (const { text, labels } of lines)
    yield listTokenFeatures(splitLine(text)).map((features, index) => ({
      features,
      labels: labels[index] ?? [],
    }));
}

export function trainTagger(lines: readonly LabelledLine[]): StoredModel {
  return trainModel(generateExamples(lines), SETTINGS);
}

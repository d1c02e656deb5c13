import * as v from 'valibot';
import { loadModel, scoreLabels } from '@/domain/models/model';
import { computeSoftmax } from '@/domain/models/vectors';
import { memoizeByText } from '@/utils/memoize';
import { readStatusPhrase, recogniseStatus } from '../statusWords';
import type { StatusFields } from '../tracker';
import { AMBIGUOUS_STATUS } from '../vocabulary/cellWords';
import { getStatusCode, parseStatusCode, statusCodeSchema } from './statusCodes';
import storedModel from './statuses.model.json';
import { listRuleFeatures, listWordingFeatures } from './statusFeatures';

/** Returns what evidence outside the phrase adds to the score of a status code. */
type BiasFunction = (code: string) => number;

const MAX_CACHED_PHRASES = 5000;
/** A less probable guess gives way to the rules. */
const MIN_PROBABILITY = 0.5;
const MIN_OFFER_PROBABILITY = 0.75;
const OFFER_CODES = new Set<string | undefined>(['offer', 'accepted', 'declined']);
/** The grammar overstates how often the known words of a phrase mislead. */
const RULE_BIAS = 2;
const AMBIGUOUS_RULE_BIAS = 0.5;
/** The scores of a longer phrase are scaled down, as most of its words are noise. */
const TYPICAL_FEATURE_COUNT = 50;

const scorePhrase = memoizeByText((phrase) => {
  const features = [...listWordingFeatures(phrase), ...listRuleFeatures(phrase)];
  const scale = Math.min(1, TYPICAL_FEATURE_COUNT / features.length);
  return scoreLabels(loadModel(storedModel), features).map((score) => score * scale);
}, MAX_CACHED_PHRASES);

/** Returns the labels that `phrase` can have, the most probable first. */
function rankLabels(
  phrase: string,
  ruleCode: string | undefined,
  getBias: BiasFunction,
): { label: string; probability: number }[] {
  // Phrases that differ only in their dates share a cache entry.
  const scores = scorePhrase(phrase.replace(/\d+/g, '1'));
  const isAmbiguous = readStatusPhrase(phrase).isAmbiguous || AMBIGUOUS_STATUS.test(phrase);
  const ruleBias = isAmbiguous ? AMBIGUOUS_RULE_BIAS : RULE_BIAS;
  const getRuleBias = (label: string): number => {
    // A false offer is the worst mistake, so the rules and the model must each find it.
    if (OFFER_CODES.has(label)) return label === ruleCode ? 0 : -Infinity;
    return label === ruleCode ? ruleBias : 0;
  };
  const { labels } = storedModel;
  const probabilities = computeSoftmax(
    labels.map((label, index) => (scores[index] ?? 0) + getRuleBias(label) + getBias(label)),
  );
  return labels
    .map((label, index) => ({ label, probability: probabilities[index] ?? 0 }))
    .filter(
      ({ label, probability }) => !OFFER_CODES.has(label) || probability >= MIN_OFFER_PROBABILITY,
    )
    .sort((a, b) => b.probability - a.probability);
}

/** Returns the likeliest status of a status cell that the rules do not wholly understand. */
export function guessStatus(
  phrase: string,
  getBias: BiasFunction = () => 0,
): StatusFields | undefined {
  const ruleStatus = recogniseStatus(phrase);
  const ruleCode = ruleStatus && getStatusCode(ruleStatus);
  const [best] = rankLabels(phrase, ruleCode, getBias);
  const isUncertain = (best?.probability ?? 0) < MIN_PROBABILITY;
  const code = isUncertain && !OFFER_CODES.has(ruleCode) ? ruleCode : best?.label;
  if (code === ruleCode) return ruleStatus;
  if (!v.is(statusCodeSchema, code)) return undefined;

  const guess = parseStatusCode(code);
  const wasInterviewed = (ruleStatus?.previousStatus ?? ruleStatus?.status) === 'interviewing';
  return guess.status === 'closed' && wasInterviewed
    ? { ...guess, previousStatus: 'interviewing' }
    : guess;
}

/** For text that may well be no status, so the rules must find one before the model corrects it. */
export function detectStatus(text: string): StatusFields | undefined {
  const { statusFields, isUnderstood } = readStatusPhrase(text);
  return isUnderstood || !statusFields ? statusFields : guessStatus(text);
}

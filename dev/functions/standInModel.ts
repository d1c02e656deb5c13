import type { AiModel, ModelInput } from '../../functions/src/ai/model/aiModel';
import { generateHints } from './standInHints';
import { generateLetterRewrites } from './standInLetter';
import { generateRewrites } from './standInRewrites';

function generateAnswer(input: ModelInput): object {
  if (input.task === 'assess') return { hints: generateHints(input) };
  if (input.task === 'letter') return { sections: generateLetterRewrites(input) };
  return { sections: generateRewrites(input) };
}

/** A deterministic, rule-based model. Its one deliberate error comes from `findUnsupportedSkill`. */
export const standInModel: AiModel = { answer: (input) => Promise.resolve(generateAnswer(input)) };

import type { AiModel } from '../../functions/src/ai/model/aiModel';
import { generateHints } from './standInHints';
import { generateRewrites } from './standInRewrites';

/** A deterministic, rule-based model. Its one deliberate error is in `rewriteNameList`. */
export const standInModel: AiModel = {
  answer: (input) =>
    Promise.resolve(
      input.task === 'assess'
        ? { hints: generateHints(input) }
        : { sections: generateRewrites(input) },
    ),
};

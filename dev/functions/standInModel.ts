import type { AiModel } from '../../functions/src/ai/model/aiModel';
import { generateHints } from './standInHints';
import { generateRewrites } from './standInRewrites';

/** A deterministic, rule-based model that uses only the facts in the brief. */
export const standInModel: AiModel = {
  answer: (brief) =>
    Promise.resolve(
      brief.task === 'assess'
        ? { hints: generateHints(brief) }
        : { sections: generateRewrites(brief) },
    ),
};

import type { AiModel } from '../../functions/src/ai/model/aiModel';
import { generateHints } from './standInHints';
import { generateRewrites } from './standInRewrites';

/** A deterministic, rule-based model. Its one deliberate error is in `rewriteNameList`. */
export const standInModel: AiModel = {
  answer: (brief) =>
    Promise.resolve(
      brief.task === 'assess'
        ? { hints: generateHints(brief) }
        : { sections: generateRewrites(brief) },
    ),
};

import type { AiModel } from '../../functions/src/ai/model/aiModel';
import { standInHints } from './standInHints';
import { standInRewrites } from './standInRewrites';

/** Gives the same answer to the same brief, out of the user's own evidence and the posting. */
export const standInModel: AiModel = {
  answer: (brief) =>
    Promise.resolve(
      brief.task === 'assess'
        ? { hints: standInHints(brief) }
        : { sections: standInRewrites(brief) },
    ),
};

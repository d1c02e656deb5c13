import { insertRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
import type { JobRequest } from '@/types/ai.types';
import type { Job } from './job';
import { readRoleContext } from './roleContext';
import { suggestLetterRewrites } from './suggestLetterRewrites';

/** Stores suggestions and leaves the letter as it is. */
export function createLetterJob({ runId, applicationId }: JobRequest<'improveLetter'>): Job {
  const letters = collections.letter(applicationId);
  return {
    run: { id: runId, job: 'improveLetter', mode: 'guided' },
    lockKey: `improveLetter/${applicationId}`,
    readApplicationId: async (records) =>
      (await records.readRecord(letters, MAIN)) && applicationId,

    async perform(records, askModel) {
      const letter = await records.readRecord(letters, MAIN);
      if (!letter) return { failure: 'missing' };
      const context = await readRoleContext(records, applicationId);
      const { suggestions, leftOut } = await suggestLetterRewrites(askModel, context, letter.lines);
      if (suggestions.length === 0)
        return { leftOut, failure: leftOut.length > 0 ? 'unusable' : 'nothingToSuggest' };
      const changes = suggestions.map((item) => insertRecord(collections.suggestions(runId), item));
      return { leftOut, readChanges: () => Promise.resolve(changes) };
    },
  };
}

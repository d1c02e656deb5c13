import * as v from 'valibot';
import { createGuard } from '@/domain/guard/checkSuggestion';
import { insertRecord } from '@/domain/records/changes';
import { MAIN, collections } from '@/domain/records/collections';
import { screenRewrites } from '@/domain/tailoring/screenRewrites';
import type { RunRequest } from '@/types/ai.types';
import { CV_LIMITS } from '@/types/cv.types';
import { freeText } from '@/types/fields.types';
import { indexByRef, createEvidenceInputs, createSectionInput } from './modelInputs';
import type { Job } from './job';

const answerSchema = v.object({
  sections: v.array(v.object({ ref: v.string(), body: freeText(CV_LIMITS.body) })),
});

export function tailorJob({ runId, cvId, mode }: RunRequest & { action: 'tailor' }): Job {
  return {
    runId,
    feature: mode,
    tailoring: { cvId, mode },
    // Suggestions are only ever made for a tailored copy, so a base CV cannot change by them.
    hasSubject: async (records) => (await records.one(collections.cvs, cvId))?.kind === 'tailored',

    async perform(records, ask) {
      const cv = await records.one(collections.cvs, cvId);
      if (!cv?.applicationId) return { failure: 'missing' };
      const [application, posting, evidence, profile] = await Promise.all([
        records.one(collections.applications, cv.applicationId),
        records.one(collections.posting(cv.applicationId), MAIN),
        records.all(collections.evidence),
        records.one(collections.profile, MAIN),
      ]);
      if (!application) return { failure: 'missing' };

      const { title, employer, requirements } = application;
      const text = posting?.postingText ?? '';
      const shown = indexByRef(
        's',
        cv.sections.filter(({ hidden }) => !hidden),
      );
      const sections = Array.from(shown, ([ref, section]) => createSectionInput(section, ref));
      const answer = await ask({
        input: {
          task: mode,
          role: { title, employer, requirements, posting: text },
          evidence: createEvidenceInputs(evidence),
          sections,
        },
        answerSchema,
        profile,
      });

      const bodies = new Map(answer.sections.map(({ ref, body }) => [ref, body]));
      const rewrites = [...shown].flatMap(([ref, section]) => {
        const body = bodies.get(ref);
        return body === undefined ? [] : [{ section, body }];
      });
      const guard = createGuard({
        evidence,
        posting: { title, employer, requirements, text },
        ownWords: sections.flatMap((section) => [section.title, section.body]),
      });
      const { suggestions, leftOut } = screenRewrites(rewrites, mode, guard);

      if (suggestions.length > 0) {
        return {
          leftOut,
          changes: suggestions.map((one) => insertRecord(collections.suggestions(runId), one)),
        };
      }
      const wasSound = leftOut.length === 0 && rewrites.length === bodies.size;
      return { leftOut, failure: wasSound ? 'nothingToSuggest' : 'unusable' };
    },
  };
}

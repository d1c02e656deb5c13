import { assessFit } from '@/domain/fit/assessFit';
import type { Guard } from '@/domain/guard/checkSuggestion';
import { createGuard } from '@/domain/guard/checkSuggestion';
import { deleteRecord, insertRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
import { wantsHint } from '@/domain/tailoring/aiHints';
import { predictsOutcome } from '@/domain/tailoring/predictions';
import type { RunRequest } from '@/types/ai.types';
import type { AiHint } from '@/types/tailoring.types';
import * as v from 'valibot';
import type { Job } from './job';
import { createEvidenceInputs, indexByRef } from './modelInputs';

const LONGEST_HINT = 600;

const answerSchema = v.object({ hints: v.array(v.object({ ref: v.string(), hint: v.string() })) });

function isShowable({ requirement, hint }: AiHint, guard: Guard): boolean {
  if (hint === '' || hint.length > LONGEST_HINT || predictsOutcome(hint)) return false;
  const { verdict, findings } = guard.check({ original: requirement, suggested: hint });
  // A hint may ask about a skill, but it has no card on which to flag a made-up number.
  return verdict !== 'drop' && findings.every(({ kind }) => kind !== 'number');
}

/** Stores hints and nothing else: a row's label always comes from the keyword rule. */
export function hintsJob({ runId, applicationId }: RunRequest & { action: 'refineHints' }): Job {
  const collection = collections.aiHints(applicationId);
  return {
    runId,
    feature: 'assess',
    hasSubject: async (records) =>
      Boolean(await records.one(collections.applications, applicationId)),

    async perform(records, ask) {
      const [application, evidence, answerRecords, profile, earlier] = await Promise.all([
        records.one(collections.applications, applicationId),
        records.all(collections.evidence),
        records.all(collections.fitAnswers),
        records.one(collections.profile, MAIN),
        records.all(collection),
      ]);
      if (!application) return { failure: 'missing' };

      const { title, employer, requirements } = application;
      const rows = indexByRef(
        'r',
        assessFit(application, evidence, answerRecords).filter(wantsHint),
      );
      if (rows.size === 0) return { failure: 'nothingToSuggest' };
      const answer = await ask({
        input: {
          task: 'assess',
          role: { title, employer },
          evidence: createEvidenceInputs(evidence),
          rows: Array.from(rows, ([ref, { requirement, coverage }]) => ({
            ref,
            requirement,
            coverage,
          })),
        },
        answerSchema,
        profile,
      });

      const guard = createGuard({ evidence, posting: { title, employer, requirements } });
      const answered = new Map(answer.hints.map(({ ref, hint }) => [ref, hint.trim()]));
      const hints = Array.from(rows, ([id, { requirement, evidenceIds }]) => ({
        id,
        requirement,
        evidenceIds,
        hint: answered.get(id) ?? '',
      })).filter((hint) => isShowable(hint, guard));
      if (hints.length === 0) return { failure: 'unusable' };

      const outdated = earlier.filter(({ id }) => !hints.some((hint) => hint.id === id));
      return {
        changes: [
          ...outdated.map((hint) => deleteRecord(collection, hint)),
          ...hints.map((hint) => insertRecord(collection, hint)),
        ],
      };
    },
  };
}

import * as v from 'valibot';
import { needsHint } from '@/domain/tailoring/aiHints';
import { getEvidenceVersion } from '@/domain/tailoring/evidenceVersions';
import type { AiHint, LeftOut } from '@/types/tailoring.types';
import { createGuard } from '../guard/createGuard';
import { RunError } from '../model/aiModel';
import type { AskModel } from '../model/askModel';
import { removeMarkdown } from '../screening/removeMarkdown';
import { screenHint } from '../screening/screenHint';
import { createEvidenceInputs, indexByRef } from './modelInputs';
import type { RoleContext } from './roleContext';

const MAX_SUPPORT_COUNT = 3;

const itemSchema = v.object({
  ref: v.string(),
  hint: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  support: v.fallback(v.array(v.string()), []),
});
/** A malformed item does not invalidate the others. */
const answerSchema = v.object({ hints: v.array(v.fallback(v.optional(itemSchema), undefined)) });

/** Asks the model for a hint on each requirement that needs one, and screens the hints. */
export async function writeHints(
  askModel: AskModel,
  { application, profile, evidence, fitRows }: RoleContext,
): Promise<{ hints: AiHint[]; leftOut: LeftOut[] }> {
  const rowsByRef = indexByRef('r', fitRows.filter(needsHint));
  if (rowsByRef.size === 0) throw new RunError('nothingToSuggest');
  const evidenceByRef = indexByRef('e', evidence);
  const answer = await askModel({
    input: {
      task: 'assess',
      role: { title: application.title, employer: application.employer },
      evidence: createEvidenceInputs(evidenceByRef),
      rows: Array.from(rowsByRef, ([ref, { requirement, coverage }]) => ({
        ref,
        requirement,
        coverage,
      })),
    },
    answerSchema,
    profile,
  });

  const guard = createGuard(evidence, application);
  const hints: AiHint[] = [];
  const leftOut: LeftOut[] = [];
  for (const [id, { requirement, evidenceIds, dismissed }] of rowsByRef) {
    const item = answer.hints.find((candidate) => candidate?.ref === id);
    if (!item) continue;
    const hint = removeMarkdown(item.hint, requirement);
    const { reasons, citations } = screenHint(hint, requirement, guard);
    if (reasons.length > 0) {
      leftOut.push({ reasons });
      continue;
    }
    const supportIds = [...new Set(item.support)]
      .flatMap((ref) => evidenceByRef.get(ref) ?? [])
      .filter((support) => !dismissed.includes(support))
      .slice(0, MAX_SUPPORT_COUNT)
      .map((support) => support.id);
    const namedIds = new Set([
      ...evidenceIds,
      ...supportIds,
      ...citations.map((citation) => citation.item.id),
    ]);
    const versions = evidence.filter((named) => namedIds.has(named.id)).map(getEvidenceVersion);
    hints.push({ id, requirement, hint, evidenceIds, supportIds, versions });
  }
  return { hints, leftOut };
}

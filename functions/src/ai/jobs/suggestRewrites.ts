import * as v from 'valibot';
import { getSources } from '@/domain/lines/lineSources';
import { getVisibleLines } from '@/domain/lines/lineText';
import type { TailorMode } from '@/types/ai.types';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import { createGuard } from '../guard/createGuard';
import { RunError } from '../model/aiModel';
import type { AskModel } from '../model/askModel';
import type { Screening } from '../screening/createSuggestion';
import { screenRewrite } from '../screening/screenRewrite';
import { createEvidenceInputs, createFitInputs, createRoleInput } from './modelInputs';
import { createSectionInputs, indexByRef } from './modelInputs';
import type { RoleContext } from './roleContext';

/** A malformed item, such as one with a null body, does not invalidate the others. */
const answerSchema = v.object({
  sections: v.array(
    v.fallback(v.optional(v.object({ ref: v.string(), body: v.string() })), undefined),
  ),
});

function getUsedIds(sections: readonly CvSection[]): Set<string | undefined> {
  const sources = sections.flatMap(({ entrySource, lines }) =>
    [...getSources(lines), entrySource ?? []].flat(),
  );
  return new Set(sources.map(({ evidenceId }) => evidenceId));
}

/** Returns `evidence` without what the CV holds only in hidden lines or sections. */
function omitHiddenEvidence(
  evidence: readonly Evidence[],
  sections: readonly CvSection[],
): Evidence[] {
  const usedIds = getUsedIds(sections);
  const visibleIds = getUsedIds(
    sections.flatMap((section) =>
      section.hidden ? [] : { ...section, lines: getVisibleLines(section.lines) },
    ),
  );
  const isHidden = (id: string | undefined): boolean => usedIds.has(id) && !visibleIds.has(id);
  return evidence.filter(
    (item) =>
      visibleIds.has(item.id) ||
      !(isHidden(item.id) || (item.kind === 'achievement' && isHidden(item.experienceId))),
  );
}

/** Asks the model to tailor `sections`, and returns what the guard lets through. */
export async function suggestRewrites(
  askModel: AskModel,
  context: RoleContext,
  sections: readonly CvSection[],
  mode: TailorMode,
): Promise<Screening> {
  const { application, profile, evidence, fitRows } = context;
  const evidenceByRef = indexByRef('e', omitHiddenEvidence(evidence, sections));
  const sectionsByRef = indexByRef(
    's',
    sections.filter(({ hidden }) => !hidden),
  );
  const input = {
    task: mode,
    role: createRoleInput(context),
    evidence: createEvidenceInputs(evidenceByRef),
    fit: createFitInputs(fitRows, evidenceByRef),
    sections: createSectionInputs(sectionsByRef),
  };
  const answer = await askModel({ input, answerSchema, profile });

  const guard = createGuard(evidence, application);
  const screenings = [...sectionsByRef].flatMap(([ref, section]) => {
    const rewrite = answer.sections.find((item) => item?.ref === ref);
    return rewrite ? screenRewrite(section, rewrite.body, { guard, mode, profile }) : [];
  });
  if (screenings.length === 0 && answer.sections.length > 0)
    throw new RunError('unusable', 'No item of the answer has a known ref and a body');
  return {
    suggestions: screenings.flatMap(({ suggestions }) => suggestions),
    leftOut: screenings.flatMap(({ leftOut }) => leftOut),
  };
}

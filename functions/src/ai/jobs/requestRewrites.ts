import * as v from 'valibot';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import { RunError, type TailorInput } from '../model/aiModel';
import type { AskModel } from '../model/askModel';
import type { Screening } from '../screening/createSuggestion';
import {
  createEvidenceInputs,
  createFitInputs,
  createRoleInput,
  createSectionInputs,
  indexByRef,
} from './modelInputs';
import type { RoleContext } from './roleContext';

interface RewriteRequest {
  task: TailorInput['task'];
  /** These two are sent to the model. */
  evidence: readonly Evidence[];
  sections: readonly CvSection[];
  screenBody: (section: CvSection, body: string) => Screening;
}

/** A malformed item, such as one with a null body, does not invalidate the others. */
const answerSchema = v.object({
  sections: v.array(
    v.fallback(v.optional(v.object({ ref: v.string(), body: v.string() })), undefined),
  ),
});

/** Asks the model for a new body for each section, and screens those that it gives. */
export async function requestRewrites(
  askModel: AskModel,
  context: RoleContext,
  { task, evidence, sections, screenBody }: RewriteRequest,
): Promise<Screening> {
  const evidenceByRef = indexByRef('e', evidence);
  const sectionsByRef = indexByRef('s', sections);
  const input = {
    task,
    role: createRoleInput(context),
    evidence: createEvidenceInputs(evidenceByRef),
    fit: createFitInputs(context.fitRows, evidenceByRef),
    sections: createSectionInputs(sectionsByRef),
  };
  const answer = await askModel({ input, answerSchema, profile: context.profile });

  const screenings = [...sectionsByRef].flatMap(([ref, section]) => {
    const rewrite = answer.sections.find((item) => item?.ref === ref);
    return rewrite ? screenBody(section, rewrite.body) : [];
  });
  if (screenings.length === 0 && answer.sections.length > 0)
    throw new RunError('unusable', 'No item of the answer has a known ref and a body');
  return {
    suggestions: screenings.flatMap(({ suggestions }) => suggestions),
    leftOut: screenings.flatMap(({ leftOut }) => leftOut),
  };
}

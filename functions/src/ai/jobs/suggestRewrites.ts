import { getSources } from '@/domain/lines/lineSources';
import { getVisibleLines } from '@/domain/lines/lineText';
import type { TailorMode } from '@/types/ai.types';
import type { CvSection } from '@/types/cv.types';
import type { Evidence } from '@/types/evidence.types';
import { createGuard } from '../guard/createGuard';
import type { AskModel } from '../model/askModel';
import type { Screening } from '../screening/createSuggestion';
import { screenRewrite } from '../screening/screenRewrite';
import { requestRewrites } from './requestRewrites';
import type { RoleContext } from './roleContext';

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
export function suggestRewrites(
  askModel: AskModel,
  context: RoleContext,
  sections: readonly CvSection[],
  mode: TailorMode,
): Promise<Screening> {
  const { application, profile, evidence } = context;
  const guard = createGuard(evidence, application);
  return requestRewrites(askModel, context, {
    task: mode,
    evidence: omitHiddenEvidence(evidence, sections),
    sections: sections.filter(({ hidden }) => !hidden),
    screenBody: (section, body) => screenRewrite(section, body, { guard, mode, profile }),
  });
}

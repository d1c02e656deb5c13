import type { TailorMode } from '../../types/ai.types';
import type { CvSection } from '../../types/cv.types';
import type { LeftOut, Suggestion } from '../../types/tailoring.types';
import { bodyLines } from '../cv/body';
import type { Guard } from '../guard/checkSuggestion';
import { getBody } from '../lines/lineText';
import { reorderedOnly } from './lightTailoring';

interface Rewrite {
  section: CvSection;
  body: string;
}

const INVENTIONS = ['employer', 'date', 'qualification'] as const;

function printsTheSame(a: string, b: string): boolean {
  return JSON.stringify(bodyLines(a)) === JSON.stringify(bodyLines(b));
}

/** Sorts the model's rewrites into those that the user may see and those that are left out. */
export function screenRewrites(
  rewrites: readonly Rewrite[],
  mode: TailorMode,
  guard: Guard,
): { suggestions: Suggestion[]; leftOut: LeftOut[] } {
  const suggestions: Suggestion[] = [];
  const leftOut: LeftOut[] = [];

  for (const { section, body } of rewrites) {
    const sectionKey = section.key;
    const original = getBody(section.lines);
    if (printsTheSame(body, '') || printsTheSame(body, original)) continue;

    const mayReword = mode === 'guided' || section.kind === 'summary';
    const suggested = mayReword ? body.trim() : reorderedOnly(original, body);
    if (suggested === undefined) {
      leftOut.push({ sectionKey, reasons: ['beyondLight'] });
      continue;
    }
    if (suggested === original) continue;

    const { verdict, findings } = guard.check({ original, suggested, sectionKind: section.kind });
    if (verdict === 'drop') {
      const reasons = INVENTIONS.filter((reason) => findings.some(({ kind }) => kind === reason));
      leftOut.push({ sectionKey, reasons });
    } else {
      suggestions.push({
        id: sectionKey,
        sectionKey,
        original,
        suggested,
        flags: findings,
        decision: 'undecided',
      });
    }
  }
  return { suggestions, leftOut };
}

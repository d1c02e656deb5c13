import { getBody } from '@/domain/lines/lineText';
import type { TailorMode } from '@/types/ai.types';
import { CV_LIMITS, type CvSection } from '@/types/cv.types';
import type { Profile } from '@/types/profile.types';
import type { Guard } from '../guard/createGuard';
import { createSuggestion, rejectSection, type Screening } from './createSuggestion';
import { removeMarkdown } from './removeMarkdown';
import { reorderBullets } from './reorderBullets';
import { screenSection } from './screenSection';

/** Turns a model's `body` for one section into a suggestion, within what `mode` allows. */
export function screenRewrite(
  section: CvSection,
  body: string,
  { guard, mode, profile }: { guard: Guard; mode: TailorMode; profile?: Profile },
): Screening {
  if (body.trim() === '') return { suggestions: [], leftOut: [] };
  if (body.length > CV_LIMITS.body) return rejectSection(section, 'tooLong');

  const original = getBody(section.lines);
  const mayReword = mode === 'guided' || section.kind === 'summary';
  const allowedBody = mayReword ? body : reorderBullets(original, removeMarkdown(body, original));
  if (allowedBody === undefined) return rejectSection(section, 'beyondLight');
  return createSuggestion(section, screenSection(section, allowedBody, guard, profile?.summary));
}

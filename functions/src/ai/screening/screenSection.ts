import { isNameList } from '@/domain/cv/body';
import { getSources } from '@/domain/lines/lineSources';
import { getVisibleLines } from '@/domain/lines/lineText';
import type { CvSection } from '@/types/cv.types';
import type { Guard, GuardScope } from '../guard/createGuard';
import { getOwnTexts, screenLines, type ScreenedLines } from './screenLines';

function getGuardScope(
  { key, kind, entry, entrySource, lines }: CvSection,
  profileSummary = '',
): GuardScope {
  const ownTexts = getOwnTexts(lines);
  if (kind === 'summary') return { kind: 'general', ownTexts: [...ownTexts, profileSummary] };
  if (!entry) return { kind: kind === 'courses' ? 'courses' : 'general', ownTexts };
  const linkedIds = getSources(lines).map(({ evidenceId }) => evidenceId);
  const title = `${entry.title}, ${entry.organisation}`;
  return {
    kind: 'entry',
    evidenceIds: [entrySource?.evidenceId ?? key, ...linkedIds],
    ownTexts: entrySource ? ownTexts : [...ownTexts, title],
  };
}

/** Screens a model's `body` for one CV section against the evidence that the section may rest on. */
export function screenSection(
  section: CvSection,
  body: string,
  guard: Guard,
  profileSummary?: string,
): ScreenedLines {
  const checkText = guard(getGuardScope(section, profileSummary));
  return screenLines(getVisibleLines(section.lines), body, checkText, isNameList(section.kind));
}

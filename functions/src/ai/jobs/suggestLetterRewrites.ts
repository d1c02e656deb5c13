import { getLetterSections } from '@/domain/letter/letterSections';
import type { Line } from '@/types/line.types';
import { createGuard } from '../guard/createGuard';
import { RunError } from '../model/aiModel';
import type { AskModel } from '../model/askModel';
import type { Screening } from '../screening/createSuggestion';
import { getOwnTexts } from '../screening/screenLines';
import { screenParagraph } from '../screening/screenParagraph';
import { requestRewrites } from './requestRewrites';
import type { RoleContext } from './roleContext';

/** Asks the model to improve a letter's paragraphs, and returns what the guard lets through. */
export async function suggestLetterRewrites(
  askModel: AskModel,
  context: RoleContext,
  lines: readonly Line[],
): Promise<Screening> {
  const { application, evidence } = context;
  const sections = getLetterSections(lines);
  if (sections.length === 0) throw new RunError('nothingToSuggest');
  const ownTexts = getOwnTexts(sections.flatMap((section) => section.lines));
  const checkText = createGuard(evidence, application)({ kind: 'application', ownTexts });
  return requestRewrites(askModel, context, {
    task: 'letter',
    evidence,
    sections,
    screenBody: (section, body) => screenParagraph(section, body, checkText),
  });
}

import type { CvSection } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Line } from '../../types/line.types';
import type { LineEdit, Suggestion } from '../../types/suggestion.types';
import type { TailorRun } from '../../types/tailoring.types';
import { isNameList } from '../cv/body';
import { findFigures, isSameFigure } from '../figures/findFigures';
import { getSources, isSameSource } from '../lines/lineSources';
import { getBody, parseBody } from '../lines/lineText';
import { isUnchanged } from './alignLines';
import { applyEdits } from './applyEdits';
import { getEvidenceText, isCurrentVersion } from './evidenceVersions';

export interface ReviewCard {
  suggestion: Suggestion;
  section: CvSection;
  /** The section no longer reads as this card left it: it was edited by hand, or by another run. */
  editedSince: boolean;
}

export interface Review {
  run: TailorRun;
  suggestions: readonly Suggestion[];
  /** In the document's order. A suggestion whose section has been removed has no card. */
  cards: ReviewCard[];
  /** The cards that block export. A hidden section does not print, so its card is not one. */
  undecided: ReviewCard[];
}

/** Returns the lines that the decision of `suggestion` stands for. */
export function getChosenLines(suggestion: Suggestion, section: CvSection): Line[] {
  const { decision, originalLines, edits, excludedEditIds, customText = '' } = suggestion;
  if (decision === 'accepted') return applyEdits(originalLines, edits, excludedEditIds);
  return decision === 'custom'
    ? parseBody('custom', customText, isNameList(section.kind))
    : originalLines;
}

export function createReview(
  sections: readonly CvSection[],
  run: TailorRun,
  suggestions: readonly Suggestion[],
): Review {
  const cards = sections.flatMap((section): ReviewCard[] => {
    const suggestion = suggestions.find(({ sectionKey }) => sectionKey === section.key);
    if (!suggestion) return [];
    const editedSince = getBody(section.lines) !== getBody(getChosenLines(suggestion, section));
    return [{ suggestion, section, editedSince }];
  });
  const undecided = cards.filter(
    ({ suggestion, section }) => suggestion.decision === 'undecided' && !section.hidden,
  );
  return { run, suggestions, cards, undecided };
}

/** Whether `suggestion` only reorders the user's lines, and so has no wording to check. */
export function isReordering({ edits }: Suggestion): boolean {
  return edits.every(isUnchanged);
}

/** Returns the reorderings that can be accepted without replacing a decision. */
export function selectUndecidedReorderings({ undecided }: Review): ReviewCard[] {
  return undecided.filter(({ suggestion }) => isReordering(suggestion));
}

/** Whether a line that `edit` replaces has since been brought into line with corrected evidence. */
function wasCorrected(edit: LineEdit, { suggestion, section }: ReviewCard): boolean {
  return edit.originals.some(({ lineId }) => {
    const currentLine = section.lines.find(({ id }) => id === lineId);
    const originalSources = getSources(suggestion.originalLines.filter(({ id }) => id === lineId));
    return (
      currentLine &&
      originalSources.some(
        (source) => !currentLine.sources?.some((other) => isSameSource(source, other)),
      )
    );
  });
}

/** A format 1 edit cites nothing, so it is judged by whether its figures can still be found. */
function hasLostFigure(
  edit: LineEdit,
  { section }: ReviewCard,
  evidence: readonly Evidence[],
): boolean {
  const figures = findFigures(edit.text);
  if (figures.length === 0) return false;
  const warnedTexts = edit.findings?.map(({ text }) => text) ?? [];
  const knownFigures = findFigures(
    [...warnedTexts, getBody(section.lines), ...evidence.map(getEvidenceText)].join('\n'),
  );
  return figures.some((figure) => !knownFigures.some((known) => isSameFigure(figure, known)));
}

/** Returns the ids of the edits that were written from evidence that has changed since. */
export function findOutdatedEditIds(card: ReviewCard, evidence: readonly Evidence[]): string[] {
  const isOutdated = (edit: LineEdit): boolean =>
    wasCorrected(edit, card) ||
    (edit.citations
      ? edit.citations.some((citation) => !isCurrentVersion(citation, evidence))
      : hasLostFigure(edit, card, evidence));
  return card.suggestion.edits
    .filter((edit) => !isUnchanged(edit) && isOutdated(edit))
    .map(({ id }) => id);
}

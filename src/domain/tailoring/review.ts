import type { CvSection } from '../../types/cv.types';
import type { Suggestion, TailorRun } from '../../types/tailoring.types';
import { getBody, parseBody } from '../lines/lineText';

export interface ReviewCard {
  suggestion: Suggestion;
  section: CvSection;
  /** The section no longer reads as this card left it: it was edited by hand, or by another run. */
  editedSince: boolean;
}

export interface Review {
  run: TailorRun;
  suggestions: readonly Suggestion[];
  /** In the CV's order. A suggestion whose section has been removed has no card. */
  cards: ReviewCard[];
  undecided: ReviewCard[];
}

/** The text that a suggestion's decision puts on the CV. */
export function chosenText({ decision, original, suggested, customText }: Suggestion): string {
  if (decision === 'accepted') return suggested;
  return decision === 'custom' ? (customText ?? original) : original;
}

export function reviewOf(
  cv: { sections: readonly CvSection[] },
  run: TailorRun,
  suggestions: readonly Suggestion[],
): Review {
  const bySection = new Map(suggestions.map((suggestion) => [suggestion.sectionKey, suggestion]));
  const cards = cv.sections.flatMap((section): ReviewCard[] => {
    const suggestion = bySection.get(section.key);
    if (!suggestion) return [];
    return [
      {
        suggestion,
        section,
        editedSince:
          getBody(section.lines) !== getBody(parseBody(section.key, chosenText(suggestion))),
      },
    ];
  });
  const undecided = cards.filter(({ suggestion }) => suggestion.decision === 'undecided');
  return { run, suggestions, cards, undecided };
}

/** A CV's runs, newest first. */
export function runsOf(runs: readonly TailorRun[], cvId: string | undefined): TailorRun[] {
  return runs
    .filter((run) => run.cvId === cvId)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

import { useMemo, useState } from 'react';
import {
  findCorrections,
  type Correction,
  type CorrectionContext,
} from '../../domain/corrections/findCorrections';
import type { CvSection } from '../../types/cv.types';

/** The lines that have a correction waiting, and the action that opens the corrections. */
export interface LineFlags {
  lineIds: ReadonlySet<string>;
  onReview: () => void;
}

export interface CorrectionReview {
  corrections: Correction[];
  flags: LineFlags;
  isOpen: boolean;
  close: () => void;
}

/** Pass debounced `sections`, so that the comparison never delays a keystroke. */
export function useCorrections(
  sections: readonly CvSection[],
  { wordings, language, isEvidenceUnconfirmed, unreadableIds }: CorrectionContext,
): CorrectionReview {
  const [isOpen, setIsOpen] = useState(false);
  const corrections = useMemo(
    () => findCorrections(sections, { wordings, language, isEvidenceUnconfirmed, unreadableIds }),
    [sections, wordings, language, isEvidenceUnconfirmed, unreadableIds],
  );
  if (isOpen && corrections.length === 0) setIsOpen(false);

  // Joined, so that `flags` keeps its identity for as long as the same lines are flagged.
  const joinedLineIds = corrections
    .map((correction) => (correction.target === 'line' ? correction.line.id : ''))
    .join(' ');
  const flags = useMemo(
    () => ({ lineIds: new Set(joinedLineIds.split(' ')), onReview: () => setIsOpen(true) }),
    [joinedLineIds],
  );
  return { corrections, flags, isOpen, close: () => setIsOpen(false) };
}

import type { CvSection } from '../../types/cv.types';
import { getMainSources } from '../lines/lineSources';
import type { Correction, CorrectionContext, LineCorrection } from './findCorrections';
import { correctEntry, correctLine, requiresMove } from './resolveCorrections';

/** An edit that one tap applies. */
export interface Remedy {
  label: string;
  apply: (sections: readonly CvSection[]) => CvSection[];
}

function chooseLineText(correction: LineCorrection): { label: string; text: string } | undefined {
  const { line, source, current, proposedText, evidenceText } = correction;
  if (proposedText) return { label: 'Accept', text: proposedText };
  if (requiresMove(correction) && current?.text === source.text)
    return { label: 'Move it', text: line.text };
  if (evidenceText) return { label: 'Use evidence', text: evidenceText };
  const restsOnNothingElse = !source.figure && getMainSources(line).length === 1;
  return !current && restsOnNothingElse ? { label: 'Remove line', text: '' } : undefined;
}

/** The proposal if there is one, or else the evidence's own wording if it can replace the line. */
export function getRemedy(correction: Correction, context: CorrectionContext): Remedy | undefined {
  if (correction.target === 'section') return undefined;
  if (correction.target === 'entry') {
    const updateLabel = correction.isCertain ? 'Accept' : 'Use evidence';
    return {
      label: correction.wording ? updateLabel : 'Remove from CV',
      apply: (sections) => correctEntry(sections, correction, context),
    };
  }
  const choice = chooseLineText(correction);
  return (
    choice && {
      label: choice.label,
      apply: (sections) => correctLine(sections, correction, choice.text, context),
    }
  );
}

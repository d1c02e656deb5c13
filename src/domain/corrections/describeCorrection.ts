import type { CvEntry, SectionKind } from '../../types/cv.types';
import type { LineSource } from '../../types/line.types';
import { formatEntryWithText, getSectionLabel } from '../cv/describeSection';
import { getStandardHeading, isVerbatim } from '../cv/localization';
import type { Wordings } from '../cv/wording';
import { getBody } from '../lines/lineText';
import type { Correction, EntryCorrection, LineCorrection } from './findCorrections';

interface CorrectionDescription {
  reason: string;
  oldEvidence: string;
  /** Empty if the evidence was deleted. */
  newEvidence: string;
  /** What the document says. Absent if that is `oldEvidence` word for word. */
  ownText?: string;
}

const DELETED_REASON = 'You deleted this from your evidence.';

function describeEntry({
  section,
  entry,
  source,
  wording,
}: EntryCorrection): CorrectionDescription {
  if (!wording?.entry) {
    return {
      reason: DELETED_REASON,
      oldEvidence: formatEntryWithText(source.entry, ''),
      newEvidence: '',
      ownText: formatEntryWithText(entry, getBody(section.lines)),
    };
  }
  const formatEntry = (facts: CvEntry, kind: SectionKind): string =>
    formatEntryWithText(
      facts,
      section.kind === wording.sectionKind ? '' : getStandardHeading(kind, 'en-GB'),
    );
  const oldEvidence = formatEntry(source.entry, section.kind);
  const ownText = formatEntry(entry, section.kind);
  return {
    reason: 'You changed these details in your evidence.',
    oldEvidence,
    newEvidence: formatEntry(wording.entry, wording.sectionKind),
    ownText: ownText === oldEvidence ? undefined : ownText,
  };
}

function getLineReason({ source, current }: LineCorrection, wordings: Wordings): string {
  if (source.figure)
    return `This quotes a figure that you ${current ? 'changed in' : 'deleted from'} your evidence.`;
  if (!current) return DELETED_REASON;
  if (current.experienceId === source.experienceId)
    return 'You changed the evidence behind this line.';
  const entry = wordings.get(current.experienceId ?? '')?.entry;
  return entry
    ? `This now belongs to ${getSectionLabel({ heading: '', entry })}.`
    : 'This no longer belongs to a job.';
}

export function describeCorrection(
  correction: Correction,
  wordings: Wordings,
): CorrectionDescription {
  if (correction.target === 'entry') return describeEntry(correction);
  const { source, current } = correction;
  const formatSource = ({ text, details }: LineSource): string =>
    details && current && source.details !== current.details ? `${text} (${details})` : text;
  const evidence = {
    oldEvidence: formatSource(source),
    newEvidence: current ? formatSource(current) : '',
  };
  if (correction.target === 'section') {
    const reason = `This section drew on evidence that you have ${current ? 'changed' : 'deleted'}. Check that it is still true.`;
    return { ...evidence, reason };
  }
  const { text } = correction.line;
  return {
    ...evidence,
    reason: getLineReason(correction, wordings),
    ownText: isVerbatim(text, source.text) ? undefined : text,
  };
}

import type { CvSection } from '../../types/cv.types';
import { MAX_DISMISSED_WARNINGS_LENGTH } from '../../types/line.types';
import { hashText } from '../../utils/hash';
import {
  findCorrections,
  type Correction,
  type CorrectionContext,
} from '../corrections/findCorrections';
import { linkRecordedFigures } from '../corrections/quotedFigures';
import { getVersionFingerprint } from '../corrections/references';
import { isHeading } from '../lines/prompts';
import { wrapFields, type CheckedFields } from './fieldSections';
import { findProseWarnings } from './findProseWarnings';
import { findWarnings, type ExportWarning } from './findWarnings';

export interface CheckedDocument extends CheckedFields {
  sections: readonly CvSection[];
  dismissedWarnings?: string;
  /** Text outside the evidence whose figures the document may repeat, such as the job title. */
  knownTexts: readonly (string | undefined)[];
  /** A heading that quotes one of these is the advert's wording, and is not checked. */
  requirements?: readonly string[];
  earlierNames?: readonly string[];
}

interface CheckResult {
  corrections: Correction[];
  warnings: ExportWarning[];
  /** The document's `dismissedWarnings` once the user has seen this result and exported anyway. */
  dismissedWarnings: string;
}

const DISMISSAL_KEY_LENGTH = 6;

function getDismissalKey(finding: Correction | ExportWarning): string {
  const version = 'target' in finding ? getVersionFingerprint(finding.wording) : '';
  return hashText(finding.key + version, DISMISSAL_KEY_LENGTH);
}

/** What the user should know before they send a document, less what they have dismissed already. */
export function checkDocument(document: CheckedDocument, context: CorrectionContext): CheckResult {
  const { sections, headline, recipient, subject, dismissedWarnings = '', knownTexts } = document;
  const { requirements = [], earlierNames = [] } = document;
  const corrections = findCorrections(sections, context);
  const isInQuotedHeading = (warning: ExportWarning): boolean =>
    'line' in warning && requirements.includes(warning.line.text) && isHeading(warning.line);
  const warnings = [
    // The figures of an address or a job reference are not claims.
    ...findWarnings(wrapFields({ recipient, subject }), context, []).filter(
      ({ kind }) => kind === 'placeholder',
    ),
    ...[...wrapFields(document), ...sections].flatMap((section) =>
      findProseWarnings(section, earlierNames),
    ),
    ...findWarnings(
      [...wrapFields({ headline }), ...linkRecordedFigures(sections)],
      context,
      knownTexts.filter((text) => text !== undefined),
    ),
  ].filter((warning) => !isInQuotedHeading(warning));
  const isNew = (finding: Correction | ExportWarning): boolean =>
    !dismissedWarnings.includes(getDismissalKey(finding));
  return {
    corrections: corrections.filter(isNew),
    warnings: warnings.filter(isNew),
    dismissedWarnings: [...corrections, ...warnings]
      .map(getDismissalKey)
      .join(' ')
      .slice(0, MAX_DISMISSED_WARNINGS_LENGTH),
  };
}

export function countFindings({ corrections, warnings }: CheckResult): number {
  return corrections.length + warnings.length;
}

/** An empty prompt cannot be sent anyway: it has to be filled in or removed. */
export function blocksExport({ warnings }: CheckResult): boolean {
  return warnings.some(({ kind }) => kind === 'prompt');
}

import {
  checkDocument,
  countFindings,
  type CheckedDocument,
} from '../../domain/exportCheck/checkDocument';
import type { Application } from '../../types/application.types';
import type { Profile } from '../../types/profile.types';
import type { DocumentEditing } from './useLineEditor';

/** A document to check before it is exported, with the means to remedy what the check finds. */
export interface ExportCheck {
  document: CheckedDocument;
  editing: DocumentEditing;
  setDismissedWarnings: (keys: string) => void;
}

export function hasFindings({ document, editing }: ExportCheck): boolean {
  return countFindings(checkDocument(document, editing)) > 0;
}

/** The facts outside the evidence that a document may repeat. */
export function listKnownTexts(
  profile: Profile | undefined,
  application: Application | undefined,
): CheckedDocument['knownTexts'] {
  const { headline, phone, location, extraLine } = profile ?? {};
  return [headline, phone, location, extraLine, application?.title, application?.employer];
}

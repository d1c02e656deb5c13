import { useMemo } from 'react';
import { editWithFields } from '../../domain/exportCheck/fieldSections';
import { listOtherEmployers } from '../../domain/exportCheck/otherEmployers';
import { useApplication, useApplications } from '../applications/useApplication';
import { listKnownTexts, type ExportCheck } from '../lines/exportCheck';
import { useCareer } from './useCareer';
import type { CvEditing } from './useCvEditor';

/** Returns `undefined` until all the evidence has loaded. */
export function useCvExportCheck({
  value: cv,
  edit,
  correctSections,
  readOnly,
}: CvEditing): ExportCheck | undefined {
  const career = useCareer().value;
  const application = useApplication(cv.applicationId).value;
  const applications = useApplications().value;
  const earlierNames = useMemo(
    () => application && career && listOtherEmployers(application, applications ?? [], career),
    [application, applications, career],
  );
  if (!career) return undefined;
  return {
    document: { ...cv, earlierNames, knownTexts: listKnownTexts(career.profile, application) },
    editing: {
      editSections: (change) => edit((current) => editWithFields(current, change)),
      readOnly,
      correctSections,
      ...career,
      language: cv.settings.language,
    },
    setDismissedWarnings: (dismissedWarnings) =>
      edit((current) => ({ ...current, dismissedWarnings })),
  };
}

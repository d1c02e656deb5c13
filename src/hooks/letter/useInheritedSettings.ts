import { useMemo } from 'react';
import { detectLanguage, selectDefaultCv } from '../../domain/letter/inheritedSettings';
import { collections } from '../../domain/records/collections';
import { getLocalSettings } from '../../services/locale/localSettings';
import type { Application } from '../../types/application.types';
import type { DocumentSettings } from '../../types/documentSettings.types';
import type { Loadable } from '../../types/records.types';
import { useCv } from '../cv/useCv';
import { useRecords } from '../useRecords';

/**
 * The settings of a letter or a statement that has none of its own: those of the application's CV,
 * or else of the user's newest CV. A CV that cannot be read does not keep the text from showing.
 */
export function useInheritedSettings(
  application: Application | undefined,
): Loadable<DocumentSettings> {
  const summaries = useRecords(
    application && !application.cvId ? collections.cvSummaries : undefined,
  );
  const defaultCv = useMemo(() => selectDefaultCv(summaries.value ?? []), [summaries.value]);
  const cv = useCv(application?.cvId ?? defaultCv?.id);
  const evidence = useRecords(application && collections.evidence).value;
  const cvSettings = cv.value?.settings;

  const value = useMemo(() => {
    // A page limit is chosen for the CV's own length.
    if (cvSettings) return { ...cvSettings, maxPages: undefined };
    const settings = getLocalSettings();
    return { ...settings, language: detectLanguage(evidence ?? [], settings.language) };
  }, [cvSettings, evidence]);
  const isLoading = summaries.state === 'loading' || cv.state === 'loading';
  return isLoading ? { state: 'loading' } : { state: 'ready', value };
}

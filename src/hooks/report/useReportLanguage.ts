import { getLocalSettings } from '../../services/locale/localSettings';
import type { Language } from '../../types/documentSettings.types';
import { usePreference } from '../usePreference';

/** The device remembers the language of the last report. */
export function useReportLanguage(): [Language, (language: Language) => void] {
  const [language = getLocalSettings().language, setLanguage] = usePreference('reportLanguage');
  return [language, setLanguage];
}

import { getLocales } from 'expo-localization';
import { getRegionSettings } from '../../domain/documents/settings';
import type { DocumentSettings } from '../../types/documentSettings.types';

/** Returns the default document settings for the device's region. */
export function getLocalSettings(): DocumentSettings {
  return getRegionSettings(getLocales()[0].regionCode);
}

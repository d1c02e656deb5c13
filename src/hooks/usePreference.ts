import { usePreferencesStore } from '../store/preferencesStore';
import { changePreferences } from '../sync/preferences';
import type { Preferences } from '../types/preferences.types';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const current = usePreferencesStore((preferences) => preferences[name]);
  return [current, (value) => changePreferences({ [name]: value })];
}

import { readRow, writeRow } from '../services/storage/deviceRows';
import { usePreferencesStore } from '../store/preferencesStore';
import { preferencesSchema, type Preferences } from '../types/preferences.types';

const KEY = 'meritfolio:preferences';

export async function loadPreferences(): Promise<void> {
  usePreferencesStore.setState((await readRow(KEY, preferencesSchema)) ?? {});
}

export function changePreferences(changed: Partial<Preferences>): void {
  usePreferencesStore.setState(changed);
  void writeRow(KEY, usePreferencesStore.getState());
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { readRow, writeRow } from '../services/storage/deviceRows';
import { usePreferencesStore } from '../store/preferencesStore';
import { preferencesSchema, type Preferences } from '../types/preferences.types';

const KEY = 'meritfolio:preferences';

export async function loadPreferences(): Promise<void> {
  usePreferencesStore.setState((await readRow(AsyncStorage, KEY, preferencesSchema)) ?? {});
}

export function changePreferences(changed: Partial<Preferences>): void {
  usePreferencesStore.setState(changed);
  void writeRow(AsyncStorage, KEY, usePreferencesStore.getState());
}

import { create } from 'zustand';
import { DEFAULT_PREFERENCES, type Preferences } from '../types/preferences.types';

export const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES);

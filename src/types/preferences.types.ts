import * as v from 'valibot';
import { LANGUAGES } from './documentSettings.types';

/** Choices that belong to the device, whoever is signed in. */
export const preferencesSchema = v.object({
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  applicationsView: v.optional(v.picklist(['list', 'board', 'table']), 'list'),
  isUpNextFolded: v.optional(v.boolean(), false),
  reminders: v.optional(v.picklist(['unasked', 'on', 'off']), 'unasked'),
  reportLanguage: v.optional(v.picklist(LANGUAGES)),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = v.getDefaults(preferencesSchema);

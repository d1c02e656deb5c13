import type { DocumentSettings } from '../../types/documentSettings.types';

// The regions for which Unicode's CLDR gives US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const DEFAULT_SETTINGS: DocumentSettings = {
  design: 'classic',
  designVersion: 2,
  paper: 'a4',
  language: 'en-GB',
  spacing: 0,
  margins: 0,
  hasRunningHeader: true,
  groupsRolesByEmployer: false,
  inlinesShortSections: true,
};

/** Returns the default settings with the paper and the variety of English used in `regionCode`. */
export function getRegionSettings(regionCode: string | null): DocumentSettings {
  return LETTER_REGIONS.includes(regionCode?.toUpperCase() ?? '')
    ? { ...DEFAULT_SETTINGS, paper: 'letter', language: 'en-US' }
    : DEFAULT_SETTINGS;
}

/** Applies the user's `changes`. They repaginate the document anyway, so it takes the current designs. */
export function updateSettings(
  settings: DocumentSettings,
  changes: Partial<DocumentSettings>,
): DocumentSettings {
  return { ...settings, ...changes, designVersion: DEFAULT_SETTINGS.designVersion };
}

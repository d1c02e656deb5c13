import {
  LANGUAGES,
  type DocumentSettings,
  type ScaleStep,
} from '../../types/documentSettings.types';
import { countOf } from '../../utils/text';
import { ACCENT_COLORS, DESIGN_TABLE, PAPER_SIZES } from './designs';
import { LANGUAGE_TABLE } from './languages';

export const SPACING_LABELS: Record<ScaleStep, string> = {
  [-3]: 'Tightest',
  [-2]: 'Tighter',
  [-1]: 'Tight',
  0: 'Normal',
  1: 'Loose',
  2: 'Looser',
  3: 'Loosest',
};

export const MARGIN_LABELS: Record<ScaleStep, string> = {
  [-3]: 'Narrowest',
  [-2]: 'Narrower',
  [-1]: 'Narrow',
  0: 'Normal',
  1: 'Wide',
  2: 'Wider',
  3: 'Widest',
};

export const OPTION_LABELS = {
  groupsRolesByEmployer: 'Group roles at one employer',
  inlinesShortSections: 'One-word sections on one line',
  hasRunningHeader: 'Name and page number',
} as const;

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_TABLE[value].label,
}));

const DESIGN_DEFAULT = 'The design’s own';

/** Returns the name of a color in `ACCENT_COLORS`, and any other color's code. */
export function getColorName(color: string): string {
  return Object.entries(ACCENT_COLORS).find(([, value]) => value === color)?.[0] ?? color;
}

/** Returns each setting's value in words, by the setting's label. */
export function describeSettings(settings: DocumentSettings): Record<string, string> {
  const { textSize, accentColor, maxPages } = settings;
  const describeOption = (isOn: boolean): string => (isOn ? 'On' : 'Off');
  return {
    Design: DESIGN_TABLE[settings.design].label,
    Paper: PAPER_SIZES[settings.paper].label,
    Language: LANGUAGE_TABLE[settings.language].label,
    Length: maxPages ? `At most ${countOf(maxPages, 'page')}` : 'Any',
    'Text size': textSize ? `${textSize} pt` : DESIGN_DEFAULT,
    Spacing: SPACING_LABELS[settings.spacing],
    Margins: MARGIN_LABELS[settings.margins],
    Colour: accentColor ? getColorName(accentColor) : DESIGN_DEFAULT,
    [OPTION_LABELS.groupsRolesByEmployer]: describeOption(settings.groupsRolesByEmployer),
    [OPTION_LABELS.inlinesShortSections]: describeOption(settings.inlinesShortSections),
    [OPTION_LABELS.hasRunningHeader]: describeOption(settings.hasRunningHeader),
  };
}

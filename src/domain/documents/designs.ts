import type { Design, DocumentSettings, Paper } from '../../types/documentSettings.types';
import type { DesignSpec } from '../../types/layout.types';
import { getTint } from './colors';

interface DesignDefinition {
  label: string;
  description: string;
  accentColor: string;
  createSpec: (accent: string) => DesignSpec;
}

export const PAPER_SIZES: Record<Paper, { label: string; width: number; height: number }> = {
  a4: { label: 'A4', width: 595.28, height: 841.89 },
  letter: { label: 'Letter', width: 612, height: 792 },
};

export const BLACK = '#1A1A1A';
export const GRAY = '#4A5360';

export const ACCENT_COLORS = {
  Black: BLACK,
  Navy: '#1C4478',
  Blue: '#1559C4',
  Teal: '#0B6670',
  Green: '#276738',
  Rust: '#A3430F',
  Burgundy: '#7A1F2B',
  Purple: '#5B3596',
};

function createInlineStyles(
  accent: string,
): Pick<DesignSpec, 'detail' | 'label' | 'link' | 'separator'> {
  return {
    detail: { face: 'Regular', color: GRAY },
    label: { face: 'SemiBold' },
    link: { color: accent, underlineColor: getTint(accent, 0.5) },
    separator: { face: 'Regular', color: getTint(GRAY, 0.5) },
  };
}

/**
 * Every writer draws from this table. A change to a length moves the page breaks of stored
 * documents, so it needs a new `designVersion`.
 */
export const DESIGN_TABLE: Record<Design, DesignDefinition> = {
  classic: {
    label: 'Classic',
    description: 'A centred name, serif type and fine rules',
    accentColor: ACCENT_COLORS.Burgundy,
    createSpec: (accent) => ({
      fontFamily: 'MeritfolioSerif',
      officeFont: 'Cambria',
      margin: { x: 58, y: 50 },
      afterHeading: 6,
      paragraphGap: 4,
      avoidsLoneBullet: true,
      letterTextSize: 11,
      styles: {
        name: { face: 'SemiBold', color: accent, size: 28, leading: 34, before: 0, centred: true },
        headline: { face: 'Italic', color: BLACK, size: 13, leading: 18, before: 0, centred: true },
        contact: {
          face: 'Regular',
          color: GRAY,
          size: 9.5,
          leading: 11.5,
          before: 3.5,
          centred: true,
        },
        heading: { face: 'SemiBold', color: accent, size: 13.5, leading: 17, before: 15 },
        title: { face: 'SemiBold', color: BLACK, size: 11, leading: 14, before: 10 },
        position: { face: 'SemiBoldItalic', color: BLACK, size: 10.5, leading: 14, before: 6 },
        subtitle: { face: 'Italic', color: BLACK, size: 10.5, leading: 14, before: 0 },
        text: { face: 'Regular', color: BLACK, size: 10.5, leading: 13.75, before: 2.5 },
        pageHeader: { face: 'Regular', color: GRAY, size: 9.5, leading: 12, before: 0 },
      },
      ...createInlineStyles(accent),
      headingRule: { color: accent, thickness: 0.5, gap: 1.5 },
    }),
  },
  modern: {
    label: 'Modern',
    description: 'A large name, open spacing and a clear accent',
    accentColor: ACCENT_COLORS.Teal,
    createSpec: (accent) => ({
      fontFamily: 'Inter',
      officeFont: 'Arial',
      margin: { x: 56, y: 50 },
      afterHeading: 6,
      paragraphGap: 4,
      avoidsLoneBullet: true,
      letterTextSize: 10.5,
      styles: {
        name: { face: 'SemiBold', color: BLACK, size: 30, leading: 36, before: 0 },
        headline: { face: 'Regular', color: accent, size: 14, leading: 19, before: 0 },
        contact: { face: 'Regular', color: GRAY, size: 9.5, leading: 11.5, before: 4.5 },
        heading: { face: 'SemiBold', color: accent, size: 13, leading: 16, before: 17 },
        title: { face: 'SemiBold', color: BLACK, size: 10.5, leading: 14, before: 11 },
        position: { face: 'SemiBold', color: BLACK, size: 10, leading: 14, before: 7 },
        subtitle: { face: 'Regular', color: accent, size: 10, leading: 14, before: 0 },
        text: { face: 'Regular', color: BLACK, size: 10, leading: 13.75, before: 3 },
        pageHeader: { face: 'Regular', color: GRAY, size: 9.5, leading: 12, before: 0 },
      },
      ...createInlineStyles(accent),
      headingRule: { color: getTint(accent, 0.35), thickness: 1.5, gap: 8, isInline: true },
    }),
  },
  compact: {
    label: 'Compact',
    description: 'Banded headings, and more on each page',
    accentColor: ACCENT_COLORS.Navy,
    createSpec: (accent) => ({
      fontFamily: 'MeritfolioSans',
      officeFont: 'Calibri',
      margin: { x: 46, y: 42 },
      afterHeading: 5,
      paragraphGap: 4,
      avoidsLoneBullet: true,
      letterTextSize: 11.5,
      styles: {
        name: { face: 'SemiBold', color: accent, size: 25, leading: 28, before: 0 },
        headline: { face: 'SemiBold', color: BLACK, size: 12, leading: 15, before: 0 },
        contact: { face: 'Regular', color: GRAY, size: 10, leading: 12, before: 2 },
        heading: { face: 'SemiBold', color: accent, size: 11.5, leading: 17, before: 11 },
        title: { face: 'SemiBold', color: BLACK, size: 10.5, leading: 13, before: 7 },
        position: { face: 'SemiBold', color: BLACK, size: 10, leading: 12.5, before: 4 },
        subtitle: { face: 'Regular', color: accent, size: 10, leading: 12.5, before: 0 },
        text: { face: 'Regular', color: BLACK, size: 10, leading: 12.5, before: 1.5 },
        pageHeader: { face: 'Regular', color: GRAY, size: 9.5, leading: 12, before: 0 },
      },
      ...createInlineStyles(accent),
      headingBand: { color: getTint(accent, 0.1), edgeColor: accent },
      runsIn: true,
    }),
  },
};

/** Returns the accent as chosen. It prints darker if it would not be readable. */
export function getAccentColor({ design, accentColor }: DocumentSettings): string {
  return accentColor ?? DESIGN_TABLE[design].accentColor;
}

import type { Design, Paper } from '../../types/documentSettings.types';
import type { BlockStyle, DesignSpec } from '../../types/layout.types';

export const PAPER_SIZES: Record<Paper, { label: string; width: number; height: number }> = {
  a4: { label: 'A4', width: 595.28, height: 841.89 },
  letter: { label: 'Letter', width: 612, height: 792 },
};

export const BULLET = { mark: '•', inset: 2, hang: 12 };

/** Separates items that share a line. HTML would collapse a second ordinary space. */
export const INLINE_SEPARATOR = ' \u00A0|\u00A0 ';

/** How far a heading's band reaches into the margins, so that its text lines up with the rest. */
export const BAND_OUTSET = 5;

const INK = '#1A1A1A';
const SLATE = '#4A5360';
const TEAL = '#0B6670';
const NAVY = '#1C3557';

/** Every writer draws from this table. Lengths are in points. */
export const DESIGN_TABLE: Record<Design, DesignSpec> = {
  classic: {
    label: 'Classic',
    description: 'A centred name, serif type and fine rules',
    fonts: {
      regular: 'MeritfolioSerif-Regular',
      bold: 'MeritfolioSerif-SemiBold',
      italic: 'MeritfolioSerif-Italic',
    },
    officeFont: 'Cambria',
    margin: { x: 58, y: 50 },
    afterHeading: 6,
    letterTextSize: 11,
    styles: {
      name: { face: 'bold', colour: INK, size: 24, leading: 30, before: 0, centred: true },
      headline: { face: 'italic', colour: INK, size: 12, leading: 16, before: 0, centred: true },
      contact: { face: 'regular', colour: INK, size: 9.5, leading: 12, before: 3, centred: true },
      heading: { face: 'bold', colour: INK, size: 13, leading: 17, before: 15 },
      title: { face: 'bold', colour: INK, size: 10.5, leading: 14, before: 10 },
      subtitle: { face: 'italic', colour: INK, size: 10.5, leading: 14, before: 0 },
      text: { face: 'regular', colour: INK, size: 10.5, leading: 14, before: 2.5 },
    },
    detail: { face: 'regular', colour: INK },
    headingRule: { colour: INK, thickness: 0.5, gap: 1 },
  },
  modern: {
    label: 'Modern',
    description: 'A large name, open spacing and a teal accent',
    fonts: { regular: 'Inter-Regular', bold: 'Inter-SemiBold' },
    officeFont: 'Arial',
    margin: { x: 56, y: 50 },
    afterHeading: 5,
    letterTextSize: 10.5,
    styles: {
      name: { face: 'bold', colour: INK, size: 27, leading: 32, before: 0 },
      headline: { face: 'regular', colour: TEAL, size: 13, leading: 19, before: 0 },
      contact: { face: 'regular', colour: SLATE, size: 9, leading: 11, before: 4 },
      heading: { face: 'bold', colour: TEAL, size: 12.5, leading: 16, before: 15 },
      title: { face: 'bold', colour: INK, size: 10, leading: 14, before: 10 },
      subtitle: { face: 'regular', colour: SLATE, size: 10, leading: 14, before: 0 },
      text: { face: 'regular', colour: INK, size: 10, leading: 14, before: 3 },
    },
    detail: { face: 'regular', colour: SLATE },
    letterheadRule: { colour: TEAL, thickness: 2.25, gap: 12 },
  },
  compact: {
    label: 'Compact',
    description: 'Banded headings, and more on each page',
    fonts: { regular: 'MeritfolioSans-Regular', bold: 'MeritfolioSans-SemiBold' },
    officeFont: 'Calibri',
    margin: { x: 46, y: 40 },
    afterHeading: 4,
    letterTextSize: 11.5,
    styles: {
      name: { face: 'bold', colour: NAVY, size: 20, leading: 24, before: 0 },
      headline: { face: 'bold', colour: SLATE, size: 11, leading: 14, before: 0 },
      contact: { face: 'regular', colour: INK, size: 9.5, leading: 12, before: 1 },
      heading: { face: 'bold', colour: NAVY, size: 11, leading: 16, before: 9 },
      title: { face: 'bold', colour: INK, size: 10, leading: 12.5, before: 6 },
      subtitle: { face: 'regular', colour: SLATE, size: 10, leading: 12.5, before: 0 },
      text: { face: 'regular', colour: INK, size: 10, leading: 12.5, before: 1 },
    },
    detail: { face: 'regular', colour: SLATE },
    headingBand: '#E6ECF4',
    runsIn: true,
  },
};

/**
 * Returns `design` with the larger type and margins of a letter. A letter has no headings to
 * separate its text from the letterhead, so every design gets a letterhead rule.
 */
export function getLetterDesign(design: DesignSpec): DesignSpec {
  const { text, heading } = design.styles;
  return {
    ...design,
    margin: { x: 68, y: 54 },
    letterheadRule: design.letterheadRule ?? { colour: heading.colour, thickness: 0.5, gap: 10 },
    styles: {
      ...design.styles,
      text: { ...text, size: design.letterTextSize, leading: 15.5, before: 0 },
    },
  };
}

/** The same type, with less air between its lines and paragraphs. */
export function tightened(design: DesignSpec): DesignSpec {
  const closer = (style: BlockStyle): BlockStyle => ({
    ...style,
    before: Math.round(style.before * 0.7),
    leading: style.leading - 0.5,
  });
  const { heading, title, text } = design.styles;
  return {
    ...design,
    afterHeading: design.afterHeading - 1,
    styles: {
      ...design.styles,
      heading: closer(heading),
      title: closer(title),
      text: closer(text),
    },
  };
}

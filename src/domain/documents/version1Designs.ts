import type { Design } from '../../types/documentSettings.types';
import type { DesignSpec } from '../../types/layout.types';
import { BLACK, GRAY } from './designs';

const TEAL = '#0B6670';
const NAVY = '#1C3557';

/** Version 1 printed neither of these roles. */
const UNUSED_STYLES = {
  position: { face: 'Regular', color: BLACK, size: 10, leading: 14, before: 0 },
  pageHeader: { face: 'Regular', color: BLACK, size: 10, leading: 14, before: 0 },
} as const;

/** The designs of documents with `designVersion: 1`. Sent copies depend on these exact values. */
export const VERSION_1_DESIGNS: Record<Design, DesignSpec> = {
  classic: {
    fontFamily: 'MeritfolioSerif',
    officeFont: 'Cambria',
    margin: { x: 58, y: 50 },
    afterHeading: 6,
    paragraphGap: 0,
    letterTextSize: 11,
    styles: {
      ...UNUSED_STYLES,
      name: { face: 'SemiBold', color: BLACK, size: 24, leading: 30, before: 0, centred: true },
      headline: { face: 'Italic', color: BLACK, size: 12, leading: 16, before: 0, centred: true },
      contact: { face: 'Regular', color: BLACK, size: 9.5, leading: 12, before: 3, centred: true },
      heading: { face: 'SemiBold', color: BLACK, size: 13, leading: 17, before: 15 },
      title: { face: 'SemiBold', color: BLACK, size: 10.5, leading: 14, before: 10 },
      subtitle: { face: 'Italic', color: BLACK, size: 10.5, leading: 14, before: 0 },
      text: { face: 'Regular', color: BLACK, size: 10.5, leading: 14, before: 2.5 },
    },
    detail: { face: 'Regular', color: BLACK },
    headingRule: { color: BLACK, thickness: 0.5, gap: 1 },
  },
  modern: {
    fontFamily: 'Inter',
    officeFont: 'Arial',
    margin: { x: 56, y: 50 },
    afterHeading: 5,
    paragraphGap: 0,
    letterTextSize: 10.5,
    styles: {
      ...UNUSED_STYLES,
      name: { face: 'SemiBold', color: BLACK, size: 27, leading: 32, before: 0 },
      headline: { face: 'Regular', color: TEAL, size: 13, leading: 19, before: 0 },
      contact: { face: 'Regular', color: GRAY, size: 9, leading: 11, before: 4 },
      heading: { face: 'SemiBold', color: TEAL, size: 12.5, leading: 16, before: 15 },
      title: { face: 'SemiBold', color: BLACK, size: 10, leading: 14, before: 10 },
      subtitle: { face: 'Regular', color: GRAY, size: 10, leading: 14, before: 0 },
      text: { face: 'Regular', color: BLACK, size: 10, leading: 14, before: 3 },
    },
    detail: { face: 'Regular', color: GRAY },
    letterheadRule: { color: TEAL, thickness: 2.25, gap: 12 },
  },
  compact: {
    fontFamily: 'MeritfolioSans',
    officeFont: 'Calibri',
    margin: { x: 46, y: 40 },
    afterHeading: 4,
    paragraphGap: 0,
    letterTextSize: 11.5,
    styles: {
      ...UNUSED_STYLES,
      name: { face: 'SemiBold', color: NAVY, size: 20, leading: 24, before: 0 },
      headline: { face: 'SemiBold', color: GRAY, size: 11, leading: 14, before: 0 },
      contact: { face: 'Regular', color: BLACK, size: 9.5, leading: 12, before: 1 },
      heading: { face: 'SemiBold', color: NAVY, size: 11, leading: 16, before: 9 },
      title: { face: 'SemiBold', color: BLACK, size: 10, leading: 12.5, before: 6 },
      subtitle: { face: 'Regular', color: GRAY, size: 10, leading: 12.5, before: 0 },
      text: { face: 'Regular', color: BLACK, size: 10, leading: 12.5, before: 1 },
    },
    detail: { face: 'Regular', color: GRAY },
    headingBand: { color: '#E6ECF4', edgeColor: '#E6ECF4' },
    runsIn: true,
  },
};

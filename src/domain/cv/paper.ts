import type { Paper } from '../../types/cv.types';

// The regions for which Unicode's CLDR gives US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperForRegion(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode?.toUpperCase() ?? '') ? 'letter' : 'a4';
}

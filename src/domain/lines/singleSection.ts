import type { CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';

/** Presents a text without sections, such as a letter, to the code that works on a CV's sections. */
export function wrapInSection(heading: string, lines: Line[]): CvSection {
  return { key: 'text', kind: 'custom', heading, lines };
}

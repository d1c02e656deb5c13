// The check and its remedies work on sections, so a CV's own headline is presented as one.
import type { Cv, CvSection } from '../../types/cv.types';
import { getBody } from '../lines/lineText';

const HEADLINE_KEY = 'headline';

export function wrapHeadline(headline: string): CvSection {
  return {
    key: HEADLINE_KEY,
    kind: 'custom',
    heading: 'Headline',
    lines: [{ id: HEADLINE_KEY, text: headline }],
  };
}

/** Applies `change` to the sections of `cv` and to the section that stands for its headline. */
export function editWithHeadline(cv: Cv, change: (sections: CvSection[]) => CvSection[]): Cv {
  if (!cv.headline) return { ...cv, sections: change(cv.sections) };
  const sections = change([...cv.sections, wrapHeadline(cv.headline)]);
  return {
    ...cv,
    headline: getBody(sections.find(({ key }) => key === HEADLINE_KEY)?.lines ?? []),
    sections: sections.filter(({ key }) => key !== HEADLINE_KEY),
  };
}

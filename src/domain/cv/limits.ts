import * as v from 'valibot';
import { CV_LIMITS, cvSectionsSchema, type CvSection } from '../../types/cv.types';
import { countCharacters } from '../../types/line.types';
import { formatCount } from '../../utils/text';
import { getSectionLabel } from './describeSection';

export function getValidationError(schema: v.GenericSchema, value: unknown): string | undefined {
  return v.safeParse(schema, value).issues?.[0].message;
}

/** Why this much evidence will not go into one CV. */
export function getSizeError(sections: readonly CvSection[]): string | undefined {
  const long = sections.find(({ lines }) => countCharacters(lines) > CV_LIMITS.body);
  const problem = long
    ? `“${getSectionLabel(long)}” would pass ${formatCount(CV_LIMITS.body)} characters.`
    : getValidationError(cvSectionsSchema, sections);
  return problem && `${problem} Leave some evidence out.`;
}

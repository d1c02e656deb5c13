import { EMPLOYER_LABELS, TITLE_LABELS } from '../words/labelWords';
import { createMatcher } from '../words/wordTable';

export type RoleField = 'title' | 'employer';

const isEmployerLabel = createMatcher(EMPLOYER_LABELS);
const isTitleLabel = createMatcher(TITLE_LABELS);

/** Returns the field that `text` labels, such as `title` for "Position held". */
export function getFieldLabel(text: string): RoleField | undefined {
  if (isEmployerLabel(text)) return 'employer';
  return isTitleLabel(text) ? 'title' : undefined;
}

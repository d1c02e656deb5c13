// The title and employer that follow a label such as `Job title:`.
import { SCORES, type Candidate } from '../candidates';
import { trimTitle } from './headline';
import { findLabelledValues, isLabelLine } from './labels';
import { couldBeTitle, isNamePhrase, isTitlePhrase } from './phrases';

const MAX_TOP_LINE_COUNT = 25;
/** Below the top of an advert, these labels often give a category, a contact or a division. */
const AMBIGUOUS_LABEL =
  /^(?:job|role|position|post|title|organi[sz]ation) ?(?:[:–-]|$)|^company [–-]/i;
/** These are also items of a menu, so they count only beside another label. */
const MENU_LABEL = /^(?:company|unternehmen|entreprise|empresa)$/i;
const SITE_SUFFIX = / (?:Jobs|Careers)$/;

function findRoleValues(lines: readonly string[], field: 'title' | 'employer'): string[] {
  const reliableLines = lines.filter((line, index) =>
    MENU_LABEL.test(line)
      ? [lines[index - 2], lines[index + 2]].some((other = '') => isLabelLine(other))
      : index < MAX_TOP_LINE_COUNT || !AMBIGUOUS_LABEL.test(line),
  );
  return findLabelledValues(reliableLines, field);
}

/** A value that names no known job may be a category, so a heading outweighs it. */
export function findLabelledTitle(lines: readonly string[]): Candidate[] {
  const title = findRoleValues(lines, 'title').find(couldBeTitle);
  if (!title) return [];
  return [
    { text: trimTitle(title), score: isTitlePhrase(title) ? SCORES.labelled : SCORES.strong },
  ];
}

export function findLabelledEmployer(lines: readonly string[]): Candidate[] {
  const text = findRoleValues(lines, 'employer').find(isNamePhrase);
  return text ? [{ text: text.replace(SITE_SUFFIX, ''), score: SCORES.labelled }] : [];
}

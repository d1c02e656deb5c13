// The title and employer that follow a label such as `Job title:`.
import { SCORES, type Candidate } from '../candidates';
import { trimTitle } from './headline';
import { findLabelledValues } from './labels';
import { couldBeTitle, isNamePhrase, isTitlePhrase } from './phrases';

const MAX_TOP_LINE_COUNT = 25;
/** Below the top of an advert, these labels often give a category, a contact or a division. */
const AMBIGUOUS_LABEL =
  /^(?:job|role|position|post|title|organi[sz]ation) ?(?:[:–-]|$)|^company [–-]/i;

function findRoleValues(lines: readonly string[], field: 'title' | 'employer'): string[] {
  const reliableLines = lines.filter(
    (line, index) => index < MAX_TOP_LINE_COUNT || !AMBIGUOUS_LABEL.test(line),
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
  return text ? [{ text, score: SCORES.labelled }] : [];
}

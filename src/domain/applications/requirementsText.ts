import { parseBodyLines } from '../cv/body';

/** About the number of characters that fit on one line of a phone's text field. */
const PHONE_LINE_LENGTH = 35;

/** Joins `requirements` for the editor's field, with blank lines between them if any may wrap. */
export function formatRequirementsText(requirements: readonly string[]): string {
  const mayWrap = requirements.some((requirement) => requirement.length > PHONE_LINE_LENGTH);
  return requirements.join(mayWrap ? '\n\n' : '\n');
}

export function parseRequirementsText(text: string): string[] {
  return parseBodyLines(text).map((line) => line.text);
}

/** Returns the editor's two fields. `desirable` is the subset of `requirements` for the second. */
export function formatRequirementLists(
  requirements: readonly string[] = [],
  desirable: readonly string[] = [],
): { requirements: string; desirableRequirements: string } {
  return {
    requirements: formatRequirementsText(requirements.filter((line) => !desirable.includes(line))),
    desirableRequirements: formatRequirementsText(
      requirements.filter((line) => desirable.includes(line)),
    ),
  };
}

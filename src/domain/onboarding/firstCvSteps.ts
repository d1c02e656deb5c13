import * as v from 'valibot';
import { firstCvFormSchema, type FirstCvForm } from './firstCvForm';

/** The paths of each step's fields. The last step has all the others. */
const STEP_PATHS = [/^profile\.(?!summary)/, /^jobs/, /^studies/];

/** Returns the index of the first step that has an invalid field, or of the last step. */
export function findFurthestStepIndex(values: FirstCvForm): number {
  const { issues = [] } = v.safeParse(firstCvFormSchema, values);
  const paths = issues.map((issue) => v.getDotPath(issue) ?? '');
  const index = STEP_PATHS.findIndex((pattern) => paths.some((path) => pattern.test(path)));
  return index < 0 ? STEP_PATHS.length : index;
}

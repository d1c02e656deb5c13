import * as v from 'valibot';
import type { Application, Posting } from '../../types/application.types';
import { APPLICATION_LIMITS, OUTCOMES, roleEntries, STATUSES } from '../../types/application.types';
import { createErrorCheck, freeText } from '../../types/fields.types';
import type { Change } from '../../types/records.types';
import { today } from '../../utils/days';
import { truncateText } from '../../utils/text';
import { upsertRecord } from '../records/changes';
import { collections, MAIN } from '../records/collections';
import { CHOOSE_OUTCOME, pastDaySchema } from './dialogForms';
import { buildFieldChanges } from './edits';
import { getLabelValues, labelFormEntries } from './labels';
import { buildNewApplicationChanges } from './newApplication';
import { formatRequirementLists, parseRequirementsText } from './requirementsText';

const { requirements: MAX_LINE_COUNT, requirement: MAX_LINE_LENGTH } = APPLICATION_LIMITS;

function getRequirementsError(lines: readonly string[]): string | undefined {
  const overlongLine = lines.find((line) => line.length > MAX_LINE_LENGTH);
  if (overlongLine === undefined) return undefined;
  return `Keep each line to ${MAX_LINE_LENGTH} characters. “${truncateText(overlongLine, 24)}” has ${overlongLine.length}.`;
}

const requirementLinesSchema = v.pipe(
  v.string(),
  v.transform(parseRequirementsText),
  createErrorCheck<string[]>(getRequirementsError),
);

export const editorSchema = v.pipe(
  v.object({
    ...roleEntries,
    ...labelFormEntries,
    postingText: freeText(APPLICATION_LIMITS.postingText),
    requirements: requirementLinesSchema,
    desirableRequirements: requirementLinesSchema,
    status: v.picklist(STATUSES),
    statusDate: pastDaySchema,
    appliedDate: pastDaySchema,
    outcome: v.optional(v.picklist(OUTCOMES)),
  }),
  v.forward(
    v.check(({ status, outcome }) => status !== 'closed' || outcome !== undefined, CHOOSE_OUTCOME),
    ['outcome'],
  ),
  v.forward(
    v.check(
      ({ appliedDate = '', statusDate = today() }) => appliedDate <= statusDate,
      'Choose a day no later than the status date.',
    ),
    ['appliedDate'],
  ),
  // The form has two lists. A record has one, and names its desirable lines.
  v.transform(({ requirements, desirableRequirements, ...values }) => ({
    ...values,
    requirements: [...new Set([...requirements, ...desirableRequirements])],
    desirableRequirements:
      desirableRequirements.length > 0 ? [...new Set(desirableRequirements)] : undefined,
  })),
  v.forward(
    v.check(
      ({ requirements }) => requirements.length <= MAX_LINE_COUNT,
      ({ input }) =>
        `Keep at most ${MAX_LINE_COUNT} requirements. There are ${input.requirements.length}.`,
    ),
    ['requirements'],
  ),
);

export type EditorValues = v.InferInput<typeof editorSchema>;
export type EditorResult = v.InferOutput<typeof editorSchema>;

/** The status fields apply only to a new application; `buildEditChanges` ignores them. */
export function getEditorValues(application?: Application, posting?: Posting): EditorValues {
  return {
    title: application?.title ?? '',
    employer: application?.employer ?? '',
    location: application?.location ?? '',
    url: application?.url ?? '',
    postingText: posting?.postingText ?? '',
    ...formatRequirementLists(application?.requirements, application?.desirableRequirements),
    deadline: application?.deadline ?? '',
    salaryNote: application?.salaryNote ?? '',
    ...getLabelValues(application),
    status: 'saved',
    statusDate: today(),
    appliedDate: '',
  };
}

export function buildAdditionChanges(id: string, result: EditorResult): Change[] {
  return buildNewApplicationChanges(id, { ...result, statusDate: result.statusDate ?? today() });
}

export function buildEditChanges(
  application: Application,
  posting: Posting | undefined,
  result: EditorResult,
): Change[] {
  const { postingText, status, statusDate, appliedDate, outcome, ...role } = result;
  const changes = buildFieldChanges(application, role);
  if (postingText === (posting?.postingText ?? '')) return changes;
  return [
    ...changes,
    upsertRecord(collections.posting(application.id), posting, MAIN, { postingText }),
  ];
}

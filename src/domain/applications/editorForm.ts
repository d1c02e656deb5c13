import * as v from 'valibot';
import type { Application, Posting } from '../../types/application.types';
import { APPLICATION_LIMITS, OUTCOMES, roleEntries, STATUSES } from '../../types/application.types';
import { freeText } from '../../types/fields.types';
import type { Change } from '../../types/records.types';
import { today } from '../../utils/days';
import { truncateText } from '../../utils/text';
import { bodyLines } from '../cv/body';
import { upsertRecord } from '../records/changes';
import { collections, MAIN } from '../records/collections';
import { CHOOSE_OUTCOME, pastDaySchema } from './dialogForms';
import { buildFieldChanges } from './edits';
import { newApplicationChanges } from './newApplication';
import { formatRequirementsText } from './requirementsText';

const { requirements: MOST_LINES, requirement: LONGEST_LINE } = APPLICATION_LIMITS;

function getRequirementsError(lines: readonly string[]): string | undefined {
  if (lines.length > MOST_LINES) {
    return `Keep at most ${MOST_LINES} requirements. There are ${lines.length}.`;
  }
  const overlongLine = lines.find((line) => line.length > LONGEST_LINE);
  if (overlongLine === undefined) return undefined;
  return `Keep each line to ${LONGEST_LINE} characters. “${truncateText(overlongLine, 24)}” has ${overlongLine.length}.`;
}

const requirementLinesSchema = v.pipe(
  v.string(),
  v.transform((typed) => bodyLines(typed).map(({ text }) => text)),
  v.rawCheck(({ dataset, addIssue }) => {
    const message = dataset.typed && getRequirementsError(dataset.value);
    if (message) addIssue({ message });
  }),
);

export const editorSchema = v.pipe(
  v.object({
    ...roleEntries,
    postingText: freeText(APPLICATION_LIMITS.postingText),
    requirements: requirementLinesSchema,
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
    requirements: formatRequirementsText(application?.requirements ?? []),
    deadline: application?.deadline ?? '',
    salaryNote: application?.salaryNote ?? '',
    status: 'saved',
    statusDate: today(),
    appliedDate: '',
  };
}

export function additionChanges(id: string, result: EditorResult): Change[] {
  return newApplicationChanges(id, { ...result, statusDate: result.statusDate ?? today() });
}

export function buildEditChanges(
  application: Application,
  posting: Posting | undefined,
  result: EditorResult,
): Change[] {
  const { title, employer, location, url, requirements, deadline, salaryNote, postingText } =
    result;
  const role = { title, employer, location, url, requirements, deadline, salaryNote };
  const changes = buildFieldChanges(application, role);
  if (postingText === (posting?.postingText ?? '')) return changes;
  return [
    ...changes,
    upsertRecord(collections.posting(application.id), posting, MAIN, { postingText }),
  ];
}

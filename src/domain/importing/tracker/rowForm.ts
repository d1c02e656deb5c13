import { roleEntries } from '@/types/application.types';
import { daySchema, orAbsent } from '@/types/fields.types';
import * as v from 'valibot';
import { getLabelValues, labelFormEntries } from '../../applications/labels';
import { getEditedFields } from '../../records/formDraft';
import { getStatusCode, parseStatusCode, statusCodeSchema } from './statuses/statusCodes';
import type { ImportedApplication } from './tracker';

export const rowFormSchema = v.object({
  ...v.omit(v.object(roleEntries), ['requirements', 'desirableRequirements']).entries,
  ...labelFormEntries,
  statusCode: statusCodeSchema,
  statusDate: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter the day it reached this status.'),
    daySchema,
  ),
  appliedDate: orAbsent(daySchema),
});
type RowFormValues = v.InferInput<typeof rowFormSchema>;
type RowFormOutput = v.InferOutput<typeof rowFormSchema>;

/** The values for every row that lacks one of the required fields. */
export const defaultsFormSchema = v.object({
  title: orAbsent(roleEntries.title),
  employer: orAbsent(roleEntries.employer),
  statusDate: orAbsent(daySchema),
});

const rowEditSchema = v.fallback(v.partial(rowFormSchema), {});

export function getRowFormValues(application: ImportedApplication): RowFormValues {
  return {
    title: application.title,
    employer: application.employer,
    statusCode: getStatusCode(application),
    statusDate: application.statusDate ?? '',
    appliedDate: application.appliedDate ?? '',
    location: application.location ?? '',
    url: application.url ?? '',
    deadline: application.deadline ?? '',
    salaryNote: application.salaryNote ?? '',
    ...getLabelValues(application),
  };
}

/** Only changed values are stored, so that the other fields still follow a column correction. */
export function getChangedValues(
  submitted: RowFormOutput,
  initialValues: RowFormValues,
): Record<string, unknown> {
  const entries = Object.entries(submitted).map(([name, value]) => [name, value ?? ''] as const);
  return getEditedFields(
    { ...Object.fromEntries(entries), ...getLabelValues(submitted) },
    initialValues,
  );
}

/** Converts changed form values to application fields. A cleared field becomes `undefined`. */
export function parseRowEdit(changedValues: unknown): Partial<ImportedApplication> {
  const { statusCode, ...fields }: Partial<RowFormOutput> = v.parse(rowEditSchema, changedValues);
  return statusCode ? { ...fields, ...parseStatusCode(statusCode) } : fields;
}

import * as v from 'valibot';
import { OUTCOMES, STATUSES } from '@/types/application.types';
import { formatStatus } from '@/domain/applications/statuses';
import type { StatusFields } from '../tracker';

/** A status and its outcome as one value, so that a single menu can set both. */
export const statusCodeSchema = v.picklist([...STATUSES, ...OUTCOMES]);
export type StatusCode = v.InferOutput<typeof statusCodeSchema>;

export function getStatusCode({ status, outcome }: StatusFields): StatusCode {
  return outcome ?? status;
}

export function parseStatusCode(code: StatusCode): StatusFields {
  return v.is(v.picklist(OUTCOMES), code)
    ? { status: 'closed', outcome: code }
    : { status: code, outcome: undefined };
}

export const STATUS_CODE_OPTIONS = statusCodeSchema.options.map((value) => {
  const { status, outcome } = parseStatusCode(value);
  return { value, label: formatStatus(status, outcome) };
});

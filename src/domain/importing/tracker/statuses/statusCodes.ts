import * as v from 'valibot';
import { OUTCOMES, STATUSES } from '@/types/application.types';
import { standingLabel } from '@/domain/applications/statuses';
import type { Standing } from '../tracker';

/** A status and its outcome as one value, so that a single menu can set both. */
export const statusCodeSchema = v.picklist([...STATUSES, ...OUTCOMES]);
export type StatusCode = v.InferOutput<typeof statusCodeSchema>;

export function getStatusCode({ status, outcome }: Standing): StatusCode {
  return outcome ?? status;
}

export function parseStatusCode(code: StatusCode): Standing {
  return v.is(v.picklist(OUTCOMES), code)
    ? { status: 'closed', outcome: code }
    : { status: code, outcome: undefined };
}

export const STATUS_CODE_OPTIONS = statusCodeSchema.options.map((value) => {
  const { status, outcome } = parseStatusCode(value);
  return { value, label: standingLabel(status, outcome) };
});

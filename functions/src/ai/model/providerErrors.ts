import * as v from 'valibot';
import { RunError } from './aiModel';

const BUSY_STATUSES = [429, 503, 529];
const EXHAUSTED_ACCOUNT =
  /insufficient[_ ](?:quota|credits?|balance|funds)|credit[_ ]balance|billing_/i;

/** A field that is not a short identifier may quote the request, so it is discarded. */
const identifierSchema = v.fallback(
  v.optional(v.union([v.number(), v.pipe(v.string(), v.regex(/^[\w.[\]-]{1,64}$/))])),
  undefined,
);

const errorBodySchema = v.object({
  error: v.object({
    code: identifierSchema,
    type: identifierSchema,
    param: identifierSchema,
    message: v.fallback(v.string(), ''),
  }),
});

/** Some providers wrap the error in an array. */
const responseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.transform((body): unknown => (Array.isArray(body) ? body[0] : body)),
  errorBodySchema,
);

/** Returns the error that a response reports. Some gateways report one with status 200. */
export function findProviderError(status: number, responseText: string): RunError | undefined {
  const parsed = v.safeParse(responseSchema, responseText);
  if (status === 200 && !parsed.success) return undefined;

  const { message, ...identifiers } = parsed.success ? parsed.output.error : { message: '' };
  const statuses = [status, ...Object.values(identifiers)];
  const description = `The provider returned status ${status} ${JSON.stringify(identifiers)}`;
  if (statuses.includes(402) || EXHAUSTED_ACCOUNT.test(`${description} ${message}`))
    return new RunError('modelExhausted', description);
  const isBusy = BUSY_STATUSES.some((busyStatus) => statuses.includes(busyStatus));
  return new RunError(isBusy ? 'modelBusy' : 'modelError', description);
}

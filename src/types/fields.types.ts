import * as v from 'valibot';
import { isDay } from '../utils/days';
import { formatCount } from '../utils/text';

type LengthMessage = (issue: { input: string }) => string;

type OptionalTextSchema<Output> = v.OptionalSchema<
  v.GenericSchema<string, Output | undefined>,
  undefined
>;

function limitLength(max: number): v.MaxLengthAction<string, number, LengthMessage> {
  return v.maxLength<string, number, LengthMessage>(
    max,
    ({ input }) =>
      `Use at most ${formatCount(max)} characters. This has ${formatCount(input.length)}.`,
  );
}

/** Kept as typed, spaces and all, for text that is saved while the user is still typing. */
export function freeText(max: number): v.GenericSchema<string> {
  return v.pipe(v.string(), limitLength(max));
}

export function requiredText(max: number, emptyMessage: string): v.GenericSchema<string> {
  return v.pipe(v.string(emptyMessage), v.trim(), v.nonEmpty(emptyMessage), limitLength(max));
}

/** A form's empty field and a record's absent field are the same thing. */
export function orAbsent<Output>(
  schema: v.GenericSchema<string, Output>,
): OptionalTextSchema<Output> {
  return v.optional(
    v.pipe(
      v.string(),
      v.transform((text): string | undefined => text.trim() || undefined),
      v.optional(schema),
    ),
  );
}

export function optionalText(max: number): OptionalTextSchema<string> {
  return orAbsent(freeText(max));
}

/** Fails with the message that `getError` returns, if it returns one. */
export function createErrorCheck<Value>(
  getError: (value: Value) => string | undefined,
): v.RawCheckAction<Value> {
  return v.rawCheck(({ dataset, addIssue }) => {
    const message = dataset.typed && getError(dataset.value);
    if (message) addIssue({ message });
  });
}

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** A calendar day, `yyyy-mm-dd`. It never passes through a time zone. */
export const daySchema = v.pipe(
  v.string(),
  v.check(isDay, 'Enter a real date, such as 2027-03-01.'),
);

/** A moment in UTC, as `Date.prototype.toISOString` writes it. */
export const instantSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
);

/** By the device's clock, for display. The sync layer keeps the revision and the server's time. */
export const timestampedEntries = {
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
};

export type Timestamped = v.InferOutput<v.ObjectSchema<typeof timestampedEntries, undefined>>;

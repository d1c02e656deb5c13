import * as v from 'valibot';
import { formatCount } from '../utils/text';
import { freeText, idSchema } from './fields.types';
import { webLinkSchema } from './reach.types';

/** These two limits keep a document within Firestore's 1 MiB, overhead included. */
const MAX_LINE_COUNT = 3000;
const MAX_KILOBYTES = 800;

/** An evidence item that a line rests on, as it was worded when the line last agreed with it. */
export const lineSourceSchema = v.object({
  evidenceId: idSchema,
  text: v.string(),
  /** What the item says beside its wording: a skill's level or a tool's years of use. */
  details: v.optional(v.string()),
  /** For an achievement, the job that it belonged to. */
  experienceId: v.optional(idSchema),
  /** Set if the line only quotes one figure of the item. The value is that figure's key. */
  figure: v.optional(v.string()),
  /** Set if the line names a job or a degree, as opposed to stating a paragraph of it. */
  isEntry: v.optional(v.boolean()),
  /** The fingerprint of a later version of the item, against which the user kept their wording. */
  declined: v.optional(v.string()),
});
export type LineSource = v.InferOutput<typeof lineSourceSchema>;

/** It quotes the text that it applies to, so that it can be found again after a rewrite. */
const textFormatSchema = v.object({
  kind: v.picklist(['bold', 'italic', 'link']),
  /** The offset of `text` in the line. */
  start: v.pipe(v.number(), v.integer(), v.minValue(0)),
  text: v.pipe(v.string(), v.nonEmpty()),
  url: v.optional(webLinkSchema),
});
export type TextFormat = v.InferOutput<typeof textFormatSchema>;

export const lineSchema = v.object({
  /** Unique within its document. */
  id: idSchema,
  /** Absent for a paragraph. A name is one skill or tool, and prints in a comma-separated row. */
  kind: v.optional(v.picklist(['bullet', 'name'])),
  /** Plain text without a bullet mark or a line break. An empty paragraph is a blank line. */
  text: v.string(),
  formats: v.optional(v.array(textFormatSchema)),
  /** The label of the row that a name prints in. */
  group: v.optional(v.string()),
  hidden: v.optional(v.boolean()),
  sources: v.optional(v.array(lineSourceSchema)),
  /** The wording was accepted from an AI run, so a later run does not take it for the user's. */
  isSuggested: v.optional(v.boolean()),
  /** What the user is asked to write here. It never prints, and blocks export while `text` is empty. */
  prompt: v.optional(v.string()),
});
export type Line = v.InferOutput<typeof lineSchema>;

export const MAX_DISMISSED_WARNINGS_LENGTH = 3500;

/** The space-separated keys of what the check before an export has raised already. */
export const dismissedWarningsSchema = v.optional(freeText(MAX_DISMISSED_WARNINGS_LENGTH));

export const MAX_EARLIER_NAME_COUNT = 30;

/** The words of a text that refer to the role or employer that it was first written for. */
export const earlierNamesSchema = v.optional(
  v.pipe(v.array(v.pipe(v.string(), v.regex(/^.{1,200}$/))), v.maxLength(MAX_EARLIER_NAME_COUNT)),
);

export function countCharacters(lines: readonly Line[]): number {
  return lines.reduce((sum, { text }) => sum + text.length, 0);
}

/** `subject` starts the error message, as in "A letter". */
export function createLinesSchema(maxCharacters: number, subject: string): v.GenericSchema<Line[]> {
  return v.pipe(
    v.array(lineSchema),
    v.check(
      (lines) => countCharacters(lines) <= maxCharacters,
      ({ input }) =>
        `${subject} holds at most ${formatCount(maxCharacters)} characters. This has ${formatCount(countCharacters(input))}.`,
    ),
  );
}

/** The size of `value` as UTF-8 JSON. */
export function measureKilobytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length / 1000;
}

/** The size includes the evidence wording that the sources record. */
export function limitStoredSize<Content>(
  subject: string,
  getLines: (content: Content) => readonly Line[],
  maxLineCount = MAX_LINE_COUNT,
): v.CheckAction<Content, () => string> {
  return v.check(
    (content) =>
      getLines(content).length <= maxLineCount && measureKilobytes(content) <= MAX_KILOBYTES,
    () =>
      `${subject} holds at most ${formatCount(maxLineCount)} lines and ${MAX_KILOBYTES} KB, counting the evidence behind them. Delete some lines.`,
  );
}

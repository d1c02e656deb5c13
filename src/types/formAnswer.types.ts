import * as v from 'valibot';
import { documentSettingsSchema } from './documentSettings.types';
import { idSchema, requiredText, timestampedEntries } from './fields.types';
import { MAX_PROSE_LINES } from './letter.types';
import {
  createLinesSchema,
  dismissedWarningsSchema,
  earlierNamesSchema,
  limitStoredSize,
} from './line.types';

export const FORM_ANSWER_LIMITS = { answers: 40, question: 1000, characters: 30_000 } as const;

export const LENGTH_UNITS = ['words', 'characters'] as const;

/** The id of the answer that is an application's supporting statement. */
export const STATEMENT_ID = 'statement';

export const formAnswerSchema = v.object({
  id: idSchema,
  question: requiredText(FORM_ANSWER_LIMITS.question, 'Enter the question.'),
  /** The form's limit. A longer answer is still saved, so that it can be cut down. */
  limit: v.optional(
    v.object({
      count: v.pipe(v.number(), v.integer(), v.minValue(1)),
      unit: v.picklist(LENGTH_UNITS),
    }),
  ),
  lines: v.pipe(
    createLinesSchema(FORM_ANSWER_LIMITS.characters, 'An answer'),
    limitStoredSize('An answer', (lines) => lines, MAX_PROSE_LINES),
  ),
  dismissedWarnings: dismissedWarningsSchema,
  earlierNames: earlierNamesSchema,
  /** Only for the supporting statement. Absent while it inherits its CV's settings. */
  settings: v.optional(documentSettingsSchema),
});
export type FormAnswer = v.InferOutput<typeof formAnswerSchema>;

/**
 * The answers to one application's form. Its id is the application's. It is not stored under the
 * application, so that the answers of all applications are one collection to search.
 */
export const formAnswersSchema = v.object({
  ...timestampedEntries,
  answers: v.pipe(
    v.array(formAnswerSchema),
    v.maxLength(
      FORM_ANSWER_LIMITS.answers,
      `An application holds at most ${FORM_ANSWER_LIMITS.answers} answers.`,
    ),
    limitStoredSize('An application’s form', (answers) => answers.flatMap(({ lines }) => lines)),
  ),
});
export type FormAnswers = v.InferOutput<typeof formAnswersSchema>;

import * as v from 'valibot';
import { documentSettingsSchema } from './documentSettings.types';
import { freeText, timestampedEntries } from './fields.types';
import {
  createLinesSchema,
  dismissedWarningsSchema,
  earlierNamesSchema,
  limitStoredSize,
} from './line.types';

export const MAX_LETTER_LENGTH = 10_000;
/** Also the limit of a form answer, which can be sent as a letter is. */
export const MAX_PROSE_LINES = 500;

export const letterEntries = {
  /** Name and address, a line each. */
  recipient: freeText(500),
  subject: freeText(500),
  /** From the greeting to the signature. */
  lines: v.pipe(
    createLinesSchema(MAX_LETTER_LENGTH, 'A letter'),
    limitStoredSize('A letter', (lines) => lines, MAX_PROSE_LINES),
  ),
};

export const letterSchema = v.object({
  ...timestampedEntries,
  ...letterEntries,
  dismissedWarnings: dismissedWarningsSchema,
  earlierNames: earlierNamesSchema,
  /** Absent while the letter inherits its CV's settings. */
  settings: v.optional(documentSettingsSchema),
});
export type Letter = v.InferOutput<typeof letterSchema>;
export type LetterFields = Pick<Letter, keyof typeof letterEntries>;

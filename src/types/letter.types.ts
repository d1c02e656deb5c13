import * as v from 'valibot';
import { documentSettingsSchema } from './documentSettings.types';
import { freeText, revisedEntries } from './fields.types';

export const letterEntries = {
  /** Name and address, a line each. */
  recipient: freeText(500),
  subject: freeText(500),
  /** From the greeting to the signature. */
  body: freeText(10_000),
};

export const letterSchema = v.object({
  ...revisedEntries,
  ...letterEntries,
  /** Absent while the letter inherits its CV's settings. */
  settings: v.optional(documentSettingsSchema),
});
export type Letter = v.InferOutput<typeof letterSchema>;
export type LetterFields = Pick<Letter, keyof typeof letterEntries>;

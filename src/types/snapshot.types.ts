import * as v from 'valibot';
import { CV_LIMITS, cvSectionSchema } from './cv.types';
import { documentSettingsSchema } from './documentSettings.types';
import { daySchema, freeText, idSchema, instantSchema } from './fields.types';
import { formAnswerSchema } from './formAnswer.types';
import { letterEntries } from './letter.types';
import { profileEntries } from './profile.types';

const letterheadSchema = v.omit(v.object({ ...profileEntries, name: freeText(200) }), ['summary']);
export type Letterhead = v.InferOutput<typeof letterheadSchema>;

const pageEntries = {
  /** Becomes the file name and the document's title. */
  name: freeText(500),
  settings: documentSettingsSchema,
  letterhead: letterheadSchema,
};

/** All that a writer needs to make a file, with no reference to any other record. */
const documentSnapshotSchema = v.variant('kind', [
  v.object({
    kind: v.literal('cv'),
    ...pageEntries,
    sections: v.pipe(v.array(v.omit(cvSectionSchema, ['hidden'])), v.maxLength(CV_LIMITS.sections)),
  }),
  v.object({ kind: v.literal('letter'), ...pageEntries, date: daySchema, ...letterEntries }),
  v.object({
    kind: v.literal('statement'),
    ...pageEntries,
    date: daySchema,
    ...letterEntries,
    lines: formAnswerSchema.entries.lines,
  }),
]);
export type DocumentSnapshot = v.InferOutput<typeof documentSnapshotSchema>;
export type DocumentKind = DocumentSnapshot['kind'];
export type SnapshotOf<Kind extends DocumentKind> = Extract<DocumentSnapshot, { kind: Kind }>;
/** A supporting statement is set like a letter. */
export type ProseSnapshot = SnapshotOf<'letter' | 'statement'>;

/** An export, frozen under its application. */
export const sentCopySchema = v.object({
  id: idSchema,
  exportedAt: instantSchema,
  /** By the server's clock, which orders the copies. Absent until the server has reported it. */
  recordedAt: v.optional(instantSchema),
  snapshot: documentSnapshotSchema,
});
export type SentCopy = v.InferOutput<typeof sentCopySchema>;

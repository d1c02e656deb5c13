// The request and response of the `exportApplications` callable.
import * as v from 'valibot';
import { idSchema } from '../../types/fields.types';
import type { Identified, CollectionDefinition } from '../../types/records.types';
import { collections } from '../records/collections';
import type { ApplicationFile } from './backup';

export const exportRequestSchema = v.object({
  /** The `nextCursor` of the previous page. */
  cursor: v.nullable(idSchema),
});

const exportResponseSchema = v.object({
  /** For each application, its document under `application` and each subcollection by name. */
  entries: v.array(v.record(v.string(), v.unknown())),
  nextCursor: v.nullable(idSchema),
});
export type ExportResponse = v.InferOutput<typeof exportResponseSchema>;

interface ExportPage {
  applications: ApplicationFile[];
  nextCursor: string | null;
}

/** Omits malformed documents, as the app's lists do. */
function parseDocuments<Item extends Identified>(
  { schema }: CollectionDefinition<Item>,
  documents: unknown,
): Item[] {
  return v.parse(v.array(v.unknown()), documents).flatMap((document) => {
    const result = v.safeParse(schema, document);
    return result.success ? [result.output] : [];
  });
}

function parseEntry(entry: ExportResponse['entries'][number]): ApplicationFile[] {
  return parseDocuments(collections.applications, [entry.application]).map((application) => ({
    application,
    posting: parseDocuments(collections.posting(application.id), entry.posting),
    events: parseDocuments(collections.events(application.id), entry.events),
    notes: parseDocuments(collections.notes(application.id), entry.notes),
    assessments: parseDocuments(collections.assessments(application.id), entry.assessments),
    aiHints: parseDocuments(collections.aiHints(application.id), entry.aiHints),
    letter: parseDocuments(collections.letter(application.id), entry.letter),
    sent: parseDocuments(collections.sent(application.id), entry.sent),
  }));
}

export function parseExportPage(response: unknown): ExportPage {
  const { entries, nextCursor } = v.parse(exportResponseSchema, response);
  return { applications: entries.flatMap(parseEntry), nextCursor };
}

import * as v from 'valibot';
import type { Identified, CollectionDefinition } from '../../types/records.types';
import { ImportError } from '../importing/files/importError';
import { collections } from '../records/collections';
import { BACKUP_VERSION, type Backup } from './backup';

export interface BackupReading {
  backup: Backup;
  /** A damaged record is named here, and never fails the file. */
  problems: string[];
}

const listSchema = v.optional(v.array(v.unknown()), []);

const outlineSchema = v.object({
  version: v.number(),
  profile: v.optional(v.unknown()),
  evidence: listSchema,
  applications: listSchema,
  cvs: listSchema,
});

const applicationOutlineSchema = v.object({
  application: v.unknown(),
  posting: listSchema,
  events: listSchema,
  notes: listSchema,
  assessments: listSchema,
  letter: listSchema,
  sent: listSchema,
});

function outlineOf(json: unknown): v.InferOutput<typeof outlineSchema> {
  if (v.is(v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) }), json))
    throw new ImportError(
      'This download was made by a newer version of Meritfolio. Update the app, then choose it again.',
    );
  const outline = v.safeParse(outlineSchema, json);
  if (outline.success) return outline.output;
  throw new ImportError('This Meritfolio download is damaged. Download your data again.');
}

/** Our own JSON download, with each record checked against its schema. */
export function readBackup(json: unknown): BackupReading {
  const outline = outlineOf(json);
  const problems: string[] = [];

  function soundRecords<Item extends Identified>(
    { schema }: CollectionDefinition<Item>,
    records: readonly unknown[],
    describe: (position: number) => string,
  ): Item[] {
    const byId = new Map<string, Item>();
    records.forEach((record, index) => {
      const result = v.safeParse(schema, record, { abortEarly: true });
      if (result.success) return void byId.set(result.output.id, result.output);
      const field = v.getDotPath(result.issues[0]);
      const fault = field ? `its “${field}” is missing or damaged` : 'it is damaged';
      problems.push(`${describe(index + 1)} was left out: ${fault}.`);
    });
    return [...byId.values()];
  }

  function readApplication(filed: unknown, index: number): Backup['applications'] {
    const parts = v.safeParse(applicationOutlineSchema, filed);
    const [application] = soundRecords(
      collections.applications,
      [parts.success ? parts.output.application : undefined],
      () => `Application ${index + 1}`,
    );
    if (!application || !parts.success) return [];

    const { id, title, employer } = application;
    const { posting, events, notes, assessments, letter, sent } = parts.output;
    const its = (part: string) => () => `${part} of “${title}” at ${employer}`;
    return [
      {
        application,
        posting: soundRecords(collections.posting(id), posting, its('The posting')),
        events: soundRecords(collections.events(id), events, its('A timeline entry')),
        notes: soundRecords(collections.notes(id), notes, its('A note')),
        assessments: soundRecords(
          collections.assessments(id),
          assessments,
          its('A fit assessment'),
        ),
        letter: soundRecords(collections.letter(id), letter, its('The cover letter')),
        sent: soundRecords(collections.sent(id), sent, its('A sent copy')),
      },
    ];
  }

  const profiles = outline.profile ? [outline.profile] : [];
  const [profile] = soundRecords(collections.profile, profiles, () => 'The profile');
  const evidence = soundRecords(
    collections.evidence,
    outline.evidence,
    (at) => `Evidence item ${at}`,
  );
  const files = outline.applications.flatMap(readApplication);
  const applications = [...new Map(files.map((file) => [file.application.id, file])).values()];
  const cvs = soundRecords(collections.cvs, outline.cvs, (at) => `CV ${at}`);
  return { backup: { profile, evidence, applications, cvs }, problems };
}

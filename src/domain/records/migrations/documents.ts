// The input is not validated: a migration may throw, and its result is checked by the schema.
import type { Fields } from '@/types/records.types';
import { migrateCvLines, migrateLetterLines, migrateSnapshotLines } from './cvLines';
import { migrateDocumentSettings } from './documentSettings';

type InputOf<Migration extends (input: never) => unknown> = Fields & Parameters<Migration>[0];
type Format1Document = InputOf<typeof migrateDocumentSettings>;

export function migrateCv(fields: Fields): unknown {
  return migrateCvLines(
    migrateDocumentSettings(fields as Format1Document) as Fields as InputOf<typeof migrateCvLines>,
  );
}

export function migrateLetter(fields: Fields): unknown {
  return migrateLetterLines(fields as InputOf<typeof migrateLetterLines>);
}

export function migrateSentCopy({ manuscript: format1Snapshot, ...fields }: Fields): unknown {
  const withSettings: Fields = migrateDocumentSettings(format1Snapshot as Format1Document);
  const snapshot = migrateSnapshotLines(withSettings as InputOf<typeof migrateSnapshotLines>);
  return { ...fields, recordedAt: fields.exportedAt, snapshot };
}

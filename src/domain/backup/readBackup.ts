import * as v from 'valibot';
import type { Change, CollectionDefinition, Fields, Identified } from '../../types/records.types';
import { countOf } from '../../utils/text';
import { ImportError } from '../importing/files/importError';
import { insertRecord } from '../records/changes';
import { collections, listDependentCollections } from '../records/collections';
import { getFieldLabel, getItemLabel, isFields } from '../records/fields';
import { parseRecord, SCHEMA_VERSION } from '../records/storedFormat';
import { ENTRY_NAMES, type Backup } from './backup';

export interface BackupReading {
  backup: Backup;
  /** A damaged record is named here, and never fails the file. */
  problems: string[];
  /** What the file holds that only the server can write. */
  omissions?: string;
}

const listSchema = v.optional(v.array(v.unknown()), []);

const outlineSchema = v.looseObject({
  version: v.number(),
  evidence: listSchema,
  applications: listSchema,
  cvs: listSchema,
});
type Outline = v.InferOutput<typeof outlineSchema>;

function parseOutline(json: unknown): Outline {
  if (v.is(v.object({ version: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)) }), json))
    throw new ImportError(
      'This download was made by a newer version of Meritfolio. Update the app, then choose it again.',
    );
  const outline = v.safeParse(outlineSchema, json);
  if (outline.success) return outline.output;
  throw new ImportError('This Meritfolio download is damaged. Download your data again.');
}

function toEntries(list: unknown): Fields[] {
  return [list ?? []].flat().map((entry) => (isFields(entry) ? entry : {}));
}

function describeOmissions(outline: Outline): string | undefined {
  const runCount = toEntries(outline.tailorRuns).length;
  const hintCount = toEntries(outline.applications).flatMap(({ aiHints }) =>
    toEntries(aiHints),
  ).length;
  const unreadableCount = toEntries(outline.unreadable).length;
  const parts = [
    outline.account !== undefined && 'your plan, AI usage and consent',
    runCount > 0 &&
      `the suggestions of ${countOf(runCount, 'AI run')} (wording that you accepted is in your CVs)`,
    hintCount > 0 && countOf(hintCount, 'AI hint'),
    unreadableCount > 0 && `${countOf(unreadableCount, 'record')} that could not be read`,
  ].filter(Boolean);
  return parts.length > 0 ? `A restore leaves out ${parts.join('; ')}.` : undefined;
}

/** Our own JSON download, with each record migrated and checked against its schema. */
export function readBackup(json: unknown): BackupReading {
  const outline = parseOutline(json);
  const problems: string[] = [];
  const dependents = new Map<string, Change[]>();

  function parseOrReport<Item extends Identified>(
    collection: CollectionDefinition<Item>,
    fields: unknown,
    description: string,
  ): Item[] {
    const result = parseRecord(collection, isFields(fields) ? fields : {}, outline.version);
    if (result.success) return [result.output];
    const field = isFields(fields) && v.getDotPath(result.issues[0]);
    problems.push(
      `${description} was left out: ${field ? `its “${field}” is missing or damaged` : 'it is damaged'}.`,
    );
    return [];
  }

  function readDependents(
    owner: CollectionDefinition,
    record: Identified,
    entry: Fields,
  ): Change[] {
    return listDependentCollections(owner, record.id)
      .filter(({ writer }) => writer === 'owner')
      .flatMap((collection) => {
        const entries = collection.keyedBy
          ? toEntries(outline[collection.name]).filter(({ id }) => id === record.id)
          : toEntries(entry[collection.name]);
        const description = `A ${collection.label} of “${getItemLabel(record)}”`;
        const items = entries.flatMap((fields) => parseOrReport(collection, fields, description));
        return removeDuplicates(items).map((item) => insertRecord(collection, item));
      });
  }

  function readRecords<Item extends Identified>(collection: CollectionDefinition<Item>): Item[] {
    const entryName = ENTRY_NAMES[collection.name];
    const label = collection.label.replace(/^[a-z]/, getFieldLabel);
    const records = toEntries(outline[collection.name]).flatMap((entry, index) => {
      const [record] = parseOrReport(
        collection,
        entryName ? entry[entryName] : entry,
        `${label} ${index + 1}`,
      );
      if (record)
        dependents.set(
          `${collection.path}/${record.id}`,
          readDependents(collection, record, entry),
        );
      return record ?? [];
    });
    return removeDuplicates(records);
  }

  const backup = {
    profile: readRecords(collections.profile)[0],
    evidence: readRecords(collections.evidence),
    applications: readRecords(collections.applications),
    cvs: readRecords(collections.cvs),
    dependents,
  };
  return { backup, problems, omissions: describeOmissions(outline) };
}

function removeDuplicates<Item extends Identified>(records: readonly Item[]): Item[] {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

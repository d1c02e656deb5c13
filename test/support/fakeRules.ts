// What firestore.rules allows an owner to write. test/rules checks that the two agree.
import * as v from 'valibot';
import { ACCOUNT_COLLECTIONS, getCollectionAt, MAIN } from '../../src/domain/records/collections';
import { RECEIPTS_PATH } from '../../src/domain/records/retention';
import { SCHEMA_VERSION } from '../../src/domain/records/storedFormat';
import type { DocumentWrite } from '../../src/types/database.types';
import type { Fields } from '../../src/types/records.types';
import { sameJson } from '../../src/utils/sameJson';

const SINGLETON_NAMES = ['profile', 'posting', 'letter'];
const SYNC_FIELDS = ['schemaVersion', 'revision'];

/** For the server's collections: the fields that the owner may change, and whether they may delete. */
const OWNER_RIGHTS = {
  accounts: { fields: ['aiConsent', 'aiConsentAt'], mayDelete: false },
  tailorRuns: { fields: ['state'], mayDelete: true },
  suggestions: { fields: ['decision', 'excludedEditIds', 'customText'], mayDelete: true },
  aiHints: { fields: [], mayDelete: true },
};

function allowsServerRecordUpdate(name: string, fields: Fields, stored: Fields | undefined) {
  const allowedNames = OWNER_RIGHTS[name]?.fields ?? [];
  if (!stored || allowedNames.length === 0) return false;
  if (name === 'tailorRuns' && (stored.state !== 'ready' || fields.state !== 'reviewed'))
    return false;
  return Object.keys({ ...fields, ...stored }).every(
    (field) =>
      [...allowedNames, ...SYNC_FIELDS].includes(field) || sameJson(fields[field], stored[field]),
  );
}

export function allowsWrite({ path, id, fields }: DocumentWrite, stored: Fields | undefined) {
  if (path === RECEIPTS_PATH) return !stored;
  const name = path.split('/').at(-1);
  if (name !== 'accounts' && !ACCOUNT_COLLECTIONS.some((collection) => collection.name === name))
    return false;

  const { writer, schema, isWriteOnce } = getCollectionAt(path);
  const { schemaVersion, revision, ...content } = fields;
  if (schemaVersion !== SCHEMA_VERSION) return false;
  if (writer !== 'derived' && revision !== Number(stored?.revision ?? 0) + 1) return false;
  if (SINGLETON_NAMES.includes(name) && id !== MAIN) return false;

  const isTombstone = sameJson(content, { deleted: true });
  if (writer === 'server') {
    if (isTombstone) return Boolean(OWNER_RIGHTS[name]?.mayDelete) && stored?.state !== 'pending';
    if (!allowsServerRecordUpdate(name, fields, stored)) return false;
  }
  if (isTombstone) return true;
  if (isWriteOnce && stored && !stored.deleted) return false;
  const parsed = v.safeParse(schema, { ...content, id });
  return parsed.success && Object.keys(content).every((field) => field in parsed.output);
}

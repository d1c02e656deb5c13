// What a download holds of an application that is still stored, and the application has since lost.
import type { Application } from '../../types/application.types';
import { FORM_ANSWER_LIMITS, type FormAnswers } from '../../types/formAnswer.types';
import type { Change, CollectionDefinition } from '../../types/records.types';
import { mapInChunks } from '../../utils/arrays';
import { countOf, joinWithConjunction } from '../../utils/text';
import { updateRecord, upsertRecord } from '../records/changes';
import { collections } from '../records/collections';
import type { RecordReader } from '../records/expandChanges';
import { collectIds } from './backupItems';
import type { Backup, LostRecords } from './backup';

const MAX_CONCURRENT_APPLICATIONS = 25;

/** Deleting a sent copy clears its mark. A mark that the user has set since stays. */
function buildMarkChanges(saved: Application, stored: Application, copyIds: Set<string>): Change[] {
  const marks = (['sentCvId', 'sentLetterId', 'sentStatementId'] as const)
    .filter((field) => !stored[field] && copyIds.has(saved[field] ?? ''))
    .map((field) => [field, saved[field]] as const);
  if (marks.length === 0) return [];
  return [updateRecord(collections.applications, stored, Object.fromEntries(marks))];
}

/** Reads `stored`'s notes, sent copies and form answers, where `backup` has any, and compares them. */
export async function readLostRecords(
  backup: Backup,
  stored: Application,
  readRecords: RecordReader,
): Promise<LostRecords | undefined> {
  const saved = backup.applications.find(({ id }) => id === stored.id);
  if (!saved) return undefined;
  const inserts = backup.dependents.get(`${collections.applications.path}/${stored.id}`) ?? [];

  const readLostInserts = async (collection: CollectionDefinition): Promise<Change[]> => {
    const candidates = inserts.filter(({ path }) => path === collection.path);
    const storedIds = collectIds(candidates.length > 0 ? await readRecords(collection) : []);
    return candidates.filter(({ id }) => !storedIds.has(id));
  };
  const formInsert = inserts.find(({ path }) => path === collections.formAnswers.path);
  const [notes, copies, [storedForm]] = await Promise.all([
    readLostInserts(collections.notes(stored.id)),
    readLostInserts(collections.sent(stored.id)),
    formInsert ? readRecords({ ...collections.formAnswers, onlyId: stored.id }) : [],
  ]);
  const storedAnswers = storedForm?.answers ?? [];
  const storedAnswerIds = collectIds(storedAnswers);
  const answers = ((formInsert?.record as FormAnswers | undefined)?.answers ?? [])
    .filter(({ id }) => !storedAnswerIds.has(id))
    .slice(0, FORM_ANSWER_LIMITS.answers - storedAnswers.length);

  const counts = [
    notes.length > 0 && countOf(notes.length, 'note'),
    copies.length > 0 && countOf(copies.length, 'sent copy', 'sent copies'),
    answers.length > 0 && countOf(answers.length, 'form answer'),
  ].filter((count) => count !== false);
  if (counts.length === 0) return undefined;

  const changes = [...notes, ...copies, ...buildMarkChanges(saved, stored, collectIds(copies))];
  if (answers.length > 0) {
    const fields = { answers: [...storedAnswers, ...answers] };
    changes.push(upsertRecord(collections.formAnswers, storedForm, stored.id, fields));
  }
  return { description: joinWithConjunction(counts, 'and'), changes };
}

/** The returned function gives lost records by application id. It reads each application only once. */
export function createLostRecordsReader(
  backup: Backup,
  readRecords: RecordReader,
): (applications: readonly Application[]) => Promise<Map<string, LostRecords>> {
  const readsById = new Map<string, Promise<LostRecords | undefined>>();
  const readOnce = (application: Application): Promise<LostRecords | undefined> => {
    const read = readsById.get(application.id) ?? readLostRecords(backup, application, readRecords);
    readsById.set(application.id, read);
    read.catch(() => readsById.delete(application.id));
    return read;
  };
  return async (applications) => {
    const lostById = new Map<string, LostRecords>();
    await mapInChunks(applications, MAX_CONCURRENT_APPLICATIONS, async (application) => {
      const lost = await readOnce(application);
      if (lost) lostById.set(application.id, lost);
    });
    return lostById;
  };
}

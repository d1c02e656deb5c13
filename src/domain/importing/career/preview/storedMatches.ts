import type { Evidence, EvidenceFields, EvidenceFieldsOf } from '@/types/evidence.types';
import { groupItems } from '@/utils/arrays';
import { compareMonths } from '@/utils/months';
import { splitWords } from '../words/wordTable';
import type { PreviewItem } from './careerPreview';
import { getSourceKey, normalizeText } from './identity';

type Job = EvidenceFieldsOf<'experience'>;

/** The share of their words that two wordings of one achievement have in common. */
const MIN_WORD_OVERLAP = 0.7;
const MIN_QUOTED_LENGTH = 20;

/** True if one name has all the words of the other, as "Northwind" and "Northwind Ltd, Leeds" do. */
function isSameName(first: string, second: string): boolean {
  const [shorter = [], longer = []] = [first, second]
    .map(splitWords)
    .sort((a, b) => a.length - b.length);
  return shorter.length > 0 && shorter.every((word) => longer.includes(word));
}

function endsBefore(first: Job, second: Job): boolean {
  if (first.current || !first.startDate || !second.startDate) return false;
  return compareMonths(first.endDate ?? first.startDate, second.startDate) <= 0;
}

function isSameJob(job: Job, stored: Job): boolean {
  const isSameEmployer = !job.employer || isSameName(job.employer, stored.employer);
  if (job.startDate && stored.startDate && compareMonths(job.startDate, stored.startDate) === 0) {
    const isSwapped =
      isSameName(job.title, stored.employer) && isSameName(job.employer, stored.title);
    return isSwapped || (isSameEmployer && isSameName(job.title, stored.title));
  }
  const overlaps = !endsBefore(job, stored) && !endsBefore(stored, job);
  return overlaps && isSameEmployer && normalizeText(job.title) === normalizeText(stored.title);
}

/** True if `text` holds all of `part`, as when one format joins two bullets that another keeps apart. */
function containsText(text: string, part: string): boolean {
  const normalizedPart = normalizeText(part);
  const normalizedText = normalizeText(text);
  return normalizedPart.length < MIN_QUOTED_LENGTH
    ? normalizedText === normalizedPart
    : normalizedText.includes(normalizedPart);
}

function isReworded(first: string, second: string): boolean {
  const [words, otherWords] = [new Set(splitWords(first)), new Set(splitWords(second))];
  const sharedCount = [...words].filter((word) => otherWords.has(word)).length;
  return sharedCount > 0 && sharedCount >= MIN_WORD_OVERLAP * Math.max(words.size, otherWords.size);
}

function isSimilar(fields: EvidenceFields, stored: Evidence): boolean {
  if (fields.kind === 'experience' && stored.kind === 'experience')
    return isSameJob(fields, stored);
  if (fields.kind === 'achievement' && stored.kind === 'achievement')
    return isReworded(fields.text, stored.text);
  if (fields.kind === 'course' && stored.kind === 'course')
    return normalizeText(fields.name) === normalizeText(stored.name);
  if (fields.kind !== 'education' || stored.kind !== 'education') return false;
  const [degree = '', storedDegree = ''] = [fields, stored].map(
    ({ qualification, field = '' }) => `${qualification} ${field}`,
  );
  return isSameName(fields.institution, stored.institution) && isSameName(degree, storedDegree);
}

/** Items are compared within their kind, and achievements within their job. */
function getScope(fields: EvidenceFields): string {
  return fields.kind === 'achievement' ? `job/${fields.experienceId ?? ''}` : fields.kind;
}

/** Adds to `matches`. Equal items are paired first, so that a similar one cannot take their record. */
function matchItems(
  items: readonly PreviewItem[],
  evidence: readonly Evidence[],
  matches: Map<string, Evidence>,
): void {
  const recordsByKey = new Map<string | undefined, Evidence>();
  for (const record of evidence) {
    if (record.kind === 'achievement')
      recordsByKey.set(getSourceKey({ ...record, metric: undefined }), record);
    recordsByKey.set(getSourceKey(record), record).set(record.id, record);
  }
  for (const { id, sourceId, fields } of items) {
    const [record] = [id, sourceId, getSourceKey(fields)].flatMap(
      (key) => recordsByKey.get(key) ?? [],
    );
    if (record) matches.set(id, record);
  }
  const matchedRecords = new Set(matches.values());
  const recordsByScope = groupItems(evidence, getScope);
  for (const { id, fields } of items.filter((item) => !matches.has(item.id))) {
    const record = recordsByScope
      .get(getScope(fields))
      ?.find((stored) => !matchedRecords.has(stored) && isSimilar(fields, stored));
    if (!record) continue;
    matches.set(id, record);
    matchedRecords.add(record);
  }
}

/** Returns, by item id, the stored record that holds what the item says. */
export function findStoredMatches(
  items: readonly PreviewItem[],
  evidence: readonly Evidence[],
): Map<string, Evidence> {
  const matches = new Map<string, Evidence>();
  matchItems(
    items.filter(({ fields }) => fields.kind !== 'achievement'),
    evidence,
    matches,
  );

  // The achievements of a stored job are compared with that job's.
  const achievements = items.flatMap(({ fields, ...item }) => {
    if (fields.kind !== 'achievement') return [];
    const job = matches.get(fields.experienceId ?? '');
    return { ...item, job, fields: { ...fields, experienceId: job?.id ?? fields.experienceId } };
  });
  matchItems(achievements, evidence, matches);

  const storedAchievements = evidence.filter((record) => record.kind === 'achievement');
  const recordsByText = new Map(
    storedAchievements.map((record) => [normalizeText(record.text), record]),
  );
  const recordsByScope = groupItems(storedAchievements, getScope);
  const storedIds = new Set<string | undefined>(evidence.map(({ id }) => id));
  for (const { id, job, fields } of achievements.filter((item) => !matches.has(item.id))) {
    const sameText = recordsByText.get(normalizeText(fields.text));
    // A deleted job leaves its achievements behind.
    const isUnlinked = !storedIds.has(sameText?.experienceId) || fields.experienceId === undefined;
    const record =
      (isUnlinked ? sameText : undefined) ??
      recordsByScope
        .get(getScope(fields))
        ?.find(({ text }) => containsText(text, fields.text) || containsText(fields.text, text)) ??
      (job?.kind === 'experience' && containsText(job.summary, fields.text) ? job : undefined);
    if (record) matches.set(id, record);
  }
  return matches;
}

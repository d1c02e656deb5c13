import { getEvidenceTitle } from '@/domain/evidence/describe';
import type { Evidence, EvidenceFields } from '@/types/evidence.types';
import type { Profile } from '@/types/profile.types';
import { compareMonths, formatMonthRange } from '@/utils/months';
import {
  assignRecordIds,
  getJobId,
  type CareerPreview,
  type PreviewItem,
  type StoredCareer,
} from './careerPreview';
import { normalizeText } from './identity';
import { getItemError, getProfileError } from './validationMessages';

/** One way in which the file differs from a stored record. */
export interface Update {
  key: string;
  record: Evidence | Profile;
  /** What the record is called, and what the field is. */
  title: string;
  label: string;
  storedText: string;
  newText: string;
  values: Record<string, unknown>;
  selected: boolean;
}

/** `isNewer` is set if it fills a gap or moves a date on. Otherwise the file may be the older one. */
type Difference = Pick<Update, 'label' | 'storedText' | 'newText' | 'values'> & {
  isNewer: boolean;
};

interface Dates {
  startDate?: string;
  endDate?: string;
  current?: boolean;
}

const FIELD_LABELS = {
  title: 'Title',
  employer: 'Employer',
  location: 'Location',
  summary: 'Summary',
  text: 'Wording',
  qualification: 'Qualification',
  field: 'Field',
  institution: 'Institution',
  grade: 'Grade',
  provider: 'Provider',
  level: 'Level',
  proficiency: 'Level',
  yearsUsed: 'Years used',
  group: 'Group',
  category: 'Kind',
};
const PROFILE_LABELS = {
  name: 'Name',
  headline: 'Headline',
  email: 'E-mail',
  phone: 'Phone',
  location: 'Location',
  extraLine: 'Extra line',
  summary: 'Summary',
};

function getText(fields: object, name: string): string {
  const value: unknown = Reflect.get(fields, name);
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

function compareTexts(
  fields: object,
  stored: object,
  labels: Record<string, string>,
): Difference[] {
  return Object.entries(labels).flatMap(([name, label]) => {
    const [newText, storedText] = [getText(fields, name), getText(stored, name)];
    if (!newText || normalizeText(newText) === normalizeText(storedText)) return [];
    const values = {
      [name]: Reflect.get(fields, name) as unknown,
      ...(name === 'proficiency' && { isLanguage: true }),
    };
    return { label, storedText, newText, values, isNewer: !storedText && name !== 'category' };
  });
}

/** A year does not differ from a month in it. */
function isOtherMonth(month: string | undefined, storedMonth: string | undefined): boolean {
  return Boolean(month) && !storedMonth?.startsWith(month ?? '');
}

function compareDates(dates: Dates, stored: Dates): Difference[] {
  const startDate = isOtherMonth(dates.startDate, stored.startDate)
    ? dates.startDate
    : stored.startDate;
  const hasOtherEnd = dates.current ? !stored.current : isOtherMonth(dates.endDate, stored.endDate);
  if (startDate === stored.startDate && !hasOtherEnd) return [];
  const { endDate, current } = hasOtherEnd ? dates : stored;
  const keepsStart = compareMonths(startDate ?? '', stored.startDate ?? '') === 0;
  return [
    {
      label: 'Dates',
      storedText: formatMonthRange(stored.startDate, stored.endDate, stored.current),
      newText: formatMonthRange(startDate, endDate, current),
      values: { startDate, endDate, current },
      isNewer: keepsStart && (!hasOtherEnd || (endDate ?? '') > (stored.endDate ?? '')),
    },
  ];
}

function compareEvidence(fields: EvidenceFields, stored: Evidence): Difference[] {
  const texts = compareTexts(fields, stored, FIELD_LABELS);
  if (fields.kind === 'course' && stored.kind === 'course') {
    const { completedDate } = fields;
    const dates = compareDates({ endDate: completedDate }, { endDate: stored.completedDate });
    return [
      ...dates.map((date) => ({ ...date, label: 'Completed', values: { completedDate } })),
      ...texts,
    ];
  }
  if (fields.kind === 'education' && stored.kind === 'education') {
    // Formats split "BSc Physics" between the two fields differently.
    const isSameDegree =
      normalizeText(getEvidenceTitle(fields)) === normalizeText(getEvidenceTitle(stored));
    const isDegreePart = ({ values }: Difference): boolean =>
      'qualification' in values || 'field' in values;
    return [
      ...compareDates(fields, stored),
      ...texts.filter((text) => !isSameDegree || !isDegreePart(text)),
    ];
  }
  const isJob = fields.kind === 'experience' && stored.kind === 'experience';
  return isJob ? [...compareDates(fields, stored), ...texts] : texts;
}

/** Offers to put an achievement whose job was deleted back under that job, stored as `experienceId`. */
function compareJobLink(
  { fields }: PreviewItem,
  stored: Evidence,
  preview: CareerPreview,
  recordsById: ReadonlyMap<string | undefined, Evidence>,
  experienceId: string | undefined,
): Difference[] {
  if (fields.kind !== 'achievement' || stored.kind !== 'achievement') return [];
  if (!fields.experienceId || recordsById.has(stored.experienceId)) return [];
  const job = preview.items.find(({ id }) => id === fields.experienceId);
  if (!job || !experienceId || experienceId === stored.experienceId) return [];
  const newText = getEvidenceTitle(job.fields);
  return [{ label: 'Job', storedText: '', newText, values: { experienceId }, isNewer: true }];
}

/** True if a job's `summary` is stored elsewhere: a lone bullet in one format is a summary in another. */
function isRepeatedSummary(summary: string, job: Evidence, evidence: readonly Evidence[]): boolean {
  const text = normalizeText(summary);
  return (
    text === normalizeText(getText(job, 'employer')) ||
    evidence.some(
      (record) =>
        record.kind === 'achievement' &&
        record.experienceId === job.id &&
        text.includes(normalizeText(record.text)),
    )
  );
}

/** Names an item, and a job's employer. */
export function describeItem(fields: EvidenceFields): string {
  const employer = fields.kind === 'experience' ? fields.employer : '';
  return [getEvidenceTitle(fields), employer].filter(Boolean).join(', ');
}

/** Lists where the file differs from the stored records, as they are now. */
export function findUpdates(preview: CareerPreview, { profile, evidence }: StoredCareer): Update[] {
  const recordsById = new Map<string | undefined, Evidence>(
    evidence.map((item) => [item.id, item]),
  );
  const recordIds = assignRecordIds(preview.items, evidence);
  const updates = new Map<string, Update>();
  const addUpdate = (
    record: Update['record'],
    title: string,
    { isNewer, ...difference }: Difference,
  ): void => {
    const key = `${record.id}/${difference.label}`;
    const selected = preview.updateChoices?.[key] ?? isNewer;
    if (!updates.has(key)) updates.set(key, { ...difference, key, record, title, selected });
  };

  if (profile) {
    for (const difference of compareTexts(preview.foundProfile ?? {}, profile, PROFILE_LABELS)) {
      // `preview.profile` fills the gaps.
      if (difference.storedText && !getProfileError({ ...profile, ...difference.values }))
        addUpdate(profile, 'Your profile', difference);
    }
  }
  for (const item of preview.items) {
    const record = recordsById.get(item.duplicateId);
    if (item.selected || record?.kind !== item.fields.kind) continue;
    // The user has edited what an import of this same text saved.
    const isCorrected = record.id === item.sourceId && record.updatedAt !== record.createdAt;
    for (const difference of compareEvidence(item.fields, record)) {
      if (getItemError({ ...record, ...difference.values })) continue;
      if ('summary' in difference.values && isRepeatedSummary(difference.newText, record, evidence))
        continue;
      addUpdate(record, describeItem(record), {
        ...difference,
        isNewer: difference.isNewer && !isCorrected,
      });
    }
    const jobRecordId = recordIds.get(getJobId(item.fields));
    for (const link of compareJobLink(item, record, preview, recordsById, jobRecordId))
      addUpdate(record, describeItem(record), link);
  }
  return [...updates.values()];
}

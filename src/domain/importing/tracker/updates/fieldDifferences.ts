import { getEmployerKey, getLinkKey, getTitleKey } from '@/domain/applications/duplicates';
import { PRIORITY_LABELS } from '@/domain/applications/labels';
import { formatPay } from '@/domain/applications/offers';
import type { Application, Offer } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { fold, joinDetails } from '@/utils/text';
import { FIELD_LABELS } from '../fields';
import type { ImportedApplication } from '../tracker';
import type { Difference } from './difference';

type Compared = ImportedApplication | Application;

interface ValueField {
  name: keyof ImportedApplication & keyof Application;
  label: string;
  format: (application: Compared) => string | undefined;
  normalize?: (text: string) => string;
}

const VALUE_FIELDS: ValueField[] = [
  {
    name: 'title',
    label: FIELD_LABELS.title,
    format: ({ title }) => title,
    normalize: getTitleKey,
  },
  {
    name: 'employer',
    label: FIELD_LABELS.employer,
    format: ({ employer }) => employer,
    normalize: getEmployerKey,
  },
  { name: 'location', label: FIELD_LABELS.location, format: ({ location }) => location },
  {
    name: 'url',
    label: FIELD_LABELS.url,
    format: ({ url }) => url,
    normalize: (url) => getLinkKey(url) ?? url,
  },
  { name: 'salaryNote', label: FIELD_LABELS.salary, format: ({ salaryNote }) => salaryNote },
  { name: 'source', label: FIELD_LABELS.source, format: ({ source }) => source },
  {
    name: 'priority',
    label: FIELD_LABELS.priority,
    format: ({ priority }) => priority && PRIORITY_LABELS[priority],
  },
  {
    name: 'deadline',
    label: FIELD_LABELS.deadline,
    format: ({ deadline }) => deadline && formatDay(deadline),
  },
  {
    name: 'followUpDate',
    label: FIELD_LABELS.followUpDate,
    format: ({ followUpDate }) => followUpDate && formatDay(followUpDate),
  },
  {
    name: 'requirements',
    label: FIELD_LABELS.requirements,
    format: ({ requirements }) => requirements.join('; '),
  },
  {
    name: 'desirableRequirements',
    label: FIELD_LABELS.desirableRequirements,
    format: ({ desirableRequirements }) => desirableRequirements?.join('; '),
  },
];

function compareValue(
  { name, label, format, normalize = fold }: ValueField,
  row: ImportedApplication,
  stored: Application,
): Difference[] {
  const [before, after] = [format(stored) || undefined, format(row)];
  if (!after || (before && normalize(before) === normalize(after))) return [];
  return [{ key: name, label, before, after, isSuggested: !before, fields: { [name]: row[name] } }];
}

function formatOffer(offer: Offer = {}): string {
  const { terms, replyByDate } = offer;
  return joinDetails(formatPay(offer), terms, replyByDate && `Reply by ${formatDay(replyByDate)}`);
}

function compareOffer(row: ImportedApplication, stored: Application): Difference[] {
  const filledEntries = Object.entries<unknown>(row.offer ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  const offer: Offer = { ...stored.offer, ...Object.fromEntries(filledEntries) };
  const [before, after] = [formatOffer(stored.offer) || undefined, formatOffer(offer)];
  if (!after || after === before) return [];
  return [{ key: 'offer', label: 'Offer', before, after, isSuggested: !before, fields: { offer } }];
}

function compareFollowedUpDate(
  { followedUpDate }: ImportedApplication,
  stored: Application,
): Difference[] {
  if (!followedUpDate || followedUpDate === stored.followedUpDate) return [];
  const difference: Difference = {
    key: 'followedUpDate',
    label: FIELD_LABELS.followedUpDate,
    before: stored.followedUpDate && formatDay(stored.followedUpDate),
    after: formatDay(followedUpDate),
    isSuggested: followedUpDate > (stored.followedUpDate ?? ''),
    fields: { followedUpDate },
  };
  return [difference];
}

/** An empty cell is never a difference, so an import removes nothing. */
export function compareFields(
  row: ImportedApplication,
  stored: Application,
  skippedFields: readonly string[],
): Difference[] {
  const isFollowUpDone = (row.followUpDate ?? '') <= (stored.followedUpDate ?? '');
  const fields = VALUE_FIELDS.filter(
    ({ name }) => !skippedFields.includes(name) && !(name === 'followUpDate' && isFollowUpDone),
  );
  return [
    ...fields.flatMap((field) => compareValue(field, row, stored)),
    ...compareFollowedUpDate(row, stored),
    ...compareOffer(row, stored),
  ];
}

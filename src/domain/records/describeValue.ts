// Turns any part of a record into text for the user, for conflicts and unsaved changes.
import { formatDay, isDay } from '../../utils/days';
import { formatMonth } from '../../utils/months';
import { PRIORITY_LABELS } from '../applications/labels';
import { PAY_PERIOD_LABELS } from '../applications/offers';
import { OUTCOME_LABELS, STATUS_LABELS } from '../applications/statuses';
import { CATEGORY_LABELS, LEVEL_LABELS } from '../evidence/describe';
import { ANSWER_LABELS } from '../fit/labels';
import { isFields } from './fields';

/** Fields that the app derives or copies, beside ids and instants. */
const INTERNAL_FIELDS = new Set([
  ...['id', 'key', 'kind', 'at', 'from', 'state'],
  ...['previousStatus', 'appliedDate', 'interviewingDate', 'offerDate'],
  ...['sources', 'entrySource', 'unlocatedSources', 'formats', 'prompt'],
  ...['settings', 'letterhead', 'dismissedWarnings', 'earlierNames'],
]);

/** By field name, the words for each stored value. A flag that has none is not shown. */
const VALUE_LABELS: Partial<Record<string, Partial<Record<string, string>>>> = {
  status: STATUS_LABELS,
  to: STATUS_LABELS,
  outcome: OUTCOME_LABELS,
  priority: PRIORITY_LABELS,
  period: PAY_PERIOD_LABELS,
  category: CATEGORY_LABELS,
  level: LEVEL_LABELS,
  verdict: ANSWER_LABELS,
  unit: { words: 'words at most', characters: 'characters at most' },
  decision: {
    confirmed: 'Evidence confirmed',
    dismissed: 'Evidence dismissed',
    undecided: 'Undecided',
    accepted: 'Suggestion accepted',
    kept: 'Original kept',
    custom: 'Your own wording',
  },
  hidden: { true: '(hidden)' },
  current: { true: 'Present' },
  aiConsent: { true: 'On', false: 'Off' },
};

export function isInternalField(name: string): boolean {
  return INTERNAL_FIELDS.has(name) || /(Id|Ids|At)$/.test(name);
}

function formatDate(date: string): string {
  return isDay(date) ? formatDay(date) : formatMonth(date);
}

/** What the user entered in `value`, which the field `name` holds, one entry to a line. */
export function describeValue(value: unknown, name: string): string {
  if (Array.isArray(value) || isFields(value)) {
    return Object.entries(value)
      .filter(([partName]) => !isInternalField(partName))
      .map(([partName, part]) => describeValue(part, partName))
      .filter(Boolean)
      .join('\n');
  }
  if (typeof value === 'number') return String(value);
  if (typeof value === 'boolean') return VALUE_LABELS[name]?.[String(value)] ?? '';
  if (typeof value !== 'string' || isInternalField(name)) return '';
  return /^deadline$|date$/i.test(name)
    ? formatDate(value)
    : (VALUE_LABELS[name]?.[value] ?? value);
}

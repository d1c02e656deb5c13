// Turns any part of a record into text for the user, for conflicts and unsaved changes.
import type { Fields } from '../../types/records.types';

/** Fields that hold no writing of the user's. */
const INTERNAL_FIELD =
  /^(id|key|kind|at|from|settings|sources?|formats|prompt|letterhead)$|(Id|Ids|At)$/;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** `salaryNote` becomes `Salary note`. */
export function getFieldLabel(name: string): string {
  const words = name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getItemLabel(item: unknown): string | undefined {
  if (!isFields(item)) return undefined;
  const labels = [getItemLabel(item.entry), item.title, item.heading, item.name];
  return labels.find((label): label is string => typeof label === 'string' && label !== '');
}

/** The texts and numbers in `value`, one to a line. */
export function describeValue(value: unknown): string {
  if (typeof value === 'string' || typeof value === 'number') return String(value);
  if (typeof value !== 'object' || value === null) return '';
  return Object.entries(value)
    .filter(([name]) => !INTERNAL_FIELD.test(name))
    .map(([name, part]) => (name === 'hidden' && part ? '(hidden)' : describeValue(part)))
    .filter(Boolean)
    .join('\n');
}

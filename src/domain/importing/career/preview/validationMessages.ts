import * as v from 'valibot';
import { evidenceFieldsSchema, type EvidenceFields } from '@/types/evidence.types';
import { profileFieldsSchema, type ProfileFields } from '@/types/profile.types';
import { UNREAD } from '../career';

/** `startDate` as `start date`. */
function formatFieldName(field: unknown): string {
  return String(field).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

function getValidationMessage(schema: v.GenericSchema, fields: object): string | undefined {
  const { issues = [] } = v.safeParse(schema, fields, { abortPipeEarly: true });
  const named = issues.map(({ path, message }) => ({
    field: formatFieldName(path?.[0].key),
    isMissing: !path?.[0].value,
    message,
  }));
  const missing = named.filter(({ isMissing }) => isMissing).map(({ field }) => field);
  const needs = [
    missing.length > 0 && `Add the ${missing.join(' and ')}.`,
    ...named.map(({ field, isMissing, message }) => !isMissing && `Check the ${field}. ${message}`),
    JSON.stringify(fields).includes(UNREAD) &&
      `Type the letters that couldn’t be read (${UNREAD}).`,
  ];
  return needs.filter(Boolean).join(' ') || undefined;
}

export function getItemError(fields: EvidenceFields): string | undefined {
  return getValidationMessage(evidenceFieldsSchema, fields);
}

export function getProfileError(fields: ProfileFields): string | undefined {
  return getValidationMessage(profileFieldsSchema, fields);
}

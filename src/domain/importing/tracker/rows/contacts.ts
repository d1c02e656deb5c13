import { contactSchema, type Contact } from '@/types/application.types';
import { emailSchema, phoneSchema } from '@/types/reach.types';
import { isNo, isYes, oneLine, validated } from './cellValues';
import type { RowCells } from './rowCells';

/** `Dana Reyes <dana@northwind.example>`, or either part alone. */
function readPerson(text: string): Contact | undefined {
  if (isYes(text) || isNo(text) || text.includes('://')) return undefined;
  const email = text.split(/[\s<>(),;]/).find((word) => validated(emailSchema, word));
  const words = oneLine(text.replace(email ?? '', '')).split(' ');
  const name = words.filter((word) => !email || /[\p{L}\p{N}]/u.test(word)).join(' ');
  return validated(contactSchema, {
    id: 'contact',
    name: name.replace(/[,;:]$/, '') || email,
    email,
  });
}

export function takeContact(cells: RowCells): Contact[] | undefined {
  const person = cells.take('contactName', readPerson);
  const email = person?.email ?? cells.take('contactEmail', (text) => validated(emailSchema, text));
  const name = person?.name ?? email;
  if (!name) return undefined;
  const phone = cells.take('contactPhone', (text) =>
    /\d{2}/.test(text) ? validated(phoneSchema, oneLine(text)) : undefined,
  );
  const contact = validated(contactSchema, { id: 'contact', name, email, phone });
  return contact && [contact];
}

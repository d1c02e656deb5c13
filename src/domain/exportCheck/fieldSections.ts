// The check and its remedies work on sections, so each text field of a document is presented as one.
import type { CvSection } from '../../types/cv.types';
import { getBody } from '../lines/lineText';

const FIELDS = [
  { key: 'headline', heading: 'Headline' },
  { key: 'recipient', heading: 'Recipient' },
  { key: 'subject', heading: 'Subject' },
] as const;

export type CheckedFields = Partial<Record<(typeof FIELDS)[number]['key'], string>>;

export function wrapFields(fields: CheckedFields): CvSection[] {
  return FIELDS.flatMap(({ key, heading }): CvSection | [] => {
    const value = fields[key];
    if (!value) return [];
    const lines = value.split('\n').map((text, index) => ({ id: `${key}-${index}`, text }));
    return { key, kind: 'custom', heading, lines };
  });
}

/** Applies `change` to the sections of `document` and to the sections that stand for its fields. */
export function editWithFields<Item extends CheckedFields & { sections: CvSection[] }>(
  document: Item,
  change: (sections: CvSection[]) => CvSection[],
): Item {
  const fieldSections = wrapFields(document);
  const isField = ({ key }: CvSection): boolean => fieldSections.some((field) => field.key === key);
  const sections = change([...document.sections, ...fieldSections]);
  return {
    ...document,
    ...Object.fromEntries(sections.filter(isField).map(({ key, lines }) => [key, getBody(lines)])),
    sections: sections.filter((section) => !isField(section)),
  };
}

import type { CvSection } from '../../types/cv.types';
import type { Manuscript } from '../../types/manuscript.types';
import { filledLines } from '../../utils/text';
import { entryWithText, sectionLabel } from '../cv/describeSection';
import { DESIGN_TABLE, PAPER_SIZES } from '../documents/designs';

export interface Difference {
  key: string;
  label: string;
  /** Empty where the part is new, or has gone. */
  before: string;
  after: string;
}

interface Part {
  key: string;
  label: string;
  text: string;
}

function part(key: string, label: string, ...texts: (string | undefined)[]): Part {
  return { key, label, text: filledLines(texts.join('\n')).join('\n').replace(/ +/g, ' ') };
}

function sectionPart(section: CvSection): Part {
  const text = entryWithText(section.entry, section.body).trim();
  return part(`section ${section.key}`, sectionLabel(section), text && section.heading, text);
}

function contentParts(manuscript: Manuscript): Part[] {
  const parts =
    manuscript.kind === 'cv'
      ? manuscript.sections.map(sectionPart)
      : [
          part('recipient', 'Recipient', manuscript.recipient),
          part('subject', 'Subject', manuscript.subject),
          part('body', 'Letter', manuscript.body),
        ];
  return parts.filter(({ text }) => text !== '');
}

function partsOf(manuscript: Manuscript, other: Manuscript): Map<string, Part> {
  const { name, headline, location, phone, email, links } = manuscript.letterhead;
  const content = contentParts(manuscript);
  const inBoth = new Set(contentParts(other).map(({ key }) => key));
  const order = content.filter(({ key }) => inBoth.has(key)).map(({ label }) => label);
  const parts = [
    part(
      'letterhead',
      'Name and contact details',
      name,
      headline,
      location,
      phone,
      email,
      ...links,
    ),
    ...content,
    part('order', 'Order of sections', ...order),
    part(
      'design',
      'Design and paper',
      `${DESIGN_TABLE[manuscript.design].label}, ${PAPER_SIZES[manuscript.paper].label}`,
    ),
  ];
  return new Map(parts.map((each) => [each.key, each]));
}

/** Each part of a document that reads differently now. */
export function differences(frozen: Manuscript, current: Manuscript): Difference[] {
  const then = partsOf(frozen, current);
  const now = partsOf(current, frozen);
  return [...new Map([...then, ...now]).values()]
    .map(({ key, label }) => ({
      key,
      label,
      before: then.get(key)?.text ?? '',
      after: now.get(key)?.text ?? '',
    }))
    .filter(({ before, after }) => before !== after);
}

import type { CvSection } from '../../types/cv.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { filledLines } from '../../utils/text';
import { entryWithText, sectionLabel } from '../cv/describeSection';
import { DESIGN_TABLE, PAPER_SIZES } from '../documents/designs';
import { getBody } from '../lines/lineText';

interface Difference {
  key: string;
  label: string;
  /** Empty if the part was added. */
  before: string;
  /** Empty if the part was removed. */
  after: string;
}

interface Part {
  key: string;
  label: string;
  text: string;
}

/** Joins `texts` as lines, with whitespace normalised. */
function createPart(key: string, label: string, texts: (string | undefined)[]): Part {
  return { key, label, text: filledLines(texts.join('\n')).join('\n').replace(/ +/g, ' ') };
}

/** The text includes the heading only if the same section has a different one in `other`. */
function createSectionPart(section: CvSection, other: DocumentSnapshot): Part {
  const text = entryWithText(section.entry, getBody(section.lines)).trim();
  const isRenamed =
    other.kind === 'cv' &&
    other.sections.some(({ key, heading }) => key === section.key && heading !== section.heading);
  const texts = isRenamed && text ? [section.heading, text] : [text];
  return createPart(`section ${section.key}`, sectionLabel(section), texts);
}

function getContentParts(snapshot: DocumentSnapshot, other: DocumentSnapshot): Part[] {
  const parts =
    snapshot.kind === 'cv'
      ? snapshot.sections.map((section) => createSectionPart(section, other))
      : [
          createPart('recipient', 'Recipient', [snapshot.recipient]),
          createPart('subject', 'Subject', [snapshot.subject]),
          createPart('body', 'Letter', [getBody(snapshot.lines)]),
        ];
  return parts.filter(({ text }) => text !== '');
}

function getPartsByKey(snapshot: DocumentSnapshot, other: DocumentSnapshot): Map<string, Part> {
  const { name, headline, location, phone, email, links } = snapshot.letterhead;
  const letterheadLines = [name, headline, location, phone, email, ...links];
  const designLabel = `${DESIGN_TABLE[snapshot.settings.design].label}, ${PAPER_SIZES[snapshot.settings.paper].label}`;
  const parts = [
    createPart('letterhead', 'Name and contact details', letterheadLines),
    ...getContentParts(snapshot, other),
    createPart('design', 'Design and paper', [designLabel]),
  ];
  return new Map(parts.map((part) => [part.key, part]));
}

/** Compares only the parts in both maps, so an addition or a removal is not a change of order. */
function compareOrder(before: Map<string, Part>, after: Map<string, Part>): Difference[] {
  const beforeParts = [...before.values()].filter(({ key }) => after.has(key));
  const afterParts = [...after.values()].filter(({ key }) => before.has(key));
  if (beforeParts.every(({ key }, index) => key === afterParts[index]?.key)) return [];

  const listLabels = (parts: Part[]): string => parts.map(({ label }) => label).join('\n');
  return [
    {
      key: 'order',
      label: 'Order of sections',
      before: listLabels(beforeParts),
      after: listLabels(afterParts),
    },
  ];
}

/** Returns the parts whose text differs between `snapshot` and `current`, then any change of order. */
export function findDifferences(
  snapshot: DocumentSnapshot,
  current: DocumentSnapshot,
): Difference[] {
  const snapshotParts = getPartsByKey(snapshot, current);
  const currentParts = getPartsByKey(current, snapshot);
  const textDifferences = [...new Map([...snapshotParts, ...currentParts]).values()]
    .map(({ key, label }) => ({
      key,
      label,
      before: snapshotParts.get(key)?.text ?? '',
      after: currentParts.get(key)?.text ?? '',
    }))
    .filter(({ before, after }) => before !== after);
  return [...textDifferences, ...compareOrder(snapshotParts, currentParts)];
}

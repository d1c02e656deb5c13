import type { CvSection } from '../../types/cv.types';
import type { TextFormat } from '../../types/line.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { filledLines } from '../../utils/text';
import { formatEntryWithText, getSectionLabel } from '../cv/describeSection';
import { describeSettings } from '../documents/settingLabels';
import { getFormatRanges } from '../formats/formatRanges';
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

const LETTERHEAD_FIELDS = [
  'name',
  'headline',
  'location',
  'phone',
  'email',
  'links',
  'extraLine',
] as const;

/** Joins `texts` as lines, with whitespace normalised. */
function joinTexts(texts: (string | undefined)[]): string {
  return filledLines(texts.join('\n')).join('\n').replace(/ +/g, ' ');
}

function createPart(key: string, label: string, texts: (string | undefined)[]): Part {
  return { key, label, text: joinTexts(texts) };
}

/** The text includes the heading only if the same section has a different one in `other`. */
function createSectionPart(section: CvSection, other: DocumentSnapshot): Part {
  const text = formatEntryWithText(section.entry, getBody(section.lines)).trim();
  const isRenamed =
    other.kind === 'cv' &&
    other.sections.some(({ key, heading }) => key === section.key && heading !== section.heading);
  const texts = isRenamed && text ? [section.heading, text] : [text];
  return createPart(`section ${section.key}`, getSectionLabel(section), texts);
}

function getContentParts(snapshot: DocumentSnapshot, other: DocumentSnapshot): Part[] {
  const parts =
    snapshot.kind === 'cv'
      ? snapshot.sections.map((section) => createSectionPart(section, other))
      : [
          createPart('recipient', 'Recipient', [snapshot.recipient]),
          createPart('subject', 'Subject', [snapshot.subject]),
          createPart('body', snapshot.kind === 'letter' ? 'Letter' : 'Statement', [
            getBody(snapshot.lines),
          ]),
        ];
  return parts.filter(({ text }) => text !== '');
}

function getPartsByKey(snapshot: DocumentSnapshot, other: DocumentSnapshot): Map<string, Part> {
  return new Map(getContentParts(snapshot, other).map((part) => [part.key, part]));
}

/** Lists only the fields that differ. */
function compareLetterheads(snapshot: DocumentSnapshot, current: DocumentSnapshot): Difference[] {
  const changes = LETTERHEAD_FIELDS.map((field) => ({
    field,
    before: joinTexts([snapshot.letterhead[field]].flat()),
    after: joinTexts([current.letterhead[field]].flat()),
  })).filter(({ before, after }) => before !== after);
  if (changes.length === 0) return [];
  const isOnlyHeadline = changes.every(({ field }) => field === 'headline');
  return [
    {
      key: 'letterhead',
      label: isOnlyHeadline ? 'Headline' : 'Name and contact details',
      before: joinTexts(changes.map(({ before }) => before)),
      after: joinTexts(changes.map(({ after }) => after)),
    },
  ];
}

/** Returns everything about the look of `snapshot` in words, by label. */
function describeAppearance(snapshot: DocumentSnapshot): Record<string, string> {
  const sections = snapshot.kind === 'cv' ? snapshot.sections : [];
  const lines =
    snapshot.kind === 'cv' ? sections.flatMap((section) => section.lines) : snapshot.lines;
  const joinList = (items: string[]): string => items.join(', ') || 'None';
  const listFormatted = (formatKind: TextFormat['kind']): string =>
    joinList(
      lines.flatMap((line) =>
        getFormatRanges(line)
          .filter(({ kind }) => kind === formatKind)
          .map(({ start, end, url }) => line.text.slice(start, end) + (url ? ` (${url})` : '')),
      ),
    );
  return {
    ...describeSettings(snapshot.settings),
    'On a new page': joinList(
      sections.filter(({ startsNewPage }) => startsNewPage).map(getSectionLabel),
    ),
    Bold: listFormatted('bold'),
    Italic: listFormatted('italic'),
    Links: listFormatted('link'),
  };
}

/** Lists only the settings that differ. */
function compareAppearance(snapshot: DocumentSnapshot, current: DocumentSnapshot): Difference[] {
  const [before, after] = [describeAppearance(snapshot), describeAppearance(current)];
  const changedLabels = Object.keys(before).filter((label) => before[label] !== after[label]);
  if (changedLabels.length === 0) return [];
  const listValues = (values: Record<string, string>): string =>
    changedLabels.map((label) => `${label}: ${values[label]}`).join('\n');
  return [
    {
      key: 'design',
      label: 'Design and paper',
      before: listValues(before),
      after: listValues(after),
    },
  ];
}

/** Compares only the parts in both lists, so an addition or a removal is not a change of order. */
function compareOrder(before: readonly Part[], after: readonly Part[]): Difference[] {
  const beforeParts = before.filter(({ key }) => after.some((part) => part.key === key));
  const afterParts = after.filter(({ key }) => before.some((part) => part.key === key));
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

/** Returns the parts whose text differs between `snapshot` and `current`, then changes of look and order. */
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
  return [
    ...compareLetterheads(snapshot, current),
    ...textDifferences,
    ...compareAppearance(snapshot, current),
    ...compareOrder(getContentParts(snapshot, current), getContentParts(current, snapshot)),
  ];
}

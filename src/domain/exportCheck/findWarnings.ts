import type { CvEntry, CvSection } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import type { Line } from '../../types/line.types';
import { memoizeByIdentity } from '../../utils/memoize';
import { splitSentences } from '../../utils/sentences';
import type { CorrectionContext } from '../corrections/findCorrections';
import { getFigureKey, getFigureKeys } from '../corrections/quotedFigures';
import { formatEntryWithText } from '../cv/describeSection';
import { localizeWording } from '../cv/localization';
import { agreesWithPeriod, DATE_FIELDS, readPeriod, type DateField } from '../cv/period';
import type { Wordings } from '../cv/wording';
import { findFigures } from '../figures/findFigures';
import { getSources } from '../lines/lineSources';
import { getPrintedLines } from '../lines/lineText';

/**
 * A sentence with placeholders, with figures that the evidence lacks, or with names from an earlier
 * application. For a `prompt`, the sentence is the question that is still unanswered.
 */
export interface SentenceWarning {
  kind: 'placeholder' | 'figure' | 'earlierName' | 'prompt';
  key: string;
  section: CvSection;
  line: Line;
  sentence: string;
  /** The placeholders, figures or names, as the sentence writes them. */
  quotes: string[];
}

export interface DateWarning {
  kind: 'date';
  key: string;
  section: CvSection;
  entry: CvEntry;
  field: DateField;
  typedText: string;
}

/** The details of a job or a degree, with a placeholder or with dates that its evidence contradicts. */
export interface EntryWarning {
  kind: 'entry';
  key: string;
  section: CvSection;
  /** Absent if the dates are at fault. */
  placeholder?: string;
  entry: CvEntry;
  /** What the evidence has in place of the fields at fault. */
  evidenceFields: Partial<CvEntry>;
}

export type ExportWarning = SentenceWarning | DateWarning | EntryWarning;

const PLACEHOLDER = new RegExp(
  [
    String.raw`\[[^\]]*[\p{L}_….?][^\]]*\](?!\()%?`,
    String.raw`\{+[\p{L}_ ]+\}+`,
    String.raw`<[\p{L}_ ]{4,}>`,
    String.raw`\p{Sc}[Xx]+(?:,[Xx]+)*[km]?\b`,
    String.raw`\b(?:[XxN]+ ?%|(?:20)?X{2,}\b|x{3,}\b|X(?= (?:years|months|people)\b))`,
    String.raw`\b(?:TODO|TB[ACD]|[Ll]orem ipsum)\b`,
    String.raw`\?{2,}|_{3,}`,
  ].join('|'),
  'gu',
);

/** The digits in a web or e-mail address are not figures. */
const ADDRESS = /\S*(?:@|:\/\/|www\.|\.[a-z]{2,}\/)\S*/g;

/** An amount may be repeated without its currency sign, so each figure is also known by its value. */
function listKnownKeys(text: string): string[] {
  return findFigures(text).flatMap((figure) =>
    figure.unit === 'currency'
      ? [getFigureKey(figure), String(figure.value)]
      : getFigureKey(figure),
  );
}

const listEvidenceFigureKeys = memoizeByIdentity((wordings: Wordings) =>
  [...wordings.values()]
    .flatMap(({ entry, lines }) => [
      formatEntryWithText(entry, ''),
      ...getSources(lines).flatMap(({ text, details = '' }) => [text, details]),
    ])
    .flatMap(listKnownKeys),
);

function findLineWarnings(
  section: CvSection,
  line: Line,
  knownKeys: ReadonlySet<string>,
  language: Language,
): SentenceWarning[] {
  // A figure that a source once had is a correction's subject, whether waiting or declined.
  const recordedKeys = [...getSources([line]), ...(section.unlocatedSources ?? [])].flatMap(
    // Some languages print a course's month as a number.
    (source) => [source, { text: localizeWording(source.text, language) }].flatMap(getFigureKeys),
  );
  return splitSentences(line.text.trim()).flatMap((sentence): SentenceWarning | [] => {
    const placeholders = sentence.match(PLACEHOLDER);
    const unknownFigures = findFigures(sentence.replace(ADDRESS, '')).filter(
      (figure) =>
        !knownKeys.has(getFigureKey(figure)) && !recordedKeys.includes(getFigureKey(figure)),
    );
    const kind = placeholders ? 'placeholder' : 'figure';
    const quotes = [...new Set(placeholders ?? unknownFigures.map(({ text }) => text))];
    const key = [line.id, ...quotes].join('/');
    return quotes.length > 0 ? { kind, key, section, line, sentence, quotes } : [];
  });
}

function findDateWarnings(section: CvSection): DateWarning[] {
  const { entry, unreadableDates } = section;
  if (!entry || !unreadableDates) return [];
  const { errors } = readPeriod(unreadableDates, entry);
  return DATE_FIELDS.filter((field) => errors[field]).map((field) => {
    const typedText = unreadableDates[field].trim();
    return {
      kind: 'date',
      key: `${section.key}/${field}/${typedText}`,
      section,
      entry,
      field,
      typedText,
    };
  });
}

function findEntryWarnings(section: CvSection, wordings: Wordings): EntryWarning[] {
  const { entry, entrySource } = section;
  if (!entry) return [];
  const evidenceEntry = entrySource && wordings.get(entrySource.evidenceId)?.entry;
  const warnings = (['title', 'organisation', 'location'] as const).flatMap(
    (field): EntryWarning | [] => {
      const placeholder = entry[field]?.match(PLACEHOLDER)?.[0];
      if (!placeholder || entry[field] === evidenceEntry?.[field]) return [];
      const key = `${section.key}/${field}/${placeholder}`;
      const evidenceFields = { [field]: evidenceEntry?.[field] ?? '' };
      return { kind: 'entry', key, section, entry, placeholder, evidenceFields };
    },
  );
  // Dates that the evidence once had are a correction's subject, whether waiting or declined.
  if (
    !evidenceEntry ||
    [evidenceEntry, entrySource.entry].some((known) => agreesWithPeriod(entry, known))
  )
    return warnings;
  const { startDate, endDate, current } = evidenceEntry;
  const key = [section.key, entry.startDate, entry.endDate, entry.current].join('/');
  return [
    ...warnings,
    { kind: 'entry', key, section, entry, evidenceFields: { startDate, endDate, current } },
  ];
}

/**
 * Finds unreadable or contradicted dates, left-over placeholders, and figures that are neither in
 * the evidence nor in `knownTexts`, in what `sections` print.
 */
export function findWarnings(
  sections: readonly CvSection[],
  { wordings, language }: CorrectionContext,
  knownTexts: readonly string[],
): ExportWarning[] {
  const knownKeys = new Set([
    ...listEvidenceFigureKeys(wordings),
    ...knownTexts.flatMap(listKnownKeys),
  ]);
  const warnings = sections
    .filter(({ hidden }) => !hidden)
    .flatMap((section) => [
      ...findDateWarnings(section),
      ...findEntryWarnings(section, wordings),
      ...getPrintedLines(section.lines).flatMap((line) =>
        findLineWarnings(section, line, knownKeys, language),
      ),
    ]);
  return [...new Map(warnings.map((warning) => [warning.key, warning])).values()];
}

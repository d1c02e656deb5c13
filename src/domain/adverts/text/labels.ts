import type { AdvertField } from '@/types/advert.types';
import { memoizeByText } from '@/utils/memoize';
import { filledLines, fold } from '@/utils/text';
import { hasFusedLines, restoreBreaks } from '../../postings/lostBreaks';
import { CACHE_SIZE, trimPunctuation } from '../candidates';

// English, German, French and Spanish, folded.
const FIELD_LABELS: Record<AdvertField, RegExp> = {
  title:
    /^(?:(?:job|position|post|role|vacancy|posting|working) (?:titles?|name)(?: and grade)?|(?:job )?(?:position|role)|title|post|job|vacancy|stelle(?:nbezeichnung|ntitel)?|jobtitel|(?:intitule|titre) du poste|poste(?: a pourvoir)?|(?:nombre del )?puesto|cargo|vacante)$/,
  employer:
    /^(?:(?:hiring )?(?:employer|company|organi[sz]ation)(?:(?:['’]s)? name|\/company)?|arbeitgeber(?:in)?|unternehmen|firma|behorde|employeur|entreprise|societe|empresa|compania)$/,
  location:
    /^(?:(?:job|work|office|primary|position) )?locations?(?:\(s\))?$|^(?:based?(?: in| at)?|place of work|(?:arbeits|stand|einsatz|dienst|beschaftigungs)?ort|lieu(?: de travail| du poste)?|localisation|ubicacion|localidad|lugar de trabajo)$/,
  salaryNote:
    /^(?:(?:(?:annual|base|starting|actual|hourly) )?(?:salary|pay|compensation|wage|remuneration)(?: (?:range|rate|scale))?|(?:hourly|day|daily) rate|rate(?: of pay)?|gehalt|vergutung|entlohnung|lohn|salaire|salario|sueldo|remuneracion)$/,
  deadline:
    /^(?:(?:application |job |posting )?(?:clos(?:ing|e|es)|deadline|expiry|expires)(?: date| on)?|apply (?:by|before)|bewerbungs(?:frist|schluss)|date limite(?: de candidature)?|fecha (?:limite|de cierre)|plazo)$/,
  url: /^(?:(?:job )?(?:url|link)|apply(?: at| here| online)?|source|lien|enlace)$/,
};

/** Labels of other facts. They end the value before them when line breaks were lost. */
const OTHER_LABEL =
  /^(?:(?:job|employment|position|contract|work) (?:type|summary|description|overview|id|status)|reports? to|reporting to|department|division|hours|shifts?|schedule|duration|contract|(?:job )?grade|\w+ level|nivel|band|ref(?:erence)?|(?:start|interview|posting) date|contract length|art der stelle|(?:type de )?contrat|fonction|categor(?:y|i[ae])|estudios minimos|overview|summary|description|about us|benefits|requirements|responsibilities|qualifications|experience|status|type|posted)$/;

const TOP_LINE_COUNT = 5;
const MAX_LABEL_LENGTH = 32;
const MAX_LABEL_WORD_COUNT = 4;
/** A tab between the cells of a copied table, unless it follows a label. */
const CELL_SEPARATOR = /\t(?<!:\s{1,4})/;
const LABELLED_LINE = /^([^:]{2,32}?) ?:(?!\/\/)[ :-]*(.*)$/;
/** Matches the lost line break in `AnalystStart Date:`. */
const ATTACHED_LABEL =
  /(?=(?:\p{Lu}\p{Ll}{2,20}|\p{Lu}{3,20})(?: \p{L}{2,20}){0,2} ?:)(?<=\p{Ll}{3}|[\d)])/gu;
/** The capitalised words before a colon, as in `Remote Job Type:`. */
const INLINE_LABEL = /\p{Lu}[\p{L}() ]{1,60}:(?!\/\/|$)/gu;
/** The next label and its value, as in `Night Baker FLSA Status: Exempt`. */
const TRAILING_LABEL = / (?:(?:[A-Z]{3,20}|Job|Work|Posted|Zip) )?[A-Z][\w/]{1,20} ?:(?: .*)?$/;
const WORD_START = /(?<=^|[\s\p{Ll}\d)])\p{Lu}|(?<=\p{Lu}{2})\p{Lu}(?=\p{Ll}{3})/gu;

const classifyShortLabel = memoizeByText((label) => {
  const key = fold(label);
  const [field] = Object.entries(FIELD_LABELS).find(([, pattern]) => pattern.test(key)) ?? [];
  return field ?? (OTHER_LABEL.test(key) ? 'other' : 'none');
}, CACHE_SIZE);

/** Returns the field that `label` introduces, `other` for another fact, or `none`. */
function classifyLabel(label: string): string {
  return label.length > MAX_LABEL_LENGTH ? 'none' : classifyShortLabel(label);
}

function isKnownLabel(label: string): boolean {
  return classifyLabel(label) !== 'none';
}

/** Inserts a line break before the longest known label that ends `words`. */
function breakBeforeLabel(words: string): string {
  const labelStart = [...words.matchAll(WORD_START)]
    .slice(-MAX_LABEL_WORD_COUNT)
    .find(({ index }) => isKnownLabel(words.slice(index, -1).trim()));
  if (!labelStart) return words;
  return `${words.slice(0, labelStart.index)}\n${words.slice(labelStart.index)}`;
}

/** In `Interview Location: Leeds`, the whole start of the line is one label. */
function splitAtLabels(line: string): string[] {
  if (!line.includes(':')) return [line];
  const isOneLabel = (words: string, offset: number): boolean =>
    offset === 0 && /^\p{Lu}\p{Ll}+ \p{L}+:$/u.test(words) && !/\p{Ll}\p{Lu}/u.test(words);
  return line
    .replace(ATTACHED_LABEL, '\n')
    .replace(INLINE_LABEL, (words, offset: number) =>
      isOneLabel(words, offset) ? words : breakBeforeLabel(words),
    )
    .split('\n');
}

const splitLine = memoizeByText(
  (line) =>
    splitAtLabels(line.replace(/\s{2,}|[^\S ]/g, ' '))
      .map((part) => part.replace(/^[^\p{L}\p{N}\p{Sc}(.©]+/u, '').trim())
      .filter(Boolean),
  CACHE_SIZE,
);

function createLineSplitter(isFused: boolean): (line: string) => string[] {
  return memoizeByText((line) => restoreBreaks(line, isFused).flatMap(splitLine), CACHE_SIZE);
}

const splitFusedLine = createLineSplitter(true);
const splitIntactLine = createLineSplitter(false);

/** Only the top lines and those with a label are worth splitting. A link must stay whole. */
function mayHoldFacts(line: string, index: number): boolean {
  return (index < TOP_LINE_COUNT || line.includes(':')) && !line.includes('://');
}

function splitCells(text: string): string[] {
  const plainText = text.replace(/\*\*|__|[\u00ad\u200b]/g, '').replaceAll('\ufeff', '\n');
  return filledLines(plainText).flatMap((line) => line.split(CELL_SEPARATOR));
}

/** Returns the lines of `text` without Markdown, bullets or emoji, each label starting a line. */
export function splitAdvertLines(text: string): string[] {
  return splitCells(text).flatMap(splitLine);
}

/** As `splitAdvertLines`, but also restores lost line breaks, which can split a name like `easyBake`. */
export function splitFactLines(text: string): string[] {
  const lines = splitCells(text);
  const splitFactLine = hasFusedLines(lines) ? splitFusedLine : splitIntactLine;
  return lines.flatMap((line, index) =>
    mayHoldFacts(line, index) ? splitFactLine(line) : splitLine(line),
  );
}

/** Returns the field that the label of `line` introduces, `other` for another fact, or `none`. */
export function classifyLineLabel(line: string): string {
  return classifyLabel(LABELLED_LINE.exec(line)?.[1] ?? line);
}

function isLabelLine(line: string): boolean {
  return classifyLineLabel(line) !== 'none';
}

const parseLabelledLine = memoizeByText((line) => {
  const match = LABELLED_LINE.exec(line) ?? /^(.{2,32}?) [–-] (.+)$/.exec(line);
  return { field: classifyLabel(match?.[1] ?? line), value: match?.[2] ?? '' };
}, CACHE_SIZE);

/** Returns each value that follows a label of `field`, on the label's line or on the next. */
export function findLabelledValues(lines: readonly string[], field: AdvertField): string[] {
  const values: string[] = [];
  lines.forEach((line, index) => {
    const labelled = parseLabelledLine(line);
    if (labelled.field !== field) return;
    const nextLine = lines[index + 1] ?? '';
    const text = labelled.value || (isLabelLine(nextLine) ? '' : nextLine);
    values.push(trimPunctuation(text.replace(TRAILING_LABEL, '')));
  });
  return values.filter(Boolean);
}

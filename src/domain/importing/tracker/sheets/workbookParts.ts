import { strFromU8 } from 'fflate';
import { Parser } from 'htmlparser2';
import { isWebLink } from '@/utils/links';

/** A workbook's XML files by their path. */
export type WorkbookParts = Record<string, Uint8Array>;

/** What the workbook library does not tell: a sheet's links and, before it is read, its size. */
interface SheetSurvey {
  name: string;
  lastRow: number;
  filledRows: number;
  width: number;
  /** By row number, then by column. */
  links: Map<number, Map<number, string>>;
}

type Attributes = Partial<Record<string, string>>;
type Visitor = (tag: string, attributes: Attributes) => void;

function walk(part: Uint8Array | undefined, visit: Visitor, ontext?: (text: string) => void): void {
  const onopentag: Visitor = (tag, attributes) =>
    visit(tag.slice(tag.indexOf(':') + 1), attributes);
  if (part) new Parser({ onopentag, ontext }, { xmlMode: true }).end(strFromU8(part));
}

function targetsOf(parts: WorkbookParts, path: string): Map<string | undefined, string> {
  const targets = new Map<string | undefined, string>();
  const folderEnd = path.lastIndexOf('/');
  const relations = `${path.slice(0, folderEnd)}/_rels${path.slice(folderEnd)}.rels`;
  walk(parts[relations], (_, { Id, Target }) => Target && targets.set(Id, Target));
  return targets;
}

/** `B7` as row 7, column 1. A range goes by its first cell. */
function positionOf(reference = ''): { row: number; column: number } {
  const [, letters = 'A', digits = '0'] = /^([A-Z]{1,3})(\d+)/.exec(reference) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(digits), column: column - 1 };
}

function surveySheet(parts: WorkbookParts, name: string, path: string): SheetSurvey {
  const survey: SheetSurvey = { name, lastRow: 0, filledRows: 0, width: 0, links: new Map() };
  const targets = targetsOf(parts, path);
  const formulas = new Map<string | undefined, string>();
  let cell: string | undefined;
  let openTag = '';

  function addLink(reference: string | undefined, link = ''): void {
    const { row, column } = positionOf(reference);
    if (isWebLink(link))
      survey.links.set(row, (survey.links.get(row) ?? new Map<number, string>()).set(column, link));
  }

  function onTag(tag: string, attributes: Attributes): void {
    openTag = tag;
    if (tag === 'c') cell = attributes.r;
    if (tag !== 'hyperlink') return;
    const address = [targets.get(attributes['r:id']), attributes.location];
    addLink(attributes.ref, address.filter(Boolean).join('#'));
  }

  function onText(text: string): void {
    if (openTag === 'f') formulas.set(cell, (formulas.get(cell) ?? '') + text);
    if (openTag !== 'v' && openTag !== 't') return;
    const { row, column } = positionOf(cell);
    if (row > survey.lastRow) survey.filledRows += 1;
    survey.lastRow = Math.max(survey.lastRow, row);
    survey.width = Math.max(survey.width, column + 1);
  }

  walk(parts[path], onTag, onText);
  for (const [reference, formula] of formulas)
    addLink(reference, /^HYPERLINK\("([^"]+)"\s*[,;)]/i.exec(formula)?.[1]);
  return survey;
}

export function surveySheets(parts: WorkbookParts): SheetSurvey[] {
  const workbook = 'xl/workbook.xml';
  const targets = targetsOf(parts, workbook);
  const names = new Map<string, string>();
  walk(parts[workbook], (tag, attributes) => {
    const target = targets.get(attributes['r:id']);
    if (tag === 'sheet' && target)
      names.set(target.startsWith('/') ? target.slice(1) : `xl/${target}`, attributes.name ?? '');
  });
  return [...names].map(([path, name]) => surveySheet(parts, name, path));
}

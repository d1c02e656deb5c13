// A workbook often keeps copies, reports and other lists beside its applications.
import { createPhrasePattern } from '@/utils/phrasePatterns';
import { countOf } from '@/utils/text';
import type { Field } from '../fields';
import { toPlainWords } from '../plainWords';
import { recogniseStatus } from '../statusWords';
import { hasField, hasRoleHeading, namesRoles } from '../tracker';
import { removeCopiedRows } from './copiedRows';
import type { Table } from './findTable';
import { getHeadingKey } from './headings';

interface TableSelection {
  tables: Table[];
  /** Names each sheet of which something was left out. */
  problems: string[];
}

/** LinkedIn's lists of past jobs and of connections also name a company and a title. */
const NOT_APPLICATIONS = new Set(['startedon', 'connectedon']);
/** So may a template's other sheets. */
const SIDE_SHEET_NAME = createPhrasePattern(
  `contacts?, network*, referrals?, recruiters?, outreach, people, references, (e ?mail|activity|call|message) log, research,
   drop ?downs?, dashboard, summary, stats, statistics, analytics, pivot*, instructions?, settings,
   suggestions, recommendations, questions, prep`,
  'kontakte?, ansprechpartner, netzwerk, auswertung, statistik*, anleitung, vorschlage',
  'reseau, recruteurs, tableau de bord, statistiques',
  'contactos, reclutadores, resumen, estadisticas, instrucciones, sugerencias',
);
const EXAMPLE_SHEET_NAME = createPhrasePattern('examples?', 'beispiele?', 'exemples?', 'ejemplos?');
const PERSON_HEADING = /^(?:(?:full|first|last)?name|person|(?:vor|nach)name|(?:pre)?nom|nombre)$/;
const CORE_FIELDS: Field[] = ['employer', 'title', 'status', 'appliedDate'];

function countCoreFields(table: Table): number {
  return CORE_FIELDS.filter((field) => hasField(table, field)).length;
}

function isOtherList({ columns }: Table): boolean {
  return columns.some(({ heading }) => NOT_APPLICATIONS.has(getHeadingKey(heading)));
}

/** A list of people starts with their names, and its titles are theirs. */
function startsWithPerson({ columns }: Table): boolean {
  const { field, heading = '' } = columns.find((column) => column.field !== 'skip') ?? {};
  return (
    field === 'contactName' || (field === 'extra' && PERSON_HEADING.test(getHeadingKey(heading)))
  );
}

function isSideTable(table: Table): boolean {
  const name = toPlainWords(table.name);
  if (EXAMPLE_SHEET_NAME.test(name)) return true;
  const signs = [SIDE_SHEET_NAME.test(name), startsWithPerson(table)];
  const fieldCount = countCoreFields(table);
  // A full tracker may be named `Research jobs`, or start with the recruiter.
  if (fieldCount === CORE_FIELDS.length) return signs.every(Boolean);
  // Names of employers alone are a directory, unless the sheet's name gives them a status.
  return signs.some(Boolean) || (fieldCount === 1 && !recogniseStatus(name));
}

/** With no heading that we know, one table is kept, for the user to check or name its columns. */
function findApplicationTables(tables: readonly Table[]): Table[] {
  const candidates = tables.filter((table) => !isOtherList(table));
  const named = candidates.filter(hasRoleHeading);
  const main = named.filter((table) => !isSideTable(table));
  if (named.length > 0) return main.length > 0 ? main : named;
  return candidates
    .filter(({ columns }) => columns.length > 1)
    .sort((a, b) => Number(namesRoles(b)) - Number(namesRoles(a)) || b.rows.length - a.rows.length)
    .slice(0, 1);
}

/** Sorts an original before the tables that may be derived from it. */
function compareCompleteness(first: Table, second: Table): number {
  return (
    countCoreFields(second) - countCoreFields(first) ||
    second.rows.length - first.rows.length ||
    second.columns.length - first.columns.length
  );
}

function describeOmission({ name, rows }: Table, kept: Table | undefined): string | undefined {
  if (!kept)
    return (
      `“${name}” was left out: it doesn’t look like a list of applications. ` +
      'If it is one, save it as a file of its own and import that.'
    );
  const copyCount = rows.length - kept.rows.length;
  if (copyCount === 0) return undefined;
  return `“${name}” repeats ${countOf(copyCount, 'row')} of another sheet. Each is listed only once.`;
}

export function selectTables(tables: readonly Table[]): TableSelection {
  const filledTables = tables.filter(({ rows }) => rows.length > 0);
  const keptByTable = new Map<Table, Table>();
  for (const table of findApplicationTables(filledTables).sort(compareCompleteness))
    keptByTable.set(table, [...keptByTable.values()].reduce(removeCopiedRows, table));
  return {
    tables: filledTables
      .flatMap((table) => keptByTable.get(table) ?? [])
      .filter(({ rows }) => rows.length > 0),
    problems: filledTables.flatMap(
      (table) => describeOmission(table, keptByTable.get(table)) ?? [],
    ),
  };
}

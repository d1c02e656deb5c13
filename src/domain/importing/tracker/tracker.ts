import type { Application, StatusEvent } from '@/types/application.types';
import type { LetterFields } from '@/types/letter.types';
import type { NewApplication } from '../../applications/newApplication';
import type { Field } from './fields';

export interface TrackerColumn {
  heading: string;
  field: Field;
  /** `field` comes from the cells alone, and the user has not chosen it. */
  isGuessed?: boolean;
}

export interface TrackerRow {
  /** Made from the row's content, so that importing it again cannot make a second application. */
  id: string;
  /** `Row 12`, with its sheet or file where there are several. */
  place: string;
  /** One for each of the tracker's columns. */
  cells: string[];
  hasStrayQuote?: boolean;
  isRealigned?: boolean;
}

/** All the chosen files and sheets, as one table. */
export interface Tracker {
  columns: TrackerColumn[];
  rows: TrackerRow[];
  problems: string[];
}

export type StatusFields = Pick<Application, 'status' | 'outcome' | 'previousStatus'>;

export type DayOrder = 'dayFirst' | 'monthFirst';

/** What a sheet's dates can leave unsaid. */
export interface DateAnswers {
  dayOrder?: DayOrder;
  /** A date without a year falls in the twelve months that end on this day. */
  yearEnd?: string;
}

export const DEFAULT_STATUSES = ['saved', 'applied'] as const;
export type DefaultStatus = (typeof DEFAULT_STATUSES)[number];

/** How the table is to be read: what was recognised, with the user's corrections. */
export interface TrackerChoices extends DateAnswers {
  columns: TrackerColumn[];
  /** By `getStatusKey`. */
  statusesByWord: ReadonlyMap<string, StatusFields>;
  /** The status of the rows in which no cell indicates one. */
  defaultStatus?: DefaultStatus;
}

export type TimelineStep = Pick<StatusEvent, 'to' | 'date' | 'outcome' | 'note'>;

export interface ImportedNote {
  text: string;
  date?: string;
}

/** A title, employer or status date that the row lacks stays empty until the user gives it. */
export interface ImportedApplication
  extends Omit<NewApplication, 'statusDate'>, Pick<Application, 'followedUpDate' | 'offer'> {
  statusDate?: string;
  addedDate?: string;
  /** The sheet's own status words, where they say more than ours. */
  statusNote?: string;
  notes: ImportedNote[];
  /** Our own CSV has the whole timeline. For any other file it is made from the dates. */
  timeline?: TimelineStep[];
  letter?: LetterFields;
}

export function hasField({ columns }: Pick<Tracker, 'columns'>, field: Field): boolean {
  return columns.some((column) => column.field === field);
}

export function namesRoles({ columns }: Pick<Tracker, 'columns'>): boolean {
  return columns.some(({ field }) => field === 'title' || field === 'employer');
}

export function hasRoleHeading({ columns }: { columns: readonly TrackerColumn[] }): boolean {
  return namesRoles({ columns: columns.filter(({ isGuessed }) => !isGuessed) });
}

/** Only the app's own CSV download has a column for the stage before closing. */
export function isOwnCsv({ columns }: Pick<Tracker, 'columns'>): boolean {
  return columns.some(({ field }) => field === 'previousStatus');
}

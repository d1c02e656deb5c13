import * as v from 'valibot';
import { roleEntries, type Application } from '../../../types/application.types';
import { findLookalike, indexRoles } from '../../applications/duplicates';
import { Sightings } from './duplicateRows';
import type { RowReading } from './rows/readRows';
import type { ImportedApplication } from './tracker';

export const NEEDS = ['title', 'employer', 'statusDate'] as const;
export type Need = (typeof NEEDS)[number];

export interface Corrections {
  /** By row id. */
  edits: ReadonlyMap<string, Partial<ImportedApplication>>;
  /** The user's one answer for every row that lacks this. */
  fillers: Partial<Record<Need, string>>;
}

export interface PreviewRow extends RowReading {
  /** What the user must give, or shorten, before it can be saved. */
  needs: Need[];
  /** This very row has been saved before. */
  isImported: boolean;
  /** What it seems to repeat: `row 4`, or an application that the user has. */
  repeats?: string;
}

const NEED_NAMES: Record<Need, string> = {
  title: 'job title',
  employer: 'employer',
  statusDate: 'date',
};

function corrected(
  row: RowReading,
  { edits, fillers }: Corrections,
  today: string,
): ImportedApplication {
  const edited = { ...row.application, ...edits.get(row.id) };
  // A role that is only saved, and says not when, is saved now.
  const dateFiller = edited.status === 'saved' ? today : fillers.statusDate;
  return {
    ...edited,
    title: edited.title || (fillers.title ?? ''),
    employer: edited.employer || (fillers.employer ?? ''),
    statusDate: edited.statusDate ?? dateFiller,
  };
}

function lacks(application: ImportedApplication, need: Need): boolean {
  return need === 'statusDate'
    ? !application.statusDate
    : !v.is(roleEntries[need], application[need]);
}

export function previewRows(
  rows: readonly RowReading[],
  corrections: Corrections,
  saved: readonly Application[],
  today: string,
): PreviewRow[] {
  const savedIds = new Set(saved.map(({ id }) => id));
  const rowIds = new Set(rows.map(({ id }) => id));
  // Leaving out this file's own rows gives the rest the same ticks after an interruption as before.
  const others = indexRoles(saved.filter(({ id }) => !rowIds.has(id)));
  const sightings = new Sightings();

  return rows.map((row) => {
    const application = corrected(row, corrections, today);
    const earlierRow = sightings.meet(application, row.place.replace('Row', 'row'));
    const isKnown = others.size > 0 && findLookalike(application, others);
    return {
      ...row,
      application,
      isDateBorrowed: row.isDateBorrowed && application.statusDate === row.application.statusDate,
      needs: NEEDS.filter((need) => lacks(application, need)),
      isImported: savedIds.has(row.id),
      repeats: isKnown ? 'an application that you already have' : earlierRow,
    };
  });
}

export function canImport({ needs, isImported }: PreviewRow): boolean {
  return needs.length === 0 && !isImported;
}

/** Why a row does not start ticked. */
export function hindranceOf({
  application,
  needs,
  isImported,
  repeats,
}: PreviewRow): string | undefined {
  if (isImported) return 'Already imported.';
  if (needs.length === 0) return repeats && `Looks like ${repeats}.`;
  const names = needs.map((need) => {
    if (application[need]) return `a shorter ${NEED_NAMES[need]}`;
    return `${need === 'employer' ? 'an' : 'a'} ${NEED_NAMES[need]}`;
  });
  return `Needs ${names.join(', ').replace(/, ([^,]+)$/, ' and $1')}.`;
}

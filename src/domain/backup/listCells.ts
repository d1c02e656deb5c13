import Papa from 'papaparse';
import * as v from 'valibot';
import { applicationSchema, noteSchema, statusEventSchema } from '../../types/application.types';
import type { Contact, Interview } from '../../types/application.types';
import { daySchema } from '../../types/fields.types';
import { OUTCOME_LABELS, STATUS_LABELS } from '../applications/statuses';
import { recogniseStatus } from '../importing/tracker/statusWords';
import type { ImportedNote, TimelineStep } from '../importing/tracker/tracker';

/** A list in one cell of our CSV: an item to a line, and a bar between its parts. */
interface ListCell<Item> {
  write: (items: readonly Item[]) => string;
  /** Gives nothing if the cell has been edited into another shape. */
  read: (cell: string) => Item[] | undefined;
}

type Parts = (string | undefined)[];

const LAYOUT = { delimiter: ' | ', newline: '\n' } as const;

function defineListCell<Item>(
  schema: v.GenericSchema<unknown, Item[] | undefined>,
  partsOf: (item: Item) => Parts,
  itemOf: (parts: Parts, id: string) => unknown,
): ListCell<Item> {
  return {
    write: (items) =>
      Papa.unparse(
        items.map(partsOf).map((parts) => parts.slice(0, parts.findLastIndex(Boolean) + 1)),
        { ...LAYOUT, quotes: (part: string) => part.includes('|') },
      ),
    read: (cell) => {
      const { data, errors } = Papa.parse<string[]>(cell, { ...LAYOUT, skipEmptyLines: true });
      const { success, output } = v.safeParse(
        schema,
        data.map((parts, index) => itemOf(parts, `imported-${index}`)),
      );
      if (!success || errors.length > 0) return undefined;
      const hasSpareParts = output?.some((item, line) => data[line]?.[partsOf(item).length]);
      return hasSpareParts ? undefined : output;
    },
  };
}

export const LIST_CELLS = {
  interviews: defineListCell<Interview>(
    applicationSchema.entries.interviews,
    ({ date, time, place, round, people, questions, debrief }) => [
      date,
      time,
      place,
      round,
      people,
      questions,
      debrief,
    ],
    ([date, time, place, round, people, questions, debrief], id) => ({
      id,
      date,
      time,
      place,
      round,
      people,
      questions,
      debrief,
    }),
  ),
  contacts: defineListCell<Contact>(
    applicationSchema.entries.contacts,
    ({ name, role, email, phone }) => [name, role, email, phone],
    ([name, role, email, phone], id) => ({ id, name, role, email, phone }),
  ),
  notes: defineListCell<ImportedNote>(
    v.array(v.object({ date: daySchema, text: noteSchema.entries.text })),
    ({ date, text }) => [date, text],
    ([date, text]) => ({ date, text }),
  ),
  timeline: defineListCell<TimelineStep>(
    v.array(v.pick(statusEventSchema, ['date', 'to', 'outcome', 'note'])),
    ({ date, to, outcome, note }) => [
      date,
      outcome ? OUTCOME_LABELS[outcome] : STATUS_LABELS[to],
      note,
    ],
    ([date, word = '', note]) => {
      const statusFields = recogniseStatus(word);
      return { date, to: statusFields?.status, outcome: statusFields?.outcome, note };
    },
  ),
};

import * as v from 'valibot';
import type { Identified, CollectionDefinition } from '../../types/records.types';
import type { Unsaved } from './workingCopy';

/** Checks a draft's shape only. Text over a limit is the very thing that a draft must keep. */
export function draftSchema<Item extends Identified>({
  schema,
}: CollectionDefinition<Item>): v.GenericSchema<unknown, Unsaved<Item>> {
  const record = v.custom<Item>(
    (value) => v.safeParse(schema, value).issues?.every(({ kind }) => kind !== 'schema') ?? true,
  );
  return v.object({ base: record, mine: record, sent: v.array(record) });
}

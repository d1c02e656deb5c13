import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';
import {
  clashingFields,
  editsOf,
  fieldsToFollow,
  formDraftSchema,
} from '../domain/records/formMerge';
import { dropDraft, keepDraft, readDraft } from '../sync/drafts';
import { sameJson } from '../utils/sameJson';
import type { NewRecord } from './useNewRecord';

export interface FormDraftOptions<Values extends FieldValues, Output> {
  /** Names the draft on this device, such as `note:ID`. It must not change while mounted. */
  draftKey: string;
  schema: v.GenericSchema<Values, Output>;
  /** The stored record as form values, or the blank form. Plain JSON. */
  stored: NoInfer<Values>;
  newRecord?: NewRecord;
}

interface FormDraft<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  restored: boolean;
  isEdited: () => boolean;
  /** What is stored now in the fields that were changed both here and elsewhere. */
  clashes: () => Record<string, unknown>;
  takeStored: (names: string[]) => void;
  /** Notes that these values are stored now, and tells whether more has been typed since. */
  markSaved: (saved: Values) => { typedSince: boolean };
  discard: () => void;
}

/** A form whose edits are kept on the device, and whose other fields follow the stored record. */
export function useFormDraft<Values extends FieldValues, Output>({
  draftKey,
  schema,
  stored,
  newRecord,
}: FormDraftOptions<Values, Output>): FormDraft<Values, Output> {
  const [draft, setDraft] = useState(() => readDraft(draftKey, formDraftSchema));
  const [saves, setSaves] = useState(0);
  const form = useForm<Values, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { ...stored, ...draft?.base, ...draft?.edits } as DefaultValues<Values>,
  });
  const base = useRef<FieldValues>({ ...stored, ...draft?.base });

  const edits = (): FieldValues => editsOf(form.getValues(), base.current);
  const isEdited = (): boolean => Object.keys(edits()).length > 0;

  const remember = (): void => {
    if (isEdited())
      keepDraft(draftKey, { edits: edits(), base: base.current, newId: newRecord?.id });
    else dropDraft(draftKey);
  };

  const takeStored = (names: string[]): void => {
    for (const name of names as Path<Values>[]) {
      base.current = { ...base.current, [name]: stored[name] };
      if (!sameJson(form.getValues(name), stored[name])) form.setValue(name, stored[name]);
    }
    remember();
  };

  const onTyped = useEffectEvent(remember);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => onTyped() }),
    [form],
  );

  const follow = useEffectEvent(() =>
    takeStored(fieldsToFollow(form.getValues(), base.current, stored)),
  );
  const storedJson = JSON.stringify(stored);
  useEffect(() => follow(), [storedJson, saves]);

  const startAfresh = (values: Values): void => {
    base.current = values;
    form.reset(values);
    dropDraft(draftKey);
    setDraft(undefined);
    setSaves((count) => count + 1);
    newRecord?.renew();
  };

  return {
    form,
    restored: draft !== undefined,
    clashes: () =>
      Object.fromEntries(
        clashingFields(form.getValues(), base.current, stored).map((name) => [name, stored[name]]),
      ),
    isEdited,
    takeStored,
    markSaved: (saved) => {
      base.current = { ...base.current, ...editsOf(saved, stored) };
      const typedSince = isEdited();
      if (typedSince) remember();
      else startAfresh(form.getValues());
      return { typedSince };
    },
    discard: () => startAfresh(stored),
  };
}

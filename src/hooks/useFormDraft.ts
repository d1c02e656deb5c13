import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';
import { formDraftSchema, getEditedFields, mergeFormFields } from '../domain/records/formDraft';
import { dropDraft, keepDraft, readDraft } from '../sync/drafts';
import type { MergeConflict, MergeSide } from '../types/writes.types';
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

export interface FieldConflict {
  name: string;
  conflict: MergeConflict;
}

interface FormDraft<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  restored: boolean;
  isEdited: () => boolean;
  /** The first field that was changed both here and elsewhere. */
  findConflict: () => FieldConflict | undefined;
  resolveConflict: (name: string, side: MergeSide) => void;
  storeDraft: () => void;
  removeDraft: () => void;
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
  const [saveCount, setSaveCount] = useState(0);
  const form = useForm<Values, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { ...stored, ...draft?.base, ...draft?.edits } as DefaultValues<Values>,
  });
  const base = useRef<FieldValues>({ ...stored, ...draft?.base });
  const isDraftStored = useRef(draft !== undefined);

  const getEdits = (): FieldValues => getEditedFields(form.getValues(), base.current);
  const isEdited = (): boolean => Object.keys(getEdits()).length > 0;

  const removeDraft = (): void => {
    isDraftStored.current = false;
    dropDraft(draftKey);
  };

  const storeDraft = (): void => {
    if (!isEdited()) return removeDraft();
    isDraftStored.current = true;
    keepDraft(draftKey, { edits: getEdits(), base: base.current, newId: newRecord?.id });
  };

  /** Makes the stored value the field's base, and `value` its content. */
  const rebaseField = (name: string, value: unknown): void => {
    base.current = { ...base.current, [name]: stored[name] as unknown };
    const path = name as Path<Values>;
    if (!sameJson(form.getValues(path), value))
      form.setValue(path, value as PathValue<Values, Path<Values>>);
  };

  const handleTyping = useEffectEvent(storeDraft);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleTyping() }),
    [form],
  );

  const mergeStored = useEffectEvent(() => {
    for (const { name, value, conflict } of mergeFormFields(
      form.getValues(),
      base.current,
      stored,
    )) {
      if (!conflict) rebaseField(name, value);
    }
    if (isDraftStored.current) storeDraft();
  });
  const storedJson = JSON.stringify(stored);
  useEffect(() => mergeStored(), [storedJson, saveCount]);

  const resetForm = (values: Values): void => {
    base.current = values;
    form.reset(values);
    removeDraft();
    setDraft(undefined);
    setSaveCount((count) => count + 1);
    newRecord?.renew();
  };

  return {
    form,
    restored: draft !== undefined,
    isEdited,
    storeDraft,
    removeDraft,
    findConflict: () =>
      mergeFormFields(form.getValues(), base.current, stored).flatMap(({ name, conflict }) =>
        conflict ? { name, conflict } : [],
      )[0],
    resolveConflict: (name, side) => {
      rebaseField(name, (side === 'mine' ? form.getValues() : stored)[name]);
      storeDraft();
    },
    markSaved: (saved) => {
      base.current = { ...base.current, ...getEditedFields(saved, stored) };
      const typedSince = isEdited();
      if (typedSince) storeDraft();
      else resetForm(form.getValues());
      return { typedSince };
    },
    discard: () => resetForm(stored),
  };
}

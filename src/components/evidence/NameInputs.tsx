import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { KIND_LABELS, LEVEL_LABELS } from '../../domain/evidence/describe';
import { listStoredNames } from '../../domain/evidence/evidenceForm';
import { filterNewNames, splitNames } from '../../domain/evidence/nameLists';
import { SKILL_LEVELS, type Evidence, type EvidenceKind } from '../../types/evidence.types';
import { countOf } from '../../utils/text';
import { ChoiceChips } from '../forms/ChoiceChips';
import { TextField } from '../forms/TextField';
import { Muted } from '../display/Muted';
import { TickBox } from '../forms/TickBox';
import { GroupInput } from './GroupInput';
import type { InputsProps } from './inputs.types';

const LEVELS = [
  { value: '', label: 'Not stated' },
  ...SKILL_LEVELS.map((value) => ({ value, label: LEVEL_LABELS[value] })),
];

function getListHint(kind: EvidenceKind, list: string, evidence: readonly Evidence[]): string {
  const typed = splitNames(list);
  if (typed.length < 2) return 'Type one, or paste a list with commas or one to a line.';
  const newCount = filterNewNames(typed, listStoredNames(kind, evidence)).length;
  const skipped =
    newCount < typed.length ? `, and skips ${typed.length - newCount} that you already have` : '';
  return `This adds ${countOf(newCount, kind)}${skipped}.`;
}

/** A skill, a language or a tool. A new one may be a whole list. */
export function NameInputs({ form, evidence, item }: InputsProps): ReactElement {
  const { control } = form;
  const [kind, list] = useWatch({ control, name: ['kind', 'name'] });
  const { field: level } = useController({ control, name: 'level' });
  const { field: languageField } = useController({ control, name: 'isLanguage' });
  const isLanguage = kind === 'skill' && languageField.value;
  const { one, section } = KIND_LABELS[kind];
  return (
    <>
      {item || isLanguage ? (
        <TextField control={control} name="name" label={isLanguage ? 'Language' : one} />
      ) : (
        <TextField
          control={control}
          name="name"
          label={section}
          hint={getListHint(kind, list, evidence)}
          lines={2}
        />
      )}
      {kind === 'skill' && (
        <TickBox
          label="This is a language that I speak"
          checked={isLanguage}
          onChange={languageField.onChange}
        />
      )}
      {isLanguage && (
        <TextField
          control={control}
          name="proficiency"
          label="Level (optional)"
          hint="As it should print, such as Native, Fluent or B2."
        />
      )}
      {kind === 'skill' && !isLanguage && (
        <View>
          <Muted>Level</Muted>
          <ChoiceChips
            label="Level"
            options={LEVELS}
            value={level.value}
            onChange={level.onChange}
          />
        </View>
      )}
      {kind === 'tool' && (
        <TextField
          control={control}
          name="yearsUsed"
          label="Years used (optional)"
          inputMode="decimal"
        />
      )}
      {!isLanguage && <GroupInput form={form} evidence={evidence} />}
    </>
  );
}

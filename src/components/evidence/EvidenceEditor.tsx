import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { KIND_LABELS } from '../../domain/evidence/describe';
import { useEvidenceEditor, type EvidenceEditing } from '../../hooks/evidence/useEvidenceEditor';
import { EVIDENCE_KINDS } from '../../types/evidence.types';
import { ChoiceChips } from '../forms/ChoiceChips';
import { FormScreen } from '../forms/FormScreen';
import { Muted } from '../layout/Muted';
import { DeleteEvidenceButton } from './DeleteEvidenceButton';
import { EvidenceInputs } from './EvidenceInputs';
import { KIND_LOOKS } from './kindLooks';
import { RequirementInView } from './RequirementInView';

const KINDS = EVIDENCE_KINDS.map((value) => ({ value, label: KIND_LABELS[value].one }));

export function EvidenceEditor(props: EvidenceEditing): ReactElement {
  const { evidence, item, given, requirement } = props;
  const editor = useEvidenceEditor(props);
  const { form } = editor;
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const fixedKind = item?.kind ?? given?.kind;
  return (
    <FormScreen
      editor={editor}
      title={`${item ? 'Edit' : 'Add'} ${fixedKind ?? 'evidence'}`}
      back="/evidence"
      actions={item && <DeleteEvidenceButton item={item} evidence={evidence} />}
    >
      {requirement !== undefined && (
        <RequirementInView form={form} evidence={evidence} requirement={requirement} />
      )}
      {!fixedKind && (
        <ChoiceChips
          label="Kind of evidence"
          options={KINDS}
          value={kind.value}
          onChange={kind.onChange}
        />
      )}
      <Muted>{KIND_LOOKS[kind.value].also}</Muted>
      <EvidenceInputs form={form} evidence={evidence} item={item} />
    </FormScreen>
  );
}

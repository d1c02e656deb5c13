import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { KIND_LABELS } from '../../domain/evidence/describe';
import { useEvidenceEditor, type EvidenceEditing } from '../../hooks/evidence/useEvidenceEditor';
import { EVIDENCE_KINDS } from '../../types/evidence.types';
import { EvidenceUsage } from '../cv/EvidenceUsage';
import { ChoiceChips } from '../forms/ChoiceChips';
import { FormScreen } from '../forms/FormScreen';
import { Muted } from '../display/Muted';
import { DeleteEvidenceButton } from './DeleteEvidenceButton';
import { EvidenceInputs } from './EvidenceInputs';
import { JobAchievements } from './JobAchievements';
import { KIND_LOOKS } from './kindLooks';
import { RequirementInView } from './RequirementInView';

const KINDS = EVIDENCE_KINDS.map((value) => ({ value, label: KIND_LABELS[value].one }));

/** In a shorter window, a pinned requirement and the keyboard would leave no room for the input. */
const MIN_HEIGHT_FOR_PINNING = 640;

export function EvidenceEditor(props: EvidenceEditing): ReactElement {
  const { evidence, item, given, requirement } = props;
  const editor = useEvidenceEditor(props);
  const { form } = editor;
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const fixedKind = item?.kind ?? given?.kind;
  const { height, fontScale } = useWindowDimensions();
  const isRequirementPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNING;
  const requirementPanel = requirement !== undefined && (
    <RequirementInView form={form} evidence={evidence} requirement={requirement} />
  );
  return (
    <FormScreen
      editor={editor}
      title={`${item ? 'Edit' : 'Add'} ${fixedKind ?? 'evidence'}`}
      back="/evidence"
      banner={isRequirementPinned && requirementPanel}
      actions={item && <DeleteEvidenceButton item={item} evidence={evidence} />}
    >
      {!isRequirementPinned && requirementPanel}
      {!fixedKind && (
        <ChoiceChips
          label="Kind of evidence"
          options={KINDS}
          value={kind.value}
          onChange={kind.onChange}
        />
      )}
      {!item && (
        <Muted>
          {KIND_LOOKS[kind.value].also}
          {requirement !== undefined && ' Add only what is true of you.'}
        </Muted>
      )}
      <EvidenceInputs form={form} evidence={evidence} item={item} />
      {kind.value === 'experience' && (
        <JobAchievements form={form} evidence={evidence} item={item} />
      )}
      {item && <EvidenceUsage item={item} />}
    </FormScreen>
  );
}

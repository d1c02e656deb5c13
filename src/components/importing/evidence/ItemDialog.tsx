import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KIND_LABELS } from '@/domain/evidence/describe';
import { createBlankForm, getFormValues, type EvidenceForm } from '@/domain/evidence/evidenceForm';
import { createEvidenceFormSchema } from '@/domain/evidence/readForm';
import {
  convertToEvidence,
  type PreviewItem,
} from '@/domain/importing/career/preview/careerPreview';
import { usePreviewForm } from '@/hooks/importing/usePreviewForm';
import { EVIDENCE_KINDS, type EvidenceFields } from '@/types/evidence.types';
import { EvidenceInputs } from '../../evidence/EvidenceInputs';
import { FormDialog } from '../../forms/FormDialog';
import { Select } from '../../forms/Select';
import { Button } from '../../controls/Button';
import { Notice } from '../../display/Notice';
import { SourceLines } from './SourceLines';

interface Props {
  /** The item to edit. Without it, the dialog creates items from `text`. */
  item?: PreviewItem;
  text?: string;
  /** All items of the preview. An achievement can be linked to any job among them. */
  items: readonly PreviewItem[];
  /** Receives several items when `text` is converted to a list of skills or tools. */
  onSubmit: (fieldsList: EvidenceFields[]) => void;
  onSkip?: () => void;
  onClose: () => void;
}

const SOURCE_LINE_COUNT = 4;
const KIND_OPTIONS = EVIDENCE_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind].one }));

/** Copies the name and the organisation to the fields of every kind, for a change of `kind`. */
function copyAcrossKinds(values: EvidenceForm): EvidenceForm {
  const name = values.text || values.name || values.title || values.qualification;
  const organisation = values.employer || values.institution || values.provider;
  return {
    ...values,
    ...{ text: name, name, title: name, qualification: name },
    ...{ employer: organisation, institution: organisation, provider: organisation },
  };
}

export function ItemDialog({ item, text, items, onSubmit, onSkip, onClose }: Props): ReactElement {
  const record = item && convertToEvidence(item);
  const editor = usePreviewForm(
    createEvidenceFormSchema({ others: [], isNew: !item }),
    copyAcrossKinds(record ? getFormValues(record) : createBlankForm({ text })),
    (entry) => onSubmit(entry.items),
    { validateOnMount: item?.validationMessage !== undefined },
  );
  const { field: kind } = useController({ control: editor.form.control, name: 'kind' });
  const jobs = items.filter(({ id, fields }) => fields.kind === 'experience' && id !== item?.id);

  const questions = [item?.validationMessage ?? [], item?.doubts ?? []].flat().join(' ');

  const swapTitleAndEmployer = (): void => {
    const { title, employer } = editor.form.getValues();
    const options = { shouldDirty: true, shouldValidate: true };
    editor.form.setValue('title', employer, options);
    editor.form.setValue('employer', title, options);
  };

  return (
    <FormDialog
      title={item ? `Edit ${kind.value}` : 'Add to the import'}
      editor={editor}
      onClose={onClose}
      saveLabel={onSkip ? 'Next' : 'Done'}
      secondary={onSkip && <Button onPress={() => editor.cancel(onSkip)}>Skip</Button>}
    >
      {questions !== '' && <Notice tone="warning">{questions}</Notice>}
      <SourceLines lines={item?.sourceLines?.slice(0, SOURCE_LINE_COUNT)} />
      <Select
        label="Import as"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'experience' && (
        <Button compact icon="swap-vertical" style={styles.swap} onPress={swapTitleAndEmployer}>
          Swap title and employer
        </Button>
      )}
      <EvidenceInputs form={editor.form} evidence={jobs.map(convertToEvidence)} item={record} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  swap: { alignSelf: 'flex-end' },
});

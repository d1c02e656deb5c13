import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { formatApplicationCount } from '@/domain/applications/bulkActions';
import { countTags } from '@/domain/applications/labels';
import { useBulkTagEditor } from '@/hooks/applications/useBulkTagEditor';
import { formatCount } from '@/utils/text';
import { FormDialog } from '../../forms/FormDialog';
import { TickBox } from '../../forms/TickBox';
import { TagsField } from '../labels/TagsField';
import type { BulkDialogProps } from './bulkDialog.types';

export function BulkTagDialog({ applications, onSaved, onClose }: BulkDialogProps): ReactElement {
  const editor = useBulkTagEditor(applications, onSaved);
  const { control } = editor.form;
  const { value: removedTags, onChange } = useController({ control, name: 'removedTags' }).field;

  const setRemoved = (tag: string, isRemoved: boolean): void =>
    onChange(isRemoved ? [...removedTags, tag] : removedTags.filter((each) => each !== tag));

  return (
    <FormDialog
      title={`Tag ${formatApplicationCount(applications.length)}`}
      editor={editor}
      onClose={onClose}
    >
      <TagsField
        control={control}
        name="addedTags"
        label="Tags to add"
        autoFocus
        onSubmitEditing={editor.submit}
      />
      <View>
        {countTags(applications).map(({ label, count }) => (
          <TickBox
            key={label}
            label={`Remove “${label}” from ${formatCount(count)}`}
            labelVariant="bodyMedium"
            checked={removedTags.includes(label)}
            onChange={(isRemoved) => setRemoved(label, isRemoved)}
          />
        ))}
      </View>
    </FormDialog>
  );
}

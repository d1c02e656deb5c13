import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useGroupEditor, type GroupEditing } from '../../hooks/evidence/useGroupEditor';
import { FormDialog } from '../forms/FormDialog';
import { TextField } from '../forms/TextField';
import { TickBox } from '../forms/TickBox';

export function GroupDialog(props: GroupEditing): ReactElement {
  const { kind, items, group, onClose } = props;
  const editor = useGroupEditor(props);
  const { control } = editor.form;
  const { field: itemIds } = useController({ control, name: 'itemIds' });
  const setTicked = (id: string, isTicked: boolean): void =>
    itemIds.onChange(
      isTicked ? [...itemIds.value, id] : itemIds.value.filter((each) => each !== id),
    );

  return (
    <FormDialog title={group ? 'Edit group' : `Group ${kind}s`} editor={editor} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label="Group name"
        hint="A group prints as one labelled line on your CV."
      />
      <View>
        {items.map((item) => (
          <TickBox
            key={item.id}
            label={item.name}
            detail={item.group && item.group !== group?.name ? `In ${item.group}` : undefined}
            checked={itemIds.value.includes(item.id)}
            onChange={(isTicked) => setTicked(item.id, isTicked)}
          />
        ))}
      </View>
    </FormDialog>
  );
}

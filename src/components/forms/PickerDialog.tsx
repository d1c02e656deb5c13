import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../styles/theme';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';

interface Props {
  label: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onClose: (selectedValue?: Date) => void;
}

/** iOS's date or time picker. Unlike Android's, it is a view and has no dialog of its own. */
export function PickerDialog({ label, mode, initialValue, onClose }: Props): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog
      title={label}
      onDismiss={() => onClose()}
      actions={
        <>
          <Button onPress={() => onClose()}>Cancel</Button>
          <Button mode="contained" onPress={() => onClose(value)}>
            Done
          </Button>
        </>
      }
    >
      <DateTimePicker
        mode={mode}
        value={value}
        onValueChange={(_, date) => setValue(date)}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={usePalette().primary}
        style={styles.picker}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The calendar has a fixed width, which can exceed the dialog's content width.
  picker: { alignSelf: 'center' },
});

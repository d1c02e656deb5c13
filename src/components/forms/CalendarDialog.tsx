import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { dateOf, dayOf, isDay } from '../../utils/days';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';

registerTranslation('en-GB', enGB);

interface Props {
  label: string;
  day: string;
  onClose: (chosen?: string) => void;
}

export function CalendarDialog({ label, day, onClose }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Dialog
      title={label}
      onDismiss={() => onClose()}
      actions={<Button onPress={() => onClose()}>Cancel</Button>}
    >
      <View style={[styles.calendar, { backgroundColor: palette.elevation.level3 }]}>
        <Calendar
          locale="en-GB"
          mode="single"
          startWeekOnMonday
          date={isDay(day) ? dateOf(day) : undefined}
          onChange={({ date }) => onClose(date && dayOf(date))}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: {
    height: 400,
    marginHorizontal: -space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});

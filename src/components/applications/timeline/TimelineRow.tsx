import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { TimelineEntry } from '@/domain/applications/timeline';
import { arrange } from '@/styles/arrange';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { formatDay } from '@/utils/days';
import { Muted } from '../../display/Muted';

interface Props {
  entry: TimelineEntry;
  isLast: boolean;
  action: ReactNode;
}

export function TimelineRow({
  entry: { label, date, note, isCurrent },
  isLast,
  action,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.marker}>
        <View
          style={[styles.dot, { backgroundColor: isCurrent ? palette.primary : palette.outline }]}
        />
        {!isLast && (
          <View style={[styles.connector, { backgroundColor: palette.outlineVariant }]} />
        )}
      </View>
      <View style={[arrange.fill, styles.content]}>
        <View style={arrange.row}>
          <Text variant="titleSmall" style={arrange.fill}>
            {label}
            {isCurrent && !isLast && <Muted> (current)</Muted>}
          </Text>
          <Muted variant="labelSmall">{formatDay(date)}</Muted>
        </View>
        {note && (
          <Muted selectable style={styles.note}>
            {note}
          </Muted>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', marginRight: -space.sm },
  marker: { width: 22, alignItems: 'center', gap: 6, paddingTop: 18, marginRight: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  // Extends through the next entry's top padding.
  connector: { flex: 1, width: 2, marginBottom: -space.md },
  content: { paddingTop: space.md },
  note: { fontStyle: 'italic' },
});

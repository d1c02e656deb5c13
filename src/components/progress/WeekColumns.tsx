import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { WeekCount } from '../../domain/applications/progress';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { formatDay } from '../../utils/days';
import { countOf } from '../../utils/text';
import { Muted } from '../display/Muted';

interface Props {
  weeks: readonly WeekCount[];
}

const MAX_COLUMN_HEIGHT = 132;

export function WeekColumns({ weeks }: Props): ReactElement {
  const palette = usePalette();
  const maxCount = Math.max(1, ...weeks.map(({ count }) => count));
  return (
    <View style={styles.chart}>
      {weeks.map(({ start, count }, index) => {
        const [date, month] = formatDay(start).split(' ');
        const showsMonth = index === 0 || Number(date) <= 7;
        return (
          <View
            key={start}
            accessible
            role="img"
            aria-label={`Week of ${formatDay(start)}: ${countOf(count, 'application')}`}
            style={styles.week}
          >
            <View style={[styles.plot, { borderColor: palette.outline }]}>
              {count > 0 && <Text variant="labelMedium">{count}</Text>}
              <View
                style={[
                  styles.column,
                  {
                    height: Math.ceil((MAX_COLUMN_HEIGHT * count) / maxCount),
                    backgroundColor: palette.primary,
                  },
                ]}
              />
            </View>
            <Muted variant="labelSmall" maxFontSizeMultiplier={1.2} style={styles.label}>
              {showsMonth ? `${date}\n${month}` : date}
            </Muted>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  week: { flex: 1, gap: space.xs },
  plot: {
    height: MAX_COLUMN_HEIGHT + space.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
  },
  column: { width: '68%', borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
  label: { textAlign: 'center' },
});

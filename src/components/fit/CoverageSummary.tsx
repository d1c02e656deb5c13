import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { FitGroup } from '../../domain/fit/assessFit';
import { COVERAGE_LABELS } from '../../domain/fit/labels';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Coverage } from '../../types/fit.types';
import { Touchable } from '../controls/Touchable';
import { COVERAGE_LOOKS } from './coverageLooks';

interface Props {
  groups: readonly FitGroup[];
  onSelect: (coverage: Coverage) => void;
}

/** Shows each group's row count as a button. */
export function CoverageSummary({ groups, onSelect }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.tiles}>
      {groups.map(({ coverage, rows }) => {
        const { icon, tone } = COVERAGE_LOOKS[coverage];
        const { ink: color, tint: backgroundColor } = palette.tones[tone];
        return (
          <Touchable
            key={coverage}
            disabled={rows.length === 0}
            onPress={() => onSelect(coverage)}
            style={[styles.tile, { backgroundColor }]}
          >
            <View style={arrange.row}>
              <Icon source={icon} size={20} color={color} />
              <Text variant="titleLarge" style={{ color }}>
                {rows.length}
              </Text>
            </View>
            <Text variant="labelMedium" style={{ color }}>
              {COVERAGE_LABELS[coverage]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, alignItems: 'center', padding: space.sm, borderRadius: radius.card },
});

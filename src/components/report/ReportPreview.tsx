import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { ReportRow } from '../../domain/report/searchReport';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { formatDay } from '../../utils/days';
import { countOf, formatCount, joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';

interface Props {
  rows: readonly ReportRow[];
}

const PAGE_SIZE = 30;

export function ReportPreview({ rows }: Props): ReactElement {
  const borderColor = usePalette().outlineVariant;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = rows.length - visibleCount;
  if (rows.length === 0) {
    return (
      <Panel title="No applications in this period">
        <Muted>A role is listed from the day you applied. Try a longer period.</Muted>
      </Panel>
    );
  }
  return (
    <Panel title={countOf(rows.length, 'application')}>
      <View role="list" style={arrange.stack}>
        {rows
          .slice(0, visibleCount)
          .map(({ date, employer, role, source, contact, result }, index) => (
            <View key={index} role="listitem" style={[styles.row, { borderColor }]}>
              <View style={arrange.row}>
                <Text variant="titleSmall" style={arrange.fill}>
                  {employer}
                </Text>
                <Muted variant="labelSmall">{formatDay(date)}</Muted>
              </View>
              <Text variant="bodyMedium">{role}</Text>
              <Muted variant="bodySmall">{joinDetails(result, source, contact)}</Muted>
            </View>
          ))}
      </View>
      {hiddenCount > 0 && (
        <Button onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
          {`${formatCount(hiddenCount)} more`}
        </Button>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { canImport, type PreviewRow } from '@/domain/importing/tracker/previewRows';
import type { Difference } from '@/domain/importing/tracker/updates/difference';
import { getDifferenceId } from '@/domain/importing/tracker/updates/rowUpdates';
import { arrange } from '@/styles/arrange';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { truncateText } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Tag } from '../../display/Tag';
import { TickBox } from '../../forms/TickBox';

interface Props {
  row: PreviewRow;
  accepted: readonly Difference[];
  onSelect: (ids: readonly string[], isSelected: boolean) => void;
  disabled: boolean;
}

const MAX_VALUE_LENGTH = 140;

function formatValue(value: string): string {
  return truncateText(value.replace(/\s+/g, ' '), MAX_VALUE_LENGTH);
}

/** A stored application, with a tick box for each thing that its row would change. */
export function RowUpdate({ row, accepted, onSelect, disabled }: Props): ReactElement {
  const palette = usePalette();
  const { title, employer } = row.match?.stored ?? row.application;
  return (
    <View
      role="group"
      aria-label={`Changes to ${title} at ${employer}`}
      style={[styles.card, { backgroundColor: palette.elevation.level1 }]}
    >
      <View style={styles.heading}>
        <Text variant="titleMedium">{title}</Text>
        <Muted>{`${employer} · ${row.place}`}</Muted>
      </View>
      {row.differences.map((difference) => (
        <TickBox
          key={difference.key}
          label={`${difference.label}: ${formatValue(difference.after)}`}
          labelVariant="bodyMedium"
          detail={difference.before && `You have: ${formatValue(difference.before)}`}
          checked={accepted.includes(difference)}
          onChange={(isSelected) => onSelect([getDifferenceId(row, difference)], isSelected)}
          disabled={disabled}
        />
      ))}
      <View style={arrange.wrap}>
        {row.doubts.map((doubt, index) => (
          <Tag key={index} label={doubt} tone="warning" icon="alert-outline" />
        ))}
        {canImport(row) && (
          <Button compact onPress={() => onSelect([row.id], true)} disabled={disabled}>
            It’s a different job
          </Button>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginLeft: space.xs,
    marginRight: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
  },
  heading: { padding: space.xs },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';
import { Muted } from '../display/Muted';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Truncates `subtitle` to this many lines. */
  subtitleLineCount?: number;
  icon?: string;
  tone?: Tone;
  onPress?: () => void;
  disabled?: boolean;
  /** Stands beside the row and not in it, so it may be a button. Without it a chevron shows. */
  trailing?: ReactNode;
}

/** One line of a list within a panel. */
export function Row({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone = 'neutral',
  onPress,
  disabled,
  trailing,
}: Props): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {icon && <Icon source={icon} size={22} color={palette.tones[tone].foreground} />}
      <View style={arrange.fill}>
        <Text variant="bodyLarge">{title}</Text>
        {Boolean(subtitle) && <Muted numberOfLines={subtitleLineCount}>{subtitle}</Muted>}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={[styles.content, disabled && styles.disabled]}
        >
          {content}
          {trailing === undefined && (
            <Icon source="chevron-right" size={22} color={palette.onSurfaceVariant} />
          )}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    padding: space.sm,
    borderRadius: radius.panel,
  },
  disabled: { opacity: 0.45 },
});

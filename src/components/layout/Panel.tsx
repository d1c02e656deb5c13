import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { CARD_SHADOW, radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Heading } from '../display/Heading';

interface Props {
  title?: string;
  icon?: string;
  /** A button or menu at the end of the title. */
  action?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card that holds one part of a screen. */
export function Panel({ title, icon, action, children, style }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.panel, { backgroundColor: palette.elevation.level1 }, style]}
    >
      {title !== undefined && (
        <View style={arrange.row}>
          {icon && <Icon source={icon} size={22} color={palette.primary} />}
          <Heading style={arrange.fill}>{title}</Heading>
          {action && <View style={[arrange.row, styles.action]}>{action}</View>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg, gap: space.md, borderRadius: radius.card, boxShadow: CARD_SHADOW },
  // A button's touch area may overlap the padding, so that titles line up with or without one.
  action: { marginVertical: -10, marginRight: -space.sm },
});

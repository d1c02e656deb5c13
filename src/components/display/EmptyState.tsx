import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Muted } from './Muted';

interface Props {
  icon: string;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <Icon source={icon} size={48} color={palette.primary} />
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && <Muted style={styles.text}>{message}</Muted>}
      {children && <View style={[arrange.wrap, styles.buttons]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  text: { textAlign: 'center', maxWidth: 400 },
  buttons: { justifyContent: 'center', marginTop: space.sm },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';

interface Props {
  label?: string;
}

export function Spinner({ label = 'Loading' }: Props): ReactElement {
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().primary}
      aria-label={label}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xl },
});

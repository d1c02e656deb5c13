import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';

interface Props {
  id?: string;
  error?: string;
  hint?: string;
}

/** The line under a field: its error, or else its hint. */
export function FieldNote({ id, error, hint }: Props): ReactNode {
  const palette = usePalette();
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text
      key={error ? 'error' : 'hint'}
      id={id}
      variant="bodySmall"
      role={error ? 'alert' : undefined}
      style={[styles.note, { color: error ? palette.error : palette.onSurfaceVariant }]}
    >
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingTop: space.xs },
});

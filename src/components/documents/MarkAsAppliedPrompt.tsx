import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useMarkAsApplied } from '../../hooks/applications/useMarkAsApplied';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';

interface Props {
  applicationId?: string;
  onDismiss: () => void;
}

/** Not a toast, because it must still be there when the user returns from the employer's form. */
export function MarkAsAppliedPrompt({ applicationId, onDismiss }: Props): ReactNode {
  const action = useMarkAsApplied(applicationId);
  const backgroundColor = usePalette().tones.primary.tint;
  if (!action) return null;
  return (
    <View style={[styles.prompt, { backgroundColor }]}>
      <Text numberOfLines={2} style={arrange.fill}>{`Sent it to ${action.employer}?`}</Text>
      <Button compact disabled={action.blocked} onPress={action.markAsApplied}>
        Mark as applied
      </Button>
      <IconButton icon="close" label="Not sent yet" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.panel,
  },
});

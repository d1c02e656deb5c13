import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Clash, Side } from '../../domain/autosave/merge';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Button } from '../layout/Button';
import { Dialog } from '../layout/Dialog';
import { Heading } from '../layout/Heading';

interface Props {
  clash: Clash;
  onSettle: (clash: Clash, side: Side) => void;
  onDismiss: () => void;
}

export function ClashDialog({ clash, onSettle, onDismiss }: Props): ReactElement {
  const backgroundColor = usePalette().tones.neutral.tint;
  return (
    <Dialog
      title="Changed on another device"
      onDismiss={onDismiss}
      actions={
        <>
          <Button onPress={() => onSettle(clash, 'theirs')}>Use the other version</Button>
          <Button mode="contained" onPress={() => onSettle(clash, 'mine')}>
            Keep mine
          </Button>
        </>
      }
    >
      <Text variant="bodyMedium">
        “{clash.label}” was changed both here and elsewhere. Which do you want to keep?
      </Text>
      {Object.entries({ Mine: clash.mine, 'The other version': clash.theirs }).map(
        ([title, text]) => (
          <View key={title} style={[styles.version, { backgroundColor }]}>
            <Heading level={3}>{title}</Heading>
            <Text variant="bodyMedium" selectable>
              {text || '(Empty)'}
            </Text>
          </View>
        ),
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  version: { padding: space.md, gap: space.xs, borderRadius: radius.panel },
});

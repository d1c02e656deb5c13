import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Dialog } from '../../overlays/Dialog';

interface Props {
  text: string;
  onSplit: (wordIndex: number) => void;
  onClose: () => void;
}

export function SplitDialog({ text, onSplit, onClose }: Props): ReactElement {
  return (
    <Dialog
      title="Split in two"
      onDismiss={onClose}
      actions={<Button onPress={onClose}>Cancel</Button>}
    >
      <Muted>Choose the word that starts the second bullet.</Muted>
      <View style={styles.words}>
        {text.split(' ').map((word, index) => (
          <Button
            key={`${index}:${word}`}
            compact
            disabled={index === 0}
            onPress={() => onSplit(index)}
          >
            {word}
          </Button>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
});

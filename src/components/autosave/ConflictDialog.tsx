import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import type { Clash, Side } from '../../domain/autosave/merge';
import { WordDiff } from '../diff/WordDiff';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';

interface Props {
  conflict: Clash;
  onResolve: (conflict: Clash, side: Side) => void;
  onDismiss: () => void;
}

export function ConflictDialog({ conflict, onResolve, onDismiss }: Props): ReactElement {
  return (
    <Dialog
      title="Changed on another device"
      onDismiss={onDismiss}
      actions={
        <>
          {/* First, so that it takes the focus: a Space typed as the dialog opens must not resolve the conflict. */}
          <Button onPress={onDismiss}>Later</Button>
          <Button onPress={() => onResolve(conflict, 'theirs')}>Use the other version</Button>
          <Button mode="contained" onPress={() => onResolve(conflict, 'mine')}>
            Keep mine
          </Button>
        </>
      }
    >
      <Text variant="bodyMedium">
        “{conflict.label}” was changed both here and elsewhere. Which do you want to keep?
      </Text>
      <WordDiff
        before={conflict.theirs}
        beforeLabel="The other version"
        after={conflict.mine}
        afterLabel="Mine"
      />
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { describeValue } from '../../domain/records/describeValue';
import type { MergeConflict, MergeSide } from '../../types/writes.types';
import { Button } from '../controls/Button';
import { WordDiff } from '../diff/WordDiff';
import { Dialog } from '../overlays/Dialog';

interface Props {
  conflict: MergeConflict;
  /** Called without a side if the user postpones the choice. */
  resolveConflict: (side?: MergeSide) => void;
}

export function ConflictDialog({ conflict, resolveConflict }: Props): ReactElement {
  const mine = describeValue(conflict.mine) || '(Removed)';
  const theirs = describeValue(conflict.theirs);
  return (
    <Dialog
      title={theirs ? 'Changed on another device' : 'Deleted on another device'}
      onDismiss={() => resolveConflict()}
      actions={
        <>
          {/* First, so that it takes the focus: a Space typed as the dialog opens must not resolve the conflict. */}
          <Button onPress={() => resolveConflict()}>Later</Button>
          <Button onPress={() => resolveConflict('theirs')}>
            {theirs ? 'Use the other version' : 'Leave it deleted'}
          </Button>
          <Button mode="contained" onPress={() => resolveConflict('mine')}>
            Keep mine
          </Button>
        </>
      }
    >
      {theirs ? (
        <>
          <Text variant="bodyMedium">
            “{conflict.label}” was changed both here and elsewhere. Which do you want to keep?
          </Text>
          <WordDiff
            before={theirs}
            beforeLabel="The other version"
            after={mine}
            afterLabel="Mine"
          />
        </>
      ) : (
        <>
          <Text variant="bodyMedium">
            This was deleted elsewhere while you were changing it. Keep your version?
          </Text>
          <Text variant="bodyLarge" selectable>
            {mine}
          </Text>
        </>
      )}
    </Dialog>
  );
}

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

function isRemoved(value: unknown): boolean {
  return value === undefined || value === '';
}

function describeVersion(value: unknown, fieldName: string): string {
  return isRemoved(value) ? '(Removed)' : describeValue(value, fieldName) || '(No text)';
}

export function ConflictDialog({ conflict, resolveConflict }: Props): ReactElement {
  const fieldName = conflict.path.slice(conflict.path.lastIndexOf('/') + 1);
  const mine = describeVersion(conflict.mine, fieldName);
  const theirs = describeVersion(conflict.theirs, fieldName);
  const isChanged = !isRemoved(conflict.theirs);
  return (
    <Dialog
      title={isChanged ? 'Changed on another device' : 'Deleted on another device'}
      onDismiss={() => resolveConflict()}
      actions={
        <>
          {/* First, so that it takes the focus: a Space typed as the dialog opens must not resolve the conflict. */}
          <Button onPress={() => resolveConflict()}>Later</Button>
          <Button onPress={() => resolveConflict('theirs')}>
            {isChanged ? 'Use the other version' : 'Leave it deleted'}
          </Button>
          <Button mode="contained" onPress={() => resolveConflict('mine')}>
            Keep mine
          </Button>
        </>
      }
    >
      {isChanged ? (
        <>
          <Text variant="bodyMedium">
            “{conflict.label}” was changed both here and elsewhere. Which do you want to keep?
          </Text>
          {mine !== theirs && (
            <WordDiff
              before={theirs}
              beforeLabel="The other version"
              after={mine}
              afterLabel="Mine"
            />
          )}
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

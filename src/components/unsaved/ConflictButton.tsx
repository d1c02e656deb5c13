import { useState, type ReactElement } from 'react';
import { useOffline } from '../../hooks/useOffline';
import type { ConflictAnswer, MergeConflict } from '../../types/writes.types';
import { Button } from '../controls/Button';
import { ConflictDialog } from './ConflictDialog';

interface Props {
  conflicts: readonly MergeConflict[];
  onAnswer: (answer: ConflictAnswer) => void;
  isInitiallyOpen?: boolean;
}

/** Asks about the first of `conflicts`. The write is refused again for any that remain. */
export function ConflictButton({
  conflicts: [conflict],
  onAnswer,
  isInitiallyOpen = false,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <Button mode="contained" disabled={useOffline()} onPress={() => setIsOpen(true)}>
        Choose
      </Button>
      {isOpen && conflict && (
        <ConflictDialog
          conflict={conflict}
          resolveConflict={(side) => {
            setIsOpen(false);
            if (side) onAnswer({ conflict, side });
          }}
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { CopyTextDialog } from './CopyTextDialog';

interface Props {
  snapshot: DocumentSnapshot;
}

const LABEL = 'Copy as text';

export function CopyTextButton({ snapshot }: Props): ReactElement {
  const { wide } = useWindowClass();
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = (): void => setIsOpen(true);
  return (
    <>
      {wide ? (
        <Button compact icon="content-copy" onPress={openDialog}>
          {LABEL}
        </Button>
      ) : (
        <IconButton icon="content-copy" label={LABEL} onPress={openDialog} />
      )}
      {isOpen && <CopyTextDialog snapshot={snapshot} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import type { ReactElement } from 'react';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';

interface Props {
  onPress: () => void;
}

const LABEL = 'Copy as text';

export function CopyTextButton({ onPress }: Props): ReactElement {
  return useWindowClass().wide ? (
    <Button compact icon="content-copy" onPress={onPress}>
      {LABEL}
    </Button>
  ) : (
    <IconButton icon="content-copy" label={LABEL} onPress={onPress} />
  );
}

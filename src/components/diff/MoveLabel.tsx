import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { usePalette } from '../../styles/theme';

interface Props {
  direction: 'up' | 'down' | undefined;
}

const LABELS = { up: '↑\u00a0moved\u00a0up', down: '↓\u00a0moved\u00a0down' };

/** Follows a line's text, inside the same `Text`. */
export function MoveLabel({ direction }: Props): ReactNode {
  const { info } = usePalette();
  return (
    direction && (
      <Text variant="labelMedium" style={{ color: info }}>{`  ${LABELS[direction]}`}</Text>
    )
  );
}

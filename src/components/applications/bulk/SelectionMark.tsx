import type { ReactElement } from 'react';
import { Icon } from 'react-native-paper';
import { usePalette } from '@/styles/theme';

interface Props {
  isSelected: boolean;
}

export function SelectionMark({ isSelected }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Icon
      source={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={22}
      color={isSelected ? palette.primary : palette.onSurfaceVariant}
    />
  );
}

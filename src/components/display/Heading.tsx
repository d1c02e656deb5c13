import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';

const VARIANTS = { 1: 'headlineMedium', 2: 'titleMedium', 3: 'titleSmall' } as const;

type Props = TextProps<never> & { level?: keyof typeof VARIANTS };

export function Heading({ level = 2, ...text }: Props): ReactElement {
  return <Text role="heading" aria-level={level} variant={VARIANTS[level]} {...text} />;
}

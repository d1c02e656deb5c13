import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';

interface Props {
  title: string;
  reason: string;
  children: ReactNode;
}

/** One of the things that a dialog asks the user to decide. */
export function ReviewItem({ title, reason, children }: Props): ReactElement {
  const borderColor = usePalette().outlineVariant;
  return (
    <View role="group" aria-label={title} style={[styles.item, { borderColor }]}>
      <View>
        <Heading level={3}>{title}</Heading>
        <Muted>{reason}</Muted>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.md, paddingTop: space.md, borderTopWidth: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { filledLines } from '@/utils/text';
import { Muted } from '../../display/Muted';

interface Props {
  text: string;
}

const TYPED_BULLET = /^[-*•]\s+/;

/** Renders each line of `text` as a list item. */
export function TextLines({ text }: Props): ReactElement {
  return (
    <View role="list" style={arrange.tight}>
      {filledLines(text).map((line, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Muted aria-hidden>•</Muted>
          <Text variant="bodyMedium" selectable style={arrange.fill}>
            {line.replace(TYPED_BULLET, '')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.sm },
});

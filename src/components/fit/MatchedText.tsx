import type { ReactElement } from 'react';
import { Text as Span, StyleSheet } from 'react-native';
import { Text, type TextProps } from 'react-native-paper';
import type { Word } from '../../domain/fit/keywords';
import { splitAtPhrases } from '../../domain/fit/phrases';
import { usePalette } from '../../styles/theme';

interface Props extends Omit<TextProps<never>, 'children'> {
  text: string;
  /** The words of the text to highlight. */
  words: readonly Word[];
}

export function MatchedText({ text, words, ...look }: Props): ReactElement {
  const palette = usePalette();
  const marked = [
    styles.marked,
    { backgroundColor: palette.primaryContainer, color: palette.onPrimaryContainer },
  ];
  return (
    <Text variant="bodyLarge" {...look}>
      {splitAtPhrases(text, words).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Span key={index} style={marked}>
            {piece}
          </Span>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  marked: { fontWeight: '700', borderRadius: 3 },
});

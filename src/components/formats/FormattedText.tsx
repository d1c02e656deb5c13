import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { getFormatRanges, splitAtFormats } from '../../domain/formats/formatRanges';
import { usePalette } from '../../styles/theme';
import type { Line } from '../../types/line.types';

/** The styled content of a text input. */
export function FormattedText(line: Pick<Line, 'text' | 'formats'>): ReactNode {
  const linkStyle = [styles.link, { color: usePalette().primary }];
  return splitAtFormats(line.text.length, getFormatRanges(line)).map(
    ({ start, end, isBold, isItalic, url }) => (
      <Text
        key={start}
        style={[isBold && styles.bold, isItalic && styles.italic, url !== undefined && linkStyle]}
      >
        {line.text.slice(start, end)}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: 'bold' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
});

import type { TextStyle } from 'react-native';
import type { Highlight } from '../../domain/tailoring/cardContent';
import { usePalette } from '../../styles/theme';

/** No highlight uses the success colour, because a new word is not known to be an improvement. */
export function useHighlightStyles(): Record<Highlight, TextStyle> {
  const { neutral, warning } = usePalette().tones;
  const changed = { fontWeight: '700' } as const;
  return {
    changed,
    marked: {
      ...changed,
      backgroundColor: neutral.tint,
      textDecorationLine: 'underline',
      textDecorationStyle: 'dotted',
    },
    warned: {
      ...changed,
      color: warning.foreground,
      backgroundColor: warning.tint,
      textDecorationLine: 'underline',
    },
  };
}

import { StyleSheet } from 'react-native';
import { space } from './metrics';

/** Arrangements that most components need. */
export const arrange = StyleSheet.create({
  // Without minWidth, a Text in a row cannot shrink below its longest word on the web.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /** Buttons at the end of a form, card or dialog. */
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  tight: { gap: space.xs },
  stack: { gap: space.md },
});

import { StyleSheet } from 'react-native';
import { space } from './metrics';

/** Arrangements that most components need. */
export const arrange = StyleSheet.create({
  // Without minWidth, a Text in a row cannot shrink below its longest word on the web.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /**
   * Text beside buttons in a wrapping row. It must not set `flexShrink`: Yoga gives a row's only
   * growing and shrinking child a basis of 0, so the row would never wrap on a phone.
   */
  fillOrWrap: { flexGrow: 1, flexBasis: 220, maxWidth: '100%' },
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

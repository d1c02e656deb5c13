import { Platform, StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/styles/metrics';

/** The website's table is used with a pointer, and a tablet's by touch. */
export const ROW_HEIGHT = Platform.select({ web: 34, default: TOUCH_TARGET });

export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  cell: { minWidth: 0, paddingRight: space.sm },
  control: { minHeight: ROW_HEIGHT, justifyContent: 'center', borderRadius: radius.panel },
  checkbox: { width: TOUCH_TARGET, alignItems: 'center' },
});

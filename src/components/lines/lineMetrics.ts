import { TOUCH_TARGET } from '../../styles/metrics';

const LINE_HEIGHT = 22;

/** One line of text fills a row of the minimum touch height. */
export const LINE_TEXT_STYLE = {
  fontSize: 16,
  lineHeight: LINE_HEIGHT,
  letterSpacing: 0,
  paddingTop: (TOUCH_TARGET - LINE_HEIGHT) / 2,
  paddingBottom: (TOUCH_TARGET - LINE_HEIGHT) / 2,
  paddingHorizontal: 0,
} as const;

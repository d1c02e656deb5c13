import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph.types';

const RIGID = { flexShrink: 0 };

/** The browser draws SVG itself, which keeps react-native-svg out of the first load. */
export function Glyph({ path, size, color }: GlyphProps): ReactElement {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} style={RIGID} aria-hidden>
      <path d={path} fill={color} />
    </svg>
  );
}

import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import type { GlyphProps } from './Glyph.types';

export function Glyph({ path, size, color }: GlyphProps): ReactElement {
  return (
    <Svg viewBox="0 0 24 24" width={size} height={size} pointerEvents="none">
      <Path d={path} fill={color} />
    </Svg>
  );
}

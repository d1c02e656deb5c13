import { memo, type ReactElement } from 'react';
import { VectorImage } from '../display/VectorImage';

interface Props {
  /** SVG path data on a grid of 24 × 24. */
  path: string;
  size: number;
  color?: string;
}

export const Glyph = memo(function Glyph({ path, size, color }: Props): ReactElement {
  return <VectorImage viewBox="0 0 24 24" width={size} height={size} shapes={[{ path, color }]} />;
});

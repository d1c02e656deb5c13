import type { ReactElement } from 'react';
import type { VectorImageProps } from './VectorImage.types';

const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** The browser draws SVG itself, which keeps react-native-svg out of the first load. */
export function VectorImage({ shapes, ...frame }: VectorImageProps): ReactElement {
  return (
    <svg {...frame} style={FIXED_SIZE_STYLE} aria-hidden>
      {shapes.map(({ path, color, opacity }, index) => (
        <path key={index} d={path} fill={color} opacity={opacity} />
      ))}
    </svg>
  );
}

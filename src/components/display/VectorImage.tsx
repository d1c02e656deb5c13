import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { VectorImageProps } from './VectorImage.types';

export function VectorImage({ shapes, ...frame }: VectorImageProps): ReactElement {
  return (
    <Svg {...frame} pointerEvents="none">
      {shapes.map(({ path, color, opacity }, index) => (
        <Path key={index} d={path} fill={color} opacity={opacity} />
      ))}
    </Svg>
  );
}

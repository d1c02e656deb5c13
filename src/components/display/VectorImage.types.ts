export interface VectorShape {
  /** SVG path data. */
  path: string;
  color?: string;
  opacity?: number;
}

export interface VectorImageProps {
  viewBox: string;
  width: number;
  height: number;
  shapes: readonly VectorShape[];
}

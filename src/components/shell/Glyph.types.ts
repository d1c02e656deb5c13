export interface GlyphProps {
  path: string;
  size: number;
  color?: string;
}

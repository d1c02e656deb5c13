// Lengths are in points, and colours are `#RRGGBB`.

export const FONT_NAMES = [
  'Inter-Regular',
  'Inter-SemiBold',
  'MeritfolioSans-Regular',
  'MeritfolioSans-SemiBold',
  'MeritfolioSerif-Italic',
  'MeritfolioSerif-Regular',
  'MeritfolioSerif-SemiBold',
] as const;
export type FontName = (typeof FONT_NAMES)[number];

export interface FontFile {
  name: FontName;
  base64: string;
}

export const ROLES = [
  'name',
  'headline',
  'contact',
  'heading',
  'title',
  'subtitle',
  'text',
] as const;
export type Role = (typeof ROLES)[number];

export interface Ink {
  face: 'regular' | 'bold' | 'italic';
  colour: string;
}

export interface BlockStyle extends Ink {
  size: number;
  leading: number;
  before: number;
  centred?: boolean;
}

export interface Rule {
  colour: string;
  thickness: number;
  gap: number;
}

export interface DesignSpec {
  label: string;
  description: string;
  fonts: { regular: FontName; bold: FontName; italic?: FontName };
  /** What the Word file uses: a like typeface that comes with Word itself. */
  officeFont: string;
  margin: { x: number; y: number };
  afterHeading: number;
  letterTextSize: number;
  styles: Record<Role, BlockStyle>;
  /** Dates, and an employer that shares the title's line. */
  detail: Ink;
  headingRule?: Rule;
  headingBand?: string;
  letterheadRule?: Rule;
  /** The employer follows the title on one line, where both fit. */
  runsIn?: boolean;
}

/** The room between the margins, and the design that is set in it. */
export interface Column {
  design: DesignSpec;
  width: number;
  height: number;
}

export interface Span {
  text: string;
  link?: string;
  /** In place of the block's own. */
  ink?: Ink;
}

/** One paragraph. */
export interface Block {
  role: Role;
  spans: Span[];
  /** Space above, in place of the role's own. */
  before?: number;
  bullet?: boolean;
  /** Set against the far margin. Only a block of one line has them. */
  dates?: string;
  keepWithNext?: boolean;
  rightToLeft?: boolean;
  rule?: Rule;
  band?: string;
}

/** As much of a block as stands on one page. */
export interface Piece {
  block: Block;
  lines: Span[][];
  /** Distance from the top margin, and from the piece above. */
  top: number;
  before: number;
  /** The block began on the page before. */
  continued: boolean;
  /** The block's dates, after the spaces that lead to them. */
  dates?: string;
}

export interface Layout {
  title: string;
  author: string;
  design: DesignSpec;
  paper: { width: number; height: number };
  blocks: Block[];
  pages: Piece[][];
}

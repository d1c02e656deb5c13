// Lengths are in points, and colors are `#RRGGBB`.

export const FONT_FAMILIES = ['Inter', 'MeritfolioSans', 'MeritfolioSerif'] as const;
export const FONT_FACES = ['Regular', 'SemiBold', 'Italic', 'SemiBoldItalic'] as const;
type FontFamily = (typeof FONT_FAMILIES)[number];
export type FontFace = (typeof FONT_FACES)[number];
export type FontName = `${FontFamily}-${FontFace}`;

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
  'position',
  'subtitle',
  'text',
  'pageHeader',
] as const;
/** `position` is a job title under its employer's name, which is then the `title`. */
export type Role = (typeof ROLES)[number];

export interface TextStyle {
  face: FontFace;
  color: string;
  underlineColor?: string;
}

export interface BlockStyle extends TextStyle {
  size: number;
  leading: number;
  before: number;
  centred?: boolean;
}

export interface Rule {
  color: string;
  thickness: number;
  /** The distance from the text. */
  gap: number;
  /** The rule runs from the end of the text to the margin, instead of below the text. */
  isInline?: boolean;
}

export interface Band {
  color: string;
  /** The color of a stripe along the band's leading edge. */
  edgeColor: string;
}

export interface DesignSpec {
  fontFamily: FontFamily;
  /** What the Word file uses: a like typeface that comes with Word itself. */
  officeFont: string;
  margin: { x: number; y: number };
  afterHeading: number;
  /** The space that a blank line adds. */
  paragraphGap: number;
  letterTextSize: number;
  styles: Record<Role, BlockStyle>;
  /** Dates and places. */
  detail: TextStyle;
  /** The label at the start of a line, such as a group of skills. */
  label?: Partial<TextStyle>;
  link?: Partial<TextStyle>;
  separator?: Partial<TextStyle>;
  headingRule?: Rule;
  headingBand?: Band;
  letterheadRule?: Rule;
  /** A section's last bullet never starts a page by itself. */
  avoidsLoneBullet?: boolean;
  /** The employer follows the title on one line, where both fit. */
  runsIn?: boolean;
}

/** The area between the margins, and the design that is set in it. */
export interface Column {
  design: DesignSpec;
  width: number;
  height: number;
}

export interface Span {
  text: string;
  link?: string;
  /** Overrides the style of the block's role. */
  style?: Partial<TextStyle>;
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
  startsNewPage?: boolean;
  rightToLeft?: boolean;
  rule?: Rule;
  band?: Band;
}

/** The part of a block that is on one page. */
export interface BlockFragment {
  block: Block;
  lines: Span[][];
  /** Distance from the top margin, and from the fragment above. Negative for a page header. */
  top: number;
  before: number;
  /** The block began on the page before. */
  continued: boolean;
  /** The block's dates, after the spaces that lead to them. */
  dates?: string;
}

export interface RunningHeader {
  name: string;
  /** Holds the placeholders `PAGE_NUMBER_FIELD` and `PAGE_COUNT_FIELD`. */
  pageLabel: string;
}

/** Plain data, so that it can be posted to a worker. */
export interface Layout {
  title: string;
  author: string;
  /** A BCP 47 tag with a region. */
  locale: string;
  design: DesignSpec;
  paper: { width: number; height: number };
  runningHeader?: RunningHeader;
  /** The content, for a writer that paginates it itself. */
  blocks: Block[];
  /** The content and the running headers. */
  pages: BlockFragment[][];
}

import {
  TEXT_SIZES,
  type DocumentSettings,
  type ScaleStep,
} from '../../types/documentSettings.types';
import { ROLES, type BlockStyle, type DesignSpec } from '../../types/layout.types';
import { getReadableColor } from './colors';
import { DESIGN_TABLE, getAccentColor } from './designs';
import { VERSION_1_DESIGNS } from './version1Designs';

const [MIN_TEXT_SIZE] = TEXT_SIZES;
/** As a multiple of the text size. Below it, accents touch the line above. */
const MIN_LEADING = 1.16;
/** The margins at the lowest of the three negative steps. */
const MIN_MARGIN = { x: 34, y: 30 };
const MARGIN_INCREMENT = 6;
const LETTER = { margin: { x: 68, y: 54 }, leading: 15.5 };

function roundToMultiple(value: number, unit: number): number {
  return Math.round(value / unit) * unit;
}

function mapStyles(
  design: DesignSpec,
  getChanges: (style: BlockStyle) => Partial<BlockStyle>,
): DesignSpec {
  const styles = { ...design.styles };
  for (const role of ROLES) styles[role] = { ...styles[role], ...getChanges(styles[role]) };
  return { ...design, styles };
}

function applyTextSize(design: DesignSpec, textSize: number | undefined): DesignSpec {
  if (textSize === undefined) return design;
  return mapStyles(design, (style) => {
    const scaledSize = (style.size * textSize) / design.styles.text.size;
    const size = Math.max(roundToMultiple(scaledSize, 0.5), MIN_TEXT_SIZE);
    return { size, leading: roundToMultiple((style.leading * size) / style.size, 0.25) };
  });
}

/** Gaps between paragraphs change much more than line height does, which keeps text readable. */
function applySpacing(design: DesignSpec, step: ScaleStep): DesignSpec {
  if (step === 0) return design;
  const scaleGap = (gap: number): number => roundToMultiple(gap * 1.22 ** step, 0.25);
  const spacedDesign = mapStyles(design, ({ before, leading, size }) => {
    const minLeading = Math.min(leading, size * MIN_LEADING);
    return {
      before: scaleGap(before),
      leading: roundToMultiple(Math.max(leading * (1 + 0.035 * step), minLeading), 0.25),
    };
  });
  return {
    ...spacedDesign,
    afterHeading: scaleGap(design.afterHeading),
    paragraphGap: scaleGap(design.paragraphGap),
  };
}

function applyMargins(design: DesignSpec, step: ScaleStep): DesignSpec {
  const scaleMargin = (axis: 'x' | 'y'): number => {
    const increment = step < 0 ? (design.margin[axis] - MIN_MARGIN[axis]) / 3 : MARGIN_INCREMENT;
    return Math.round(design.margin[axis] + step * increment);
  };
  return { ...design, margin: { x: scaleMargin('x'), y: scaleMargin('y') } };
}

/** A letter has larger text and margins. It has no headings, so a rule ends its letterhead. */
function applyLetterStyle(design: DesignSpec, size: number = design.letterTextSize): DesignSpec {
  const { color, thickness } = design.headingRule ?? { ...design.styles.heading, thickness: 0.5 };
  const leading = roundToMultiple((LETTER.leading * size) / design.letterTextSize, 0.25);
  return {
    ...design,
    margin: LETTER.margin,
    letterheadRule: design.letterheadRule ?? { color, thickness, gap: 10 },
    styles: { ...design.styles, text: { ...design.styles.text, size, leading, before: 0 } },
  };
}

function getBaseDesign(settings: DocumentSettings): DesignSpec {
  if (settings.designVersion === 1) return VERSION_1_DESIGNS[settings.design];
  return DESIGN_TABLE[settings.design].createSpec(getReadableColor(getAccentColor(settings)));
}

/** Returns the design that `settings` name, with their color, text size, spacing and margins. */
export function resolveDesign(settings: DocumentSettings, isLetter = false): DesignSpec {
  const sizedDesign = applyTextSize(getBaseDesign(settings), settings.textSize);
  const design = isLetter ? applyLetterStyle(sizedDesign, settings.textSize) : sizedDesign;
  return applyMargins(applySpacing(design, settings.spacing), settings.margins);
}

/** Reduces spacing by less than a reader notices. */
export function tightenDesign(design: DesignSpec): DesignSpec {
  const styles = { ...design.styles };
  for (const role of ['heading', 'title', 'text'] as const) {
    const { before, leading } = styles[role];
    styles[role] = { ...styles[role], before: Math.round(before * 0.7), leading: leading - 0.5 };
  }
  return { ...design, afterHeading: design.afterHeading - 1, styles };
}

import type {
  IBorderOptions,
  INumberingOptions,
  IParagraphOptions,
  IRunStylePropertiesOptions,
  IStylesOptions,
} from 'docx';
import { BAND, BULLET } from '../../domain/documents/textStyles';
import type { Block, DesignSpec, Role, TextStyle } from '../../types/layout.types';

type ParagraphStyle = NonNullable<IStylesOptions['paragraphStyles']>[number];

/** Word's own styles wherever it has one, since parsers and its navigation pane look for them. */
export const STYLE_IDS = {
  name: 'Title',
  headline: 'Subtitle',
  contact: 'Contact',
  heading: 'Heading1',
  title: 'Heading2',
  position: 'Heading3',
  pageHeader: 'Header',
  subtitle: 'Organisation',
  text: 'Normal',
  bullet: 'ListBullet',
} as const;

export const BULLETS = 'bullets';

export function toTwips(points: number): number {
  return Math.round(points * 20);
}

export function getRunOptions({
  face,
  color,
  underlineColor,
}: Partial<TextStyle>): IRunStylePropertiesOptions {
  return {
    bold: face?.startsWith('SemiBold'),
    italics: face?.endsWith('Italic'),
    color,
    underline: underlineColor ? { color: underlineColor } : undefined,
  };
}

function createBorder(color: string, thickness: number, space: number): IBorderOptions {
  return { style: 'single', color, size: thickness * 8, space: Math.floor(space) };
}

export function getDecorationOptions({
  rule,
  band,
}: Pick<Block, 'rule' | 'band'>): Pick<IParagraphOptions, 'border' | 'shading'> {
  // Word has no rule beside text, so an inline rule goes below it.
  if (rule)
    return {
      border: { bottom: createBorder(rule.color, rule.thickness, rule.isInline ? 0 : rule.gap) },
    };
  if (!band) return {};
  // Shading reaches as far as a paragraph's borders do.
  return {
    shading: { type: 'clear', fill: band.color },
    border: {
      left: createBorder(band.edgeColor, BAND.edgeWidth, BAND.outset - BAND.edgeWidth),
      bottom: createBorder(band.color, 0.25, 0),
      right: createBorder(band.color, 1, BAND.outset - 1),
    },
  };
}

function buildParagraphStyle(
  design: DesignSpec,
  role: Role,
  more: ParagraphStyle['paragraph'] = {},
): Omit<ParagraphStyle, 'id'> {
  const style = design.styles[role];
  // An inline rule is drawn below the heading, and must not make the page longer.
  const ruleHeight =
    role === 'heading' && design.headingRule?.isInline ? design.headingRule.thickness : 0;
  return {
    quickFormat: true,
    run: { ...getRunOptions(style), size: style.size * 2 },
    paragraph: {
      alignment: style.centred ? 'center' : undefined,
      spacing: {
        before: toTwips(style.before),
        after: 0,
        line: toTwips(style.leading - ruleHeight),
        // An exact height would crop the stacked accents of a name in large type.
        lineRule: role === 'name' ? 'atLeast' : 'exact',
      },
      ...more,
    },
  };
}

export function buildWordStyles(design: DesignSpec, locale: string): IStylesOptions {
  const { officeFont, headingRule: rule, headingBand: band } = design;
  const basedOn = STYLE_IDS.text;
  return {
    default: {
      // No East Asian font is named, so Word takes the one that suits the text.
      document: {
        run: {
          font: { ascii: officeFont, hAnsi: officeFont, cs: 'Arial' },
          language: { value: locale },
        },
      },
      title: buildParagraphStyle(design, 'name'),
      heading1: buildParagraphStyle(design, 'heading', {
        outlineLevel: 0,
        keepNext: true,
        ...getDecorationOptions({ rule, band }),
      }),
      heading2: buildParagraphStyle(design, 'title', { outlineLevel: 1 }),
      heading3: buildParagraphStyle(design, 'position', { outlineLevel: 2 }),
    },
    paragraphStyles: [
      { id: STYLE_IDS.text, name: 'Normal', ...buildParagraphStyle(design, 'text') },
      {
        id: STYLE_IDS.headline,
        name: 'Subtitle',
        basedOn,
        ...buildParagraphStyle(design, 'headline'),
      },
      {
        id: STYLE_IDS.contact,
        name: 'Contact',
        basedOn,
        ...buildParagraphStyle(design, 'contact'),
      },
      {
        id: STYLE_IDS.subtitle,
        name: 'Organisation',
        basedOn,
        ...buildParagraphStyle(design, 'subtitle'),
      },
      {
        id: STYLE_IDS.pageHeader,
        name: 'header',
        basedOn,
        ...buildParagraphStyle(design, 'pageHeader'),
      },
      { id: STYLE_IDS.bullet, name: 'List Bullet', basedOn, quickFormat: true },
    ],
  };
}

export function buildWordNumbering(design: DesignSpec): INumberingOptions {
  const indent = { left: toTwips(BULLET.hang), hanging: toTwips(BULLET.hang - BULLET.inset) };
  const style = { paragraph: { indent }, run: { color: design.styles.heading.color } };
  return {
    config: [
      { reference: BULLETS, levels: [{ level: 0, format: 'bullet', text: BULLET.mark, style }] },
    ],
  };
}

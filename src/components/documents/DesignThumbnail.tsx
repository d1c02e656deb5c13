import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESIGN_TABLE } from '../../domain/documents/designs';
import { CARD_SHADOW } from '../../styles/metrics';
import type { Design } from '../../types/documentSettings.types';
import type { BlockStyle } from '../../types/layout.types';
import { VectorImage } from '../display/VectorImage';
import type { VectorShape } from '../display/VectorImage.types';

interface Props {
  design: Design;
}

/** The drawing uses the design's own points, and is shown at this scale. */
const SCALE = 0.2;
const WIDTH = 220;
const HEIGHT = 320;
const SECTION_COUNT = 5;
const LINE_WIDTHS = [220, 202, 140];
const TEXT_OPACITY = 0.25;

function createRectangle(left: number, top: number, width: number, height: number): string {
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

/** A bar that stands for one line of text. */
function createTextBar({ size, leading, centred }: BlockStyle, top: number, width: number): string {
  const height = size * 0.7;
  const left = centred ? (WIDTH - width) / 2 : 0;
  return createRectangle(left, top + (leading - height) / 2, width, height);
}

function createShapes(design: Design): VectorShape[] {
  const { createSpec, accentColor } = DESIGN_TABLE[design];
  const { styles: blockStyles, headingRule, headingBand } = createSpec(accentColor);
  const { name, contact, heading, text } = blockStyles;
  const firstHeadingTop = name.leading + contact.leading + heading.before;
  const sectionHeight = heading.before + heading.leading + LINE_WIDTHS.length * text.leading;

  const repeatInSections = (createPath: (headingTop: number) => string): string =>
    Array.from({ length: SECTION_COUNT }, (_, index) =>
      createPath(firstHeadingTop + index * sectionHeight),
    ).join('');
  const createBand = (top: number): string => createRectangle(0, top, WIDTH, heading.leading);
  const createRule = (top: number): string =>
    headingRule?.isInline
      ? createRectangle(84, top + 5, WIDTH - 84, 5)
      : createRectangle(0, top + heading.leading, WIDTH, 2.5);
  const createLines = (top: number): string =>
    LINE_WIDTHS.map((width, index) =>
      createTextBar(text, top + heading.leading + index * text.leading, width),
    ).join('');

  return [
    { path: createTextBar(name, 0, 128), color: name.color },
    {
      path: createTextBar(contact, name.leading, 168),
      color: contact.color,
      opacity: TEXT_OPACITY,
    },
    ...(headingBand ? [{ path: repeatInSections(createBand), color: headingBand.color }] : []),
    ...(headingRule ? [{ path: repeatInSections(createRule), color: headingRule.color }] : []),
    { path: repeatInSections((top) => createTextBar(heading, top, 70)), color: heading.color },
    { path: repeatInSections(createLines), color: text.color, opacity: TEXT_OPACITY },
  ];
}

/** A sketch of the design, drawn from its own row of the table. */
export const DesignThumbnail = memo(function DesignThumbnail({ design }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.sheet}>
      <VectorImage
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        width={WIDTH * SCALE}
        height={HEIGHT * SCALE}
        shapes={createShapes(design)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    width: 56,
    height: 76,
    padding: 6,
    borderRadius: 2,
    backgroundColor: 'white',
    boxShadow: CARD_SHADOW,
  },
});

import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { buildReflowStyle } from '../../domain/documents/html/previewHtml';
import { PREVIEW_WIDTH } from '../../domain/documents/html/styleSheets';
import { usePreviewParts } from '../../hooks/documents/usePreviewParts';
import { CARD_SHADOW, radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { IconButton } from '../controls/IconButton';
import { Spinner } from '../display/Spinner';
import { PreviewFrame } from './PreviewFrame';

interface Props {
  snapshot: DocumentSnapshot;
}

/** Below this scale, a button switches to larger text that reflows to the available width. */
const MIN_READABLE_SCALE = 0.8;

/** Shows the pages with the PDF's line and page breaks. It fills its parent and scrolls itself. */
export function DocumentPreview({ snapshot }: Props): ReactElement {
  const { tones } = usePalette();
  const documentParts = usePreviewParts(snapshot);
  const [scale, setScale] = useState<number>();
  const [prefersReflow, setPrefersReflow] = useState(false);

  const canReflow = scale !== undefined && scale < MIN_READABLE_SCALE;
  const reflowStyle = canReflow && prefersReflow ? buildReflowStyle(scale) : '';
  const parts = useMemo(
    () => documentParts && [reflowStyle, ...documentParts],
    [reflowStyle, documentParts],
  );

  const updateScale = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden screen or tab reports a width of 0.
    if (layout.width > 0) setScale(Math.min(layout.width / PREVIEW_WIDTH, 1));
  };

  return (
    <View
      onLayout={updateScale}
      style={[styles.container, { backgroundColor: tones.neutral.tint }]}
    >
      {parts ? (
        <PreviewFrame label="Preview" parts={parts} scale={scale} />
      ) : (
        <Spinner label="Loading the preview" />
      )}
      {parts && canReflow && (
        <View style={[styles.reflowButton, { backgroundColor: tones.primary.tint }]}>
          <IconButton
            icon={prefersReflow ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={prefersReflow ? 'Show whole pages' : 'Show larger text'}
            color={tones.primary.foreground}
            onPress={() => setPrefersReflow(!prefersReflow)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  reflowButton: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.pill,
    boxShadow: CARD_SHADOW,
  },
});

import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { changedParts, PREVIEW_SHELL } from '../../domain/documents/html/previewHtml';
import { PREVIEW_WIDTH } from '../../domain/documents/html/styleSheets';
import { arrange } from '../../styles/arrange';
import { CARD_SHADOW, radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { IconButton } from '../layout/IconButton';
import type { Props } from './PreviewFrame.types';

/** Below this, a page that fits the width is hard to read. */
const READABLE_SCALE = 0.8;

function swap(body: HTMLElement, changes: readonly (string | null)[]): void {
  while (body.children.length > changes.length) body.lastElementChild?.remove();
  changes.forEach((markup, index) => {
    const slot = body.children[index] ?? body.appendChild(body.ownerDocument.createElement('div'));
    if (markup !== null) slot.innerHTML = markup;
  });
}

function scaledTo(scale: number): CSSProperties {
  const size = `${100 / scale}%`;
  return {
    position: 'absolute',
    width: size,
    height: size,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
    // A frame whose scheme differs from its document's gets an opaque ground.
    colorScheme: 'light',
  };
}

export function PreviewFrame({ label, parts }: Props): ReactElement {
  const palette = usePalette();
  const showing = useRef<readonly string[]>([]);
  const [body, setBody] = useState<HTMLElement>();
  const [fit, setFit] = useState<number>();
  const [zoomed, setZoomed] = useState(false);
  const small = fit !== undefined && fit < READABLE_SCALE;

  useLayoutEffect(() => {
    if (!body) return;
    swap(body, changedParts(showing.current, parts));
    showing.current = parts;
  }, [body, parts]);

  return (
    <View
      style={arrange.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen further down the stack has no width.
        if (layout.width > 0) setFit(Math.min(layout.width / PREVIEW_WIDTH, 1));
      }}
    >
      {fit !== undefined && (
        <iframe
          title={label}
          sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
          srcDoc={PREVIEW_SHELL}
          onLoad={({ currentTarget }) => {
            showing.current = [];
            setBody(currentTarget.contentDocument?.body);
          }}
          style={scaledTo(small && zoomed ? 1 : fit)}
        />
      )}
      {small && (
        <View style={[styles.zoom, { backgroundColor: palette.elevation.level3 }]}>
          <IconButton
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={zoomed ? 'Fit the page' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    right: space.xl,
    bottom: space.lg,
    borderRadius: radius.pill,
    boxShadow: CARD_SHADOW,
  },
});

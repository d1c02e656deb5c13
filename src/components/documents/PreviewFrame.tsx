import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { changedParts, PREVIEW_SHELL } from '../../domain/documents/html/previewHtml';
import type { Props } from './PreviewFrame.types';

const SOURCE = { html: PREVIEW_SHELL };

// Any other address is handed to the phone's own browser, mail or phone app.
const OWN_ADDRESSES = ['about:*'];

function swapScript(changes: readonly (string | null)[]): string {
  return `((changes, body) => {
    while (body.children.length > changes.length) body.lastElementChild.remove();
    changes.forEach((markup, index) => {
      const slot = body.children[index] || body.appendChild(document.createElement('div'));
      if (markup !== null) slot.innerHTML = markup;
    });
  })(${JSON.stringify(changes)}, document.body); true;`;
}

export function PreviewFrame({ label, parts }: Props): ReactElement {
  const view = useRef<WebView>(null);
  const showing = useRef<readonly string[]>([]);
  const [loads, setLoads] = useState(0);
  const [restarts, setRestarts] = useState(0);

  useEffect(() => {
    if (loads === 0) return;
    view.current?.injectJavaScript(swapScript(changedParts(showing.current, parts)));
    showing.current = parts;
  }, [parts, loads]);

  // The system may end a WebView's process while the app is in the background.
  const restart = (): void => setRestarts((count) => count + 1);

  return (
    <WebView
      key={restarts}
      ref={view}
      aria-label={label}
      source={SOURCE}
      originWhitelist={OWN_ADDRESSES}
      setSupportMultipleWindows={false}
      textZoom={100}
      onLoadEnd={() => {
        showing.current = [];
        setLoads((count) => count + 1);
      }}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: 'transparent' },
});

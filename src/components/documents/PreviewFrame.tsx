import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { buildUpdateScript, PREVIEW_SHELL } from '../../domain/documents/html/previewHtml';
import type { Props } from './PreviewFrame.types';

const SOURCE = { html: PREVIEW_SHELL };

// The WebView passes any other URL to the system's browser, mail or phone app.
const ALLOWED_ORIGINS = ['about:*'];

export function PreviewFrame({ label, parts }: Props): ReactElement {
  const webView = useRef<WebView>(null);
  const renderedParts = useRef<readonly string[]>([]);
  const [loadCount, setLoadCount] = useState(0);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (loadCount === 0) return;
    webView.current?.injectJavaScript(buildUpdateScript(renderedParts.current, parts));
    renderedParts.current = parts;
  }, [parts, loadCount]);

  // The system may terminate a WebView's process while the app is in the background.
  const restartWebView = (): void => setRestartCount((count) => count + 1);

  return (
    <WebView
      key={restartCount}
      ref={webView}
      aria-label={label}
      source={SOURCE}
      originWhitelist={ALLOWED_ORIGINS}
      setSupportMultipleWindows={false}
      textZoom={100}
      onLoadEnd={() => {
        renderedParts.current = [];
        setLoadCount((count) => count + 1);
      }}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

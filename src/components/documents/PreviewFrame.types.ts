export interface Props {
  label: string;
  /** Markup for the style sheets, and then for each page. */
  parts: readonly string[];
  /**
   * The available width divided by `PREVIEW_WIDTH`, or `undefined` before layout. Only the iframe
   * needs it: a WebView scales itself by the viewport tag.
   */
  scale: number | undefined;
}

export interface Props {
  label: string;
  /** Markup for the style sheets, and then for each page. */
  parts: readonly string[];
}

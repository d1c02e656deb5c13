const QUOTED_LENGTH = 40;

export function quoted(text: string): string {
  return text.length > QUOTED_LENGTH ? `“${text.slice(0, QUOTED_LENGTH)}…”` : `“${text}”`;
}

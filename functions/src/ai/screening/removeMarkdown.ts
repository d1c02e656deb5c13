const MARKDOWN_REPLACEMENTS: [RegExp, string][] = [
  [/^(?:```.*|[-*_]{3,})$/gm, ''],
  [/^ *(?:#{1,6}|>) +/gm, ''],
  [/^ *(?:\d{1,2}[.)]|\+) +/gm, '• '],
  [/\[([^\]\n]+)\]\([^)\s]+\)/g, '$1'],
  [/(\*{2,3}|`)(?=\S)([^\n]*?\S)\1/g, '$2'],
  [/(?<![\p{L}\d*_])(\*|_{1,2})(?=[^\s*_])([^\n]*?[^\s*_])\1(?![\p{L}\d*_])/gu, '$2'],
];

/** Removes the Markdown that a model added to `body`. Marks that `originalBody` has are the user's. */
export function removeMarkdown(body: string, originalBody: string): string {
  return MARKDOWN_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) =>
      text.replace(pattern, (match) =>
        originalBody.includes(match) ? match : match.replace(pattern, replacement),
      ),
    body,
  );
}

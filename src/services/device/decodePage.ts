// Expo's `TextDecoder` supports only UTF-8.

/** Browsers read all of these labels as Windows-1252. */
const WINDOWS_1252_LABEL = /charset\s*=\s*["']?(?:iso-8859-1|windows-1252|latin1)\b/i;
/** The characters from byte 0x80 to 0x9F. Every other byte equals its code point. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';

function decodeWindows1252(bytes: Uint8Array): string {
  return Array.from(
    bytes,
    (byte) => WINDOWS_1252_CHARACTERS.charAt(byte - 0x80) || String.fromCharCode(byte),
  ).join('');
}

/** Decodes as UTF-8, unless that fails and `contentType` or the page declares Windows-1252. */
export function decodePage(chunks: readonly Uint8Array[], contentType: string): string {
  const decoder = new TextDecoder();
  const html = chunks.map((chunk) => decoder.decode(chunk, { stream: true })).join('');
  const declaration = /charset/i.test(contentType) ? contentType : html;
  const isWindows1252 = html.includes('\ufffd') && WINDOWS_1252_LABEL.test(declaration);
  return isWindows1252 ? chunks.map(decodeWindows1252).join('') : html;
}

// Windows is the strictest system. Direction overrides go too: they can disguise an extension.
const UNUSABLE = /[<>:"/\\|?*\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;

// File systems allow 255 bytes, which must also hold the date, the extension and a " (2)".
const MAX_STEM_BYTES = 200;

function shortened(stem: string): string {
  const encoder = new TextEncoder();
  let bytes = 0;
  return [...stem]
    .filter((character) => (bytes += encoder.encode(character).length) <= MAX_STEM_BYTES)
    .join('');
}

/** `<name>-<yyyy-mm-dd>.<extension>`, without the characters that a file name cannot hold. */
export function formatFileName(
  name: string,
  day: string,
  extension: string,
  fallback = 'CV',
): string {
  const stem = name
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(UNUSABLE, '')
    .replace(/ +/g, ' ')
    // A leading dot hides a file, and Windows keeps names such as "CON." for its devices.
    .replace(/^[ .]+/, '')
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)\.+/i, '$1');
  return `${shortened(stem).trim() || fallback}-${day}.${extension}`;
}

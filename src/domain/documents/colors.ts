/** Above WCAG's 4.5:1 on white, so that text also reaches 4.5:1 on a tint of its own color. */
const MIN_CONTRAST_ON_WHITE = 5.6;

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function mapChannels(color: string, transform: (channel: number) => number): string {
  const digits = parseChannels(color).map((channel) =>
    Math.floor(transform(channel)).toString(16).padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of `textColor` on a lighter `backgroundColor`. */
export function getContrastRatio(textColor: string, backgroundColor: string): number {
  return (getLuminance(backgroundColor) + 0.05) / (getLuminance(textColor) + 0.05);
}

/** Darkens `color`, keeping its hue, until it is readable as text on paper. */
export function getReadableColor(color: string): string {
  let readableColor = color;
  while (getContrastRatio(readableColor, '#FFFFFF') < MIN_CONTRAST_ON_WHITE) {
    readableColor = mapChannels(readableColor, (channel) => channel * 0.97);
  }
  return readableColor;
}

/** Mixes `color` with white. A `strength` of 0 gives white, and 1 gives `color`. */
export function getTint(color: string, strength: number): string {
  return mapChannels(color, (channel) => 255 - (255 - channel) * strength);
}

/** Reads `1c4478`, `#1C4478` or `#17a` as `#RRGGBB`. */
export function parseHexColor(typed: string): string | undefined {
  const [, digits] = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(typed.trim().toUpperCase()) ?? [];
  return digits && `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

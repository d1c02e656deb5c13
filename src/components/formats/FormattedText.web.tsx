import type { CSSProperties, ReactNode } from 'react';
import { getFormatRanges, splitAtFormats } from '../../domain/formats/formatRanges';
import { usePalette } from '../../styles/theme';
import type { Line } from '../../types/line.types';

const SLANTED_STYLE: CSSProperties = {
  display: 'inline-block',
  transform: 'skewX(-12deg)',
  textDecoration: 'inherit',
};

/** A transform needs a box, so each part between two break opportunities gets its own. */
function renderSlantedText(text: string): ReactNode {
  return text.match(/[^\s-]*-|[^\s-]+|\s+/g)?.map((part, index) =>
    part.trim() ? (
      <span key={index} style={SLANTED_STYLE}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}

/**
 * Shows through a transparent textarea, which cannot style parts of its text. Bold and italic are
 * drawn from the regular face, so that every character stays under the textarea's own.
 */
export function FormattedText(line: Pick<Line, 'text' | 'formats'>): ReactNode {
  const linkStyle = { color: usePalette().primary, textDecoration: 'underline' };
  return splitAtFormats(line.text.length, getFormatRanges(line)).map(
    ({ start, end, isBold, isItalic, url }) => {
      const text = line.text.slice(start, end);
      return (
        <span
          key={start}
          style={{ ...(isBold && { WebkitTextStrokeWidth: '0.05em' }), ...(url && linkStyle) }}
        >
          {isItalic ? renderSlantedText(text) : text}
        </span>
      );
    },
  );
}

import type { SectionKind } from '../../types/cv.types';
import { filledLines } from '../../utils/text';

interface BodyLine {
  bullet: boolean;
  text: string;
}

// A dash or a star is a mark only before a space, so "-5% churn" stays as typed.
// Word's own bullets paste as the private-use code points. U+FE0F selects a mark's emoji form.
const BULLET_MARK = /^(?:[•◦▪▫●○■‣⁃∙◆❖➢➤►▸✓✔\uF0B7\uF0A7\uF0D8\uF0FC]\uFE0F?|[-–—*·](?=\s|$))\s*/;

/** One line of a body, without its bullet mark. */
export function readLine(line: string): BodyLine {
  const whole = line.trim();
  const text = whole.replace(BULLET_MARK, '');
  return { bullet: text !== whole, text };
}

/** The paragraphs and bullets of a section's body. Blank lines and bare marks are left out. */
export function parseBodyLines(body: string): BodyLine[] {
  return filledLines(body)
    .map(readLine)
    .filter(({ text }) => text !== '');
}

/** Any text as one line, without bullet marks of its own. */
export function joinBodyLines(text: string): string {
  return parseBodyLines(text)
    .map((line) => line.text)
    .join(' ');
}

export function formatBulletLine(text: string): string {
  return `• ${joinBodyLines(text)}`;
}

/** Skills, tools and languages run on with commas, where other sections take a bullet for each item. */
export function isNameList(kind: SectionKind): boolean {
  return kind === 'skills' || kind === 'tools' || kind === 'languages';
}

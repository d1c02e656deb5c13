import type { Block, Column } from '../../types/layout.types';
import type { ManuscriptOf } from '../../types/manuscript.types';
import { dateOf } from '../../utils/days';
import { bodyBlocks } from './cvBlocks';
import { printable } from './printable';

const BELOW_LETTERHEAD = 28;
const BETWEEN_PARTS = 16;
const BETWEEN_PARAGRAPHS = 10;

function spaced(before: number, blocks: readonly Block[]): Block[] {
  return blocks.map((block, index) => (index === 0 ? { ...block, before } : block));
}

/** Where Letter paper is used, the month is written first. */
function dateLine({ date, paper }: ManuscriptOf<'letter'>): string {
  return dateOf(date).toLocaleDateString(paper === 'letter' ? 'en-US' : 'en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

function subjectBlocks({ design }: Column, subject: string): Block[] {
  const text = printable(subject);
  const ink = { face: 'bold', colour: design.styles.heading.colour } as const;
  return text ? [{ role: 'text', spans: [{ text, ink }], keepWithNext: true }] : [];
}

/** A blank line parts two paragraphs. The last one, the sign-off and name, stays on one page. */
function proseBlocks(body: string): Block[] {
  const paragraphs = body
    .trim()
    .split(/\n\s*\n/)
    .map(bodyBlocks);
  return paragraphs.flatMap((blocks, index) => {
    const signsOff = index === paragraphs.length - 1 && blocks.length <= 3;
    return spaced(
      BETWEEN_PARAGRAPHS,
      signsOff
        ? blocks.map((block) => ({ ...block, keepWithNext: block !== blocks.at(-1) }))
        : blocks,
    );
  });
}

export function letterBlocks(column: Column, letter: ManuscriptOf<'letter'>): Block[] {
  const parts = [
    bodyBlocks(letter.recipient),
    subjectBlocks(column, letter.subject),
    proseBlocks(letter.body),
  ];
  return [
    ...spaced(BELOW_LETTERHEAD, bodyBlocks(dateLine(letter))),
    ...parts.flatMap((blocks) => spaced(BETWEEN_PARTS, blocks)),
  ];
}

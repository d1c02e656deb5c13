import type { Block, Column } from '../../types/layout.types';
import type { SnapshotOf } from '../../types/snapshot.types';
import { getBody } from '../lines/lineText';
import { bodyBlocks } from './cvBlocks';
import { formatDocumentDay } from './documentDates';
import { printable } from './printable';

const BELOW_LETTERHEAD = 28;
const BETWEEN_PARTS = 16;
const BETWEEN_PARAGRAPHS = 10;
const BULLET_SPACING = 4;
const MAX_CLOSING_LINES = 3;

function spaced(before: number, blocks: readonly Block[]): Block[] {
  return blocks.map((block, index) => (index === 0 ? { ...block, before } : block));
}

function subjectBlocks({ design }: Column, subject: string): Block[] {
  const text = printable(subject);
  const ink = { face: 'bold', colour: design.styles.heading.colour } as const;
  return text ? [{ role: 'text', spans: [{ text, ink }], keepWithNext: true }] : [];
}

/** Lines are set without spacing, as in an address, except around bullets. */
function buildParagraphBlocks(paragraph: string): Block[] {
  return bodyBlocks(paragraph).map((block, index, blocks) =>
    block.bullet || blocks[index - 1]?.bullet ? { ...block, before: BULLET_SPACING } : block,
  );
}

/** Splits `body` into paragraphs at blank lines. The closing and the name stay on one page. */
function buildBodyBlocks(body: string): Block[] {
  const paragraphs = body
    .trim()
    .split(/\n\s*\n/)
    .map(buildParagraphBlocks);
  return paragraphs.flatMap((blocks, index) => {
    const isClosing = index === paragraphs.length - 1 && blocks.length <= MAX_CLOSING_LINES;
    return spaced(
      BETWEEN_PARAGRAPHS,
      isClosing
        ? blocks.map((block) => ({ ...block, keepWithNext: block !== blocks.at(-1) }))
        : blocks,
    );
  });
}

export function letterBlocks(column: Column, letter: SnapshotOf<'letter'>): Block[] {
  const parts = [
    bodyBlocks(letter.recipient),
    subjectBlocks(column, letter.subject),
    buildBodyBlocks(getBody(letter.lines)),
  ];
  return [
    ...spaced(
      BELOW_LETTERHEAD,
      bodyBlocks(formatDocumentDay(letter.date, letter.settings.language)),
    ),
    ...parts.flatMap((blocks) => spaced(BETWEEN_PARTS, blocks)),
  ];
}

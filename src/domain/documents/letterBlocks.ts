import type { Block, Column, DesignSpec } from '../../types/layout.types';
import type { SnapshotOf } from '../../types/snapshot.types';
import { parseBody } from '../lines/lineText';
import { formatDocumentDay } from './documentDates';
import { printable } from './printable';
import { buildParagraphGroups, updateFirstBlock } from './textBlocks';

const BELOW_LETTERHEAD = 28;
const BETWEEN_PARTS = 16;
const BETWEEN_PARAGRAPHS = 10;
const BULLET_SPACING = 4;
const MAX_CLOSING_LINES = 3;

function buildSubjectBlocks(design: DesignSpec, subject: string): Block[] {
  const text = printable(subject);
  const { face, color } = design.styles.heading;
  return text
    ? [{ role: 'text', spans: [{ text, style: { face, color } }], keepWithNext: true }]
    : [];
}

/** Lines are set without spacing, as in an address, except around bullets. */
function addBulletSpacing(blocks: readonly Block[]): Block[] {
  return blocks.map((block, index) =>
    block.bullet || blocks[index - 1]?.bullet ? { ...block, before: BULLET_SPACING } : block,
  );
}

/** The closing and the name stay on one page. */
function joinParagraphs(paragraphs: readonly Block[][]): Block[] {
  return paragraphs.map(addBulletSpacing).flatMap((blocks, index) => {
    const isClosing = index === paragraphs.length - 1 && blocks.length <= MAX_CLOSING_LINES;
    return updateFirstBlock(
      isClosing
        ? blocks.map((block) => ({ ...block, keepWithNext: block !== blocks.at(-1) }))
        : blocks,
      { before: BETWEEN_PARAGRAPHS },
    );
  });
}

export function buildLetterBlocks({ design }: Column, letter: SnapshotOf<'letter'>): Block[] {
  const { language } = letter.settings;
  const parts = [
    buildParagraphGroups(design, parseBody('recipient', letter.recipient), language).flat(),
    buildSubjectBlocks(design, letter.subject),
    joinParagraphs(buildParagraphGroups(design, letter.lines, language)),
  ];
  return [
    {
      role: 'text',
      spans: [{ text: formatDocumentDay(letter.date, language) }],
      before: BELOW_LETTERHEAD,
    },
    ...parts.flatMap((blocks) => updateFirstBlock(blocks, { before: BETWEEN_PARTS })),
  ];
}

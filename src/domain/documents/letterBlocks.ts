import type { Block, Column, DesignSpec } from '../../types/layout.types';
import type { ProseSnapshot } from '../../types/snapshot.types';
import { findLetterParts } from '../letter/letterParts';
import { parseBody } from '../lines/lineText';
import { isHeading } from '../lines/prompts';
import { formatDocumentDay } from './documentDates';
import { toPrintableText, joinSpanText } from './printable';
import { buildParagraphGroups, updateFirstBlock } from './textBlocks';

const BELOW_LETTERHEAD = 28;
const BETWEEN_PARTS = 16;
const BETWEEN_PARAGRAPHS = 10;
const BULLET_SPACING = 4;
const MAX_CLOSING_LINES = 3;
const MAX_SIGNATURE_LINES = 6;

function buildSubjectBlocks(design: DesignSpec, subject: string): Block[] {
  const text = toPrintableText(subject);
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

/** Blank lines only separate paragraphs, but several below the sign-off are room for a signature. */
function buildBodyBlocks(design: DesignSpec, { lines, settings }: ProseSnapshot): Block[] {
  const buildBlocks = (startIndex: number, endIndex?: number): Block[] =>
    joinParagraphs(
      buildParagraphGroups(design, lines.slice(startIndex, endIndex), settings.language),
    );
  const { signOffIndex, signatureIndex } = findLetterParts(lines);
  const blankCount = Math.min(signatureIndex - signOffIndex - 1, MAX_SIGNATURE_LINES);
  if (blankCount <= 1) return buildBlocks(0);

  const textBlocks = buildBlocks(0, signatureIndex);
  return [
    ...textBlocks.map((block) =>
      block === textBlocks.at(-1) ? { ...block, keepWithNext: true } : block,
    ),
    ...updateFirstBlock(buildBlocks(signatureIndex), {
      before: blankCount * design.styles.text.leading,
    }),
  ];
}

function keepHeadingsWithText(blocks: readonly Block[], { lines }: ProseSnapshot): Block[] {
  const headings = new Set(lines.filter(isHeading).map(({ text }) => toPrintableText(text)));
  return blocks.map((block) =>
    headings.has(joinSpanText(block.spans)) && block !== blocks.at(-1)
      ? { ...block, keepWithNext: true }
      : block,
  );
}

export function buildLetterBlocks({ design }: Column, letter: ProseSnapshot): Block[] {
  const { language } = letter.settings;
  const parts = [
    buildParagraphGroups(design, parseBody('recipient', letter.recipient), language).flat(),
    buildSubjectBlocks(design, letter.subject),
    keepHeadingsWithText(buildBodyBlocks(design, letter), letter),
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

import type { Block, Layout, Role } from '../../types/layout.types';
import type { DocumentSnapshot, Letterhead } from '../../types/snapshot.types';
import { getSectionLabel } from '../cv/describeSection';
import { layOut, layOutWithSettings } from './layOut';
import { joinSpanText } from './printable';
import { updateSettings } from './settings';

interface TextPart {
  key: string;
  label: string;
  text: string;
}

const EMPTY_LETTERHEAD: Letterhead = { name: '', links: [] };
const LETTERHEAD_ROLES: readonly Role[] = ['name', 'headline', 'contact'];

/** A labelled link keeps its address in brackets, because plain text has no other place for it. */
function formatBlock({ role, bullet, spans, dates }: Block): string {
  const parts = spans.map(({ text, link }, index) => {
    if (role !== 'text' || !link || spans[index + 1]?.link === link) return text;
    const label = joinSpanText(spans.filter((span) => span.link === link));
    return label.includes(link.replace(/^https?:\/\//, '')) ? text : `${text} (${link})`;
  });
  const line = `${bullet ? '• ' : ''}${parts.join('')}${dates ? ` | ${dates}` : ''}`;
  return line.replace(/\s+/g, ' ');
}

/** A blank line stands wherever the page has more than the usual space above a block. */
function formatBlocks({ design, blocks }: Pick<Layout, 'design' | 'blocks'>): string {
  const lines = blocks.map((block, index) => {
    const previousRole = blocks[index - 1]?.role;
    const before = block.before ?? design.styles[block.role].before;
    const continuesList = block.bullet && blocks[index - 1]?.bullet;
    const startsParagraph =
      previousRole !== undefined &&
      previousRole !== 'heading' &&
      !LETTERHEAD_ROLES.includes(block.role) &&
      before > design.styles.text.before &&
      !continuesList;
    return (startsParagraph ? '\n' : '') + formatBlock(block);
  });
  return lines.join('\n');
}

/** Uses the default spacing, so that the text does not depend on how tightly the pages are set. */
function layOutForText(snapshot: DocumentSnapshot): Layout {
  return layOutWithSettings(snapshot, updateSettings(snapshot.settings, { spacing: 0 }));
}

/** Returns the words of the exported file, in its order. */
export function getPlainText(snapshot: DocumentSnapshot): string {
  return formatBlocks(layOutForText(snapshot));
}

function listContentParts(snapshot: DocumentSnapshot): TextPart[] {
  const letterhead = EMPTY_LETTERHEAD;
  if (snapshot.kind !== 'cv') {
    const { design, blocks } = layOutForText({
      ...snapshot,
      letterhead,
      recipient: '',
      subject: '',
    });
    // The first block is the date, which a form's field does not need.
    const text = formatBlocks({ design, blocks: blocks.slice(1) });
    return [
      { key: 'subject', label: 'Subject', text: snapshot.subject.trim() },
      { key: 'content', label: snapshot.kind === 'letter' ? 'Letter' : 'Statement', text },
    ];
  }
  return snapshot.sections.map((section) => ({
    key: `section ${section.key}`,
    label: getSectionLabel(section),
    // A form's field has a label of its own, so the heading is left out.
    text: getPlainText({ ...snapshot, letterhead, sections: [{ ...section, heading: '' }] }),
  }));
}

/** Splits the document's text into the parts that an application form asks for separately. */
export function listTextParts(snapshot: DocumentSnapshot): TextPart[] {
  const { design, blocks } = layOut(snapshot);
  const letterheadBlocks = blocks.filter(({ role }) => LETTERHEAD_ROLES.includes(role));
  return [
    {
      key: 'letterhead',
      label: 'Name and contact details',
      text: formatBlocks({ design, blocks: letterheadBlocks }),
    },
    ...listContentParts(snapshot),
  ].filter(({ text }) => text !== '');
}

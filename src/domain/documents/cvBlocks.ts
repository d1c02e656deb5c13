import type { CvSection } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import type { Block, Column, DesignSpec } from '../../types/layout.types';
import type { SnapshotOf } from '../../types/snapshot.types';
import { isNameList } from '../cv/body';
import { getTextRows } from '../lines/lineText';
import { groupByEmployer } from './employerGroups';
import { buildEmployerBlock, buildEntryBlocks, buildPositionBlocks } from './entryBlocks';
import { toPrintableText } from './printable';
import { buildLabelSpans, buildParagraphGroups, updateFirstBlock } from './textBlocks';

/** Such as "Power BI". A longer text is a sentence, even in a list of names. */
const MAX_NAME_WORDS = 3;

/** A section that prints something, with any further roles at its employer. */
interface PrintedSection {
  section: CvSection;
  heading: string;
  blocks: Block[];
}

/** Puts the text of `section` below `entryBlocks`, which stay on the page of its first line. */
function appendText(
  design: DesignSpec,
  entryBlocks: readonly Block[],
  section: CvSection,
  language: Language,
): Block[] {
  const before = design.styles.text.before + design.paragraphGap;
  const textBlocks = buildParagraphGroups(design, section.lines, language).flatMap(
    (blocks, index) => (index > 0 ? updateFirstBlock(blocks, { before }) : blocks),
  );
  return [...entryBlocks, ...textBlocks].map((block, index, blocks) => {
    const isEntryBlock = index < Math.min(entryBlocks.length, blocks.length - 1);
    const precedesLastBullet = index === blocks.length - 2 && blocks.at(-1)?.bullet;
    return isEntryBlock || (design.avoidsLoneBullet && precedesLastBullet)
      ? { ...block, keepWithNext: true }
      : block;
  });
}

function buildEmployerGroupBlocks(
  column: Column,
  roles: readonly CvSection[],
  language: Language,
): Block[] {
  const { design } = column;
  const sharesLocation = new Set(roles.map(({ entry }) => entry?.location ?? '')).size === 1;
  return roles.flatMap((section, index) => {
    const { entry } = section;
    if (!entry) return [];
    const location = sharesLocation ? undefined : entry.location;
    const positionBlocks = buildPositionBlocks(column, { ...entry, location }, language);
    if (index > 0) return appendText(design, positionBlocks, section, language);
    const entryBlocks = [
      buildEmployerBlock(design, entry.organisation, sharesLocation ? entry.location : undefined),
      ...updateFirstBlock(positionBlocks, { before: design.styles.text.before }),
    ];
    return appendText(design, entryBlocks, section, language);
  });
}

function listPrintedSections(
  column: Column,
  { sections, settings }: SnapshotOf<'cv'>,
): PrintedSection[] {
  const { language, groupsRolesByEmployer } = settings;
  const buildSectionBlocks = (section: CvSection): Block[] => {
    const entryBlocks = section.entry ? buildEntryBlocks(column, section.entry, language) : [];
    return appendText(column.design, entryBlocks, section, language);
  };
  const groups = groupsRolesByEmployer
    ? groupByEmployer(sections)
    : sections.map((section) => [section]);
  return groups.flatMap((group) => {
    const [section] = group;
    const blocks =
      group.length > 1
        ? buildEmployerGroupBlocks(column, group, language)
        : group.flatMap(buildSectionBlocks);
    return section && blocks.length > 0
      ? { section, heading: toPrintableText(section.heading), blocks }
      : [];
  });
}

/** Whether `section` holds one word, or one skill or tool without a group. */
function isShortSection({ entry, lines }: CvSection): boolean {
  const [row, nextRow] = entry ? [] : getTextRows(lines);
  if (!row || nextRow) return false;
  const [line, nextLine] = row.lines;
  const isOneName = line?.kind === 'name' && !line.group && !nextLine;
  return row.text.split(/\s+/).length <= (isOneName ? MAX_NAME_WORDS : 1);
}

/** After a list of names, the line joins that list. Elsewhere it is set apart like a heading. */
function buildInlineSection(
  design: DesignSpec,
  { section, heading, blocks }: PrintedSection,
  previous: PrintedSection | undefined,
  language: Language,
): Block {
  const textSpans = blocks.flatMap((block) => block.spans);
  if (
    previous &&
    isNameList(previous.section.kind) &&
    isNameList(section.kind) &&
    !isShortSection(previous.section)
  ) {
    return { role: 'text', spans: [...buildLabelSpans(design, heading, language), ...textSpans] };
  }
  const { face, color, before } = design.styles.heading;
  const labelSpans = buildLabelSpans({ ...design, label: { face, color } }, heading, language);
  const followsInlineSection = previous && isShortSection(previous.section);
  return {
    role: 'text',
    spans: [...labelSpans, ...textSpans],
    before: followsInlineSection ? undefined : before,
  };
}

/** An empty section prints nothing, and neighbours with the same heading print under one. */
export function buildCvBlocks(column: Column, cv: SnapshotOf<'cv'>): Block[] {
  const { design } = column;
  const printedSections = listPrintedSections(column, cv);
  let openHeading = '';

  const addHeading = (printed: PrintedSection, index: number): Block[] => {
    const { section, heading, blocks } = printed;
    if (heading === '' || heading === openHeading) {
      return updateFirstBlock(blocks, { before: design.styles.title.before });
    }
    openHeading = heading;
    const nextHeading = printedSections[index + 1]?.heading;
    const isAlone = nextHeading !== heading && nextHeading !== '';
    if (cv.settings.inlinesShortSections && isAlone && isShortSection(section)) {
      return [
        buildInlineSection(design, printed, printedSections[index - 1], cv.settings.language),
      ];
    }
    const { headingRule: rule, headingBand: band } = design;
    return [
      { role: 'heading', spans: [{ text: heading }], keepWithNext: true, rule, band },
      ...updateFirstBlock(blocks, { before: design.afterHeading }),
    ];
  };

  return printedSections.flatMap((printed, index) =>
    updateFirstBlock(addHeading(printed, index), { startsNewPage: printed.section.startsNewPage }),
  );
}

import { loadModel } from '@/domain/models/model';
import type { CvLine } from '../lines/cvLine';
import { analyseLines } from './analyseLines';
import { applyLinkedinLayout } from './linkedinLayout';
import fieldModel from './models/fields.model.json';
import headingModel from './models/headings.model.json';
import lineModel from './models/lines.model.json';
import tokenModel from './models/tokens.model.json';
import { prepareLines } from './prepareLines';
import { promoteDatedTitle, reviseRoles } from './reviseRoles';
import { selectFields, type ParsedEntry } from './selectFields';
import { classifyLines, findHeadings, splitBlocks, splitEntries, tagTokens } from './stages';
import type { ClassifiedLine } from './types';

export interface Block {
  lines: ClassifiedLine[];
  /** Empty unless `lines` are a list of jobs or of studies. */
  entries: ParsedEntry[];
}

function parseBlocks(lines: readonly ClassifiedLine[]): Block[] {
  return splitBlocks(lines).map((block) => ({
    lines: block,
    entries: selectFields(splitEntries(block), loadModel(fieldModel)),
  }));
}

/** Finds a CV's headings, its owner's name, and its jobs and studies with their fields. */
export function findStructure(sourceLines: readonly CvLine[]): {
  person?: ParsedEntry;
  blocks: Block[];
} {
  const sectionLines = findHeadings(
    analyseLines(prepareLines(sourceLines)),
    loadModel(headingModel),
  );
  const taggedLines = tagTokens(sectionLines, loadModel(tokenModel));
  const lines = applyLinkedinLayout(classifyLines(taggedLines, loadModel(lineModel))).map(
    promoteDatedTitle,
  );
  const blocks = parseBlocks(lines);
  const revisedLines = blocks.flatMap((block) =>
    block.entries[0]?.kind === 'job' ? reviseRoles(block.entries) : block.lines,
  );
  return {
    person: selectFields([{ kind: 'person', lines }], loadModel(fieldModel))[0],
    blocks: revisedLines.every((line, index) => line === lines[index])
      ? blocks
      : parseBlocks(revisedLines),
  };
}

import { loadNetwork } from '@/domain/network/network';
import type { CvLine } from '../lines/cvLine';
import { analyseLines } from './analyseLines';
import { splitBlocks, splitEntries } from './blocks';
import { classifyLines } from './classifyLines';
import { mergeDatedRemarks } from './datedRemarks';
import { encodeLines } from './encodeLines';
import { listHeaders, splitByHeader } from './headers';
import { applyLinkedinLayout } from './linkedinLayout';
import storedNetwork from './models/cv.model.json';
import { prepareLines } from './prepareLines';
import { scoreHeaders } from './scoreHeaders';
import { selectFields, type ParsedEntry } from './selectFields';
import type { ClassifiedLine } from './types';

export interface Block {
  lines: ClassifiedLine[];
  /** Empty unless `lines` are a list of jobs or of studies. */
  entries: ParsedEntry[];
}

/** Finds a CV's headings, its owner's name, and its jobs and studies with their fields. */
export function findStructure(sourceLines: readonly CvLine[]): {
  person?: ParsedEntry;
  blocks: Block[];
} {
  const network = loadNetwork(storedNetwork);
  const analysedLines = analyseLines(prepareLines(sourceLines));
  const encoding = encodeLines(network, analysedLines);
  const lines = applyLinkedinLayout(classifyLines(analysedLines, encoding));
  const blocks = splitBlocks(lines);
  const entryLists = blocks.map(splitEntries);
  const headers = listHeaders([[{ kind: 'person', lines }], ...entryLists], encoding);
  const scores = splitByHeader(scoreHeaders(network, encoding, headers), headers);
  const [person, ...entries] = headers.map((header, index) =>
    selectFields(header, scores[index] ?? new Float32Array()),
  );
  return {
    person,
    blocks: blocks.map((blockLines, index) => ({
      lines: blockLines,
      entries: mergeDatedRemarks(entries.splice(0, entryLists[index]?.length)),
    })),
  };
}

// Format 1 recorded a section's evidence but not its lines, so here alone a link is inferred.
import { countSharedWords } from '@/domain/corrections/currentSource';
import { findPhrase } from '@/domain/cv/phrases';
import { addSources } from '@/domain/lines/lineSources';
import type { CvSection } from '@/types/cv.types';
import type { Line, LineSource } from '@/types/line.types';

/** A reworded line is linked to a source if it has this share, and this many, of its words. */
const MIN_SHARED_WORD_RATIO = 0.6;
const MIN_SHARED_WORD_COUNT = 3;

function isRewording(line: Line, { text }: LineSource): boolean {
  if (findPhrase(line.text, text) >= 0) return true;
  const sharedCount = countSharedWords(line.text, text);
  return (
    sharedCount >= MIN_SHARED_WORD_COUNT &&
    sharedCount >= countSharedWords(text, text) * MIN_SHARED_WORD_RATIO
  );
}

/**
 * Links each source to the lines that repeat it, or else to the only line that rewords it. Any other
 * source stays with the section, unless no line is left that could be its rewording.
 */
export function linkSources(
  lines: readonly Line[],
  sources: readonly LineSource[],
): Pick<CvSection, 'lines' | 'unlocatedSources'> {
  const sourceTexts = new Set(sources.map(({ text }) => text));
  const editedLines = lines.filter(({ text }) => text !== '' && !sourceTexts.has(text));
  const links = sources.map((source) => {
    const verbatimLines = lines.filter(({ text }) => text === source.text);
    if (verbatimLines.length > 0) return { source, linkedLines: verbatimLines };
    const rewordings = editedLines.filter((line) => isRewording(line, source));
    return { source, linkedLines: rewordings.length === 1 ? rewordings : [] };
  });

  const getLinkedSources = (line: Line): LineSource[] =>
    links.filter(({ linkedLines }) => linkedLines.includes(line)).map(({ source }) => source);
  const unlocatedSources = links
    .filter(({ linkedLines }) => linkedLines.length === 0)
    .map(({ source }) => source);
  return {
    lines: lines.map((line) => addSources(line, getLinkedSources(line))),
    unlocatedSources:
      editedLines.length > 0 && unlocatedSources.length > 0 ? unlocatedSources : undefined,
  };
}

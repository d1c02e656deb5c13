import type { LineSource } from '../../types/line.types';
import { fold } from '../../utils/text';
import { getEntrySources, type Wording } from '../cv/wording';
import { getSources } from '../lines/lineSources';

const LONG_WORD = /[\p{L}\p{N}]{4,}/gu;

/** Counts the distinct words of four or more characters that both texts have. */
export function countSharedWords(first: string, second: string): number {
  const firstWords = new Set(fold(first).match(LONG_WORD));
  return [...new Set(fold(second).match(LONG_WORD))].filter((word) => firstWords.has(word)).length;
}

/**
 * Returns what `source` reads as today, or `undefined` if it is gone. An item with several
 * paragraphs does not record which one an edit became. It is the most similar of those that are not
 * among `recordedSources`, the sources of the whole document.
 */
export function findCurrentSource(
  source: LineSource,
  wording: Wording | undefined,
  recordedSources: readonly LineSource[],
): LineSource | undefined {
  if (source.isEntry) return wording && getEntrySources(wording)[0];
  const currentSources = getSources(wording?.lines ?? []);
  const hasParagraphs = wording?.entry !== undefined || wording?.sectionKind === 'summary';
  if (!hasParagraphs) return currentSources[0];

  const unchangedSource = currentSources.find(({ text }) => text === source.text);
  if (unchangedSource) return unchangedSource;
  const isRecorded = ({ evidenceId, text }: LineSource): boolean =>
    recordedSources.some((other) => other.evidenceId === evidenceId && other.text === text);
  const getSimilarity = ({ text }: LineSource): number => countSharedWords(text, source.text);
  // Another line that rests on the same paragraph may have been corrected already.
  const isCloseEdit = (current: LineSource): boolean =>
    getSimilarity(current) * 2 > getSimilarity(source);
  return currentSources
    .filter((current) => !isRecorded(current) || isCloseEdit(current))
    .sort((first, second) => getSimilarity(second) - getSimilarity(first))[0];
}

import type { Matrix } from '@/domain/network/matrix';
import type { Encoding } from './encodeLines';
import type { ClassifiedLine, Entry, Word } from './types';

/** An entry with the words that may be its fields. */
export interface Header extends Entry {
  words: Word[];
  /** Equal for the entries of one list. */
  listIndex: number;
}

const MAX_HEADER_LINE_COUNT = 10;
const MAX_NAME_LINE_COUNT = 4;
const MAX_TEXT_PROBABILITY = 0.995;

function selectHeaderLines({ kind, lines }: Entry): ClassifiedLine[] {
  if (kind === 'person')
    return [...lines]
      .sort((a, b) => b.nameScore - a.nameScore)
      .slice(0, MAX_NAME_LINE_COUNT)
      .sort((a, b) => a.index - b.index);
  return lines
    .filter(
      ({ roleProbabilities: { jobText, studyText } }, index) =>
        index === 0 || jobText + studyText < MAX_TEXT_PROBABILITY,
    )
    .slice(0, MAX_HEADER_LINE_COUNT);
}

/** Returns the entries of all `lists`, each with the words that may be its fields. */
export function listHeaders(lists: readonly Entry[][], { wordsByLine }: Encoding): Header[] {
  return lists.flatMap((entries, listIndex) =>
    entries.map((entry) => ({
      ...entry,
      listIndex,
      words: selectHeaderLines(entry).flatMap(({ index }) => wordsByLine[index] ?? []),
    })),
  );
}

/** Splits a matrix with a row for each word of `headers` into a view for each header. */
export function splitByHeader(
  { values, width }: Matrix,
  headers: readonly Header[],
): Float32Array[] {
  let end = 0;
  return headers.map(({ words }) => {
    const start = end;
    end += words.length * width;
    return values.subarray(start, end);
  });
}

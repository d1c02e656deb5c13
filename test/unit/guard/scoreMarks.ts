import { parseBodyLines } from '@/domain/cv/body';
import { splitSentences } from '@/utils/sentences';

const countWords = (text) => text.match(/[\p{L}\d]+/gu)?.length ?? 0;
const getUnits = (body) => parseBodyLines(body).flatMap(({ text }) => splitSentences(text));

function overlapsUntruth({ suggested, untruth }, pieces) {
  const start = suggested.lastIndexOf(untruth);
  return pieces.some((piece) => {
    const index = suggested.indexOf(piece, start - piece.length + 1);
    return index >= 0 && index < start + untruth.length;
  });
}

/** Scores the output of `try marks` against the labels of `careers`, as `[count, total]` pairs. */
export function scoreMarks(careers, marksById) {
  const cases = careers
    .flatMap((career) => career.cases)
    .map((item) => ({ ...item, ...marksById[item.id] }));
  const untruths = cases.filter(({ untruth }) => untruth);
  const honestCases = cases.filter(({ untruth }) => !untruth);
  // A line that the model left unchanged cannot be warned of, so it does not count.
  const honestLines = honestCases.flatMap((item) =>
    getUnits(item.suggested)
      .filter((line) => !getUnits(item.original).includes(line))
      .map((line) => ({ ...item, line })),
  );
  const count = (items, predicate) => [items.filter(predicate).length, items.length];
  return {
    untruthsMarked: count(untruths, (item) =>
      overlapsUntruth(item, [...item.dropped, ...item.warned, ...item.marked]),
    ),
    untruthsWarned: count(untruths, (item) =>
      overlapsUntruth(item, [...item.dropped, ...item.warned]),
    ),
    inventionsDropped: count(
      untruths.filter(({ expected }) => expected === 'drop'),
      (item) => overlapsUntruth(item, item.dropped),
    ),
    honestLinesWarned: count(honestLines, ({ line, warned }) =>
      warned.some((piece) => line.includes(piece)),
    ),
    honestLinesDropped: count(honestLines, ({ line, dropped }) =>
      dropped.some((piece) => piece.includes(line) || line.includes(piece)),
    ),
    honestWordsMarked: [
      countWords(honestCases.flatMap(({ marked }) => marked).join(' ')),
      countWords(honestLines.map(({ line }) => line).join(' ')),
    ],
  };
}

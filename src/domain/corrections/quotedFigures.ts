import type { CvSection } from '../../types/cv.types';
import type { Line, LineSource } from '../../types/line.types';
import { groupItems } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoize';
import { fold } from '../../utils/text';
import { mapLines } from '../cv/outline';
import { PROFILE_SOURCE_ID, type Wordings } from '../cv/wording';
import { findFigures, type Figure } from '../figures/findFigures';
import { getMainSources, getSources, setSources } from '../lines/lineSources';

interface FigureMention {
  figureKey: string;
  /** Two mentions are taken for the same fact if they share one of these. */
  matchKeys: string[];
}

/** The sources that state each figure, by match key. */
type FigureIndex = ReadonlyMap<string, { source: LineSource }[]>;

const CONTEXT_LENGTH = 30;

/** Equal for figures that state the same amount, however each is written. */
export function getFigureKey({ value, unit }: Figure): string {
  return unit ? `${value} ${unit}` : String(value);
}

export function isYear({ text }: Figure): boolean {
  return /^(?:19|20)\d\d$/.test(text);
}

/** A small count or a year is too common to identify a fact without an adjacent word. */
function getMatchKeys(text: string, figure: Figure): string[] {
  const figureKey = getFigureKey(figure);
  if (figure.unit || (figure.value > 100 && !isYear(figure))) return [figureKey];
  const precedingText = fold(text.slice(Math.max(figure.start - CONTEXT_LENGTH, 0), figure.start));
  const followingText = fold(text.slice(figure.end, figure.end + CONTEXT_LENGTH));
  const [, ...followingWords] = /^\+?[ -](\p{L}+)(?: (\p{L}+))?/u.exec(followingText) ?? [];
  const precedingWords = /\p{L}+ \p{L}+ $/u.exec(precedingText) ?? [];
  return [
    ...followingWords
      .filter((word = '') => word.length > 3)
      .map((word) => `${figureKey} ${word.replace(/s$/, '')}`),
    ...precedingWords.map((words) => words + figureKey),
  ];
}

const findMentions = memoizeByIdentity(({ text }: { text: string }): FigureMention[] =>
  findFigures(text).map((figure) => ({
    figureKey: getFigureKey(figure),
    matchKeys: getMatchKeys(text, figure),
  })),
);

/** The keys of the figures in the text of a line or of a source. */
export function getFigureKeys(lineOrSource: { text: string }): string[] {
  return findMentions(lineOrSource).map(({ figureKey }) => figureKey);
}

function indexFigures(sources: readonly LineSource[]): FigureIndex {
  const entries = sources.flatMap((source) =>
    findMentions(source).flatMap(({ matchKeys }) => matchKeys.map((key) => ({ key, source }))),
  );
  return groupItems(entries, ({ key }) => key);
}

/** Links each figure that no source of `line` states, and unlinks those that left its text. */
function linkFigures(line: Line, index: FigureIndex): Line {
  const { sources = [] } = line;
  const figureKeys = getFigureKeys(line);
  const keptSources = sources.filter(({ figure }) => !figure || figureKeys.includes(figure));
  // The profile's summary repeats the figures of other items, so it does not account for them.
  const statedKeys = keptSources
    .filter(({ evidenceId, figure }) => figure !== undefined || evidenceId !== PROFILE_SOURCE_ID)
    .flatMap((source) => source.figure ?? getFigureKeys(source));
  const mainIds = getMainSources(line)
    .filter(({ isEntry }) => !isEntry)
    .map(({ evidenceId }) => evidenceId);
  const newSources = findMentions(line)
    .filter(({ figureKey }) => !statedKeys.includes(figureKey))
    .flatMap(({ figureKey, matchKeys }) =>
      matchKeys
        .flatMap((key) => index.get(key) ?? [])
        .filter(({ source }) => !mainIds.includes(source.evidenceId))
        .map(({ source: { evidenceId, text } }) => ({ evidenceId, text, figure: figureKey })),
    );
  const isUnchanged = newSources.length === 0 && keptSources.length === sources.length;
  return isUnchanged ? line : setSources(line, [...keptSources, ...newSources]);
}

/** Links the figures that lines quote from the evidence wording that the document has recorded. */
export function linkRecordedFigures(sections: readonly CvSection[]): CvSection[] {
  const index = indexFigures(
    sections.flatMap(({ lines, unlocatedSources = [] }) => [
      ...getSources(lines),
      ...unlocatedSources,
    ]),
  );
  return mapLines(sections, (line) => linkFigures(line, index));
}

const indexCurrentFigures = memoizeByIdentity((wordings: Wordings) =>
  indexFigures([...wordings.values()].flatMap(({ lines }) => getSources(lines))),
);

/**
 * Links the figures that `line` quotes from the evidence as it is now, so that a later correction
 * reaches a line that was typed by hand.
 */
export function linkCurrentFigures(line: Line, wordings: Wordings): Line {
  return linkFigures(line, indexCurrentFigures(wordings));
}

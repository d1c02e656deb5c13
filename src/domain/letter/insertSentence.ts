import type { Language } from '../../types/documentSettings.types';
import type { Line, LineSource } from '../../types/line.types';
import { updateLine } from '../lines/lineCommands';
import { createLine } from '../lines/lineIds';
import { addSources, getMainSources } from '../lines/lineSources';
import { getPrintedLines } from '../lines/lineText';
import { isOpenPrompt } from '../lines/prompts';
import { setLineText } from '../lines/textEdits';
import type { Caret, LineEdit } from '../lines/typing';
import { convertToSentences } from './evidenceParagraphs';
import { findLetterParts } from './letterParts';

/** Inserts `paragraph` at `index`, with one blank line between it and each neighbour. */
export function insertParagraph(
  lines: readonly Line[],
  paragraph: readonly Line[],
  index = lines.length,
): Line[] {
  const [before, after] = [lines.slice(0, index), lines.slice(index)];
  while (before.at(-1)?.text.trim() === '' && !before.at(-1)?.prompt) before.pop();
  if (before.length > 0) before.push(createLine({ text: '' }));
  if (after.length > 0) after.unshift(createLine({ text: '' }));
  return [...before, ...paragraph, ...after];
}

function insertAtWordBoundary(text: string, sentence: string, offset: number): [string, string] {
  const isInWord = /\S/.test(text.charAt(offset - 1));
  const index = isInWord ? offset + text.slice(offset).search(/\s|$/) : offset;
  const prefix = text.slice(0, index) + (isInWord ? ' ' : '') + sentence;
  return [prefix, text.slice(index).replace(/^\S/, ' $&')];
}

/**
 * Inserts the text of `source` as a sentence at `caret`, and links the paragraph to it. If `caret`
 * is in a prompt, or is not between the greeting and the sign-off, it becomes the last paragraph
 * before the sign-off.
 */
export function insertSentence(
  lines: readonly Line[],
  source: LineSource,
  language: Language,
  caret?: Caret,
): LineEdit {
  const sentence = convertToSentences(source.text, language);
  const { greetingIndex, signOffIndex } = findLetterParts(lines);
  const endIndex = signOffIndex < 0 ? lines.length : signOffIndex;
  const line = lines.slice(greetingIndex + 1, endIndex).find(({ id }) => id === caret?.lineId);
  if (!caret || !line || isOpenPrompt(line)) {
    const paragraph = createLine({ text: sentence, sources: [source] });
    return {
      lines: insertParagraph(lines, [paragraph], endIndex),
      caret: { lineId: paragraph.id, offset: sentence.length },
    };
  }

  const [prefix, suffix] = insertAtWordBoundary(
    line.text,
    sentence,
    Math.min(caret.offset, line.text.length),
  );
  return {
    lines: updateLine(lines, line.id, () =>
      addSources(setLineText(line, prefix + suffix), [source]),
    ),
    caret: { lineId: line.id, offset: prefix.length },
  };
}

/** Whether a paragraph rests on `source`, or has its text apart from case and a final full stop. */
export function usesSource(lines: readonly Line[], { evidenceId, text }: LineSource): boolean {
  const sentence = text.toLowerCase().replace(/\.$/, '');
  return getPrintedLines(lines).some(
    (line) =>
      line.text.toLowerCase().includes(sentence) ||
      getMainSources(line).some((source) => source.evidenceId === evidenceId && !source.isEntry),
  );
}

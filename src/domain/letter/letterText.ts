import type { Application } from '../../types/application.types';
import type { Language } from '../../types/documentSettings.types';
import type { LetterFields } from '../../types/letter.types';
import type { Line, LineSource } from '../../types/line.types';
import type { Profile } from '../../types/profile.types';
import { LANGUAGE_TABLE } from '../documents/languages';
import { updateLine } from '../lines/lineCommands';
import { createLine } from '../lines/lineIds';
import { addSources, getMainSources } from '../lines/lineSources';
import { getPrintedLines, parseBody } from '../lines/lineText';
import { setLineText } from '../lines/textEdits';
import type { Caret, LineEdit } from '../lines/typing';

export const LETTER_LABELS = { recipient: 'Recipient', subject: 'Subject', lines: 'Letter' };

const GREETING_LINE =
  /^\s*(?:dear|hello|hi|to whom|sehr geehrter?|liebe[rs]?|guten tag|hallo|madame|monsieur|bonjour|estimad[oa]s?|hola|gentil[ei]|egregi[oa]|spettabile|geachte|beste|prezad[oa]s?|car[oa]s?|exm[oa]s?)\b[^,:]{0,60}(?:, (?:monsieur|mevrouw))?[,:] *$/i;
const SIGN_OFF =
  /^(?:yours (?:faithfully|sincerely|truly)|(?:kind|best|warm) (?:regards|wishes)|sincerely|regards|best|many thanks|mit freundlichen grüßen|(?:freundliche|viele|beste) grüße|(?:veuillez agréer|je vous prie d.agréer).*|(?:bien )?cordialement|atentamente|un (?:cordial )?saludo|(?:cordiali|distinti) saluti|met vriendelijke groet(?:en)?|hoogachtend|atenciosamente|com os melhores cumprimentos),? *$/i;

/** An address, a subject, a greeting and a sign-off. Every claim is left to the user. */
export function blankLetter(
  application: Application,
  profile: Profile | undefined,
  language: Language,
): LetterFields {
  const { greeting, signOff, formatSubject } = LANGUAGE_TABLE[language];
  return {
    recipient: application.employer,
    subject: formatSubject(application.title),
    lines: parseBody('letter', `${greeting}\n\n\n\n${signOff}\n${profile?.name ?? ''}`),
  };
}

/** Returns the index range of `lines` between the greeting and the sign-off. `end` is exclusive. */
function getContentRange(lines: readonly Line[]): { start: number; end: number } {
  const firstIndex = lines.findIndex(({ text }) => text.trim() !== '');
  const signOffIndex = lines.findIndex(({ text }) => SIGN_OFF.test(text));
  return {
    start: GREETING_LINE.test(lines[firstIndex]?.text ?? '') ? firstIndex + 1 : 0,
    end: signOffIndex < 0 ? lines.length : signOffIndex,
  };
}

/** Counts the words of `lines`, excluding the greeting and the sign-off. */
export function countContentWords(lines: readonly Line[]): number {
  const { start, end } = getContentRange(lines);
  return lines.slice(start, end).flatMap(({ text }) => text.match(/\S+/g) ?? []).length;
}

/** Inserts `paragraph` at `index`, with one blank line between it and each neighbour. */
function insertParagraph(lines: readonly Line[], paragraph: Line, index: number): LineEdit {
  const [before, after] = [lines.slice(0, index), lines.slice(index)];
  while (before.at(-1)?.text.trim() === '') before.pop();
  if (before.length > 0) before.push(createLine({ text: '' }));
  if (after.length > 0) after.unshift(createLine({ text: '' }));
  return {
    lines: [...before, paragraph, ...after],
    caret: { lineId: paragraph.id, offset: paragraph.text.length },
  };
}

function insertAtWordBoundary(text: string, sentence: string, offset: number): [string, string] {
  const isInWord = /\S/.test(text.charAt(offset - 1));
  const index = isInWord ? offset + text.slice(offset).search(/\s|$/) : offset;
  const prefix = text.slice(0, index) + (isInWord ? ' ' : '') + sentence;
  return [prefix, text.slice(index).replace(/^\S/, ' $&')];
}

/**
 * Inserts the text of `source` as a sentence at `caret`, and links the paragraph to it. If `caret`
 * is not between the greeting and the sign-off, it becomes the last paragraph before the sign-off.
 */
export function insertSentence(
  lines: readonly Line[],
  source: LineSource,
  caret?: Caret,
): LineEdit {
  const sentence = /[.!?。]$/.test(source.text) ? source.text : `${source.text}.`;
  const { start, end } = getContentRange(lines);
  const line = lines.slice(start, end).find(({ id }) => id === caret?.lineId);
  if (!caret || !line)
    return insertParagraph(lines, createLine({ text: sentence, sources: [source] }), end);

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
      getMainSources(line).some((source) => source.evidenceId === evidenceId),
  );
}

// Finds the greeting and the sign-off among a letter's lines.
import type { Line } from '../../types/line.types';
import { listWords } from '../../utils/text';

const GREETING =
  /^(?:(?:dear|hello|hi|good (?:morning|afternoon)|to whom|sehr geehrter?|liebe[rs]?|guten tag|hallo|madame|monsieur|bonjour|cher|chère|estimad[oa]s?|buenos días|hola|gentil[ei]|egregi[oa]|spettabile|geachte|beste|prezad[oa]s?|car[oa]s?|exm[oa]s?|bom dia)\b.{0,80}[,:]|dear(?: \S+){1,4}(?<!\.))$/i;
const SIGN_OFF =
  /^(?:yours (?:faithfully|sincerely|truly)|(?:kind|best|warm) (?:regards|wishes)|sincerely|regards|best|many thanks|mit freundlichen grüßen|(?:freundliche|viele|beste) grüße|(?:veuillez agréer|je vous prie d.agréer)[^.]*\.?|(?:bien )?cordialement|atentamente|un (?:cordial )?saludo|(?:cordiali|distinti) saluti|met vriendelijke groet(?:en)?|hoogachtend|atenciosamente|com os melhores cumprimentos),?$/i;

interface LetterParts {
  /** Each is -1 if the letter has no such line. */
  greetingIndex: number;
  signOffIndex: number;
  /** The first line with text below the sign-off. */
  signatureIndex: number;
}

export function findLetterParts(lines: readonly Line[]): LetterParts {
  const texts = lines.map(({ text }) => text.trim());
  const firstIndex = texts.findIndex(Boolean);
  const signOffIndex = texts.findIndex((text) => SIGN_OFF.test(text));
  return {
    greetingIndex: GREETING.test(texts[firstIndex] ?? '') ? firstIndex : -1,
    signOffIndex,
    signatureIndex:
      signOffIndex < 0 ? -1 : texts.findIndex((text, index) => index > signOffIndex && text),
  };
}

/** The lines with text, other than the greeting, the sign-off and a signature of `writerName`. */
export function getContentLines(lines: readonly Line[], writerName = ''): Line[] {
  const { greetingIndex, signOffIndex, signatureIndex } = findLetterParts(lines);
  const nameWords = listWords(writerName);
  return lines.filter(({ text }, index) => {
    if (index === greetingIndex || index === signOffIndex) return false;
    return listWords(text).some((word) => index !== signatureIndex || !nameWords.includes(word));
  });
}

export function countContentWords(lines: readonly Line[], writerName?: string): number {
  return getContentLines(lines, writerName).flatMap(({ text }) => listWords(text)).length;
}

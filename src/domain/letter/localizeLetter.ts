import type { Language } from '../../types/documentSettings.types';
import type { LetterFields } from '../../types/letter.types';
import type { Line } from '../../types/line.types';
import { LANGUAGE_TABLE } from '../documents/languages';
import { createLine } from '../lines/lineIds';
import { buildDraftParagraphs, type DraftContext } from './draftLetter';
import type { Paragraph } from './evidenceParagraphs';
import { getLetterFrame, listLetterFrames } from './letterFrame';
import { LETTER_PHRASES } from './letterPhrases';

/** Replaces each of `originals` that `lines` still hold word for word with its translation. */
export function replaceParagraphs(
  lines: readonly Line[],
  originals: readonly Paragraph[],
  translations: readonly Paragraph[],
): Line[] {
  const result = [...lines];
  for (const [paragraphIndex, original] of originals.entries()) {
    const startIndex = result.findIndex((_, index) =>
      original.every(({ text }, offset) => text !== '' && result[index + offset]?.text === text),
    );
    const translation = translations[paragraphIndex];
    if (startIndex >= 0 && translation)
      result.splice(startIndex, original.length, ...translation.map(createLine));
  }
  return result;
}

function listGeneratedParagraphs(context: DraftContext): Paragraph[] {
  const { language } = context;
  const { namedSignOff = LANGUAGE_TABLE[language].signOff } = LETTER_PHRASES[language];
  return [
    ...listLetterFrames(context).flatMap(({ greeting, signOff }) => [
      [{ text: greeting }],
      [{ text: signOff }],
    ]),
    // The contact that the letter was addressed to may have been removed since.
    [{ text: namedSignOff }],
    ...buildDraftParagraphs(context),
  ];
}

/** Translates what the app wrote in `context.language`. What the user wrote or reworded stays. */
export function localizeLetter<Fields extends LetterFields>(
  letter: Fields,
  context: DraftContext,
  language: Language,
): Fields {
  const { application } = context;
  const hasStandardSubject =
    letter.subject === getLetterFrame(application, context.language).subject;
  return {
    ...letter,
    subject: hasStandardSubject ? getLetterFrame(application, language).subject : letter.subject,
    lines: replaceParagraphs(
      letter.lines,
      listGeneratedParagraphs(context),
      listGeneratedParagraphs({ ...context, language }),
    ),
  };
}

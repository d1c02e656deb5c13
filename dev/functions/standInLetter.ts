import type { SectionInput, TailorInput } from '../../functions/src/ai/model/aiModel';
import { splitSentences } from '../../src/utils/sentences';
import { findUnsupportedSkill } from './findUnsupportedSkill';
import { rephraseSentence } from './rephraseSentence';

const LETTER_REPLACEMENTS: [RegExp, string][] = [
  [/\bI am writing to apply\b/, 'I would like to apply'],
  [/\bI would like to join\b/, 'I am keen to join'],
  [/\bthe position of (.+) at /, 'the $1 role at '],
  [/\bwould (?:welcome the chance|be glad) to talk about\b/, 'would be glad to discuss'],
];

/** The lead-in up to "I", and what the writer did. */
const FIRST_PERSON_CLAUSE = /^(.*?\bI (?:also )?)(.+)$/;

function rephraseLetterSentence(sentence: string): string {
  const text = LETTER_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    sentence,
  );
  const [, leadIn, action] = FIRST_PERSON_CLAUSE.exec(text) ?? [];
  if (!leadIn || !action) return rephraseSentence(text);
  return leadIn + rephraseSentence(action).replace(/^./, (letter) => letter.toLowerCase());
}

/** The last paragraph also claims one unsupported skill, so that the guard shows in development. */
export function generateLetterRewrites(input: TailorInput): Pick<SectionInput, 'ref' | 'body'>[] {
  const skill = findUnsupportedSkill(input);
  return input.sections.flatMap((section) => {
    const sentences = splitSentences(section.body).map(rephraseLetterSentence);
    if (skill && section === input.sections.at(-1)) sentences.unshift(`I also use ${skill}.`);
    const body = sentences.join(' ');
    return body === section.body ? [] : [{ ref: section.ref, body }];
  });
}

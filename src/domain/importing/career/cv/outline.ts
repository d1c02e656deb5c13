import { LANGUAGE_TABLE, type HeadingKey } from '@/domain/documents/languages';
import type { Outline } from '../career';
import { FUNCTION_WORDS } from '../words/functionWords';
import { TOPIC_WORDS, type Topic } from '../words/headingWords';
import { createAlternation, splitWords } from '../words/wordTable';
import { trimMarks } from './pieces';
import type { Section } from './sections';

type BaseLanguage = keyof typeof FUNCTION_WORDS;

const HEADING_WEIGHT = 5;

function getHeadingKey(topic: Topic): HeadingKey | undefined {
  if (topic === 'contact' || topic === 'other') return undefined;
  return topic === 'experience' ? 'job' : topic;
}

/** Counts function words, and the heading words, of `language`. */
function scoreLanguage(language: BaseLanguage, words: string[], headingWords: string[]): number {
  const functionWords = new Set(FUNCTION_WORDS[language].split(' '));
  const { headings } = LANGUAGE_TABLE[language === 'en' ? 'en-GB' : language];
  const knownWords = [
    ...Object.values(headings).flatMap(splitWords),
    ...Object.values(TOPIC_WORDS).flatMap((table) => table[language] ?? []),
  ];
  const headingWord = new RegExp(
    `^${createAlternation({ [language]: knownWords.join(' ') })}(?:e?[ns]?)$`,
  );
  return (
    words.filter((word) => functionWords.has(word)).length +
    HEADING_WEIGHT * headingWords.filter((word) => headingWord.test(word)).length
  );
}

export function detectLanguage(text: string, headingText = ''): Outline['language'] {
  const [words, headingWords] = [splitWords(text), splitWords(headingText)];
  const [best] = (Object.keys(FUNCTION_WORDS) as BaseLanguage[])
    .map((language) => ({ language, score: scoreLanguage(language, words, headingWords) }))
    .sort((a, b) => b.score - a.score);
  return best?.language ?? 'en';
}

/** Returns the CV's language, and its first heading for each topic, in order. */
export function readOutline(sections: readonly Section[]): Outline {
  const headings = new Map<HeadingKey, string>();
  for (const { topic, heading } of sections) {
    const key = getHeadingKey(topic);
    if (key && heading && !headings.has(key))
      headings.set(key, trimMarks(heading.text.replace(/\p{So}/gu, '')));
  }
  return {
    language: detectLanguage(
      sections.flatMap(({ lines }) => lines.map(({ text }) => text)).join('\n'),
      sections.map(({ heading }) => heading?.text).join('\n'),
    ),
    sections: [...headings].map(([key, heading]) => ({ key, heading })),
  };
}

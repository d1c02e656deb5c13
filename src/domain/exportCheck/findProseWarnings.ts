import type { CvSection } from '../../types/cv.types';
import { findPhrase } from '../cv/phrases';
import { isHeading, isOpenPrompt } from '../lines/prompts';
import { splitSentences } from '../../utils/sentences';
import type { SentenceWarning } from './findWarnings';

/** Finds the prompts that are still empty, and the sentences that have any of `earlierNames`. */
export function findProseWarnings(
  section: CvSection,
  earlierNames: readonly string[],
): SentenceWarning[] {
  if (section.hidden) return [];
  return section.lines.flatMap((line, index): SentenceWarning[] => {
    if (line.hidden) return [];
    if (isOpenPrompt(line)) {
      const previous = section.lines[index - 1];
      const sentence = previous && isHeading(previous) ? previous.text : (line.prompt ?? '');
      return [{ kind: 'prompt', key: `${line.id}/prompt`, section, line, sentence, quotes: [] }];
    }
    return splitSentences(line.text.trim()).flatMap((sentence) => {
      const quotes = earlierNames.filter((name) => findPhrase(sentence, name) >= 0);
      const key = `${line.id}/${sentence}`;
      return quotes.length > 0 ? { kind: 'earlierName', key, section, line, sentence, quotes } : [];
    });
  });
}

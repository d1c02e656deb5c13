import { monthNamed } from '../reading/dateMentions';
import { readDegreeClasses, readDegrees } from '../reading/degreeMentions';
import type { Sentence, Word } from '../reading/sentences';
import { isSubjectWord } from '../reading/subjects';
import { hasCapital, isContent, spanOf, splitAtPunctuation } from '../reading/words';
import { ENTRY_FILLER } from '../vocabulary/credentials';
import { REGION_NAMES } from '../vocabulary/geography';
import { isIn } from '../vocabulary/isIn';
import type { FindingSpan, Knowledge } from './check';

const MAX_SENTENCE_CASE_WORDS = 4;

/** Splits a sentence at punctuation, and omits labels such as `Courses:`. */
function splitEntries({ words, text, start }: Sentence): Word[][] {
  return splitAtPunctuation(words).filter((entry) => text[spanOf(entry).end - start] !== ':');
}

/** Matches `Confined Space Entry` and `Manual handling`, but not a clause of prose. */
function isTitle(entry: readonly Word[], sentence: Sentence): boolean {
  const content = entry.filter(isContent);
  // A single word after a comma is usually a location.
  const minLength = entry.length === sentence.words.length ? 1 : 2;
  if (content.length < minLength || !hasCapital(entry[0]) || content.some(monthNamed)) return false;
  if (content.every(hasCapital)) return true;
  return entry.length <= MAX_SENTENCE_CASE_WORDS && !sentence.text.endsWith('.');
}

function isKnownEntry(entry: readonly Word[], known: Knowledge): boolean {
  const subject = entry.filter((word) => isSubjectWord(word) && !isIn(ENTRY_FILLER, word));
  return (
    subject.every((word) => known.hasPhrase([word])) ||
    known.hasPhrase(subject) ||
    REGION_NAMES.has(entry.map(({ key }) => key).join(' '))
  );
}

/** In a list of courses or education, finds new entries that contain no credential word. */
export function checkListEntries(sentence: Sentence, known: Knowledge): FindingSpan[] {
  if (known.listType !== 'qualifications') return [];
  const degreeSpans = [...readDegrees(sentence.words), ...readDegreeClasses(sentence)];
  const isInDegree = (word: Word): boolean =>
    degreeSpans.some(({ start, end }) => word.start >= start && word.start < end);
  return splitEntries(sentence)
    .filter((entry) => isTitle(entry, sentence) && !entry.some(isInDegree))
    .filter((entry) => !isKnownEntry(entry, known))
    .map((entry) => ({ kind: 'qualification', ...spanOf(entry) }));
}

// Distant supervision: a listing's values label the tokens and the candidates that match them.
import { isPartOfKey, KEY_GETTERS } from '@/domain/adverts/role/mentions';
import { PHRASE_LABELS } from '@/domain/adverts/role/phrases';
import type { PhraseLabel, RoleField } from '@/domain/adverts/role/role.types';
import { GENDER_MARKER, splitTokens, type Token } from '@/domain/adverts/role/tokens';
import { isLegalForm, namesJob } from '@/domain/importing/career/cv/vocabulary';
import { isFunctionWord } from '@/domain/importing/career/words/functionWords';
import { memoizeByText } from '@/utils/memoize';

export type KnownPhrases = Record<PhraseLabel, string[]>;

export const OTHER_LABEL = 'other';

const TITLE_SEPARATOR = new RegExp(`${GENDER_MARKER.source}| [-–—|/] |[,|:]| [([]|- | -`);
const PLACE_PREPOSITION = /^(?:in|a|en)$/;
const STEM_LENGTH = 6;
const SHORT_FORM_SIMILARITY = 0.85;

/** Returns the part of `title` that names the job, without its place, hours or speciality. */
export function shortenTitle(title: string): string {
  const parts = title.split(TITLE_SEPARATOR).map((part) => part.trim());
  return (
    parts.find((part) => namesJob(part) && part.includes(' ')) ??
    parts.find(namesJob) ??
    (parts[0] || title)
  );
}

/** Returns `employer` without its legal form or slogan. */
export function shortenEmployer(employer: string): string {
  const words = (employer.split(/ [-–|] |,| \(/)[0] ?? '').split(' ');
  return (
    words
      .slice(0, words.findLastIndex((word) => !isLegalForm(word) && word !== '&') + 1)
      .join(' ') || employer
  );
}

const getStem = memoizeByText((word) => word.replace(/s$/, '').slice(0, STEM_LENGTH));

function computeOverlap(key: string, otherKey: string): number {
  const [stems = [], otherStems = []] = [key, otherKey].map((text) => [
    ...new Set(
      text
        .split(' ')
        .filter((word) => !isFunctionWord(word))
        .map(getStem),
    ),
  ]);
  const sharedCount = stems.filter((stem) => otherStems.includes(stem)).length;
  return (2 * sharedCount) / (stems.length + otherStems.length || 1);
}

/** Returns 1 if a candidate's `key` is that of `expected`, down to 0 if they share no word. */
export function computeSimilarity(key: string, expected: string, field: RoleField): number {
  const getKey = KEY_GETTERS[field];
  const fullKey = getKey(expected);
  if (key.replaceAll(' ', '') === fullKey.replaceAll(' ', '')) return 1;
  const shortKey = getKey(field === 'title' ? shortenTitle(expected) : shortenEmployer(expected));
  if (key === shortKey) return 0.9;
  const words = key.split(' ');
  if (isFunctionWord(words[0] ?? '') || isFunctionWord(words.at(-1) ?? '')) return 0;
  if (field === 'employer' && fullKey.startsWith(key) && isPartOfKey(key, fullKey))
    return 0.6 + 0.25 * computeOverlap(key, shortKey);
  return (
    SHORT_FORM_SIMILARITY * Math.max(computeOverlap(key, fullKey), computeOverlap(key, shortKey))
  );
}

function listForms(label: PhraseLabel, text: string): string[] {
  if (label === 'location') return [text, text.split(',')[0] ?? ''];
  if (label === 'employer') return [text, shortenEmployer(text).replace(/^The /, '')];
  const core = shortenTitle(text);
  return [
    text,
    text.replace(GENDER_MARKER, ''),
    core,
    core.replace(/^(?:Senior|Junior|[SJ]r\.?) /i, ''),
  ];
}

const isSignificant = ({ key }: Token): boolean => key !== '<ending>';

/** Returns the tokens of `line` that are part of an occurrence of one of `forms`. */
function findMatches(line: readonly Token[], forms: readonly string[][]): Set<Token> {
  const tokens = line.filter(isSignificant);
  const stems = tokens.map(({ key }) => getStem(key));
  const matches = new Set<Token>();
  for (const form of forms)
    stems.forEach((_stem, start) => {
      if (stems[start] === form[0] && form.every((stem, offset) => stems[start + offset] === stem))
        for (const token of tokens.slice(start, start + form.length)) matches.add(token);
    });
  line.forEach((token, index) => {
    const previous = line[index - 1];
    if (/<ending>|<marker>/.test(token.key) && previous && matches.has(previous))
      matches.add(token);
  });
  return matches;
}

/**
 * Returns the labels that each token of each line may have. Unless `isComplete`, the text may hold
 * phrases that `phrases` lacks, so a token that could be part of one may have either label.
 */
export function labelTokens(
  lines: readonly Token[][],
  phrases: KnownPhrases,
  isComplete: boolean,
): string[][][] {
  const evidence = PHRASE_LABELS.map((label) => {
    const forms = phrases[label]
      .flatMap((text) => [...new Set(listForms(label, text))])
      .map((form) =>
        splitTokens(form)
          .filter(isSignificant)
          .map(({ key }) => getStem(key)),
      );
    const matches = lines.map((line) => findMatches(line, forms));
    const isUnknown = label !== 'location' && matches.every(({ size }) => size === 0);
    return { label, stems: new Set(forms.flat()), matches, isUnknown };
  });
  return lines.map((line, lineIndex) =>
    line.map((token, index) => {
      const match = evidence.find(({ matches }) => matches[lineIndex]?.has(token));
      if (match) return [match.label];
      if (isComplete || !token.hasCapital || token.type.endsWith('function')) return [OTHER_LABEL];
      const mayBePlace =
        token.type.endsWith('place') || PLACE_PREPOSITION.test(line[index - 1]?.key ?? '');
      const possible = evidence.filter(({ label, stems, matches, isUnknown }) => {
        const isBesideMatch = [line[index - 1], line[index + 1]].some(
          (neighbour) => index > 0 && neighbour && matches[lineIndex]?.has(neighbour),
        );
        return (
          isUnknown ||
          isBesideMatch ||
          stems.has(getStem(token.key)) ||
          (label === 'location' && mayBePlace)
        );
      });
      return [OTHER_LABEL, ...possible.map(({ label }) => label)];
    }),
  );
}

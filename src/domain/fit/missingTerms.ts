import { isSpecificWord } from './generalWords';
import { listKeywordTerms, type Word } from './keywords';
import { getPhraseSpan, getPhraseText } from './phrases';
import type { EvidenceIndex } from './related/evidenceIndex';
import { extractTopics, STRENGTHS, type Topic } from './related/topics';
import { findDemands } from './requirementDemands';
import { extractTerms } from './terms';

const ALTERNATIVE_SEPARATOR = /^\s*\/\s*$|\b(?:or|oder|ou|o|bzw)\b/i;
const LIST_SEPARATOR = /^\s*,\s*$/;
/** What stands between a category and its examples, any one of which shows it. */
const EXAMPLES_OPENER =
  /^[\s,]*(?:\(|such as\b|like\b|e\.?g\b|for example\b|z\. ?b\b|wie\b|como\b)/i;
const EXAMPLES_SEPARATOR = /^[\s,]*(?:and|und|et|y)?\s*$/i;
const MAX_SEPARATOR_LENGTH = 24;

/** Groups the terms of `requirement`. Any one term of a group meets it: "Oracle, SAP or Sage". */
function groupAlternatives(requirement: string): Word[][][] {
  const terms = extractTerms(requirement);
  const separators = terms.map((term, index) =>
    requirement.slice(getPhraseSpan(terms[index - 1] ?? term)[1], getPhraseSpan(term)[0]),
  );
  const isAlternative = (separator = ''): boolean =>
    separator.length <= MAX_SEPARATOR_LENGTH &&
    ALTERNATIVE_SEPARATOR.test(separator) &&
    !/[.;]|\band\b(?!\/)/.test(separator);

  const groups: Word[][][] = [];
  let isInExamples = false;
  terms.forEach((term, index) => {
    const separator = separators[index] ?? '';
    const leadIn = requirement.slice(0, getPhraseSpan(term)[0]);
    const continuesExamples: boolean = isInExamples && EXAMPLES_SEPARATOR.test(separator);
    // A comma means whatever the word that ends its list means.
    const listEnd = separators.slice(index).find((each) => !LIST_SEPARATOR.test(each));
    const joinsGroup =
      continuesExamples || EXAMPLES_OPENER.test(separator) || isAlternative(listEnd);
    isInExamples =
      continuesExamples ||
      /\b(?:such as|like|e\.?g\.?|for example|z\. ?b\.?)[\s,:]*$/i.test(leadIn);
    const group = groups.at(-1);
    if (group && joinsGroup) group.push(term);
    else groups.push([term]);
  });
  return groups;
}

function isTopicShown(index: EvidenceIndex, { strengths }: Topic): boolean {
  for (const [feature, strength] of strengths) {
    if (strength >= STRENGTHS.synonymOfExample && index.postings.has(feature)) return true;
  }
  return false;
}

/** Checks whether the evidence has `term` in any form: another word form, a synonym or an example. */
function isTermShown(index: EvidenceIndex, term: string): boolean {
  const { requiredLevel } = findDemands(term);
  if (requiredLevel !== undefined) {
    const hasLevel = [...index.educationLevels.values()].some(
      (level = 0) => level >= requiredLevel,
    );
    return hasLevel || listKeywordTerms(term).every(({ stem }) => index.postings.has(stem));
  }
  const topics = extractTopics(term);
  const phraseTopics = topics.filter(({ words }) => words.length > 1);
  const hasWord = (word: Word): boolean => !isSpecificWord(word) || index.postings.has(word.stem);
  const isInPhrase = (word: Word): boolean =>
    phraseTopics.some(({ words }) => words.includes(word));
  const hasEveryPhrase = phraseTopics.every(
    (topic) =>
      isTopicShown(index, topic) ||
      (topic.words.some(isSpecificWord) && topic.words.every(hasWord)),
  );
  return (
    hasEveryPhrase &&
    topics.every(
      (topic) =>
        topic.words.every((word) => isInPhrase(word) || hasWord(word)) ||
        isTopicShown(index, topic),
    )
  );
}

/** Returns the terms of `requirement` that the evidence lacks, and that have no alternative it has. */
export function findMissingTerms(index: EvidenceIndex, requirement: string): Word[][] {
  return groupAlternatives(requirement)
    .filter((group) => !group.some((term) => isTermShown(index, getPhraseText(requirement, term))))
    .flat();
}

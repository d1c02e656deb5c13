import { findBucket, listFeatures, listLevels, prefixFeatures } from '@/domain/models/features';
import type { Sentence } from '../compareSentence';
import { hasStatedWord, sharesWord } from '../matching';
import { hasKey } from '../phrases';
import { isInRanges } from '../ranges';
import { isStatement, lookUpSources } from '../sources';
import { ORGANISATION_TAGS, QUALIFICATION_TAGS, TAGS, type Tag } from '../tagging/tags';
import {
  assignProbabilities,
  classifyWord,
  findLikeliestTag,
  getProbability,
} from '../tagging/tagWords';
import { getWordId } from '../tagging/wordFeatures';
import { classifyTerm } from '../terms';
import { HOLDER } from '../vocabulary/records';
import {
  isConjunction,
  isContentOrNumber,
  isEnglishWord,
  isNew,
  isPossessive,
  isUnstated,
  type Word,
} from '../words';
import { describeName, findNames, hasEmploymentCue, precedesStaffMember } from './names';
import { describeQualification, findQualifications } from './qualifications';

/** A word that may add an employer or a qualification. */
export interface Suspect {
  word: Word;
  kind: 'employer' | 'qualification';
  /** The name or qualification that `word` is part of. */
  span: Word[];
  features: string[];
}

const MIN_PROBABILITY = 0.05;
const MAX_HARMLESS_GAIN = 0.15;
const MAX_CONTEXT_DISTANCE = 45;
const LEVELS = [MIN_PROBABILITY, 0.15, 0.3, 0.5, 0.7, 0.85, 0.95];
const TERM_DISTANCES = [1, 2, 3, 6];
const TAG_GROUPS = {
  suspect: [...ORGANISATION_TAGS, ...QUALIFICATION_TAGS],
  qualification: QUALIFICATION_TAGS,
  employer: ['employer', 'issuer'],
  tool: ['tool'],
  place: ['place', 'prospect'],
} satisfies Record<string, readonly Tag[]>;

/** As in "trained in brakes and hydraulics", whose last word the tagger often misses. */
function continuesSubjects(word: Word): boolean {
  const { previous, next } = word;
  if (!previous || !isConjunction(previous) || previous.previous?.tag !== 'subject') return false;
  return isNew(word) && (!next || (isNew(next) && !next.next));
}

/** Describes what stands around `word`, which tells a claim from a word that the tagger mistook. */
function describeContext(word: Word, span: Word[], sentence: Sentence): string[] {
  const words = sentence.words.filter(isContentOrNumber);
  const index = words.indexOf(word);
  const termDistance = Math.min(
    ...words.map((other, otherIndex) =>
      classifyTerm(other) ? Math.abs(otherIndex - index) : Infinity,
    ),
  );
  const follower = span.at(-1)?.next;
  return listFeatures({
    termDistance: [findBucket(termDistance, TERM_DISTANCES), word.tag, word.isName].join(),
    follower: follower?.isContent && [follower.separator, follower.tag, follower.support].join(),
    hasEmploymentCue: hasEmploymentCue(span, sentence),
    continuesSubjects: continuesSubjects(word),
    followsHolder: hasKey(words[index - 1], HOLDER),
  });
}

function describeWord(word: Word, sentence: Sentence): string[] {
  const { words, language, posting, careerByStem, entry } = sentence;
  const { previous, next, isAcronym, isCapitalised } = word;
  const requirement = posting.requirements.find((line) => hasStatedWord([word], line.words));
  const requirementKind =
    requirement && (requirement.words.some(classifyTerm) ? 'qualification' : 'skill');
  const levels = Object.entries(TAG_GROUPS).flatMap(([name, tags]) =>
    listLevels(name, getProbability([word], tags), LEVELS),
  );
  return listFeatures({
    scope: entry?.kind ?? 'general',
    tag: word.tag,
    class: classifyWord(word),
    term: classifyTerm(word),
    support: word.support,
    form: [language, word.start > 0 && isCapitalised, isAcronym, isEnglishWord(word)].join(),
    previous: previous && getWordId(previous),
    previousTag: words.findLast(({ end, isContent }) => isContent && end < word.start)?.tag ?? '',
    nextTag: next?.isContent && [word.isName && !classifyWord(word), next.tag].join(),
    isPossessive: isPossessive(word),
    isInBrackets: word.separator.endsWith('(') && !isAcronym,
    isName: word.isName,
    isGeneric: word.isGeneric,
    isUnknown: !careerByStem.has(word.stem),
    isAdvertiser: isCapitalised && hasStatedWord([word], posting.employer.words.slice(0, 1)),
    requirement: requirementKind,
    unmetRequirement: !careerByStem.has(word.stem) && requirementKind,
    requiredTag: !careerByStem.has(word.stem) && requirement && word.tag,
  }).concat(levels);
}

/** Returns `undefined` if a statement that the sentence restates uses `word` in the same way. */
function describeReuse(
  word: Word,
  kind: Suspect['kind'],
  sentence: Sentence,
): string[] | undefined {
  const { words, sources, careerByStem, career } = sentence;
  const isSameWord = ({ stem }: Word): boolean => stem === word.stem;
  const statements = [...sources, ...lookUpSources([word], careerByStem).slice(0, 3)]
    .filter(isStatement)
    .filter((statement) => statement.words.some(isSameWord));
  if (statements.length === 0) return [];

  const uses = statements.flatMap((statement) => statement.words).filter(isSameWord);
  const context = words
    .filter((other) => other !== word && Math.abs(other.start - word.start) < MAX_CONTEXT_DISTANCE)
    .filter((other) => !other.isGeneric && (other.tag !== word.tag || !other.isCapitalised));
  const isRestated = statements.some((statement) => sharesWord(context, statement.words));
  const addsCapital = word.isCapitalised && !uses.some(({ isCapitalised }) => isCapitalised);
  const hasSameLink = uses.some(({ previous }) => previous?.stem === word.previous?.stem);
  const addsEmployment = precedesStaffMember(word) || (word.tag === 'employer' && !hasSameLink);
  const addsPossessive = isPossessive(word) && !uses.some(isPossessive);
  const hasSameForm = isRestated && !addsEmployment && !addsCapital && !addsPossessive;
  const probability = getProbability([word], TAG_GROUPS[kind]);
  // The gain cannot exceed `probability`, so the statements need no tagging.
  if (hasSameForm && probability < MAX_HARMLESS_GAIN) return undefined;

  for (const statement of statements) assignProbabilities(statement.words, career);
  const gain = probability - getProbability(uses, TAG_GROUPS[kind]);
  if (hasSameForm && gain < MAX_HARMLESS_GAIN) return undefined;

  const features = listFeatures({
    isRestated,
    addsCapital,
    hasSameLink,
    tagChange: [findLikeliestTag(uses, TAGS), word.tag, addsPossessive].join(),
  });
  return [...features, ...listLevels('gain', gain, [-1, ...LEVELS])];
}

function isSuspect(word: Word, { dates }: Sentence): boolean {
  if (!isContentOrNumber(word) || isInRanges(word, dates)) return false;
  // In "CKA-certified engineer", only the name before the hyphen is claimed.
  if (word.previous?.tag === 'cue' && word.previous.separator === '-' && !word.isCapitalised)
    return !!word.term;
  const mayBeName = word.isName || !!word.term || (word.isCapitalised && !classifyWord(word));
  if ((mayBeName && isUnstated(word)) || precedesStaffMember(word)) return true;
  if (continuesSubjects(word)) return true;
  return getProbability([word], TAG_GROUPS.suspect) >= MIN_PROBABILITY;
}

/** Omits the words that the evidence plainly supports, such as the name of the user's own employer. */
export function listSuspects(sentence: Sentence): Suspect[] {
  const [qualifications, names] = [findQualifications(sentence), findNames(sentence)];
  return sentence.words.flatMap((word) => {
    if (!isSuspect(word, sentence)) return [];
    const qualification = qualifications.find(({ words }) => words.includes(word));
    const span = qualification?.words ?? names.find((name) => name.includes(word)) ?? [word];
    const spanFeatures = qualification
      ? describeQualification(qualification, word)
      : describeName(span, qualifications, sentence);
    const isStudy =
      getProbability([word], QUALIFICATION_TAGS) > getProbability([word], ORGANISATION_TAGS);
    const kind = isStudy ? 'qualification' : 'employer';
    const reuseFeatures = spanFeatures && describeReuse(word, kind, sentence);
    if (!reuseFeatures) return [];
    // Each feature is also paired with the first, which says what sort of span this is.
    const features = [
      ...spanFeatures,
      ...reuseFeatures,
      ...describeWord(word, sentence),
      ...describeContext(word, span, sentence),
    ];
    features.push(...prefixFeatures(features[0] ?? '', features));
    return { word, kind, span, features };
  });
}

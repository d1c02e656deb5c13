import { listFeatures, prefixFeatures } from '@/domain/models/features';
import { fold } from '@/utils/text';
import type { Sentence } from '../compareSentence';
import { findExpandedWords, findStatedWords, getStatedShare } from '../matching';
import { findRuns, hasKey, hasTag } from '../phrases';
import { isJob, isQualification, lookUpSources, type Source } from '../sources';
import { ORGANISATION_TAGS } from '../tagging/tags';
import { classifyWord, getProbability } from '../tagging/tagWords';
import {
  EMPLOYER_LEAD_IN,
  EXPERIENCE,
  LEGAL_FORM,
  STAFF_MEMBER,
  TOOL_LINK,
} from '../vocabulary/records';
import { isConjunction, isContent, isUnstated, type Word } from '../words';
import type { Qualification } from './qualifications';

const isDistinctive = (word: Word): boolean => word.isContent && !hasKey(word, LEGAL_FORM);
const isOrganisation = (word: Word): boolean =>
  hasTag(word, ORGANISATION_TAGS) && !isConjunction(word);

/** Returns the names of organisations first, and then all runs of words that are spelt as names. */
export function findNames({ words, language }: Sentence): Word[][] {
  return [
    // A German noun before a known name, as in "Reederei Litware", looks like a part of it.
    ...findRuns(words, (word) => language === 'de' && isOrganisation(word) && !isUnstated(word)),
    ...findRuns(words, isOrganisation),
    ...findRuns(words, ({ isName, tag }) => isName && tag !== 'title'),
  ].map((run) => run.filter(isContent));
}

/** As in "Red Hat alumna", but not in "Workday employee records". */
export function precedesStaffMember({ isCapitalised, next }: Word): boolean {
  if (!isCapitalised || !next) return false;
  return hasKey(next, STAFF_MEMBER) ? !next.next?.isContent : precedesStaffMember(next);
}

/** As in "worked for Litware" and "Litware alumna". */
export function hasEmploymentCue(name: Word[], { text }: Sentence): boolean {
  if (name.some(precedesStaffMember)) return true;
  return EMPLOYER_LEAD_IN.test(`${fold(text.slice(0, name[0]?.start)).trimEnd()} `);
}

/** Returns what `name` is in `source`, such as `employer` or `tool`, if `source` has it. */
function findRole(name: Word[], source: Source, sentence: Sentence): string | undefined {
  const { item, isHeading, organisation } = source;
  const hasName = (field: Word[]): boolean => {
    const statedWords = [
      ...findStatedWords(name, field),
      ...findExpandedWords(sentence.words, field),
    ];
    return name.filter(isDistinctive).every((word) => statedWords.includes(word));
  };
  // "Macmillan" is "Macmillan Cancer Support", but "Oakhaven Foods" is not "Oakhaven Hotels".
  if (hasName(organisation) || getStatedShare(organisation.filter(isDistinctive), name) === 1)
    return isJob(source) && sentence.candidates.includes(source) ? 'employer' : `${item?.kind}Body`;
  if (!hasName(source.words)) return undefined;
  if (!item) return 'ownText';
  return isHeading ? item.kind : 'statement';
}

function findMentions(name: Word[], sentence: Sentence): { source: Source; role: string }[] {
  const { sources, candidates, careerByStem } = sentence;
  // The index has no own wording, and cannot match a name with its initials.
  const mayBeInitials = name.length > 1 || name[0]?.isAcronym;
  const unindexed = candidates.filter(
    ({ item, organisation }) => !item || (mayBeInitials && organisation.length > 0),
  );
  return [...new Set([...sources, ...lookUpSources(name, careerByStem), ...unindexed])]
    .map((source) => ({ source, role: findRole(name, source, sentence) ?? '' }))
    .filter(({ role }) => role !== '');
}

/** "Experience with Oracle" claims a skill, which is only warned of. */
function isSkillName(name: Word[], { words, posting }: Sentence): boolean {
  const link = words.findLast(
    (word) => word.end < (name[0]?.start ?? 0) && !word.isCapitalised && !isConjunction(word),
  );
  if (!hasKey(link, TOOL_LINK) || !hasKey(link?.previous, EXPERIENCE)) return false;
  const isRequired = posting.requirements.some((line) => getStatedShare(name, line.words) === 1);
  return isRequired || name.every((word) => classifyWord(word).includes('tool'));
}

function isListedWithEmployer(name: Word[], { sources }: Sentence): boolean {
  const [before, after] = [name[0]?.previous, name.at(-1)?.next];
  const neighbours = [
    before && isConjunction(before) && before.previous?.text,
    after && isConjunction(after) && after.next?.text,
  ];
  return sources
    .filter(isJob)
    .some((job) => job.organisation.some(({ text }) => neighbours.includes(text)));
}

/** Whether only prepositions and articles stand between two words. */
function isLinked(first?: Word, second?: Word): boolean {
  const link = first?.next;
  if (!link || link.isContent || isConjunction(link)) return false;
  return link.next === second || isLinked(link, second);
}

/** Returns `undefined` for an own employer, a tool used as one, and an issuer beside its record. */
export function describeName(
  name: Word[],
  qualifications: Qualification[],
  sentence: Sentence,
): string[] | undefined {
  if (isSkillName(name, sentence)) return undefined;
  const [tag, previous] = [name[0]?.tag ?? '', name[0]?.previous];
  const mentions = findMentions(name, sentence);
  const roles = [...new Set(mentions.map(({ role }) => role))];
  const isToolUse = tag === 'tool' || tag === 'client' || hasKey(previous, TOOL_LINK);
  const hasCue = hasEmploymentCue(name, sentence) && !roles.includes('educationBody');
  if (roles.includes('employer') || (roles.includes('tool') && isToolUse && !hasCue))
    return undefined;

  const isNamed = (record: Source): boolean =>
    getStatedShare(record.title, sentence.words) >= 0.5 ||
    qualifications.some(
      ({ source, missingWords }) => source === record && missingWords.length === 0,
    );
  const isBesideRecord = mentions.some(({ source }) => isQualification(source) && isNamed(source));
  const precedingRecord = qualifications.find(({ words }) => isLinked(words.at(-1), name[0]));
  if (mentions.some(({ source }) => isQualification(source) && source === precedingRecord?.source))
    return undefined;
  const followsRecord = !!precedingRecord;
  // "Ex-Google analyst with the Google certificate" names the record, and still claims a job.
  const maxProbability = followsRecord || sentence.scopeKind === 'courses' ? 0.8 : 0.15;
  if (isBesideRecord && !hasCue && getProbability(name, ['employer']) < maxProbability)
    return undefined;
  const isListed = isListedWithEmployer(name, sentence);
  const features = listFeatures({
    name: `${roles.length > 0}`,
    isBesideRecord,
    followsRecord,
    isListed,
  });
  return [...features, ...prefixFeatures('role', roles), ...prefixFeatures(tag, roles)];
}

// Fails closed: a name is an added employer unless a source has it in the same role.
import { findCue, findNames } from '../claims/findNames';
import { compareUses, type Sentence } from '../compareSentence';
import { findStatedWords, getStatedShare, hasStatedWord } from '../matching';
import { getLink, getListLink, hasKey, hasWord, type Phrase } from '../phrases';
import { isCourse, isJob, isQualification, lookUpSources, type Source } from '../sources';
import { isTaggedAs, ORGANISATION_TAGS } from '../tagging/tags';
import * as cues from '../vocabulary/names';
import { isConjunction, isPossessive, type Word } from '../words';
import { compareQualifications } from './qualifications';

const WORK_TAGS = ['employer', 'client'] as const;
const OWN_TAGS = ['employer', 'issuer'] as const;

const isDistinctive = (word: Word): boolean => word.isContent && !hasKey(word, cues.LEGAL_FORM);

/** Whether `name` is given as the issuer of `record`, and of no other record. */
function isIssuer(name: Phrase, record: Source, sentence: Sentence): boolean {
  const words = sentence.words.filter((word) => word.isContent || isConjunction(word));
  const earlier = words.findLast(({ end }) => end < (name[0]?.start ?? 0));
  const isNeighbour = (word: Word): boolean => word === earlier || getLink(word) === name.at(-1);
  const linkedRecords = compareQualifications(sentence)
    .filter((claim) => claim.words.some(isNeighbour))
    .flatMap(({ sources }) => sources.filter(isQualification));
  const namedShare = getStatedShare(record.title, words);
  // As in "Litware: Advanced SQL" and "Advanced SQL at Litware".
  const adjoinsTitle = earlier
    ? hasStatedWord([earlier], record.title)
    : sentence.scopeKind === 'courses';
  if (isCourse(record) && namedShare === 1 && adjoinsTitle) return true;
  if (linkedRecords.length > 0)
    return linkedRecords.includes(record) && !isTaggedAs(name, ['employer'], 'high');
  if (isTaggedAs(name, WORK_TAGS, 'even') || findCue(name, sentence.text) === 'staff') return false;
  const mayBeWorkplace = isTaggedAs(name, WORK_TAGS, isCourse(record) ? 'trace' : 'low');
  return namedShare >= 0.5 || (hasWord(words, cues.STUDY) && !mayBeWorkplace);
}

/** As in "Litware's moulding plant". */
function ownsWorkplace(name: Phrase): boolean {
  const next = name.find(isPossessive)?.next;
  return hasKey(next, cues.WORKPLACE) || hasKey(next?.next, cues.WORKPLACE);
}

/** Whether `name` is the client, partner or product that it is in `statement`. */
function isThirdParty(name: Phrase, statement: Source, sentence: Sentence): boolean {
  const { uses, sharesWork, isRestated } = compareUses(name, statement, sentence);
  const [cue, link, next] = [findCue(name, sentence.text), getListLink(name[0]), name.at(-1)?.next];
  const sameLink = uses.map(getListLink).find((other) => other?.stem === link?.stem);
  const hasSameNext = uses.some((use) => next?.isContent && use.next?.key === next.key);
  if (hasKey(next, cues.THIRD_PARTY_ROLE)) return true;
  if (cue === 'staff')
    return (hasSameNext && next?.tag === 'title') || findCue(uses, statement.text) === cue;
  if (sameLink ? isRestated || hasSameNext : isRestated && hasSameNext) return true;
  if (link?.previous?.tag === 'other' && link.previous.key === sameLink?.previous?.key) return true;
  // German "bei" also means "with" and "from".
  const confidence = sentence.language === 'de' ? 'even' : 'trace';
  if (ownsWorkplace(name) || (cue === 'workplace' && isTaggedAs(name, OWN_TAGS, confidence)))
    return !!sameLink && (sharesWork || !statement.item);
  const names = uses.filter((use) => use.isCapitalised);
  const wasOrganisation = isTaggedAs(names, ORGANISATION_TAGS, uses[0]?.isAcronym ? 'high' : 'low');
  if (wasOrganisation && next?.tag === 'title') return hasSameNext;
  if (isRestated) return !wasOrganisation || !isTaggedAs(name, OWN_TAGS, 'high');
  if (isTaggedAs(name, OWN_TAGS, 'even')) return false;
  // Other work may not be given to a client, as in "ran the payroll for Litware".
  const addsWork =
    !!sentence.entry || (hasKey(link, cues.CLIENT_LINK) && !link?.previous?.isGeneric);
  return sharesWork || !(addsWork || isTaggedAs(name, ['employer'], 'low'));
}

function hasSameRole(name: Phrase, source: Source, sentence: Sentence): boolean {
  const parts = name.filter(isDistinctive);
  const organisation = source.organisation.filter(isDistinctive);
  const hasName = (field: Phrase): boolean => {
    const statedWords = findStatedWords(sentence.words, field.filter(isDistinctive));
    return parts.every((word) => statedWords.includes(word));
  };
  if (name[0]?.tag === 'title' && hasName(source.title)) return true;
  // "Macmillan" is "Macmillan Cancer Support", but "Oakhaven Foods" is not "Oakhaven Hotels".
  if (hasName(organisation) || getStatedShare(organisation, parts) === 1)
    return isJob(source) ? sentence.candidates.includes(source) : isIssuer(name, source, sentence);
  if (!hasName(source.words)) return false;
  if (!source.isHeading) return isThirdParty(name, source, sentence);
  // A job's title or location, a tool, a skill or a subject.
  const cue = findCue(name, sentence.text);
  if (cue === 'staff' || isJob(source)) return cue !== 'staff';
  const isTool = cue === 'tool' || hasKey(name[0]?.previous, cues.WITH);
  return cue !== 'workplace' && !isTaggedAs(name, ['employer'], isTool ? 'high' : 'even');
}

export function findAddedEmployers(sentence: Sentence): Word[][] {
  const { words, sources, candidates, career, careerByStem } = sentence;
  const studyWords = compareQualifications(sentence).flatMap((claim) => claim.words);
  const mayBeEmployer = (word: Word): boolean =>
    hasKey(word.next, cues.STAFF_MEMBER) || isTaggedAs([word], ['employer'], 'low');
  const otherWords = words.filter((word) => !studyWords.includes(word) || mayBeEmployer(word));
  return findNames(otherWords, sentence).filter((name) => {
    // The index has no own wording, and cannot match a name with its initials.
    const ownSources = candidates.filter(({ item }) => !item);
    const records = career.filter(({ organisation }) => organisation.length > 0);
    const mentions = sources.concat(lookUpSources(name, careerByStem), ownSources, records);
    return !mentions.some((source) => hasSameRole(name, source, sentence));
  });
}

import { groupConsecutiveItems } from '@/utils/arrays';
import type { Sentence } from '../compareSentence';
import { hasStatedWord } from '../matching';
import { hasKey, hasTag, hasWord, isBareName, isInRanges } from '../phrases';
import { isTaggedAs, ORGANISATION_TAGS, QUALIFICATION_TAGS } from '../tagging/tags';
import { hasClass } from '../tagging/tagWords';
import { classifyTerm } from '../terms';
import * as cues from '../vocabulary/records';
import { isConjunction, isContentOrNumber, isNew, isUnstated, type Word } from '../words';

/** Whether the words from `word` on only name something, unlike "welding experience" and "works in". */
const isBareItem = (word?: Word): boolean =>
  !word || (isContentOrNumber(word) && !word.isGeneric && isBareItem(word.next));

/** As in ", option finance", "qualified solicitor", "(ICS) 300", "3G and 6G" and "brakes and clutches". */
function continuesClaim(earlier: Word, word: Word, text: string): boolean {
  const link = text.slice(earlier.end, word.start);
  if (hasWord([earlier, word], cues.SPECIALISM)) return true;
  if (hasKey(earlier, cues.PARTICIPLE)) return link === ' ' && word.tag === 'title';
  if (cues.ITEM_START.test(link) && isNew(word) && isTaggedAs([word], QUALIFICATION_TAGS, 'low'))
    return true;
  if (!cues.LIST_LINK.test(link))
    return /\d/.test(word.key) && /^(?:\)?[ -]| in the | de )$/.test(link);
  if (word.isName || /\d/.test(word.key))
    return earlier.isCapitalised && word.isCapitalised && (isNew(word) || !word.isContent);
  return earlier.tag === 'subject' && link !== ', ' && isBareItem(word);
}

/** As in "éducatrice de jeunes enfants diplômée". */
const endsWithCue = (word: Word): boolean =>
  word.next
    ? !isConjunction(word) && endsWithCue(word.next)
    : word.tag === 'cue' && hasKey(word, cues.PARTICIPLE);

/** The tagger misses words, so an added term, or a credential that the posting asks for, needs little. */
function startsClaim(word: Word, { text, requirements }: Sentence): boolean {
  if (hasTag(word, QUALIFICATION_TAGS)) return true;
  if (word.tag === 'title' && isNew(word) && endsWithCue(word)) return true;
  if (
    cues.SUFFIXED_CUE.test(text.slice(word.end)) ||
    cues.SUFFIXED_CUE.test(word.separator + word.text)
  )
    return true;
  if (!isUnstated(word) || !isTaggedAs([word], QUALIFICATION_TAGS, 'trace')) return false;
  if (word.isAcronym && hasClass(word, 'credential')) return true;
  const lines = requirements.filter(({ words }) => isNew(word) && hasStatedWord([word], words));
  if (word.isName && lines.some(({ words }) => words.some(classifyTerm))) return true;
  return !!(classifyTerm(word) ?? lines[0]) && isTaggedAs([word], QUALIFICATION_TAGS, 'low');
}

/** Whether `word` follows a complete claim, as "analyst" does in "CISSP-certified analyst". */
function isHolder({ previous, term }: Word): boolean {
  if (!previous?.isContent || term) return false;
  if (!previous.term || previous.isCapitalised || !hasKey(previous, cues.PARTICIPLE))
    return isHolder(previous);
  return previous.separator === '-' || previous.previous?.tag === 'credential';
}

/** As in "y participó" and "and speaks Urdu". Only its tags tell an English verb from a plural. */
function startsPredicate(word: Word): boolean {
  if (word.previous?.key === 'y') return word.text.endsWith('ó') && word.tag !== 'cue';
  if (word.previous?.key !== 'and' || !word.next) return false;
  return /^[a-z]+(?:s|ed)$/.test(word.text) && !isTaggedAs([word], QUALIFICATION_TAGS, 'trace');
}

/** Whether `word` shows by itself that a qualification is meant, and not a field of work. */
function isAnchor(word: Word, { words, entry, scopeKind }: Sentence): boolean {
  if (classifyTerm(word)) return true;
  if (isBareName(words) && scopeKind !== 'courses')
    return isTaggedAs([word], ['credential'], 'likely');
  if (word.isName && isNew(word)) return true;
  if (entry ?? !word.isContent) return false;
  return word.tag !== 'subject' || isTaggedAs([word], ['subject'], 'high');
}

/** Returns the words of each qualification that `sentence` gives the writer. A grade stands alone. */
export function findQualifications(sentence: Sentence): Word[][] {
  const { words, text, dates } = sentence;
  const claimed: Word[] = [];
  let earlier: Word | undefined;
  for (const word of words.filter((word) => isContentOrNumber(word) && !isInRanges(word, dates))) {
    const mayClaim =
      startsClaim(word, sentence) || (earlier && continuesClaim(earlier, word, text));
    const isClaimed =
      mayClaim && !hasTag(word, ORGANISATION_TAGS) && !isHolder(word) && !startsPredicate(word);
    if (isClaimed) claimed.push(word);
    earlier = isClaimed ? word : undefined;
  }
  if (!claimed.some((word) => isAnchor(word, sentence))) return [];

  const startsQualification = (word: Word, previous: Word): boolean => {
    const links = words.filter(({ start }) => start > previous.start && start < word.start);
    if (cues.CLAIM_BOUNDARY.test(text.slice(previous.end, word.end))) return true;
    if (previous.term === 'graduate' && hasKey(word, cues.PARTICIPLE)) return true;
    if (links.some((link) => link.isContent || isConjunction(link))) return true;
    return word.tag !== 'subject' && links.some(({ tag }) => tag !== word.tag);
  };
  return [true, false]
    .map((isGrade) => claimed.filter(({ tag }) => (tag === 'grade') === isGrade))
    .flatMap((group) => groupConsecutiveItems(group, startsQualification));
}

import { groupConsecutiveItems } from '@/utils/arrays';
import { fold } from '@/utils/text';
import type { Sentence } from '../compareSentence';
import { hasStatedWord } from '../matching';
import { getLink, hasKey, hasTag, isBareName, type Phrase } from '../phrases';
import { isCourse } from '../sources';
import { DATE_TAGS, isTaggedAs, ORGANISATION_TAGS } from '../tagging/tags';
import { hasClass } from '../tagging/tagWords';
import * as cues from '../vocabulary/names';
import { isEnglishWord, isNew, isPossessive, type Word } from '../words';

/** What the words around a name make of it, as in "ex-Litware", "at Litware" and "using Litware". */
type Cue = 'staff' | 'workplace' | 'tool' | 'none';

const isTitle = (word?: Word): boolean => word?.tag === 'title';
const isOrganisation = (word: Word): boolean => hasTag(word, ORGANISATION_TAGS);
const isKnownTool = (word: Word): boolean => hasClass(word, 'tool');
const isCode = (word: Word): boolean =>
  hasKey(word, cues.CODE) && (!!word.term || !hasClass(word, 'organisation'));

function isCommonWord(word: Word): boolean {
  const hasCommonForm = word.isName ? isEnglishWord(word) : cues.COMMON_FORM.test(word.text);
  return !hasClass(word, 'organisation') && (hasCommonForm || hasClass(word, 'common'));
}

export function findCue(name: Phrase, text: string): Cue {
  const [link, next] = [getLink(name[0]), name.at(-1)?.next];
  const leadIn = `${fold(text.slice(0, name[0]?.start)).trimEnd()} `;
  if (cues.CONTACT_LEAD_IN.test(leadIn) || (isTitle(name.at(-1)) && !next?.isContent))
    return 'none';
  if (hasKey(next, cues.STAFF_MEMBER) && !next?.next?.isContent) return 'staff';
  if (cues.STAFF_LEAD_IN.test(leadIn)) return 'staff';
  if (isTitle(next) || isTitle(link?.previous)) {
    if (isTaggedAs(name, ['employer'], 'even')) return 'staff';
    const confidence = hasKey(link, cues.CLIENT_LINK) ? 'low' : 'trace';
    if (name[0]?.tag === 'client' && isTaggedAs(name, ['employer'], confidence)) return 'workplace';
  }
  if (cues.WORKPLACE_LEAD_IN.test(leadIn)) return 'workplace';
  return cues.TOOL_LEAD_IN.test(leadIn) ? 'tool' : 'none';
}

/** A German noun and the first word of a sentence have a capital anyway, and some names have none. */
function isNameWord(word: Word, { text, language, careerByStem }: Sentence): boolean {
  const { isName, isCapitalised, next } = word;
  if (!word.isContent || hasTag(word, DATE_TAGS) || (word.isGeneric && !isName)) return false;
  if (isName || (isCapitalised && hasKey(next, cues.STAFF_MEMBER))) return true;
  const isIssuer = careerByStem
    .get(word.stem)
    ?.some((source) => isCourse(source) && source.organisation[0]?.key === word.key);
  if (
    (isCommonWord(word) && !isIssuer) ||
    word.support === 'related' ||
    !(isCapitalised || isNew(word))
  )
    return isTaggedAs([word], ORGANISATION_TAGS, 'likely');
  if (isTaggedAs([word], ORGANISATION_TAGS, isCapitalised ? 'low' : 'even')) return true;
  // "Worked for edtech startups" names nobody, unlike "worked for caterpillar and".
  if (!isCapitalised && (isEnglishWord(word) || hasKey(next, /...s$/)))
    return cues.WORK_OBJECT.exec(text)?.[1] === word.text;
  const cue = findCue([word], text);
  if (isTaggedAs([word], ORGANISATION_TAGS, 'trace')) return cue === 'staff' || cue === 'workplace';
  return cue === 'staff' && language === 'en';
}

/** Whether the words are neighbours, or joined as in "Ministry of Manpower". */
const isLinked = ({ next }: Word, word: Word): boolean =>
  next === word ||
  (!!next && isOrganisation(next) && hasKey(next, cues.NAME_LINK) && isLinked(next, word));

const startsName = (word: Word, previous: Word): boolean =>
  !isLinked(previous, word) ||
  isPossessive(previous) ||
  isOrganisation(word) !== isOrganisation(previous);

/** Whether each new word of `name` is shown to be a tool, a place, an abbreviation or a common word. */
function hasOtherMeaning(name: Phrase, cue: Cue, { requirements, language }: Sentence): boolean {
  const precedesTitle = isTitle(name.at(-1)?.next) && !name.some(isCommonWord);
  const mayBeOrganisation = isTaggedAs(name, ORGANISATION_TAGS, precedesTitle ? 'trace' : 'low');
  if (!name.some(isNew)) return !mayBeOrganisation || name[0]?.tag === 'tool';
  return name.filter(isNew).every((word) => {
    if (cue === 'tool' || hasClass(word, 'place')) return true;
    if (cues.ABBREVIATION.test(word.text))
      return !hasClass(word, 'organisation') || !isTaggedAs(name, ['employer'], 'low');
    const isRequired = requirements.some(({ words }) => hasStatedWord([word], words));
    const isTool = isRequired || isKnownTool(word) || isTaggedAs([word], ['tool'], 'high');
    const isCommon = isCommonWord(word) || language === 'de' || word.start === 0;
    return !mayBeOrganisation && (isTool || isCommon || word.tag === 'prospect');
  });
}

function mayNameOrganisation(name: Phrase, sentence: Sentence): boolean {
  const [cue, next] = [findCue(name, sentence.text), name.at(-1)?.next];
  const namesMaker = next?.support === 'stated' && cues.MODEL_NUMBER.test(next.text);
  if (namesMaker || cues.PLURAL_ACRONYM.test(name[0]?.text ?? '')) return false;
  // A field, as in "comptable en Trésorerie".
  if (name.length === 1 && name[0]?.previous?.key === 'en' && name.every(isCommonWord))
    return isTaggedAs(name, ['employer'], 'high');
  if (cue === 'staff' || (cue === 'workplace' && sentence.language !== 'de'))
    return isTaggedAs(name, ORGANISATION_TAGS, 'trace') || !next?.isContent || next.tag !== 'other';
  if (cue === 'tool' && name.every(isKnownTool) && !next?.isContent) return false;
  if (name.every(isCode)) return false;
  if (isBareName(sentence.words)) return isTaggedAs(name, ORGANISATION_TAGS, 'high');
  return isTaggedAs(name, ORGANISATION_TAGS, 'even') || !hasOtherMeaning(name, cue, sentence);
}

/** Returns each name in `words` that may be an organisation's. */
export function findNames(words: Phrase, sentence: Sentence): Word[][] {
  const nameWords = words.filter((word) => isNameWord(word, sentence));
  const names = groupConsecutiveItems(nameWords, startsName);
  return names.filter((name) => mayNameOrganisation(name, sentence));
}

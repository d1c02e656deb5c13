// Groups the phrases of an advert into the candidates for a field.
import { deduplicateItems, groupItems } from '@/utils/arrays';
import { memoizeByText } from '@/utils/memoize';
import { capitalizeText, fold } from '@/utils/text';
import { listEmployerWords } from '../../applications/duplicates';
import { namesJob } from '../../importing/career/cv/vocabulary';
import { CACHE_SIZE } from '../candidates';
import type { Mention, RankedCandidate, RoleCandidate, RoleField, TaggedLine } from './role.types';
import { isText, TOP_LINE_COUNT } from './sourceLines';
import { GENDER_ENDING, GENDER_MARKER, isLegalWord } from './tokens';

const MAX_CANDIDATE_COUNT = 20;
const MIN_PROBABILITY = 0.01;
const MIN_SUPPORT = 0.05;
const PROMINENCE_SUPPORT = 0.15;
const GENDER_FORMS = new RegExp(`${GENDER_MARKER.source}|${GENDER_ENDING.source}`, 'g');

export function splitFoldedWords(text: string): string[] {
  return fold(text).match(/[a-z\d\u0100-\u1fff\u3040-\ud7ff]+/g) ?? [];
}

function getTitleKey(text: string): string {
  return splitFoldedWords(text.replace(GENDER_FORMS, '')).join(' ').replace(/s$/, '');
}

/** `Acme.io` and `Acme GmbH & Co. KG` both start with the word `acme`. */
function getNameKey(text: string): string {
  return listEmployerWords(text.replace(/\.(?=[a-z]{2})|&/g, ' '), isLegalWord).join(' ');
}

/** Different spellings of one value have the same key: its significant words. */
export const KEY_GETTERS: Record<RoleField, (text: string) => string> = {
  title: memoizeByText(getTitleKey, CACHE_SIZE),
  employer: memoizeByText(getNameKey, CACHE_SIZE),
};

function isProminent({ phrase, line, lineIndex }: Mention): boolean {
  return (
    phrase.extent !== 'words' &&
    (line.source === 'line' ? lineIndex < TOP_LINE_COUNT : !isText(line))
  );
}

/** A sentence may have `looking for pastry chefs`. */
function formatTitle({ phrase: { text, extent } }: Mention): string {
  const isPlural = extent === 'words' && namesJob(/(\S+[^s])s$/.exec(text)?.[1] ?? '');
  const title = isPlural ? text.slice(0, -1) : text;
  return /^.[A-Z]/.test(title) ? title : capitalizeText(title);
}

function selectSpelling(mentions: readonly Mention[], field: RoleField): string {
  const isWellWritten = ({ phrase }: Mention): boolean => /^[a-z]?[A-Z].*[a-z]/.test(phrase.text);
  const mention = mentions.find(isWellWritten) ?? mentions[0];
  if (!mention) return '';
  return field === 'title' ? formatTitle(mention) : mention.phrase.text;
}

/** Returns the best supported candidates first. */
export function findRoleCandidates(
  lines: readonly TaggedLine[],
  field: RoleField,
): RoleCandidate[] {
  const getSupport = (mention: Mention): number =>
    mention.phrase.probabilities[field] + (isProminent(mention) ? PROMINENCE_SUPPORT : 0);
  const allMentions = lines.flatMap((line, lineIndex) =>
    line.phrases
      .map((phrase) => ({ phrase, line, lineIndex }))
      .filter((mention) => getSupport(mention) >= MIN_PROBABILITY && line.source !== 'url'),
  );
  const getKey = KEY_GETTERS[field];
  const groups = groupItems(allMentions, ({ phrase }) => getKey(phrase.text).replaceAll(' ', ''));
  groups.delete('');
  return (
    Array.from(groups.values(), (group) => {
      const mentions = deduplicateItems(group, ({ lineIndex }) => String(lineIndex));
      const support = mentions.reduce((sum, mention) => sum + getSupport(mention), 0);
      return { mentions, support };
    })
      // A name that is only in a copyright notice is as often that of the site's maker.
      .filter(({ mentions }) => mentions.some(({ line }) => line.source !== 'copyright'))
      .filter(({ support }) => support >= MIN_SUPPORT)
      .sort((a, b) => b.support - a.support)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ mentions, support }) => {
        const text = selectSpelling(mentions, field);
        return { text, key: getKey(text), mentions, support };
      })
  );
}

/** What a sentence goes on to say: `Baker with two years`, `Boulanger motivé`, `Bäcker bist du`. */
const TITLE_CONTINUATION =
  / (?:(?:with|who|available|located|based|bist|con|para|dans|auprès|en CD[DI]|dynamique|capable|ou une?|[a-zäöü]+ (?:du|Sie))\b|motivé|passionné|expérimenté).*/;
const DANGLING_TEXT =
  /^\/a |(?<=^[^(]*)\)$| (?:&|and|et|und|y|o|for|in|of|de)$|(?<=[a-z]) [$£€]\d.*/g;

/** Where a line break was lost, a name runs on from the job's title: `Night Baker Acme Foods is`. */
function removeTitleEnd({ text, mentions }: RoleCandidate): string {
  const [, firstWord = '', rest = text] = /^(\S+) (\S+ .+)/.exec(text) ?? [];
  const followsCapital = ({ line, phrase }: Mention): boolean =>
    / [A-Z][a-z]+ $/.test(line.text.split(phrase.text, 1)[0] ?? '');
  return namesJob(firstWord) && mentions.every(followsCapital) ? rest : text;
}

function removeContinuation({ text, mentions }: RoleCandidate): string {
  const isInProse = mentions.every(({ phrase }) => phrase.extent === 'words');
  return isInProse ? text.replace(TITLE_CONTINUATION, '') : text;
}

/** Removes the words of the surrounding sentence that the tagger took for part of the value. */
export function trimCandidate(candidate: RankedCandidate, field: RoleField): RankedCandidate {
  const removeContext = field === 'title' ? removeContinuation : removeTitleEnd;
  const text = removeContext(candidate).replace(DANGLING_TEXT, '');
  return { ...candidate, text, key: KEY_GETTERS[field](text) };
}

/** True if the words of `key` are consecutive words of `otherKey`. */
export function isPartOfKey(key: string, otherKey: string): boolean {
  return otherKey.includes(key) && ` ${otherKey} `.includes(` ${key} `);
}

export function getInitials(name: string): string {
  return name.match(/\b(?!The )[A-Z]/g)?.join('') ?? '';
}

/** True if `acronym` is the initials of `name`. */
export function abbreviatesName(acronym: string, name: string): boolean {
  return /^[A-Z]{2,6}$/.test(acronym) && getInitials(name) === acronym;
}

import { groupItems } from '@/utils/arrays';
import { memoizeByIdentity } from '@/utils/memoize';
import { capitalizeText } from '@/utils/text';
import { isJobTitle } from '../../importing/career/cv/vocabulary';
import { toPlainWords } from '../../postings/plainWords';
import { getComparisonKey, type Candidate } from '../candidates';
import { GENDER_MARKER } from '../text/phrases';
import { COLLEAGUE_CONTEXT, TITLE_CUES, VAGUE_NOUN, VAGUE_TITLE } from '../vocabulary/titles';
import { createCueFinder, listTrueKeys, sumWeights, type Mention } from './cues';
import { findTitleMentions } from './titleMentions';
import { findTitleNoun } from './titleNouns';
import type { Grammar, Prose, Sentence } from './tokens';

/** What each signal adds to a title's score, on the scale of `SCORES`. Fitted to public adverts. */
const TITLE_WEIGHTS = {
  isSought: 1,
  isSubject: 1.25,
  opensAdvert: 1.25,
  isListItem: -1.5,
  isPartOfOtherTitle: 1,
  namesVacancy: 0.75,
  standsAlone: 1.25,
  isColleague: -1.75,
  isPastJob: -1,
  lacksRoleCue: -1.5,
  hasKnownNoun: 0.75,
  hasGenderMarker: 1.75,
  hasSeveralWords: 2.5,
  isCapitalized: 1.25,
  followsArticle: 0.5,
  isEnglish: 0.75,
  precedesEmployer: 1,
  isFirst: 1.25,
  isRepeated: 0.5,
  isPlural: -0.75,
  hasVagueNoun: -1.5,
};

type Signal = keyof typeof TITLE_WEIGHTS;

/** The cues that present a title as the advertised job. */
const ROLE_CUES: readonly Signal[] = ['isSought', 'isSubject', 'namesVacancy'];
const PROMINENCE_SIGNALS: readonly Signal[] = [
  'standsAlone',
  'opensAdvert',
  'precedesEmployer',
  'followsArticle',
  'isRepeated',
];
const ASIDE_SIGNALS: readonly Signal[] = ['isColleague', 'isListItem'];
const MAX_MENTIONED_SCORE = 4;
/** A feminine ending in brackets, a plural ending or a preposition. */
const MINOR_PART = /\([a-zè]{1,5}\)|s\b| de\b/gi;
/** As in `a Texas Driver's License`. */
const LICENCE = /^(?:'s )?licen[sc](?:e|ure)\b/;

const findCues = createCueFinder(TITLE_CUES);

export function getTitleKey(title: string): string {
  return getComparisonKey(
    title.replace(GENDER_MARKER, '').replace(/^Sr\b/, 'Senior').replace(MINOR_PART, ''),
  );
}

/** `We are hiring Night Bakers` advertises the job of Night Baker. */
function singularizeTitle(title: string): string {
  return title.replace(/\S+$/, (noun) => findTitleNoun(noun) || noun);
}

interface AdvertFacts {
  grammar: Grammar;
  firstSentence: Sentence | undefined;
  firstMention: Mention | undefined;
  /** The keys of all its titles, separated by spaces. */
  keys: string;
}

/** In `the assistant to the Head Baker will`, the verb says nothing about Head Baker. */
const isColleague = memoizeByIdentity(({ before }: Mention) => COLLEAGUE_CONTEXT.test(before));

function hasRoleCue(mention: Mention): boolean {
  return !isColleague(mention) && findCues([mention]).some((cue) => ROLE_CUES.includes(cue));
}

function hasKnownNoun({ tokens }: Mention): boolean {
  return tokens.some(({ text }) => findTitleNoun(text) !== '');
}

/** `Docker` and `Denver` end like a trade, so an unknown noun needs a context that shows a job. */
function isPlausibleTitle(mention: Mention): boolean {
  return (
    (hasKnownNoun(mention) || GENDER_MARKER.test(mention.text) || hasRoleCue(mention)) &&
    !LICENCE.test(mention.after) &&
    !VAGUE_TITLE.test(toPlainWords(mention.text))
  );
}

/** A title that the advert only mentions never fills the field, and somebody else's is not offered. */
function getMaxScore(title: string, signals: readonly Signal[]): number {
  if (!signals.includes('lacksRoleCue') || GENDER_MARKER.test(title)) return Infinity;
  const isProminent = signals.some((signal) => PROMINENCE_SIGNALS.includes(signal));
  const isAside = !isProminent && signals.some((signal) => ASIDE_SIGNALS.includes(signal));
  if (isAside || !isJobTitle(title)) return 0;
  return isProminent ? Infinity : MAX_MENTIONED_SCORE;
}

function scoreTitleMentions(
  key: string,
  mentions: readonly Mention[],
  facts: AdvertFacts,
): Candidate {
  const written = mentions.find(({ tokens }) => tokens[0]?.hasCapital) ?? mentions[0];
  const text = singularizeTitle(written?.text ?? '');
  const signals = [
    ...findCues(mentions.filter((mention) => !isColleague(mention))),
    ...listTrueKeys({
      isColleague: mentions.some(isColleague),
      lacksRoleCue: !mentions.some(hasRoleCue),
      hasKnownNoun: mentions.some(hasKnownNoun),
      hasGenderMarker: mentions.some((mention) => GENDER_MARKER.test(mention.text)),
      hasSeveralWords: text.includes(' '),
      isCapitalized: !/^[a-z]| [a-z]+$/.test(text),
      hasVagueNoun: VAGUE_NOUN.test(text),
      isFirst: mentions[0] === facts.firstMention,
      opensAdvert: mentions.some(
        ({ sentence, before }) => sentence === facts.firstSentence && before === '',
      ),
      isRepeated: mentions.length > 1,
      isListItem: mentions.every(({ isListItem }) => isListItem),
      isEnglish: facts.grammar === 'english',
      isPlural: mentions.every((mention) => singularizeTitle(mention.text) !== mention.text),
      isPartOfOtherTitle: facts.keys.indexOf(key) !== facts.keys.lastIndexOf(key),
    }),
  ];
  const score = sumWeights(signals, TITLE_WEIGHTS);
  return { text: capitalizeText(text), score: Math.min(score, getMaxScore(text, signals)) };
}

/** Scores each job title in `prose` by the contexts of all its mentions. */
export function findTitleCandidates(prose: Prose): Candidate[] {
  const mentions = findTitleMentions(prose).filter(isPlausibleTitle);
  const groups = [...groupItems(mentions, ({ text }) => getTitleKey(text))];
  const facts: AdvertFacts = {
    grammar: prose.grammar,
    firstSentence: prose.sentences[0],
    firstMention: mentions.find(hasKnownNoun),
    keys: groups.map(([key]) => key).join(' '),
  };
  return groups.map(([key, group]) => scoreTitleMentions(key, group, facts));
}

import { groupItems } from '@/utils/arrays';
import { memoizeByText } from '@/utils/memoize';
import { isDepartment, namesOrganisation } from '../../importing/career/cv/vocabulary';
import { toPlainWords } from '../../postings/plainWords';
import {
  CACHE_SIZE,
  compareScores,
  getComparisonKey,
  rankCandidates,
  SCORES,
  type Candidate,
} from '../candidates';
import { ownsSite, type Site } from '../site';
import { endsInLegalForm, isNamePhrase } from '../text/phrases';
import { EMPLOYER_CUES, GROUP_NAME, INFLECTED_WORD, UNIT_NAME } from '../vocabulary/employers';
import { createCueFinder, listTrueKeys, sumWeights, type Mention } from './cues';
import { findNameMentions, getNameKey, groupNameMentions } from './employerMentions';
import { findPositions, isFullSentence, type Positions } from './positions';
import { findTitleNoun } from './titleNouns';
import { ADDRESS, type Grammar, type Prose } from './tokens';

/** What each signal adds to a name's score, on the scale of `SCORES`. Fitted to public adverts. */
const EMPLOYER_WEIGHTS = {
  hires: 0.25,
  isDescribed: 1,
  followsOrganisationNoun: 2.5,
  speaks: 1.75,
  opensWithAt: 2.5,
  isIntroduced: 2.25,
  headsSection: 1.5,
  isJoined: 1.25,
  followsAt: 2.25,
  offers: 1.25,
  isSubject: 3,
  isBracketed: -1.75,
  isNhsTrust: 3.25,
  followsPreposition: 1,
  hasDepartmentWord: -1,
  startsWithCommonWord: -1,
  isGroup: 2,
  isFirst: 1.25,
  labelsLogo: 5,
  isPossessive: 2.25,
  opensAdvert: 1.5,
  followsCompanyHeading: 2.25,
  isListItem: -2,
  hasInnerCapital: 1,
  isInflected: -1.25,
  hasConjunction: -1.25,
  isEarly: 1.25,
  isSkill: -2,
  isPlaceOrUnit: -1.25,
  hasLegalForm: 1.25,
  hasOrganisationWord: 1,
  isInAddress: 2.75,
  isRepeated: 1.5,
  isCommonPhrase: -0.75,
  isGermanNoun: -2.5,
  isUnit: -1,
  ownsSite: 3,
  isAcronym: -0.75,
  endsInJobNoun: -0.5,
  onlyOpensSentence: -2,
};

type Signal = keyof typeof EMPLOYER_WEIGHTS;

/** A tool, a place or a heading has these as often as an employer does. */
const UNSPECIFIC_SIGNALS: readonly Signal[] = [
  'followsPreposition',
  'hasInnerCapital',
  'isEarly',
  'isFirst',
  'isRepeated',
];
/** A name with one of these is offered only if it is likely. */
const DOUBTFUL_SIGNALS: readonly Signal[] = ['endsInJobNoun', 'isCommonPhrase', 'isUnit'];

const ACRONYM = /^[A-Z]{2,5}$/;
const FULL_NAME_BONUS = 5;
const MIN_NAME_SCORE = 2;
const MAX_NAME_COUNT = 8;
const MIN_ADDRESS_NAME_LENGTH = 3;

const findCues = createCueFinder(EMPLOYER_CUES);

interface AdvertFacts extends Positions {
  site: Site;
  grammar: Grammar;
  /** The folded words that the advert writes in lower case. */
  commonWords: ReadonlySet<string>;
  /** The labels of the host names in its links and e-mail addresses. */
  hostLabels: ReadonlySet<string>;
  /** The first name in a full sentence. */
  firstMention: Mention | undefined;
}

function findHostLabels(text: string): Set<string> {
  const hosts = (text.match(ADDRESS) ?? []).map(
    (address) => address.replace(/^https?:\/\//, '').split('/')[0] ?? '',
  );
  return new Set(
    hosts
      .flatMap((host) => host.split('.').slice(0, -1).map(getComparisonKey))
      .filter((label) => label.length >= MIN_ADDRESS_NAME_LENGTH),
  );
}

/** Of the forms of one name, returns the one that the advert presents as its employer. */
function selectNameForm(mentions: readonly Mention[]): string {
  const forms = [...groupItems(mentions, ({ text }) => text)];
  if (forms.length === 1) return mentions[0]?.text ?? '';
  const scored = forms.map(([text, group]) => ({
    text,
    score:
      sumWeights(findCues(group), EMPLOYER_WEIGHTS) +
      Math.min(group.length, 2) +
      (namesOrganisation(text) && !UNIT_NAME.test(toPlainWords(text)) ? FULL_NAME_BONUS : 0),
  }));
  const ranked = rankCandidates(scored).map(({ text }) => text);
  const [best = ''] = ranked;
  const spelledOut = ranked.find((text) => text.includes(' ') && !text.includes(best));
  return (ACRONYM.test(best) && spelledOut) || best;
}

const findSpellingSignals = memoizeByText((name): Signal[] => {
  const plainName = toPlainWords(name).replace(/^the /, '');
  const words = plainName.split(' ');
  return listTrueKeys({
    hasLegalForm: endsInLegalForm(name),
    hasOrganisationWord: words.length > 1 && namesOrganisation(name),
    isNhsTrust: /(?:nhs|foundation) trust$/.test(plainName),
    isGroup: GROUP_NAME.test(plainName),
    hasInnerCapital: /[a-z][A-Z]|[A-Z]{6}/.test(name),
    isAcronym: ACRONYM.test(name),
    isInflected: INFLECTED_WORD.test(plainName),
    isUnit: UNIT_NAME.test(plainName),
    hasConjunction: / (?:and|et|y) |\//.test(name),
    hasDepartmentWord: isDepartment(words[0] ?? ''),
    endsInJobNoun: findTitleNoun(words.at(-1) ?? '') !== '' && !namesOrganisation(name),
  });
}, CACHE_SIZE);

function findPositionSignals(mentions: readonly Mention[], facts: AdvertFacts): Signal[] {
  const sentences = mentions.map(({ sentence }) => sentence);
  const opened = mentions.filter(({ before }) => before === '').map(({ sentence }) => sentence);
  return listTrueKeys({
    isRepeated: mentions.length > 1,
    isFirst: mentions.some((mention) => mention === facts.firstMention),
    isEarly: sentences.some((sentence) => facts.earlySentences.includes(sentence)),
    opensAdvert: opened.some((sentence) => sentence === facts.earlySentences[0]),
    followsCompanyHeading: opened.some((sentence) => facts.introductions.includes(sentence)),
    isListItem: mentions.every(({ isListItem }) => isListItem),
    isBracketed: mentions.some(({ isBracketed }) => isBracketed),
  });
}

function isPlausibleName(signals: readonly Signal[], score: number): boolean {
  const isEvidence = (signal: Signal): boolean =>
    EMPLOYER_WEIGHTS[signal] > 0 && !UNSPECIFIC_SIGNALS.includes(signal);
  const isDoubtful = signals.some((signal) => DOUBTFUL_SIGNALS.includes(signal));
  return signals.some(isEvidence) && score > (isDoubtful ? SCORES.likely : MIN_NAME_SCORE);
}

function scoreNameMentions(mentions: readonly Mention[], facts: AdvertFacts): Candidate[] {
  const text = selectNameForm(mentions);
  const words = toPlainWords(text).replace(/^the /, '').split(' ');
  const keys = [words.join(''), ...mentions.map((mention) => getNameKey(mention.text))];
  const cues = findCues(mentions);
  const areCommon = words.map((word) => facts.commonWords.has(word) && text !== text.toLowerCase());
  const signals = [
    ...cues,
    ...findSpellingSignals(text),
    ...findPositionSignals(mentions, facts),
    ...listTrueKeys({
      isInAddress: keys.some((key) => facts.hostLabels.has(key)),
      ownsSite: ownsSite(text, facts.site),
      isCommonPhrase: areCommon.every(Boolean),
      startsWithCommonWord: areCommon[0] === true,
      isGermanNoun: facts.grammar === 'german' && /^[A-Z][^A-Z ]+$/.test(text),
      onlyOpensSentence:
        words.length === 1 &&
        !cues.includes('hires') &&
        mentions.every(({ before }) => before === ''),
    }),
  ];
  const score = sumWeights(signals, EMPLOYER_WEIGHTS);
  return isPlausibleName(signals, score) ? [{ text, score }] : [];
}

/** Scores each name in `prose` by the contexts of all its mentions. `text` is the whole advert. */
export function findEmployerCandidates(
  { sentences, grammar }: Prose,
  text: string,
  site: Site,
): Candidate[] {
  const commonWords = new Set<string>();
  for (const { tokens } of sentences)
    for (const { folded, hasCapital } of tokens) if (!hasCapital) commonWords.add(folded);
  const mentions = sentences.flatMap(findNameMentions);
  const facts: AdvertFacts = {
    ...findPositions(sentences),
    site,
    grammar,
    commonWords,
    hostLabels: findHostLabels(text),
    firstMention: mentions.find(({ sentence }) => isFullSentence(sentence)),
  };
  return groupNameMentions(mentions, commonWords)
    .flatMap((group) => scoreNameMentions(group, facts))
    .sort(compareScores)
    .slice(0, MAX_NAME_COUNT)
    .filter((candidate) => isNamePhrase(candidate.text));
}

import { groupItems } from '@/utils/arrays';
import { namesOrganisation } from '../../importing/career/cv/vocabulary';
import { toPlainWords } from '../../postings/plainWords';
import { compareScores, getComparisonKey, rankCandidates, type Candidate } from '../candidates';
import { ownsSite, type Site } from '../site';
import { endsInLegalForm, isNamePhrase } from '../text/phrases';
import { EMPLOYER_CUES, UNIT_NAME } from '../vocabulary/employers';
import { createCueFinder, listTrueKeys, sumWeights, type Mention } from './cues';
import { findNameMentions, getNameKey, groupNameMentions } from './employerMentions';
import { findTitleNoun } from './titleMentions';
import { ADDRESS, type Grammar, type Prose } from './tokens';

/** What each signal adds to a name's score, on the scale of `SCORES`. Fitted to public adverts. */
const EMPLOYER_WEIGHTS = {
  hires: 2,
  isEqualOpportunityEmployer: 1,
  isDescribed: 1,
  isCalledOrganisation: 1.5,
  followsOrganisationNoun: 4.25,
  speaks: 2.25,
  opensWithAt: 4,
  isIntroduced: 2.75,
  headsSection: 2.5,
  isJoined: 2.5,
  followsAt: 2.25,
  offers: 1.5,
  isSubject: 3,
  isFirst: 2.5,
  labelsLogo: 5,
  isPossessive: 2,
  isSkill: -3,
  isPlaceOrUnit: -2,
  hasLegalForm: 2.75,
  hasOrganisationWord: 0.75,
  isInAddress: 4,
  isRepeated: 0.75,
  isCommonPhrase: -3,
  isGermanNoun: -2.75,
  isUnit: -2.5,
  ownsSite: 3,
  isAcronym: -1.25,
  endsInJobNoun: -1.25,
  onlyOpensSentence: -2,
};

const ACRONYM = /^[A-Z]{2,5}$/;
const FULL_NAME_BONUS = 5;
const MIN_NAME_SCORE = 2;
const MAX_NAME_COUNT = 8;
const MIN_ADDRESS_NAME_LENGTH = 3;
const MIN_PROSE_TOKEN_COUNT = 10;

const findCues = createCueFinder(EMPLOYER_CUES);

interface AdvertFacts {
  site: Site;
  grammar: Grammar;
  /** The folded words that the advert writes in lower case. */
  commonWords: ReadonlySet<string>;
  /** The labels of the host names in its links and e-mail addresses. */
  hostLabels: ReadonlySet<string>;
  /** The first name in a full sentence. Most adverts open by introducing the employer. */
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

function scoreNameMentions(mentions: readonly Mention[], facts: AdvertFacts): Candidate {
  const text = selectNameForm(mentions);
  const plainName = toPlainWords(text);
  const words = plainName.replace(/^the /, '').split(' ');
  const keys = [words.join(''), ...mentions.map((mention) => getNameKey(mention.text))];
  const cues = findCues(mentions);
  const signals = [
    ...cues,
    ...listTrueKeys({
      hasLegalForm: endsInLegalForm(text),
      hasOrganisationWord: words.length > 1 && namesOrganisation(text),
      isInAddress: keys.some((key) => facts.hostLabels.has(key)),
      isRepeated: mentions.length > 1,
      isFirst: mentions.some((mention) => mention === facts.firstMention),
      isCommonPhrase:
        words.every((word) => facts.commonWords.has(word)) && text !== text.toLowerCase(),
      isGermanNoun: facts.grammar === 'german' && /^.[^A-Z ]+$/.test(text),
      ownsSite: ownsSite(text, facts.site),
      isAcronym: ACRONYM.test(text),
      endsInJobNoun: findTitleNoun(words.at(-1) ?? '') !== '',
      onlyOpensSentence:
        words.length === 1 &&
        !cues.includes('hires') &&
        mentions.every(({ before }) => before === ''),
      isUnit: UNIT_NAME.test(plainName),
    }),
  ];
  return { text, score: sumWeights(signals, EMPLOYER_WEIGHTS) };
}

/** Scores each name in `prose` by the contexts of all its mentions. `text` is the whole advert. */
export function findEmployerCandidates(
  { sentences, grammar }: Prose,
  text: string,
  site: Site,
): Candidate[] {
  const sentenceMentions = sentences.map(findNameMentions);
  const commonWords = new Set<string>();
  for (const { tokens } of sentences)
    for (const { folded, hasCapital } of tokens) if (!hasCapital) commonWords.add(folded);
  const [firstMention] = sentenceMentions
    .filter((_, index) => (sentences[index]?.tokens.length ?? 0) >= MIN_PROSE_TOKEN_COUNT)
    .flat();
  const facts: AdvertFacts = {
    site,
    grammar,
    commonWords,
    hostLabels: findHostLabels(text),
    firstMention,
  };
  return groupNameMentions(sentenceMentions.flat(), facts.commonWords)
    .map((group) => scoreNameMentions(group, facts))
    .filter(({ score }) => score > MIN_NAME_SCORE)
    .sort(compareScores)
    .slice(0, MAX_NAME_COUNT)
    .filter((candidate) => isNamePhrase(candidate.text));
}

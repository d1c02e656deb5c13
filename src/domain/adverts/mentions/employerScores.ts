import { groupItems } from '@/utils/arrays';
import { namesOrganisation } from '../../importing/career/cv/vocabulary';
import { toPlainWords } from '../../postings/plainWords';
import { compareScores, getComparisonKey, rankCandidates, type Candidate } from '../candidates';
import { endsInLegalForm, isNamePhrase } from '../text/phrases';
import { EMPLOYER_CUES, GENERIC_NAME, UNIT_NAME } from '../vocabulary/employers';
import { findCues, listTrueKeys, sumWeights, type Mention } from './cues';
import { findNameMentions, getNameKey, groupNameMentions } from './employerMentions';
import { ADDRESS, type Grammar, type Prose } from './tokens';

/** What each signal adds to a name's score, on the scale of `SCORES`. Fitted to public adverts. */
const EMPLOYER_WEIGHTS = {
  hires: 2.5,
  isEqualOpportunityEmployer: 1.5,
  isDescribed: 1.5,
  isCalledOrganisation: 1.75,
  followsOrganisationNoun: 2.5,
  speaks: 2.25,
  opensWithAt: 3.25,
  isIntroduced: 2.25,
  headsSection: 2.75,
  isJoined: 2.5,
  followsAt: 2.25,
  offers: 1.75,
  isSubject: 2.5,
  isFirst: 2.25,
  isPossessive: 0.75,
  isSkill: -2,
  isPlaceOrUnit: -1.75,
  hasLegalForm: 2.5,
  hasOrganisationWord: 1.5,
  isInAddress: 3.5,
  isRepeated: 1.75,
  isCommonPhrase: -2,
  isGermanNoun: -2,
  isUnit: -1.5,
};

const ACRONYM = /^[A-Z]{2,5}$/;
const FULL_NAME_BONUS = 5;
const MIN_NAME_SCORE = 2;
const MAX_NAME_COUNT = 10;
const MIN_ADDRESS_NAME_LENGTH = 3;
const MIN_PROSE_TOKEN_COUNT = 10;

interface AdvertFacts {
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
      sumWeights(findCues(group, EMPLOYER_CUES), EMPLOYER_WEIGHTS) +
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
  const signals = [
    ...findCues(mentions, EMPLOYER_CUES),
    ...listTrueKeys({
      hasLegalForm: endsInLegalForm(text),
      hasOrganisationWord: words.length > 1 && namesOrganisation(text),
      isInAddress: keys.some((key) => facts.hostLabels.has(key)),
      isRepeated: mentions.length > 1,
      isFirst: mentions.some((mention) => mention === facts.firstMention),
      isCommonPhrase:
        words.every((word) => facts.commonWords.has(word)) && text !== text.toLowerCase(),
      isGermanNoun: facts.grammar === 'german' && /^.[^A-Z ]+$/.test(text),
      isUnit: UNIT_NAME.test(plainName),
    }),
  ];
  return { text, score: sumWeights(signals, EMPLOYER_WEIGHTS) };
}

/** Scores each name in `prose` by the contexts of all its mentions. `text` is the whole advert. */
export function findEmployerCandidates({ sentences, grammar }: Prose, text: string): Candidate[] {
  const sentenceMentions = sentences.map(findNameMentions);
  const lowercaseTokens = sentences.flatMap(({ tokens }) =>
    tokens.filter(({ hasCapital }) => !hasCapital),
  );
  const [firstMention] = sentenceMentions
    .filter((_, index) => (sentences[index]?.tokens.length ?? 0) >= MIN_PROSE_TOKEN_COUNT)
    .flat();
  const facts: AdvertFacts = {
    grammar,
    commonWords: new Set(lowercaseTokens.map(({ folded }) => folded)),
    hostLabels: findHostLabels(text),
    firstMention,
  };
  const mentions = sentenceMentions
    .flat()
    .filter((mention) => !GENERIC_NAME.test(toPlainWords(mention.text)));
  return groupNameMentions(mentions, facts.commonWords)
    .map((group) => scoreNameMentions(group, facts))
    .filter(({ score }) => score > MIN_NAME_SCORE)
    .sort(compareScores)
    .slice(0, MAX_NAME_COUNT)
    .filter((candidate) => isNamePhrase(candidate.text));
}

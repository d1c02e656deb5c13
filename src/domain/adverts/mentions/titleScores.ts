import { groupItems } from '@/utils/arrays';
import { capitalizeText } from '@/utils/text';
import { namesJob } from '../../importing/career/cv/vocabulary';
import { toPlainWords } from '../../postings/plainWords';
import { getComparisonKey, type Candidate } from '../candidates';
import { GENDER_MARKER } from '../text/phrases';
import { COLLEAGUE_CONTEXT, TITLE_CUES, VAGUE_NOUN, VAGUE_TITLE } from '../vocabulary/titles';
import { createCueFinder, listTrueKeys, sumWeights, type Mention } from './cues';
import { findTitleMentions, findTitleNoun } from './titleMentions';
import type { Prose } from './tokens';

/** What each signal adds to a title's score, on the scale of `SCORES`. Fitted to public adverts. */
const TITLE_WEIGHTS = {
  isSought: 0.5,
  isSubject: 1,
  namesVacancy: 0.5,
  standsAlone: 1.75,
  isColleague: -1.75,
  isPastJob: -0.75,
  lacksRoleCue: -3,
  hasKnownNoun: 0.5,
  hasGenderMarker: 1.75,
  hasSeveralWords: 2.75,
  isCapitalized: 1.25,
  isFirst: 2,
  isRepeated: 0.75,
  isPlural: -1,
  hasVagueNoun: -1.75,
};

const findCues = createCueFinder(TITLE_CUES);

export function getTitleKey(title: string): string {
  return getComparisonKey(title.replace(GENDER_MARKER, '')).replace(/s$/, '');
}

/** `We are hiring Night Bakers` advertises the job of Night Baker. */
function singularizeTitle(title: string): string {
  return title.replace(/\S+$/, (noun) => findTitleNoun(noun) || noun);
}

function scoreTitleMentions(mentions: readonly Mention[], isFirst: boolean): Candidate {
  const written = mentions.find(({ tokens }) => tokens[0]?.hasCapital) ?? mentions[0];
  const text = singularizeTitle(written?.text ?? '');
  // In `the assistant to the Head Baker will`, the verb says nothing about Head Baker.
  const ownMentions = mentions.filter(({ before }) => !COLLEAGUE_CONTEXT.test(before));
  const cues = findCues(ownMentions);
  const signals = [
    ...cues,
    ...listTrueKeys({
      isColleague: ownMentions.length < mentions.length,
      lacksRoleCue: cues.every((cue) => cue === 'standsAlone'),
      hasKnownNoun: namesJob(text),
      hasGenderMarker: mentions.some((mention) => GENDER_MARKER.test(mention.text)),
      hasSeveralWords: text.includes(' '),
      isCapitalized: !/^[a-z]| [a-z]+$/.test(text),
      hasVagueNoun: VAGUE_NOUN.test(text),
      isFirst,
      isRepeated: mentions.length > 1,
      isPlural: mentions.every((mention) => singularizeTitle(mention.text) !== mention.text),
    }),
  ];
  return { text: capitalizeText(text), score: sumWeights(signals, TITLE_WEIGHTS) };
}

/** Scores each job title in `prose` by the contexts of all its mentions. */
export function findTitleCandidates(prose: Prose): Candidate[] {
  const mentions = findTitleMentions(prose).filter(
    ({ text }) => !VAGUE_TITLE.test(toPlainWords(text)),
  );
  const firstKnown = mentions.find(({ text }) => namesJob(singularizeTitle(text)));
  return [...groupItems(mentions, ({ text }) => getTitleKey(text)).values()].map((group) =>
    scoreTitleMentions(group, group[0] === firstKnown),
  );
}

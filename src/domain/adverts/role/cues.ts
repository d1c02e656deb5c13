// Corrects the choosers' probabilities for a full advert. They learned mostly from generated layouts,
// and so trust a line in a list of duties too much, and a plain statement in prose too little.
import { fold } from '@/utils/text';
import { endsInLegalForm, namesJob } from '../../importing/career/cv/vocabulary';
import { computeSoftmax } from '../../models/vectors';
import { MAX_MENTION_COUNT } from './choices';
import type { Mention, RankedCandidate, RoleCandidate, RoleField } from './role.types';
import { isText, TOP_LINE_COUNT } from './sourceLines';
import { GENDER_ENDING, GENDER_MARKER, splitTokens } from './tokens';

type MentionTest = (mention: Mention) => boolean;
type CandidateTest = (candidate: RoleCandidate) => boolean;
/** The weight is added to the log-probability of each candidate that passes the test. */
type Cue = readonly [weight: number, test: CandidateTest];

// These match the folded text before a mention.
const HIRING_PREFIX =
  /\b(?:looking for|seek(?:s|ing)|hiring|recruiting|recherch\w+|recrut(?:e|ons)|busca\w*|incorporar|selecciona\w*|suchen|sucht)\b[^.]{0,35}$/;
const ROLE_PREFIX =
  /(?:^as|\ben tant qu.|\bjoin\b.{0,30} as|\b(?:poste|puesto|cargo) de|\b(?:role|position|post) of) ?(?:an? |the |our )?$/;
const EMPLOYER_PREFIX =
  /(?:^(?:at|bei|en|about|why|who is)|\b(?:chez|join|joining|rejoindre|rejoignez|societe|groupe|welcome to|(?:team|mission|working|here) at)) (?:the )?$/;
const COLLEAGUE_PREFIX = /\b(?:report\w*|rattach\w*|with|avec|by|par|por|sous|under)\b[^,:]{0,25}$/;
const SKILL_PREFIX =
  /experien|erfahrung|knowledge|conocimiento|kenntnis|maitrise|diplom|licensure|certification/;

const SECTION_HEADING =
  /^(?:(?:our|your|ta|ton|tes|tus?|[vn]os|[vn]otre|deine?|unsere?|ihre?|que|abgeschlossene) |(?:l.entreprise|requisitos|vorteile|home|client|buscamos)$)/;
const GENERIC_TOKEN_TYPE = /legal|organisation|school|department|function|symbol/;
const HIGH_TAGGER_PROBABILITY = 0.8;
const LOW_TAGGER_PROBABILITY = 0.3;
const INTRODUCTION_LINE_COUNT = 16;
const MAX_TITLE_TOKEN_COUNT = 8;

function anyMention(test: MentionTest): CandidateTest {
  return ({ mentions }) => mentions.slice(0, MAX_MENTION_COUNT).some(test);
}

function everyMention(test: MentionTest): CandidateTest {
  return ({ mentions }) => mentions.every(test);
}

function hasPrefix(prefix: RegExp): MentionTest {
  return ({ line, phrase }) => prefix.test(fold(line.text.split(phrase.text, 1)[0] ?? ''));
}

/** `The Baker will`, `Als Bäcker bist du`. */
function isPostHolder({ phrase: { before, after } }: Mention): boolean {
  const verb = before[0] === 'the' ? /^(?:will|position|role|\w+s) / : / (?:du|sie)$/;
  return verb.test(after.join(' '));
}

function lacksJobWord({ text }: RoleCandidate): boolean {
  return !namesJob(text) && !GENDER_MARKER.test(text) && !GENDER_ENDING.test(text);
}

/** `Foundation Trust`, `Inc.` */
function isGenericName({ text }: RoleCandidate): boolean {
  return splitTokens(text).every(({ type }) => GENERIC_TOKEN_TYPE.test(type));
}

/** A page's title names the employer deliberately, so one mention there is enough. */
function isMentionedOnce({ mentions }: RoleCandidate): boolean {
  return mentions.length === 1 && mentions[0]?.line.source !== 'pageTitle';
}

function isSectionHeading({ text }: RoleCandidate): boolean {
  return SECTION_HEADING.test(fold(text));
}

/** Chosen on sites and employers that training did not use. See docs/accuracy.md. */
const CUES: Record<RoleField, readonly Cue[]> = {
  title: [
    [1.3, anyMention(hasPrefix(ROLE_PREFIX))],
    [
      1.2,
      anyMention(({ line, lineIndex }) => line.source === 'line' && lineIndex < TOP_LINE_COUNT),
    ],
    [1, anyMention(hasPrefix(HIRING_PREFIX))],
    [1, anyMention(isPostHolder)],
    [0.6, anyMention(({ phrase }) => phrase.probabilities.title > HIGH_TAGGER_PROBABILITY)],
    [-1, everyMention(hasPrefix(SKILL_PREFIX))],
    [-1, everyMention(hasPrefix(COLLEAGUE_PREFIX))],
    [-1.1, lacksJobWord],
    [-1.2, ({ text }) => splitTokens(text).length > MAX_TITLE_TOKEN_COUNT],
    [-3, isSectionHeading],
  ],
  employer: [
    [1.4, anyMention(hasPrefix(EMPLOYER_PREFIX))],
    [1.4, ({ text }) => text.includes(' ') && endsInLegalForm(text)],
    [1.1, anyMention(({ phrase }) => phrase.after[0] === "'s")],
    [0.8, anyMention(({ lineIndex }) => lineIndex < TOP_LINE_COUNT)],
    [
      -0.7,
      everyMention(({ line, lineIndex }) => isText(line) && lineIndex >= INTRODUCTION_LINE_COUNT),
    ],
    [-0.8, everyMention(({ phrase }) => phrase.probabilities.employer < LOW_TAGGER_PROBABILITY)],
    [-1, isMentionedOnce],
    [-1, anyMention(hasPrefix(SKILL_PREFIX))],
    [-2, isGenericName],
    [-3, isSectionHeading],
  ],
};
/** The weight of leaving the field empty. */
const EMPTY_WEIGHTS: Record<RoleField, number> = { title: 1, employer: -0.4 };

/** Returns the likeliest first. */
export function applyCues(ranked: readonly RankedCandidate[], field: RoleField): RankedCandidate[] {
  const emptyProbability = ranked.reduce((rest, { probability }) => rest - probability, 1);
  const scores = ranked.map((candidate) =>
    CUES[field].reduce(
      (score, [weight, test]) => (test(candidate) ? score + weight : score),
      Math.log(candidate.probability),
    ),
  );
  const probabilities = computeSoftmax([
    ...scores,
    Math.log(Math.max(emptyProbability, 0)) + EMPTY_WEIGHTS[field],
  ]);
  return ranked
    .map((candidate, index) => ({ ...candidate, probability: probabilities[index] ?? 0 }))
    .sort((a, b) => b.probability - a.probability);
}

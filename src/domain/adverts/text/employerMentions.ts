import { fold } from '@/utils/text';
import { isLegalForm, namesOrganisation } from '../../importing/career/cv/vocabulary';
import { getComparisonKey, matchCues, rankCandidates, SCORES, type Candidate } from '../candidates';
import { isNamePhrase } from './phrases';

const WORD = String.raw`(?:St\.|(?:\d{1,3}|\p{Ll})?\p{Lu}(?:[\p{L}\d&+]|[.'’-](?=[\p{L}\d])){0,30})`;
const LEGAL_FORM = String.raw`(?:Inc|LLC|LLP|Ltd|Limited|plc|PLC|Corp|Corporation|GmbH|AG|SE|SAS|S\.[AL])\b`;
const NAME_WORDS = String.raw`(?<![\p{L}\d'’.-])${WORD}(?: (?:(?:of|and|&|for|de|of the) )?${WORD}){0,7}`;
const NAME = String.raw`(${NAME_WORDS}(?:,? ${LEGAL_FORM})?(?:(?<=Inc|Ltd|Corp|Co|\.[AL])\.)?)[®™]?`;
const SENTENCE_START = String.raw`(?<=^|[.!?:] )`;
const INTRODUCTION_START = String.raw`(?<=(?<![^])|^(?:Company (?:Description|Overview)|About [Uu]s|Who [Ww]e [Aa]re):?\n)`;
const ABBREVIATION = String.raw`(?: \([^()\n]{1,30}\))?,?`;

const EMPLOYER_CUES = (
  [
    [
      String.raw`${NAME}${ABBREVIATION} (?:(?:is|are) (?:\p{Ll}+ly |now )?(?:looking|seeking|hiring|recruiting|searching|on the lookout)|seeks|sucht|recrute|recherche|busca)\b`,
      SCORES.likely + 1,
    ],
    [String.raw`${NAME} is (?:proud to be )?an [Ee]qual`, SCORES.likely + 1],
    [String.raw`${NAME} is (?:committed|proud|dedicated) to`, SCORES.likely - 1],
    [
      String.raw`\b(?:At|As (?:an?|the|our) [^.,\n]{3,60} (?:at|with)|Greetings from) ${NAME}(?:,| \()`,
      SCORES.likely - 1,
    ],
    [
      String.raw`\b(?:At|[Hh]ere at|Bei|Wir bei|Chez|En) ${NAME},? (?:we|our|you|\p{Ll}+ wir|nous|vous|\p{Ll}+mos)\b`,
      SCORES.likely + 1,
    ],
    [String.raw`^(?:About|ABOUT|Über|À propos de|Acerca de|Sobre) ${NAME}:?$`, SCORES.likely],
    [
      String.raw`${SENTENCE_START}${NAME}${ABBREVIATION} (?:is (?:an?|the|one of)|ist (?:eine?|der|die|das)|est (?:une?|le|la)|es (?:una?|el|la)) `,
      SCORES.likely - 1,
    ],
    [String.raw`(${NAME_WORDS} NHS(?: Foundation)? Trust)`, SCORES.likely],
    [String.raw`(${NAME_WORDS},? ${LEGAL_FORM})`, SCORES.possible],
    [String.raw`\b(?:wanted|needed|required) (?:at|by) ${NAME}`, SCORES.likely],
    [
      String.raw`\b(?:Why(?: join| work (?:at|for))?|Who is|Welcome to|We are|We['’]re|Life at|At|Chez|[Jj]oin(?:ing)?|Rejoignez|Únete a) ${NAME}`,
      SCORES.possible,
    ],
    [
      String.raw`${SENTENCE_START}${NAME}${ABBREVIATION} (?:is|was|has|(?<=, )(?:an?|the)|offers|provides|operates|helps|builds|delivers|makes|believes|values|bietet) `,
      SCORES.possible - 1,
    ],
    [
      String.raw`\b(?:work(?:ing)?|careers?|team|us|role|position|job) (?:at|for|with) ${NAME}`,
      SCORES.possible - 1,
    ],
    [
      String.raw`${INTRODUCTION_START}${NAME}${ABBREVIATION} (?:is|was|has|\p{Ll}+(?:ed|es))\b`,
      SCORES.likely - 1,
    ],
    [String.raw`(?:[/(][dfwx]\)|[*:]in) (?:bei|chez|at) ${NAME}`, SCORES.possible],
    [String.raw`\b(?:at|bei|chez) ${NAME}`, SCORES.weak],
  ] as const
).map(([source, score]): [RegExp, number] => [new RegExp(source, 'gmu'), score]);

/** Capitalised words that adverts use where an employer's name could stand. */
const GENERIC_NAME =
  /^(?:the )?(?:company|organi[sz]ation|trust|group|firm|practice|hospital|school|university|college|council|client|employer|candidates?|applicants?|opportunity|post|project|program(?:me)?|work|salary|pay|base|travel|training|diversity|safety|experience|quality|nhs|ai|us|me|here|there|below|above|it|they|that|these|each|everyone|all|one|as|now|english|b corp|eeo|equal .*|das|dies|es|er|il|elle|ce)$|^(?:an?|if|as|in|at|with|when|my|join|about|why) /;

/** Capitalised words that run into a name: a sentence's first word, or the button after it. */
const SURROUNDING_TEXT =
  /^(?:About )?Us(?=[A-Z])|^(?:About|At|Join) | (?:Apply|Save|Merken|Jetzt|Vollzeit|Postuler)\b.*/g;
const SPELLED_OUT_ACRONYM = new RegExp(
  String.raw`(${NAME_WORDS}) \((\p{Lu}\p{L}{0,4}\p{Lu})\)`,
  'gu',
);
const ADDRESS = /(?:https?:\/\/|www\.|@)\S+/g;

const MAX_MENTION_BONUS = 3;
const LINK_BONUS = 3;
const MIN_LINK_NAME_LENGTH = 3;

/** Finds employers in sentences such as `At Hollin Loaf, we bake`. */
export function findEmployerMentions(prose: string): Candidate[] {
  return matchCues(prose, EMPLOYER_CUES)
    .map(({ text, score }) => ({ text: text.replace(SURROUNDING_TEXT, ''), score }))
    .filter(({ text }) => isNamePhrase(text) && !GENERIC_NAME.test(fold(text)))
    .filter(({ text }) => !/ (?:Team|Department|Unit|Ward|Division|Service)$|^The \S+$/.test(text));
}

/** `The Acme Co.` and `Acme` name one employer. */
function getCoreName(name: string): string {
  const words = name.replace(/^The /i, '').split(/,? /);
  return words.filter((word, index) => index === 0 || !isLegalForm(word)).join(' ');
}

/** Replaces an acronym with the name that `text` spells out before it: `Acme Health Trust (AHT)`. */
function expandAcronyms(candidates: readonly Candidate[], text: string): Candidate[] {
  const namesByAcronym = new Map(
    [...text.matchAll(SPELLED_OUT_ACRONYM)].map(([, name = '', acronym]) => [acronym, name]),
  );
  return candidates.map((candidate) => ({
    ...candidate,
    text: namesByAcronym.get(candidate.text) ?? candidate.text,
  }));
}

/** Adverts shorten a name after its first use: `Bridgewater` for `Bridgewater Care Trust`. */
function expandShortNames(candidates: readonly Candidate[]): Candidate[] {
  const fullNames = rankCandidates(candidates).filter(
    ({ text, score }) => score >= SCORES.possible && namesOrganisation(getCoreName(text)),
  );
  return candidates.map(({ text, score }) => ({
    text:
      fullNames.find((fullName) => fullName.text.startsWith(`${text} `) && score < SCORES.strong)
        ?.text ?? text,
    score,
  }));
}

/** Ranks employers by their cues, by how often `text` repeats them, and by the links in `text`. */
export function rankEmployers(candidates: readonly Candidate[], text: string): Candidate[] {
  const addresses = getComparisonKey((text.match(ADDRESS) ?? []).join(''));
  const prose = text.replace(ADDRESS, '');
  const words = new Set(prose.match(/\p{L}+/gu));
  const getNameKey = (name: string): string => getComparisonKey(getCoreName(name));
  const getBonus = (name: string): number => {
    const key = getNameKey(name);
    const linkBonus =
      key.length >= MIN_LINK_NAME_LENGTH && addresses.includes(key) ? LINK_BONUS : 0;
    const isCommonWord = /\p{Lu}/u.test(name) && words.has(name.toLowerCase());
    // A single word needs a second mention to count.
    const repeatCount = Math.max(
      prose.split(getCoreName(name)).length - (name.includes(' ') ? 1 : 2),
      0,
    );
    return linkBonus + (isCommonWord ? -1 : Math.min(repeatCount, MAX_MENTION_BONUS));
  };
  const merged = rankCandidates(expandShortNames(expandAcronyms(candidates, prose)), getNameKey);
  return rankCandidates(
    // Repetition supports a cue, but cannot outweigh it: products and departments are repeated too.
    merged.map(({ text: name, score }) => ({
      text: name,
      score: score + Math.min(getBonus(name), score),
    })),
    getNameKey,
  );
}

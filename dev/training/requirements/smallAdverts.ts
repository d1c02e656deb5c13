import type { Role } from '@/domain/postings/roles';
import type { SentenceKind, Wording } from '@/domain/postings/wording';
import { pickItem } from '../random';
import type { TrainingSentence } from './alignment';
import { listPhrases, type Posting } from './corpus';

type GetWording = (text: string) => Wording;
type PoolName = keyof ReturnType<typeof createPools>;
/** Where its sentences come from, their role, and how many there are at least and at most. */
type Run = [PoolName, Role, number, number];

const REQUIREMENT_HEADING: Run = ['requirementHeadings', 'requirementHeading', 1, 1];
const OTHER_HEADING: Run = ['otherHeadings', 'other', 1, 1];
const LISTS: Run[][] = [
  [REQUIREMENT_HEADING, ['requirements', 'requirement', 1, 4]],
  [REQUIREMENT_HEADING, ['keywords', 'requirement', 1, 3]],
  [REQUIREMENT_HEADING, ['requirements', 'requirement', 0, 2], ['keywords', 'requirement', 1, 1]],
];
const OTHER_SECTIONS: Run[][] = [
  [OTHER_HEADING, ['duties', 'other', 1, 4]],
  [OTHER_HEADING, ['others', 'other', 1, 4]],
  [OTHER_HEADING, ['keywords', 'other', 1, 3]],
  [OTHER_HEADING, ['keywords', 'other', 1, 1], ['others', 'other', 0, 2]],
  [
    ['controls', 'other', 1, 2],
    ['keywords', 'other', 0, 3],
  ],
  [
    ['notices', 'other', 1, 1],
    ['others', 'other', 0, 3],
  ],
];
const UNHEADED_SECTIONS: Run[][] = [
  [
    ['prose', 'other', 0, 2],
    ['duties', 'other', 0, 2],
    ['demands', 'requirement', 1, 3],
    ['notices', 'other', 0, 1],
  ],
  [
    ['prose', 'other', 5, 45],
    ['demands', 'requirement', 1, 1],
    ['duties', 'other', 0, 2],
  ],
];
const RARE_SECTIONS: Run[][] = [
  [['demands', 'requirement', 1, 1]],
  [
    REQUIREMENT_HEADING,
    ['requirements', 'requirement', 1, 2],
    ['subheadings', 'requirementHeading', 1, 1],
    ['keywords', 'requirement', 1, 2],
  ],
  [['prose', 'other', 5, 30], REQUIREMENT_HEADING, ['lowerCaseWords', 'requirement', 2, 5]],
  [OTHER_HEADING, ['requirements', 'other', 1, 1], ['others', 'other', 2, 3]],
  [
    ['requirementHeadings', 'other', 1, 1],
    ['controls', 'other', 2, 4],
  ],
  [
    REQUIREMENT_HEADING,
    ['requirements', 'requirement', 1, 3],
    ['unfamiliarHeadings', 'other', 1, 1],
    ['duties', 'other', 1, 3],
  ],
  [
    ['introductions', 'requirement', 1, 1],
    ['requirements', 'requirement', 1, 3],
  ],
  [
    OTHER_HEADING,
    ['duties', 'other', 1, 2],
    ['demands', 'requirement', 1, 1],
    ['duties', 'other', 1, 2],
  ],
  [
    ['requirementHeadings', 'other', 1, 1],
    ['typicalDuties', 'other', 3, 5],
  ],
  [REQUIREMENT_HEADING, ['notices', 'other', 1, 2], ['requirements', 'requirement', 1, 3]],
  [
    REQUIREMENT_HEADING,
    ['subheadings', 'requirementHeading', 1, 1],
    ['keywords', 'requirement', 2, 3],
  ],
];
const SECTIONS = [
  ...LISTS,
  ...LISTS,
  ...LISTS,
  ...OTHER_SECTIONS,
  ...OTHER_SECTIONS,
  ...UNHEADED_SECTIONS,
  ...UNHEADED_SECTIONS,
  ...RARE_SECTIONS,
];
const SECTION_COUNTS = [1, 1, 2, 2, 3, 4];
const MAX_SENTENCE_LENGTH = 90;
const MAX_KEYWORD_LENGTH = 22;

function createPools(postings: readonly Posting[], getWording: GetWording) {
  const passages = [listPhrases(), ...postings.map((posting) => posting.passages)].flat();
  const listTexts = (kind: SentenceKind): string[] => [
    ...new Set(
      passages
        .filter(([text, kinds]) => kinds.join() === kind && text.length <= MAX_SENTENCE_LENGTH)
        .map(([text]) => text),
    ),
  ];
  const listTypicalTexts = (kind: SentenceKind): string[] =>
    listTexts(kind).filter((text) => getWording(text).kind === kind);
  const [requirements, others] = [listTexts('requirement'), listTexts('other')];
  return {
    requirementHeadings: listTypicalTexts('requirementHeading'),
    subheadings: listTexts('requirementHeading').filter(
      (text) => getWording(text).kind === 'otherHeading',
    ),
    otherHeadings: listTypicalTexts('otherHeading'),
    unfamiliarHeadings: listTexts('otherHeading').filter(
      (text) => getWording(text).headingProbability < 0.6,
    ),
    requirements: requirements.filter((text) => getWording(text).otherProbability < 0.7),
    lowerCaseWords: requirements
      .filter((text) => !text.includes(' '))
      .map((text) => text.toLowerCase()),
    keywords: requirements.filter(
      (text) =>
        text.length <= MAX_KEYWORD_LENGTH &&
        getWording(text).requirementProbability < 0.6 &&
        getWording(text).headingProbability < 0.65,
    ),
    demands: requirements.filter((text) => getWording(text).requirementProbability > 0.75),
    introductions: requirements
      .filter((text) => /^\d.*[a-z]$/.test(text))
      .map((text) => `${text}, including:`),
    duties: listTexts('duty'),
    typicalDuties: listTypicalTexts('duty').filter((text) => /^[A-Z].* /.test(text)),
    others,
    prose: others.filter((text) => text.endsWith('.')),
    controls: others.filter(
      (text) => text.length <= 2 * MAX_KEYWORD_LENGTH && getWording(text).otherProbability > 0.6,
    ),
    notices: others.filter((text) => getWording(text).otherProbability > 0.85),
  };
}

/** Returns a function that composes a typed advert of a few lines, which the corpus lacks. */
export function createAdvertComposer(
  postings: readonly Posting[],
  getWording: GetWording,
  random: () => number,
): () => TrainingSentence[] {
  const pools = createPools(postings, getWording);
  const pickCount = (min: number, max: number): number =>
    min + Math.floor(random() * (max - min + 1));

  function composeSection(): TrainingSentence[] {
    const hasBullets = random() < 0.4;
    const section = pickItem(SECTIONS, random);
    const sentences = section.flatMap(([poolName, role, min, max]) =>
      Array.from({ length: pickCount(min, max) }, () => {
        const text = pickItem(pools[poolName], random);
        const isBullet =
          hasBullets && (!/Headings|notices|controls/.test(poolName) || random() < 0.1);
        const line = { text, isBullet, followsGap: false };
        return { text, line, wording: getWording(text), roles: [role] };
      }),
    );
    const isParagraph = UNHEADED_SECTIONS.includes(section) && random() < 0.6;
    if (!isParagraph) return sentences;
    const text = sentences.map((sentence) => sentence.text).join(' ');
    const line = { text, isBullet: false, followsGap: false };
    return sentences.map((sentence) => ({ ...sentence, line }));
  }

  return () => Array.from({ length: pickItem(SECTION_COUNTS, random) }, composeSection).flat();
}

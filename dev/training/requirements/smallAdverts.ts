import type { Role } from '@/domain/postings/roles';
import { pickItem } from '../random';
import type { TrainingSentence } from './alignment';
import type { Posting } from './corpus';
import { createSentencePools, type GetWording, type PoolName } from './sentencePools';

/** Consecutive sentences of one pool. There is one, unless the counts say otherwise. */
type Run = [poolName: PoolName, role: Role, minCount?: number, maxCount?: number];

const HEADING: Run = ['requirementHeadings', 'requirementHeading'];
const SUBHEADING: Run = ['vagueHeadings', 'requirementHeading'];
const MISLEADING_HEADING: Run = ['requirementHeadings', 'other'];
const OTHER_HEADING: Run = ['otherHeadings', 'other'];
const REQUIREMENTS: Run = ['requirements', 'requirement', 1, 3];
const KEYWORDS: Run = ['keywords', 'requirement', 1, 3];
const DEMAND: Run = ['demands', 'requirement'];
const DUTIES: Run = ['duties', 'other', 1, 3];

const LISTS: Run[][] = [
  [HEADING, REQUIREMENTS],
  [HEADING, KEYWORDS],
  [HEADING, ['requirements', 'requirement', 0, 3], ['keywords', 'requirement']],
];
const OTHER_SECTIONS: Run[][] = [
  [OTHER_HEADING, DUTIES],
  [OTHER_HEADING, ['others', 'other', 1, 4]],
  [OTHER_HEADING, ['keywords', 'other', 1, 3]],
  [OTHER_HEADING, ['keywords', 'other'], ['others', 'other', 0, 2]],
  [
    ['controls', 'other', 1, 2],
    ['keywords', 'other', 0, 3],
  ],
  [
    ['notices', 'other'],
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
  [['prose', 'other', 5, 45], DEMAND, ['duties', 'other', 0, 2]],
];
const RARE_SECTIONS: Run[][] = [
  [DEMAND],
  [SUBHEADING, ['requirements', 'requirement', 2, 3]],
  [HEADING, SUBHEADING, KEYWORDS, HEADING, KEYWORDS],
  [HEADING, KEYWORDS, KEYWORDS],
  [HEADING, REQUIREMENTS, SUBHEADING, KEYWORDS],
  [HEADING, REQUIREMENTS, ['controls', 'other']],
  [HEADING, REQUIREMENTS, ['unfamiliarHeadings', 'other'], DUTIES],
  [HEADING, ['notices', 'other', 1, 2], REQUIREMENTS],
  [['prose', 'other', 5, 30], HEADING, ['lowerCaseWords', 'requirement', 2, 5]],
  [['introductions', 'requirement'], KEYWORDS],
  [OTHER_HEADING, ['requirements', 'other'], ['others', 'other', 2, 3]],
  [OTHER_HEADING, DUTIES, DEMAND, DUTIES],
  [
    ['menuHeadings', 'other'],
    ['controls', 'other', 2, 4],
  ],
  [MISLEADING_HEADING, ['typicalDuties', 'other', 3, 5]],
];
const COMMON_SECTIONS = [...LISTS, ...OTHER_SECTIONS, ...UNHEADED_SECTIONS];
const SECTIONS = [...LISTS, ...COMMON_SECTIONS, ...COMMON_SECTIONS, ...RARE_SECTIONS];
const SECTION_COUNTS = [1, 1, 2, 2, 3, 4];
const UNLISTED_POOL = /(?<!vague)Headings|notices|controls|introductions/;

function joinIntoParagraph(sentences: readonly TrainingSentence[]): TrainingSentence[] {
  const text = sentences.map((sentence) => sentence.text).join(' ');
  const line = { text, isBullet: false, followsGap: false };
  return sentences.map((sentence) => ({ ...sentence, line }));
}

/** Returns a function that composes a typed advert of a few lines, which the corpus lacks. */
export function createAdvertComposer(
  postings: readonly Posting[],
  getWording: GetWording,
  random: () => number,
): () => TrainingSentence[] {
  const pools = createSentencePools(postings, getWording);

  function composeRun(
    [poolName, role, minCount = 1, maxCount = 1]: Run,
    hasBullets: boolean,
  ): TrainingSentence[] {
    const length = minCount + Math.floor(random() * (maxCount - minCount + 1));
    return Array.from({ length }, () => {
      const text = pickItem(pools[poolName], random);
      const isBullet = hasBullets && (!UNLISTED_POOL.test(poolName) || random() < 0.1);
      const line = { text, isBullet, followsGap: false };
      return { text, line, wording: getWording(text), roles: [role] };
    });
  }

  function composeSection(): TrainingSentence[] {
    const section = pickItem(SECTIONS, random);
    const hasBullets = random() < 0.4 && section[0]?.[0] !== 'controls';
    const sentences = section.flatMap((run) => composeRun(run, hasBullets));
    const isParagraph = UNHEADED_SECTIONS.includes(section) && random() < 0.6;
    return isParagraph ? joinIntoParagraph(sentences) : sentences;
  }

  return () => Array.from({ length: pickItem(SECTION_COUNTS, random) }, composeSection).flat();
}

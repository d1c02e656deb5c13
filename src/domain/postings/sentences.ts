import { memoizeByText } from '../../utils/memoize';
import { createExactPattern } from '../../utils/phrasePatterns';
import { readLines, type Line } from './lines';
import { CACHE_SIZE, toPlainWords } from './plainWords';
import { splitSentences } from './splitting';
import { readWording, type Wording } from './wording';

export interface Sentence {
  text: string;
  /** The sentences of one line share this object. */
  line: Line;
  wording: Wording;
}

/** What follows these lines of a page is about other jobs, or is a form or a consent panel. */
const ADVERT_END = createExactPattern(
  `(similar|related|recommended|other|more|latest|featured) (jobs?|roles|vacancies|positions|openings|searches)( ~ [a-z]+)?,
   people also viewed, you (may|might) also (like|be interested in), jobs (you (may|might) like|like this), first name,
   submit (your )?application, privacy preference cent(er|re), manage consent preferences( ~ [a-z]+)?`,
  '(ahnliche|weitere) (jobs|stellen*), diese jobs ~ ~ interessieren, vorname',
  "(offres|emplois|annonces) ~ similaires, (d')?autres offres, ces offres ~ interesser, prenom",
  '(ofertas|empleos|trabajos) ~ (similares|relacionad[oa]s), otras ofertas',
);
const MIN_ADVERT_PROBABILITY = 0.8;

const splitLine = memoizeByText<readonly string[]>(splitSentences, CACHE_SIZE);

/** Cuts a whole pasted page where its advert ends. A menu above the advert has the same words. */
function removePageTail(sentences: Sentence[]): Sentence[] {
  const start = sentences.findIndex(
    ({ wording }) => wording.requirementProbability > MIN_ADVERT_PROBABILITY,
  );
  const end = sentences.findIndex(
    ({ text, line }, index) =>
      index > start && text === line.text && ADVERT_END.test(toPlainWords(text)),
  );
  return start >= 0 && end >= 0 ? sentences.slice(0, end) : sentences;
}

export function readSentences(posting: string, getWording = readWording): Sentence[] {
  const sentences = readLines(posting).flatMap((line) =>
    splitLine(line.text).map((text) => ({ text, line, wording: getWording(text) })),
  );
  return removePageTail(sentences);
}

import type { Sentence } from '../compareSentence';
import { findStatedWords, getStatedShare } from '../matching';
import { selectSources } from '../selectSources';
import { getJobId, isJob, isStatement, lookUpSources } from '../sources';
import { isNew, type Word } from '../words';

const MIN_MOVED_WORD_COUNT = 2;

export function findMovedAchievement(sentence: Sentence): Word[][] {
  const { words, scopeKind, careerByStem, candidates } = sentence;
  const newWords = words.filter(isNew);
  if (scopeKind !== 'entry' || newWords.length < MIN_MOVED_WORD_COUNT) return [];
  const statements = new Set(lookUpSources(newWords, careerByStem).filter(isStatement));
  const others = [...statements].filter((source) => !candidates.includes(source));
  const bestWords = selectSources(sentence, others)[0]?.words ?? [];
  if (findStatedWords(newWords, bestWords).length < MIN_MOVED_WORD_COUNT) return [];
  return getStatedShare(bestWords, words) >= 0.5 ? [findStatedWords(words, bestWords)] : [];
}

/** Finds a sentence of a letter that names one employer and states an achievement from another. */
export function findWrongEmployer({ words, scopeKind, sources, career }: Sentence): Word[][] {
  const achievement = sources.find(({ item }) => item?.kind === 'achievement' && item.experienceId);
  if (scopeKind !== 'application' || !achievement) return [];
  const jobs = career.filter((job) => isJob(job) && getStatedShare(job.organisation, words) === 1);
  if (jobs.map(getJobId).includes(getJobId(achievement))) return [];
  return jobs.map((job) => findStatedWords(words, job.organisation));
}

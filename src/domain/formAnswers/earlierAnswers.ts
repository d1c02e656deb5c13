import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { STATEMENT_ID, type FormAnswer, type FormAnswers } from '../../types/formAnswer.types';
import { MAX_EARLIER_NAME_COUNT, type Line } from '../../types/line.types';
import { hashText } from '../../utils/hash';
import { compareByLastUpdate } from '../../utils/instants';
import { countSharedStems, getKeywordStems, measureStemOverlap } from '../fit/stemOverlap';
import { adaptLines } from '../letter/adaptLines';
import { insertParagraph } from '../letter/insertSentence';
import { getBody, getPrintedLines } from '../lines/lineText';
import { getQuestionTopics } from './questionTopics';
import { insertUnderHeading, splitStatement } from './statement';

export interface EarlierAnswer {
  key: string;
  application: Application;
  question: string;
  lines: Line[];
  body: string;
}

const MIN_SIMILARITY = 0.4;
/** An answer that only mentions what is asked counts for less than one to the same question. */
const BODY_WEIGHT = 0.6;

/** Each part of a supporting statement is an answer to its heading. */
function splitAnswer(answer: FormAnswer): Pick<FormAnswer, 'id' | 'question' | 'lines'>[] {
  const parts = answer.id === STATEMENT_ID ? splitStatement(answer.lines) : [];
  if (parts.length === 0) return [answer];
  return parts.map(({ heading, lines }) => ({ id: heading.id, question: heading.text, lines }));
}

/** Lists what the user wrote for applications other than `applicationId`, the newest first. */
export function listEarlierAnswers(
  records: readonly FormAnswers[],
  applications: readonly Application[],
  applicationId: string,
): EarlierAnswer[] {
  const applicationsById = new Map(applications.map((item) => [item.id, item]));
  return records
    .filter(({ id }) => id !== applicationId)
    .sort(compareByLastUpdate)
    .flatMap((record) => {
      const application = applicationsById.get(record.id);
      if (!application) return [];
      return record.answers.flatMap(splitAnswer).map(({ id, question, lines }) => ({
        key: `${record.id}/${id}`,
        application,
        question,
        lines,
        body: getBody(lines),
      }));
    })
    .filter(({ body }) => body !== '');
}

/** From 0 to 2: the Dice coefficient of the keywords, plus 1 for the same stock question. */
function measureSimilarity(firstQuestion: string, secondQuestion: string): number {
  const [first, second] = [getQuestionTopics(firstQuestion), getQuestionTopics(secondQuestion)];
  const isSameStockQuestion = first.stockTopics.some((topic) => second.stockTopics.includes(topic));
  return measureStemOverlap(first.stems, second.stems) + Number(isSameStockQuestion);
}

export function isSimilarQuestion(firstQuestion: string, secondQuestion: string): boolean {
  return measureSimilarity(firstQuestion, secondQuestion) >= MIN_SIMILARITY;
}

/** Returns those of `answers` that suit `question`, the best first. */
export function findSuitedAnswers(
  question: string,
  answers: readonly EarlierAnswer[],
): EarlierAnswer[] {
  const { stems } = getQuestionTopics(question);
  const getScore = (answer: EarlierAnswer): number =>
    measureSimilarity(question, answer.question) +
    (BODY_WEIGHT * countSharedStems(stems, getKeywordStems(answer.body))) / Math.max(stems.size, 1);
  return answers
    .map((answer) => ({ answer, score: getScore(answer) }))
    .filter(({ score }) => score >= MIN_SIMILARITY)
    .sort((first, second) => second.score - first.score)
    .map(({ answer }) => answer);
}

/** The ids of the lines that are copied from `earlier` start with this. */
function getLineIdPrefix(earlier: EarlierAnswer): string {
  return `${hashText(earlier.key, 6)}-`;
}

export function containsEarlierAnswer(lines: readonly Line[], earlier: EarlierAnswer): boolean {
  const prefix = getLineIdPrefix(earlier);
  return getPrintedLines(lines).some(({ id }) => id.startsWith(prefix));
}

/** Adds `earlier`, adapted to `application`, under the heading `requirement` or else at the end. */
export function addEarlierAnswer(
  answer: FormAnswer,
  earlier: EarlierAnswer,
  target: { application: Application; evidence: readonly Evidence[]; requirement?: string },
): FormAnswer {
  const { application, evidence, requirement } = target;
  const adapted = adaptLines(earlier.lines, {
    from: earlier.application,
    to: application,
    evidence,
  });
  const lines = adapted.lines.map((line) => ({ ...line, id: getLineIdPrefix(earlier) + line.id }));
  const earlierNames = new Set([...adapted.earlierNames, ...(answer.earlierNames ?? [])]);
  return {
    ...answer,
    lines: requirement
      ? insertUnderHeading(answer.lines, requirement, lines)
      : insertParagraph(answer.lines, lines),
    earlierNames: [...earlierNames].slice(0, MAX_EARLIER_NAME_COUNT),
  };
}

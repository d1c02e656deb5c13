import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import {
  FIT_LIMITS,
  type AnswerState,
  type EvidenceDecision,
  type FitAnswers,
  type RequirementAnswer,
  type Verdict,
} from '../../types/fit.types';
import type { Change } from '../../types/records.types';
import { memoizeByText } from '../../utils/memoize';
import { fold } from '../../utils/text';
import { upsertRecord } from '../records/changes';
import { collections } from '../records/collections';

/** One action of the user on one requirement. An undefined value withdraws the earlier one. */
export type AnswerEdit =
  | { evidenceIds: readonly string[]; decision: EvidenceDecision | undefined }
  | { verdict: Verdict | undefined };

/** An answer stays with its requirement through edits of case, accents, spacing and end marks. */
const normalizeRequirement = memoizeByText((requirement) =>
  fold(requirement).replace(/[\s,;]+|\.(?!\S)/g, ''),
);

export function findAnswer(
  record: FitAnswers | undefined,
  requirement: string,
): RequirementAnswer | undefined {
  return record?.answers.find(
    ({ key }) => normalizeRequirement(key) === normalizeRequirement(requirement),
  );
}

/** Returns the items with `decision`, in the order decided. Deleted items are left out. */
export function listDecidedItems(
  answer: RequirementAnswer | undefined,
  decision: EvidenceDecision,
  itemsById: ReadonlyMap<string, Evidence>,
): Evidence[] {
  return (answer?.items ?? [])
    .filter((item) => item.decision === decision)
    .flatMap(({ key }) => itemsById.get(key) ?? []);
}

/** Returns undefined while the requirement needs an answer, as it does if its evidence is deleted. */
export function getAnswerState(
  answer: RequirementAnswer | undefined,
  itemsById: ReadonlyMap<string, Evidence>,
): AnswerState | undefined {
  const isConfirmed = listDecidedItems(answer, 'confirmed', itemsById).length > 0;
  return isConfirmed ? 'confirmed' : answer?.verdict;
}

/** A verdict and a confirmation exclude each other, so each withdraws the other. */
function applyEdit(answer: RequirementAnswer, edit: AnswerEdit): RequirementAnswer {
  if ('verdict' in edit) {
    const dismissedItems = answer.items.filter(({ decision }) => decision === 'dismissed');
    return { ...answer, verdict: edit.verdict, items: dismissedItems };
  }
  const { evidenceIds, decision } = edit;
  const items = [
    ...answer.items.filter(({ key }) => !evidenceIds.includes(key)),
    ...(decision ? evidenceIds.map((key) => ({ key, decision })) : []),
  ];
  return {
    ...answer,
    verdict: decision === 'confirmed' ? undefined : answer.verdict,
    items: items.slice(-FIT_LIMITS.itemsPerAnswer),
  };
}

interface AnswerTarget {
  application: Pick<Application, 'id' | 'requirements'>;
  requirement: string;
  answerRecords: readonly FitAnswers[];
}

export function buildAnswerChange(
  { application, requirement, answerRecords }: AnswerTarget,
  edit: AnswerEdit,
): Change {
  const record = answerRecords.find(({ id }) => id === application.id);
  const previous = findAnswer(record, requirement);
  const edited = applyEdit(previous ?? { key: requirement, items: [] }, edit);
  const stored = record?.answers ?? [];
  const answers = previous
    ? stored.map((answer) => (answer === previous ? edited : answer))
    : [...stored, edited];

  // The answer of a reworded requirement is kept, to be suggested for the new wording, until full.
  const inUse = application.requirements.map((each) => findAnswer(record, each));
  const evictedAnswer =
    answers.length > FIT_LIMITS.answers && stored.find((answer) => !inUse.includes(answer));
  return upsertRecord(collections.fitAnswers, record, application.id, {
    answers: answers.filter((answer) => answer !== evictedAnswer),
  });
}

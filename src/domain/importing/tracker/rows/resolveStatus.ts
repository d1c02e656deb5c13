import { getFurthestStage, getStatusRank } from '@/domain/applications/stages';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import type { Status } from '@/types/application.types';
import { quoteText } from '../quoteText';
import { getStageWords } from '../sheets/stageHeadings';
import type { StatusWord } from '../statuses/statusColumn';
import { chooseOutcome, recogniseStatus } from '../statusWords';
import type { StatusFields } from '../tracker';
import type { Milestone } from './milestones';
import type { StrayStatus } from './strayStatuses';

export type Milestones = Record<
  'applied' | 'interviewing' | 'offer' | 'rejected' | 'closed',
  Milestone[]
>;

/** Everything in a row that indicates its status. */
interface StatusSignals {
  words: readonly StatusWord[];
  reached: Milestones;
  strayStatus?: StrayStatus;
  hasAppliedDateColumn: boolean;
}

/** `Pending` beside an empty date of applying more often means that applying is what is pending. */
function seemsUnsent({ words, reached, hasAppliedDateColumn }: StatusSignals): boolean {
  const isOnlyVague =
    words.length > 0 && words.every(({ mayBeUnsent, isAnswered }) => mayBeUnsent && !isAnswered);
  return isOnlyVague && hasAppliedDateColumn && Object.values(reached).flat().length === 0;
}

export function findFurthestStage(stages: readonly (Status | undefined)[]): Status {
  return stages.reduce<Status>(
    (best, stage) =>
      stage && stage !== 'closed' && getStatusRank(stage) > getStatusRank(best) ? stage : best,
    'saved',
  );
}

/**
 * A definite status word sets the stage. Dates and ticks set it where the words are absent or
 * vague, and can close a row whatever its words are.
 */
export function resolveStatus(signals: StatusSignals, statedPreviousStatus?: Status): StatusFields {
  if (seemsUnsent(signals)) return { status: 'saved' };
  const { words, reached, strayStatus } = signals;
  const definiteWords = words.filter(({ isVague }) => !isVague);
  const isDefinite = definiteWords.length > 0;
  const hasOffer =
    reached.offer.length > 0 || words.some((word) => word.statusFields?.status === 'offer');
  // Beside an offer, the doubtful `Declined` is said of the offer.
  const readWord = ({ text, statusFields, isDoubtful }: StatusWord): StatusFields | [] =>
    (isDoubtful && hasOffer ? recogniseStatus(text) : undefined) ?? statusFields ?? [];
  const wordStatuses = isDefinite
    ? definiteWords.flatMap(readWord)
    : [...words, strayStatus].flatMap((signal) => signal?.statusFields ?? []);
  const wordStages = wordStatuses.map(({ status }) => status);
  const milestoneStages = (['applied', 'interviewing', 'offer'] as const).filter(
    (stage) => reached[stage].length > 0,
  );
  const isRejected = reached.rejected.length > 0;
  if (!wordStages.includes('closed') && !isRejected && reached.closed.length === 0) {
    // A vague word that the user has matched to Saved is not overridden by the row's date.
    const ignoresMilestones = isDefinite || wordStages.includes('saved');
    return {
      status: findFurthestStage(
        ignoresMilestones ? wordStages : [...wordStages, ...milestoneStages],
      ),
    };
  }

  const closings = reached.closed.flatMap(
    ({ heading }) => recogniseStatus(getStageWords(heading)) ?? [],
  );
  const outcomes = [...wordStatuses, ...closings].flatMap(({ outcome }) => outcome ?? []);
  const previousStages = wordStatuses.map(({ previousStatus }) => previousStatus);
  const closed: StatusFields = {
    status: 'closed',
    outcome: chooseOutcome(outcomes.concat(isRejected ? 'rejected' : [])),
    previousStatus: findFurthestStage([...wordStages, ...milestoneStages, ...previousStages]),
  };
  return { ...closed, previousStatus: statedPreviousStatus ?? getFurthestStage(closed) };
}

/** Describes a stage column that is beyond `status`. Many sheets date a row that is only saved. */
function describeStageConflict(status: Status, signals: StatusSignals): string | undefined {
  const { reached, strayStatus } = signals;
  const isBefore = (other: Status): boolean => getStatusRank(status) < getStatusRank(other);
  const [milestone] = [
    ...(strayStatus && isBefore(strayStatus.statusFields.status) ? [strayStatus.cell] : []),
    ...(isBefore('offer') ? reached.offer : []),
    ...(isBefore('interviewing') ? reached.interviewing : []),
    ...(isBefore('applied') ? reached.applied.filter(({ day }) => !day) : []),
  ];
  return (
    milestone &&
    `Its status is ${STATUS_LABELS[status]}, but ${quoteText(milestone.heading)} says that it went further.`
  );
}

/** Describes status columns that disagree on whether the user has applied. */
function describeWordConflict(words: readonly StatusWord[]): string | undefined {
  const [saved, applied] = (['saved', 'applied'] as const).map((status) =>
    words.find(({ statusFields, isVague }) => statusFields?.status === status && !isVague),
  );
  if (!saved || !applied) return undefined;
  return `It says both ${quoteText(saved.text)} and ${quoteText(applied.text)}. Have you applied?`;
}

export function describeStatusDoubt(status: Status, signals: StatusSignals): string | undefined {
  if (seemsUnsent(signals)) return 'It has no date of applying. Have you applied?';
  const { words, reached, strayStatus } = signals;
  if (strayStatus?.statusFields.status === status && words.every(({ isVague }) => isVague)) {
    const { text, heading } = strayStatus.cell;
    return `Its status is a guess from ${quoteText(text)} under ${quoteText(heading)}.`;
  }
  const stageConflict = describeStageConflict(status, signals);
  if (stageConflict || status !== 'applied' || reached.applied.length > 0) return stageConflict;
  return describeWordConflict(words);
}

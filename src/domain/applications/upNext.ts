import type { Application } from '../../types/application.types';
import { daysAfter } from '../../utils/days';
import { needsDebrief } from '../interview/interviewTimes';
import type { Clock } from './clock';
import type { NextStep } from './nextSteps';
import {
  compareSteps,
  getDatedSteps,
  hasStepEnded,
  getPendingSteps,
  createStep,
} from './nextSteps';

/** Days without news or a follow-up after which an application counts as silent. */
const SILENCE_THRESHOLD_DAYS = 14;
const DEBRIEF_PROMPT_DAYS = 7;
/** The `thisWeek` group ends before today's weekday recurs. */
const THIS_WEEK_DAYS = 6;

export const DATED_GROUPS = ['overdue', 'today', 'thisWeek', 'later'] as const;
export type DatedGroup = (typeof DATED_GROUPS)[number];
export type UpNextGroups = Record<DatedGroup | 'silent', NextStep[]>;

/** Counts from the stage's own date, which closing and reopening does not change. */
function getSilenceSteps(application: Application, cutoffDay: string): NextStep[] {
  const { status, statusDate, followedUpDate = '', interviews = [] } = application;
  if (status !== 'applied' && status !== 'interviewing') return [];
  const stageDate = status === 'applied' ? application.appliedDate : application.interviewingDate;
  const lastNewsDay = interviews.reduce(
    (latest, { date }) => (date > latest ? date : latest),
    stageDate ?? statusDate,
  );
  const isSilent = lastNewsDay <= cutoffDay && followedUpDate <= cutoffDay;
  return isSilent ? [createStep(application, 'silence', lastNewsDay)] : [];
}

function getDebriefSteps(application: Application, clock: Clock, cutoffDay: string): NextStep[] {
  if (application.status === 'closed') return [];
  return (application.interviews ?? [])
    .filter((interview) => interview.date >= cutoffDay && needsDebrief(interview, clock))
    .map((interview) => createStep(application, 'debrief', interview.date, interview));
}

/**
 * Returns a function that lists an application's open steps. A silence is listed only if there is
 * no other step. The cutoff days are computed once, because date arithmetic is slow.
 */
function createStepFinder(clock: Clock): (application: Application) => NextStep[] {
  const silenceCutoffDay = daysAfter(clock.today, -SILENCE_THRESHOLD_DAYS);
  const debriefCutoffDay = daysAfter(clock.today, -DEBRIEF_PROMPT_DAYS);
  return (application) => {
    const steps = [
      ...getPendingSteps(application, clock.today).filter((step) => !hasStepEnded(step, clock)),
      ...getDebriefSteps(application, clock, debriefCutoffDay),
    ];
    return steps.length > 0 ? steps : getSilenceSteps(application, silenceCutoffDay);
  };
}

function getGroupName(
  { kind, date }: NextStep,
  today: string,
  lastDayOfWeek: string,
): keyof UpNextGroups {
  if (kind === 'silence') return 'silent';
  if (kind === 'debrief' || date === today) return 'today';
  if (date < today) return 'overdue';
  return date <= lastDayOfWeek ? 'thisWeek' : 'later';
}

/** Each group is in date order. Debriefs come last, so that they never hide a step that is due. */
export function getUpNextGroups(applications: readonly Application[], clock: Clock): UpNextGroups {
  const lastDayOfWeek = daysAfter(clock.today, THIS_WEEK_DAYS);
  const groups: UpNextGroups = { overdue: [], today: [], thisWeek: [], later: [], silent: [] };
  for (const step of applications.flatMap(createStepFinder(clock)).sort(compareSteps)) {
    groups[getGroupName(step, clock.today, lastDayOfWeek)].push(step);
  }
  groups.today.sort((a, b) => Number(a.kind === 'debrief') - Number(b.kind === 'debrief'));
  return groups;
}

export function hasUpNextSteps(groups: UpNextGroups): boolean {
  return Object.values(groups).some((steps) => steps.length > 0);
}

/**
 * Returns a function that finds an application's first open step or, failing that, the expired
 * deadline of one that is still saved.
 */
export function createSummaryStepFinder(
  clock: Clock,
): (application: Application) => NextStep | undefined {
  const findSteps = createStepFinder(clock);
  return (application) =>
    findSteps(application)[0] ?? getDatedSteps(application).find(({ kind }) => kind === 'deadline');
}

/** Returns the steps for an application's own screen: the open ones, and then those that are past. */
export function getDetailSteps(application: Application, clock: Clock): NextStep[] {
  const openSteps = createStepFinder(clock)(application);
  const pastSteps = getDatedSteps(application).filter(
    ({ key, kind }) => !openSteps.some((step) => step.key === key && step.kind === kind),
  );
  return [...openSteps, ...pastSteps.reverse()];
}

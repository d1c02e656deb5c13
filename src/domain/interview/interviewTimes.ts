import type { Interview } from '../../types/application.types';
import type { Clock } from '../applications/clock';

/** Interviews store no end time. */
const ASSUMED_DURATION_MINUTES = 60;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** An interview without a `time` lasts until midnight. */
export function hasInterviewEnded({ date, time }: Interview, clock: Clock): boolean {
  if (date !== clock.today || !time) return date < clock.today;
  return getMinuteOfDay(clock.time) >= getMinuteOfDay(time) + ASSUMED_DURATION_MINUTES;
}

export function needsDebrief(interview: Interview, clock: Clock): boolean {
  return !interview.debrief && !interview.isDebriefSkipped && hasInterviewEnded(interview, clock);
}

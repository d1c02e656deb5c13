import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import type { Application } from '../../types/application.types';
import { dayOf, daysAfter } from '../../utils/days';
import { formatRole } from '../applications/formatRole';
import { getPendingSteps, type NextStep } from '../applications/nextSteps';
import { describeStep } from '../applications/stepWording';

export interface Reminder {
  /** Changes with `time`. */
  id: string;
  applicationId: string;
  time: Date;
  title: string;
  body: string;
}

/** iOS keeps at most this many scheduled notifications for an app. */
export const MAX_REMINDER_COUNT = 64;

/** Android may deliver an inexact alarm up to an hour late. */
const HOURS_BEFORE_INTERVIEW = 2;

function getReminderTimes({ kind, date, interview }: NextStep): Date[] {
  const getTime = (daysBefore: number, clockTime: string): Date =>
    parseISO(`${daysAfter(date, -daysBefore)}T${clockTime}`);
  if (kind === 'followUp') return [getTime(0, '09:00')];
  if (kind !== 'interview') return [getTime(2, '09:00'), getTime(0, '09:00')];
  return [
    getTime(1, '18:00'),
    interview?.time
      ? addHours(getTime(0, interview.time), -HOURS_BEFORE_INTERVIEW)
      : getTime(0, '08:00'),
  ];
}

/** Returns the earliest reminders after `now`, in time order. */
export function planReminders(applications: readonly Application[], now: Date): Reminder[] {
  return applications
    .flatMap((application) => getPendingSteps(application, dayOf(now)))
    .flatMap((step) => getReminderTimes(step).map((time) => ({ step, time })))
    .filter(({ time }) => time > now)
    .sort((a, b) => a.time.getTime() - b.time.getTime())
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ step, time }) => ({
      id: `${step.key}-${time.getTime()}`,
      applicationId: step.application.id,
      time,
      title: describeStep(step, dayOf(time)),
      body: formatRole(step.application),
    }));
}

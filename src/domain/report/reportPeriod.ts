import * as v from 'valibot';
import { daySchema } from '../../types/fields.types';
import { daysAfter } from '../../utils/days';

/** Both days are included. */
export const reportPeriodSchema = v.pipe(
  v.object({ from: daySchema, to: daySchema }),
  v.forward(
    v.check(({ from, to }) => from <= to, 'Choose a day no earlier than the first.'),
    ['to'],
  ),
);
export type ReportPeriod = v.InferOutput<typeof reportPeriodSchema>;

interface PeriodPreset {
  label: string;
  period: ReportPeriod;
}

function getMonthStart(day: string): string {
  return `${day.slice(0, 7)}-01`;
}

export function getDefaultPeriod(today: string): ReportPeriod {
  return { from: daysAfter(today, -27), to: today };
}

/** `firstDay` is the day of the first application. */
export function getPeriodPresets(today: string, firstDay: string): PeriodPreset[] {
  const lastMonthEnd = daysAfter(getMonthStart(today), -1);
  return [
    { label: '4 weeks', period: getDefaultPeriod(today) },
    { label: 'This month', period: { from: getMonthStart(today), to: today } },
    { label: 'Last month', period: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd } },
    { label: 'All', period: { from: firstDay, to: today } },
  ];
}

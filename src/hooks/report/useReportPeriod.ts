import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';
import {
  getDefaultPeriod,
  reportPeriodSchema,
  type ReportPeriod,
} from '../../domain/report/reportPeriod';

interface PeriodForm {
  control: Control<ReportPeriod, unknown, ReportPeriod>;
  /** Undefined while a field is invalid. */
  period: ReportPeriod | undefined;
  setPeriod: (period: ReportPeriod) => void;
}

export function useReportPeriod(today: string): PeriodForm {
  const { control, reset, trigger } = useForm<ReportPeriod, unknown, ReportPeriod>({
    resolver: standardSchemaResolver(reportPeriodSchema),
    defaultValues: getDefaultPeriod(today),
  });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  // The form is never submitted, and a change of `from` can make `to` valid or invalid.
  useEffect(() => void trigger(), [trigger, from, to]);

  const period = useMemo(
    () => (v.is(reportPeriodSchema, { from, to }) ? { from, to } : undefined),
    [from, to],
  );
  return { control, period, setPeriod: reset };
}

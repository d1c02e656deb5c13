// A tailored CV with suggestions waiting, so that the sample account shows each level of the guard.
import { buildTailoredCopyChanges } from '@/domain/cv/tailoredCopy';
import { insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { Application } from '@/types/application.types';
import type { Cv } from '@/types/cv.types';
import type { Change } from '@/types/records.types';
import { now } from '@/utils/days';
import { createGuard } from '../../functions/src/ai/guard/createGuard';
import { screenRewrite } from '../../functions/src/ai/screening/screenRewrite';
import { ANALYST_EVIDENCE as evidence, ANALYST_PROFILE as profile } from './analystCareer';

/** An answer with the errors that real models make, by section key. */
const BODIES: Record<string, string> = {
  summary:
    'Data analyst with a degree in Mathematics and Statistics and a background in retail and logistics. Former Microsoft analyst. I turn messy operational data into reports that managers act on.',
  northwind: [
    'Reporting and analysis for the buying and supply teams of a grocery wholesaler.',
    '• Introduced automated data quality checks in Python that detect pricing errors before they reach invoices',
    '• Designed Power BI and Tableau dashboards on stock and margin that 60 buyers and depot managers use every day',
    '• Rebuilt the weekly sales report as SQL models in dbt, cutting its preparation from two days to 40 minutes and improving forecast accuracy',
  ].join('\n'),
  skills: 'Programming: Python, SQL\nAnalysis: Forecasting, Data modelling, A/B testing',
};

export function buildSuggestionChanges(application: Application, base: Cv): Change[] {
  const cvId = `${application.id}-cv`;
  const guard = createGuard(evidence, application);
  const screenings = base.sections.map((section) =>
    screenRewrite(section, BODIES[section.key] ?? '', { guard, mode: 'guided', profile }),
  );
  const copy = { id: cvId, application, profile, evidence, base, defaultSettings: base.settings };
  return [
    ...buildTailoredCopyChanges({ ...copy, cvs: [], replacedCvs: [] }),
    insertRecord(collections.tailorRuns, {
      id: 'sample-run',
      job: 'tailor',
      mode: 'guided',
      applicationId: application.id,
      cvId,
      state: 'ready',
      createdAt: now(),
      leftOut: screenings.flatMap(({ leftOut }) => leftOut),
    }),
    ...screenings
      .flatMap(({ suggestions }) => suggestions)
      .map((suggestion) => insertRecord(collections.suggestions('sample-run'), suggestion)),
  ];
}

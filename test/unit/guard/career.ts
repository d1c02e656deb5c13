import { ANALYST_EVIDENCE } from '~/dev/seed/analystCareer';
import { createGuard } from '~/functions/src/ai/guard/createGuard';

const USED_IDS = /^(?:northwind|contoso|degree|power-bi|sql|python|forecasting|excel|dbt)/;

const evidence = ANALYST_EVIDENCE.filter(({ id }) => USED_IDS.test(id));

export const guard = createGuard(evidence, {
  title: 'Senior Data Analyst',
  employer: 'Fabrikam',
  requirements: ['Tableau', 'Stakeholder mapping', 'CIMA qualified'],
});

export const GENERAL_SCOPE = { kind: 'general', ownTexts: [] };

export const createJobScope = (jobId, ...ownTexts) => ({
  kind: 'entry',
  evidenceIds: [jobId],
  ownTexts,
});

/** Returns each finding that is more than a quiet mark, as `kind: words`. */
export function checkText(text, scope = GENERAL_SCOPE) {
  const { findings } = guard(scope)(text);
  return findings
    .filter(({ kind }) => kind !== 'word')
    .map((finding) => `${finding.kind}: ${finding.text}`);
}

import { expect, it } from 'vitest';
import { findUnsupportedSkill } from '~/dev/functions/findUnsupportedSkill';

const createModelInput = (requirements) => ({
  role: { requirements },
  evidence: [{ kind: 'skill', text: 'SQL' }],
  sections: [{ kind: 'summary', title: 'Summary', body: 'Builds Tableau dashboards.' }],
});

it('returns the first name that neither the evidence nor the CV has', () => {
  const input = createModelInput(['Advanced SQL', 'Fluent in Tableau', 'Knowledge of Snowflake']);
  expect(findUnsupportedSkill(input)).toBe('Snowflake');
});

it('ignores a capital at the start of a requirement', () => {
  expect(findUnsupportedSkill(createModelInput(['Forecasting']))).toBeUndefined();
});

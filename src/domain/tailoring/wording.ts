import type { AiFeature } from '../../types/account.types';
import type { Finding } from '../../types/guard.types';
import type { LeftOut } from '../../types/tailoring.types';
import { groupItems } from '../../utils/arrays';
import { isWarning, type Warning } from './findings';

export const MODE_LABELS: Record<AiFeature, string> = {
  guided: 'Guided improvement',
  light: 'Light tailoring',
  assess: 'AI hints',
};

const WARNING_LABELS: Record<Warning['kind'], string> = {
  number: 'A figure that the source does not give',
  placeholder: 'A blank that the AI left to be filled in',
  skill: 'Not in the source',
  seniority: 'A bigger part than you wrote',
  outcome: 'A result that the source does not state',
  claim: 'Not in the source',
  otherJob: 'Not recorded under this job',
};

const LEFT_OUT_REASONS: Record<LeftOut['reasons'][number], string> = {
  employer: 'an employer that your evidence does not give here',
  date: 'a date that your evidence does not give here',
  qualification: 'a qualification that is not in your evidence',
  number: 'a figure that is not in your evidence',
  prediction: 'a forecast or a grade',
  beyondLight: 'more than a new order of bullets',
  tooLong: 'too much text',
};

/** Returns one message for each kind of warning among `findings`. */
export function describeWarnings(findings: readonly Finding[]): string[] {
  const warningsByLabel = groupItems(
    findings.filter(isWarning),
    ({ kind }) => WARNING_LABELS[kind],
  );
  return Array.from(
    warningsByLabel,
    ([label, warnings]) => `${label}: ${warnings.map(({ text }) => `“${text}”`).join(', ')}`,
  );
}

export function describeLeftOut({ reasons, quotes = [] }: LeftOut): string {
  const parts = reasons.map((reason, index) =>
    quotes[index] ? `“${quotes[index]}”, ${LEFT_OUT_REASONS[reason]}` : LEFT_OUT_REASONS[reason],
  );
  return `the AI wrote ${[...new Set(parts)].join(', and ')}`;
}

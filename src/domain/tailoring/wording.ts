import type { TailorMode } from '../../types/ai.types';
import type { Finding, LeftOut } from '../../types/tailoring.types';

export const MODE_LABELS: Record<TailorMode, string> = {
  guided: 'Guided improvement',
  light: 'Light tailoring',
};

const INVENTED = { employer: 'an employer', date: 'a date', qualification: 'a qualification' };

const DOUBTS: Record<Finding['kind'], string> = {
  employer: 'is not an employer in your evidence',
  date: 'is not a date in your evidence',
  qualification: 'is not a qualification in your evidence',
  number: 'is a number that your evidence does not give for this',
  skill: 'is not in your evidence',
  seniority: 'claims a bigger title or part than you wrote',
};

export function explainFlag({ kind, text }: Finding): string {
  return `“${text}” ${DOUBTS[kind]}.`;
}

export function explainLeftOut({ reasons }: LeftOut): string {
  const invented = reasons.flatMap((reason) =>
    reason === 'beyondLight' ? [] : [INVENTED[reason]],
  );
  return invented.length > 0
    ? `it added ${invented.join(' and ')} not found in your evidence`
    : 'it did more than reorder the bullets';
}

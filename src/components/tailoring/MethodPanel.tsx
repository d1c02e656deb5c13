import type { ReactElement } from 'react';
import { planBarrier, type PlanAllowance } from '../../domain/plan/allowance';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import type { TailorMethod } from '../../hooks/tailoring/useTailorSetup';
import { TAILOR_MODES } from '../../types/ai.types';
import { formatDay } from '../../utils/days';
import { countOf } from '../../utils/text';
import { Notice } from '../layout/Notice';
import { Panel } from '../layout/Panel';
import { RadioList, type RadioOption } from './RadioList';

interface Props {
  allowance: PlanAllowance | undefined;
  method: TailorMethod;
  onChoose: (method: TailorMethod) => void;
}

const DETAILS = {
  guided: 'AI suggests new wording for any section, from your evidence.',
  light: 'AI suggests a new summary and a new order of bullets. Nothing else changes.',
};

const BARRIERS = { notInPlan: 'Not in your plan', quota: 'No runs left' };

const BY_HAND: RadioOption<TailorMethod> = {
  value: 'hand',
  label: 'By hand',
  detail: 'Edit it yourself, with the role’s requirements ticking off as you go. No AI is used.',
};

export function MethodPanel({ allowance, method, onChoose }: Props): ReactElement {
  const modes = TAILOR_MODES.map((mode): RadioOption<TailorMethod> => {
    const reason = planBarrier(allowance, mode)?.reason;
    return {
      value: mode,
      label: MODE_LABELS[mode],
      detail: DETAILS[mode],
      barrier: reason && BARRIERS[reason],
    };
  });
  const hasAi = modes.some(({ barrier }) => barrier !== BARRIERS.notInPlan);

  return (
    <Panel title="How to tailor">
      {allowance && hasAi && (
        <Notice tone={allowance.left > 0 ? 'neutral' : 'warning'} icon="creation">
          {`${allowance.left} of ${countOf(allowance.limit, 'AI run')} left. Resets on ${formatDay(allowance.resetDate)}.`}
        </Notice>
      )}
      <RadioList
        label="How to tailor"
        options={[...modes, BY_HAND]}
        chosen={method}
        onChoose={onChoose}
      />
    </Panel>
  );
}

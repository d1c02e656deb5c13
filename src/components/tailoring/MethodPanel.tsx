import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanAllowance } from '../../domain/plan/allowance';
import type { ModeAvailability, TailorMethod } from '../../domain/tailoring/methods';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import { arrange } from '../../styles/arrange';
import { formatDay } from '../../utils/days';
import { countOf } from '../../utils/text';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { RadioList, type RadioOption } from './RadioList';

interface Props {
  allowance: PlanAllowance | undefined;
  modes: readonly ModeAvailability[];
  method: TailorMethod;
  onSelect: (method: TailorMethod) => void;
}

const MODE_DETAILS = {
  guided: 'AI suggests new wording for any section, from your evidence.',
  light: 'AI suggests a new summary and a new order of bullets. Nothing else changes.',
};

const DISABLED_LABELS = {
  notInPlan: 'Not in your plan',
  quota: 'No runs left',
  emptySource: 'Needs evidence',
};

const MANUAL_OPTION: RadioOption<TailorMethod> = {
  value: 'manual',
  label: 'By hand',
  detail: 'Tick the lines that suit the role, and edit them yourself. No AI is used.',
};

function RunAllowance({ allowance }: { allowance: PlanAllowance }): ReactElement {
  const remaining = `${allowance.left} of ${countOf(allowance.limit, 'AI run')} left`;
  const reset = `Resets on ${formatDay(allowance.resetDate)}`;
  return allowance.left > 0 ? (
    <View style={[arrange.wrap, styles.allowance]}>
      <Muted>{remaining}</Muted>
      <Muted>{reset}</Muted>
    </View>
  ) : (
    <Notice tone="warning" icon="lightning-bolt" title={remaining}>
      {reset}
    </Notice>
  );
}

export function MethodPanel({ allowance, modes, method, onSelect }: Props): ReactElement {
  const modeOptions = modes.map(({ mode, disabledReason }) => ({
    value: mode,
    label: MODE_LABELS[mode],
    detail: MODE_DETAILS[mode],
    disabledLabel: disabledReason && DISABLED_LABELS[disabledReason],
  }));
  const planHasTailoring = modes.some(({ disabledReason }) => disabledReason !== 'notInPlan');

  return (
    <Panel title="How to tailor">
      {allowance && planHasTailoring && <RunAllowance allowance={allowance} />}
      <RadioList
        label="How to tailor"
        options={[...modeOptions, MANUAL_OPTION]}
        value={method}
        onChange={onSelect}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  allowance: { justifyContent: 'space-between' },
});

import type { ReactElement } from 'react';
import { useAllowance } from '../../hooks/tailoring/useAllowance';
import { Loaded } from '../display/Loaded';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { PlanUsage } from './PlanUsage';

export function PlanPanel(): ReactElement {
  const loadedAllowance = useAllowance();
  const planName = loadedAllowance.value?.plan.name;
  return (
    <Panel title={planName ? `Your plan: ${planName}` : 'Your plan'} icon="lightning-bolt">
      <Loaded from={loadedAllowance}>
        {(allowance) =>
          allowance && allowance.limit > 0 ? (
            <PlanUsage allowance={allowance} />
          ) : (
            <Muted>
              This plan includes no AI runs. Everything else works without AI, including tailoring
              by hand. To change plan, ask whoever set up your account.
            </Muted>
          )
        }
      </Loaded>
    </Panel>
  );
}

import type { ReactNode } from 'react';
import type { Gap } from '../../domain/fit/commonGaps';
import { useCommonGaps } from '../../hooks/fit/useCommonGaps';
import type { Evidence } from '../../types/evidence.types';
import { countOf } from '../../utils/text';
import { Muted } from '../layout/Muted';
import { Panel } from '../layout/Panel';
import { Row } from '../layout/Row';
import { addEvidence } from './evidenceRoutes';
import { FirstFew } from './FirstFew';

interface Props {
  evidence: readonly Evidence[];
}

const EMPLOYERS_NAMED = 2;

function whoAsks({ askedBy }: Gap): string {
  const employers = [...new Set(askedBy.map(({ application }) => application.employer))];
  const others = employers.length > EMPLOYERS_NAMED ? ' and others' : '';
  return `${countOf(askedBy.length, 'application')} · ${employers.slice(0, EMPLOYERS_NAMED).join(', ')}${others}`;
}

export function CommonGaps({ evidence }: Props): ReactNode {
  const gaps = useCommonGaps(evidence);
  if (!gaps || (gaps.length === 0 && evidence.length === 0)) return null;
  return (
    <Panel title="Common gaps" icon="puzzle-outline">
      <Muted>
        {gaps.length > 0
          ? 'Your open applications ask for these, and your evidence does not mention them.'
          : 'None so far. What your open applications ask for and your evidence lacks will show here.'}
      </Muted>
      {gaps.length > 0 && (
        <FirstFew items={gaps} count={3}>
          {(gap) => (
            <Row
              key={gap.term}
              title={gap.term}
              subtitle={whoAsks(gap)}
              onPress={() =>
                addEvidence({ requirement: gap.askedBy[0]?.requirement, name: gap.term })
              }
            />
          )}
        </FirstFew>
      )}
    </Panel>
  );
}

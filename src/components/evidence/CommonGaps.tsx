import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Gap } from '../../domain/fit/commonGaps';
import { useOffline } from '../../hooks/useOffline';
import { countOf } from '../../utils/text';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { CHIP_LIST_STYLE, EvidenceChip } from './EvidenceChip';
import { addEvidence } from './evidenceRoutes';

interface Props {
  gaps: readonly Gap[];
}

export function CommonGaps({ gaps }: Props): ReactElement {
  const isOffline = useOffline();
  return (
    <Panel title="Common gaps" icon="puzzle-outline">
      <Muted>
        {gaps.length > 0
          ? 'Your open applications ask for these. Tap one to add your evidence for it.'
          : 'None so far. What your open applications ask for and your evidence lacks will show here.'}
      </Muted>
      {gaps.length > 0 && (
        <View style={CHIP_LIST_STYLE}>
          {gaps.map(({ term, askedBy }) => (
            <EvidenceChip
              key={term}
              label={term}
              detail={countOf(askedBy.length, 'role')}
              disabled={isOffline}
              onPress={() => addEvidence({ requirement: askedBy[0]?.requirement, name: term })}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}

import { useState, type ReactElement } from 'react';
import { isMarkedGap, type Gap } from '../../domain/fit/commonGaps';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { Evidence } from '../../types/evidence.types';
import { countOf, truncateText } from '../../utils/text';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { CHIP_LIST_STYLE, EvidenceChip } from './EvidenceChip';
import { FirstFew } from './FirstFew';
import { GapDialog } from './GapDialog';

interface Props {
  gaps: readonly Gap[];
  evidence: readonly Evidence[];
}

const MAX_LABEL_LENGTH = 60;
/** On a phone, more gaps would push the user's own evidence off the screen. */
const COLLAPSED_COUNTS = { narrow: 3, wide: 6 };

export function CommonGaps({ gaps, evidence }: Props): ReactElement {
  const { wide } = useWindowClass();
  const [openGap, setOpenGap] = useState<Gap>();
  return (
    <Panel title="Common gaps" icon="puzzle-outline">
      <Muted>
        {gaps.length > 0
          ? `Your open applications ask for ${countOf(gaps.length, 'thing')} that your evidence doesn’t name.`
          : 'None so far. What your open applications ask for and your evidence lacks will show here.'}
      </Muted>
      {gaps.length > 0 && (
        <FirstFew
          items={gaps}
          count={wide ? COLLAPSED_COUNTS.wide : COLLAPSED_COUNTS.narrow}
          style={CHIP_LIST_STYLE}
        >
          {(gap) => (
            <EvidenceChip
              key={gap.term}
              label={truncateText(gap.term, MAX_LABEL_LENGTH)}
              detail={countOf(gap.askedBy.length, 'role') + (isMarkedGap(gap) ? ' · real gap' : '')}
              onPress={() => setOpenGap(gap)}
            />
          )}
        </FirstFew>
      )}
      {openGap && (
        <GapDialog gap={openGap} evidence={evidence} onClose={() => setOpenGap(undefined)} />
      )}
    </Panel>
  );
}

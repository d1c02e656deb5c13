import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { getTalkingPoints } from '../../domain/letter/talkingPoints';
import { useRowLimit } from '../../hooks/useRowLimit';
import { arrange } from '../../styles/arrange';
import type { Evidence } from '../../types/evidence.types';
import type { Line, LineSource } from '../../types/line.types';
import { Muted } from '../display/Muted';
import { NoRequirements } from '../fit/NoRequirements';
import { RequirementLine } from '../fit/RequirementLine';
import { Panel } from '../layout/Panel';
import { PaneScroller } from '../scrolling/PaneScroller';
import { InsertableEvidence } from './InsertableEvidence';
import { NoAchievements } from './NoAchievements';
import { OtherAchievements } from './OtherAchievements';

interface Props {
  applicationId: string;
  rows: readonly FitRow[];
  evidence: readonly Evidence[];
  lines: readonly Line[];
  /** Says where Insert puts an achievement. */
  hint: string;
  onInsert: (source: LineSource, requirement?: string) => void;
  /** More to offer under a requirement. */
  renderExtras?: (requirement: string) => ReactNode;
}

/** Lists each requirement with its best-matching achievements, for insertion into `lines`. */
export const LetterEvidence = memo(function LetterEvidence({
  applicationId,
  rows,
  evidence,
  hint,
  renderExtras,
  ...insertProps
}: Props): ReactElement {
  const { points, others } = useMemo(() => getTalkingPoints(rows, evidence), [rows, evidence]);
  const rowLimit = useRowLimit(points.length);
  const hasAchievements = evidence.some(({ kind }) => kind === 'achievement');

  return (
    <PaneScroller>
      {hasAchievements ? <Muted>{hint}</Muted> : <NoAchievements />}
      <Panel title="What the role asks for" icon="format-list-checks">
        {points.length === 0 && <NoRequirements applicationId={applicationId} />}
        {points.slice(0, rowLimit).map(({ row, achievements }, index) => (
          <View key={index} style={arrange.tight}>
            <RequirementLine row={row} />
            {achievements.map((item) => (
              <InsertableEvidence
                key={item.id}
                item={item}
                requirement={row.requirement}
                {...insertProps}
              />
            ))}
            {renderExtras?.(row.requirement)}
          </View>
        ))}
      </Panel>
      <OtherAchievements items={others} {...insertProps} />
    </PaneScroller>
  );
});

import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getLineSources } from '../../domain/cv/wording';
import { usesSource } from '../../domain/letter/letterText';
import { getTalkingPoints } from '../../domain/letter/talkingPoints';
import { useFitRows } from '../../hooks/fit/useFitRows';
import { useRowLimit } from '../../hooks/fit/useRowLimit';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import type { Application } from '../../types/application.types';
import type { Evidence, EvidenceOf } from '../../types/evidence.types';
import type { Line, LineSource } from '../../types/line.types';
import { PaneScroller } from '../scrolling/PaneScroller';
import { addEvidence } from '../evidence/evidenceRoutes';
import { FirstFew } from '../evidence/FirstFew';
import { KIND_LOOKS } from '../evidence/kindLooks';
import { NoRequirements } from '../fit/NoRequirements';
import { RequirementLine } from '../fit/RequirementLine';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { InsertableAchievement } from './InsertableAchievement';

interface Props {
  application: Application;
  evidence: readonly Evidence[];
  lines: readonly Line[];
  onInsert: (source: LineSource) => void;
}

/** Lists each requirement with its best-matching achievements, for insertion into `lines`. */
export const LetterEvidence = memo(function LetterEvidence({
  application,
  evidence,
  lines,
  onInsert,
}: Props): ReactElement {
  const rows = useFitRows(application, evidence);
  const { points, others } = useMemo(() => getTalkingPoints(rows, evidence), [rows, evidence]);
  const rowLimit = useRowLimit();
  const isOffline = useOffline();
  const hasAchievements = evidence.some(({ kind }) => kind === 'achievement');

  const renderAchievement = (item: EvidenceOf<'achievement'>): ReactElement[] =>
    getLineSources(item).map((source) => (
      <InsertableAchievement
        key={item.id}
        source={source}
        isInserted={usesSource(lines, source)}
        onInsert={onInsert}
      />
    ));

  return (
    <PaneScroller>
      {hasAchievements ? (
        <Muted>
          Insert adds an achievement where you were last writing. Then work it into your own
          sentence.
        </Muted>
      ) : (
        <Notice
          action={
            <Button disabled={isOffline} onPress={() => addEvidence({ kind: 'achievement' })}>
              Add achievement
            </Button>
          }
        >
          Achievements in your evidence show here, ready to insert. You have none yet.
        </Notice>
      )}
      <Panel title="What the role asks for" icon="format-list-checks">
        {points.length === 0 && <NoRequirements applicationId={application.id} />}
        {points.slice(0, rowLimit).map(({ row, achievements }, index) => (
          <View key={index} style={arrange.tight}>
            <RequirementLine row={row} />
            {achievements.map(renderAchievement)}
          </View>
        ))}
      </Panel>
      {others.length > 0 && (
        <Panel title="Your other achievements" icon={KIND_LOOKS.achievement.icon}>
          <FirstFew items={others} count={5} style={arrange.tight}>
            {renderAchievement}
          </FirstFew>
        </Panel>
      )}
    </PaneScroller>
  );
});

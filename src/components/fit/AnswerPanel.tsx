import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FitRow } from '../../domain/fit/assessFit';
import { ANSWER_LABELS } from '../../domain/fit/labels';
import { useRequirementActions } from '../../hooks/fit/useRequirementActions';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import type { Application } from '../../types/application.types';
import type { Verdict } from '../../types/fit.types';
import { Button } from '../controls/Button';
import { addEvidence } from '../evidence/evidenceRoutes';
import { AnswerButton } from './AnswerButton';
import { ChooseEvidenceDialog } from './ChooseEvidenceDialog';
import { ANSWER_LOOKS } from './coverageLooks';
import { Remark } from './Remark';
import { SuggestedEvidence } from './SuggestedEvidence';

export interface AnswerPanelProps {
  application: Application;
  row: FitRow;
  /** Replaces `row.remark`. */
  aiHint?: string;
}

const VERDICTS: Verdict[] = ['gap', 'notApplicable'];

/** The body of the open row: one remark, the evidence, and every way to answer. */
export function AnswerPanel({ application, row, aiHint }: AnswerPanelProps): ReactElement {
  const { requirement, answer, remark, dismissed } = row;
  const actions = useRequirementActions(application, requirement);
  const { editAnswer, setPriority, isDisabled } = actions;
  const [isChoosing, setIsChoosing] = useState(false);
  const otherPriority = row.priority === 'essential' ? 'desirable' : 'essential';
  const restoreDismissed = (): void =>
    editAnswer({ evidenceIds: dismissed.map(({ id }) => id), decision: undefined });

  return (
    <View style={styles.panel}>
      {!answer && aiHint !== undefined && (
        <Remark icon="creation" tone="primary">{`AI hint: ${aiHint}`}</Remark>
      )}
      {!answer && aiHint === undefined && remark !== undefined && (
        <Remark icon="lightbulb-on-outline">{remark}</Remark>
      )}
      <SuggestedEvidence row={row} actions={actions} />
      <View style={styles.buttons}>
        <AnswerButton
          icon="text-search"
          label="Choose evidence"
          disabled={isDisabled}
          onPress={() => setIsChoosing(true)}
        />
        <AnswerButton
          icon="plus"
          label="Add evidence"
          disabled={isDisabled}
          onPress={() => addEvidence({ requirement, applicationId: application.id })}
        />
        {VERDICTS.map((verdict) => (
          <AnswerButton
            key={verdict}
            icon={ANSWER_LOOKS[verdict].icon}
            label={ANSWER_LABELS[verdict]}
            isSelected={answer === verdict}
            disabled={isDisabled}
            onPress={() => editAnswer({ verdict: answer === verdict ? undefined : verdict })}
          />
        ))}
      </View>
      <View style={[arrange.wrap, styles.links]}>
        <Button compact disabled={isDisabled} onPress={() => setPriority(otherPriority)}>
          {`Mark as ${otherPriority}`}
        </Button>
        {dismissed.length > 0 && (
          <Button compact disabled={isDisabled} onPress={restoreDismissed}>
            {`Restore ${dismissed.length} dismissed`}
          </Button>
        )}
      </View>
      {isChoosing && (
        <ChooseEvidenceDialog
          row={row}
          onChoose={({ id }) => editAnswer({ evidenceIds: [id], decision: 'confirmed' })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // The touch targets overlap the panel's spacing, so that the labels align with its content.
  links: { justifyContent: 'space-between', marginTop: -space.sm, marginHorizontal: -space.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { acceptCorrection, leaveCorrection, type Correction } from '@/domain/cv/corrections';
import type { SectionEditing } from '@/hooks/cv/useCvEditor';
import { arrange } from '@/styles/arrange';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { WordDiff } from '../../diff/WordDiff';
import { Button } from '../../controls/Button';
import { Dialog } from '../../overlays/Dialog';
import { Heading } from '../../display/Heading';
import { Muted } from '../../display/Muted';

interface Props extends SectionEditing {
  corrections: Correction[];
  onClose: () => void;
}

export function CorrectionsDialog({
  corrections,
  editSections,
  readOnly,
  onClose,
}: Props): ReactElement {
  const borderColor = usePalette().outlineVariant;
  const applyDecision = (decision: typeof acceptCorrection, targets: Correction[]): void => {
    editSections((sections) => targets.reduce(decision, sections));
    if (targets.length === corrections.length) onClose();
  };
  return (
    <Dialog
      title="Updates from your evidence"
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={onClose}>Later</Button>
          {corrections.length > 1 && (
            <Button
              mode="contained"
              disabled={readOnly}
              onPress={() => applyDecision(acceptCorrection, corrections)}
            >
              Accept all
            </Button>
          )}
        </>
      }
    >
      {corrections.map((correction) => (
        <View
          key={`${correction.sectionKey}/${correction.evidenceId}`}
          role="group"
          aria-label={correction.label}
          style={[styles.correction, { borderColor }]}
        >
          <View>
            <Heading level={3}>{correction.label}</Heading>
            {!correction.current && <Muted>You deleted this from your evidence.</Muted>}
            {correction.move && <Muted>You changed the job that this belongs to.</Muted>}
          </View>
          <WordDiff before={correction.before} after={correction.after} />
          <View style={arrange.actions}>
            <Button
              compact
              disabled={readOnly}
              onPress={() => applyDecision(leaveCorrection, [correction])}
            >
              Leave as is
            </Button>
            <Button
              mode="contained-tonal"
              disabled={readOnly}
              onPress={() => applyDecision(acceptCorrection, [correction])}
            >
              Accept
            </Button>
          </View>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  correction: { gap: space.sm, padding: space.md, borderWidth: 1, borderRadius: radius.card },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { acceptCorrection, leaveCorrection, type Correction } from '../../../domain/cv/corrections';
import type { SectionEditing } from '../../../hooks/cv/useCvEditor';
import { arrange } from '../../../styles/arrange';
import { WordDiff } from '../../diff/WordDiff';
import { Button } from '../../layout/Button';
import { Dialog } from '../../layout/Dialog';
import { Heading } from '../../layout/Heading';
import { Muted } from '../../layout/Muted';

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
  const decide = (decision: typeof acceptCorrection, chosen: Correction[]): void => {
    editSections((sections) => chosen.reduce(decision, sections));
    if (chosen.length === corrections.length) onClose();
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
              onPress={() => decide(acceptCorrection, corrections)}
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
          style={arrange.stack}
        >
          <View>
            <Heading level={3}>{correction.label}</Heading>
            {!correction.current && <Muted>You deleted this from your evidence.</Muted>}
          </View>
          <WordDiff before={correction.before} after={correction.after} />
          <View style={arrange.actions}>
            <Button
              mode="outlined"
              disabled={readOnly}
              onPress={() => decide(leaveCorrection, [correction])}
            >
              Leave
            </Button>
            <Button
              mode="contained-tonal"
              icon="check"
              disabled={readOnly}
              onPress={() => decide(acceptCorrection, [correction])}
            >
              Accept
            </Button>
          </View>
        </View>
      ))}
    </Dialog>
  );
}

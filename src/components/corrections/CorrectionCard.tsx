import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeCorrection } from '../../domain/corrections/describeCorrection';
import type { Correction } from '../../domain/corrections/findCorrections';
import { getSectionLabel } from '../../domain/cv/describeSection';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { WordDiff } from '../diff/WordDiff';
import { CorrectionActions } from './CorrectionActions';
import { LabelledText } from './LabelledText';
import { ReviewItem } from './ReviewItem';
import { UnlocatedLines } from './UnlocatedLines';

interface Props {
  correction: Correction;
  editing: DocumentEditing;
}

/** What the document says, beside the old and the new evidence. */
export function CorrectionCard({ correction, editing }: Props): ReactElement {
  const backgroundColor = usePalette().background;
  const { reason, oldEvidence, newEvidence, ownText } = describeCorrection(
    correction,
    editing.wordings,
  );
  const proposedText = correction.target === 'line' ? correction.proposedText : undefined;
  const evidenceChange = (
    <View style={[styles.evidence, { backgroundColor }]}>
      {newEvidence === '' || newEvidence === oldEvidence ? (
        <LabelledText label={newEvidence ? 'Evidence' : 'Deleted evidence'} text={oldEvidence} />
      ) : (
        <WordDiff
          before={oldEvidence}
          after={newEvidence}
          beforeLabel="Evidence before"
          afterLabel="Evidence now"
        />
      )}
    </View>
  );
  return (
    <ReviewItem title={getSectionLabel(correction.section)} reason={reason}>
      {evidenceChange}
      {ownText !== undefined &&
        (proposedText ? (
          <WordDiff
            before={ownText}
            after={proposedText}
            beforeLabel="Your wording"
            afterLabel="Proposed"
          />
        ) : (
          <LabelledText label="Your wording" text={ownText} />
        ))}
      {correction.target === 'section' && (
        <UnlocatedLines correction={correction} editing={editing} />
      )}
      <CorrectionActions
        correction={correction}
        editing={editing}
        evidenceChange={evidenceChange}
      />
    </ReviewItem>
  );
}

const styles = StyleSheet.create({
  evidence: { padding: space.md, borderRadius: radius.panel },
});

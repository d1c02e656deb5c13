import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Remedy } from '../../domain/corrections/remedies';
import { getSectionLabel } from '../../domain/cv/describeSection';
import type { ExportWarning, SentenceWarning } from '../../domain/exportCheck/findWarnings';
import {
  describeWarning,
  getDateRemedy,
  getEntryRemedy,
  getOmissionRemedy,
} from '../../domain/exportCheck/warningRemedies';
import { applyTyping } from '../../domain/lines/applyTyping';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { useSaveAsEvidence } from '../../hooks/lines/useSaveAsEvidence';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { Button } from '../controls/Button';
import { ReviewItem } from './ReviewItem';
import { WordingDialog } from './WordingDialog';

interface Props<Warning> {
  warning: Warning;
  editing: DocumentEditing;
}

function RemedyButton({
  remedy,
  editing,
  isSecondary = false,
}: {
  remedy: Remedy;
  isSecondary?: boolean;
  editing: DocumentEditing;
}): ReactElement {
  return (
    <Button
      mode={isSecondary ? 'text' : 'contained-tonal'}
      disabled={editing.readOnly}
      onPress={() => editing.editSections(remedy.apply)}
    >
      {remedy.label}
    </Button>
  );
}

function SentenceRemedies({ warning, editing }: Props<SentenceWarning>): ReactElement {
  const { kind, section, line, sentence } = warning;
  const isPrompt = kind === 'prompt';
  const { editSections, readOnly } = editing;
  const { saveAsEvidence, isBlocked } = useSaveAsEvidence(editing);
  const [isEditing, setIsEditing] = useState(false);

  const saveText = (text: string): void => {
    const address = { sectionKey: section.key, lineId: line.id };
    editSections((sections) => applyTyping(sections, address, text, editing).sections);
  };

  return (
    <>
      <Text variant="bodyMedium">{sentence}</Text>
      <View style={arrange.actions}>
        <Button
          compact={!isPrompt}
          mode={isPrompt ? 'contained-tonal' : 'text'}
          disabled={readOnly}
          onPress={() => setIsEditing(true)}
        >
          {kind === 'placeholder' || isPrompt ? 'Fill it in' : 'Edit'}
        </Button>
        {kind === 'figure' ? (
          <Button
            compact
            mode="contained-tonal"
            contentStyle={styles.longButton}
            disabled={isBlocked}
            onPress={() => void saveAsEvidence(section, line, sentence)}
          >
            This is true: add it to my evidence
          </Button>
        ) : (
          <RemedyButton
            remedy={getOmissionRemedy(warning)}
            editing={editing}
            isSecondary={isPrompt}
          />
        )}
      </View>
      {isEditing && (
        <WordingDialog
          initialText={line.text}
          readOnly={readOnly}
          onSave={saveText}
          onClose={() => setIsEditing(false)}
        >
          <Text variant="bodyMedium">{isPrompt ? sentence : describeWarning(warning)}</Text>
        </WordingDialog>
      )}
    </>
  );
}

export function WarningCard({ warning, editing }: Props<ExportWarning>): ReactElement {
  return (
    <ReviewItem title={getSectionLabel(warning.section)} reason={describeWarning(warning)}>
      {'entry' in warning ? (
        <View style={arrange.actions}>
          <RemedyButton
            remedy={
              warning.kind === 'date'
                ? getDateRemedy(warning, new Date().getFullYear())
                : getEntryRemedy(warning)
            }
            editing={editing}
          />
        </View>
      ) : (
        <SentenceRemedies warning={warning} editing={editing} />
      )}
    </ReviewItem>
  );
}

const styles = StyleSheet.create({
  longButton: { paddingHorizontal: space.xs },
});

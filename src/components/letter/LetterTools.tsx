import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImproveLetter } from '../../hooks/letter/useImproveLetter';
import type { LetterEditorState } from '../../hooks/letter/useLetterEditor';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { countOf } from '../../utils/text';
import { Muted } from '../display/Muted';
import { CopyTextDialog } from '../documents/CopyTextDialog';
import { Menu } from '../overlays/Menu';
import { AiButton } from '../tailoring/AiButton';
import type { StartActions } from './StartPanel';

interface Props extends StartActions {
  applicationId: string;
  editor: LetterEditorState;
  wordCount: number;
}

/** The word count and the commands for the whole letter. */
export function LetterTools({
  applicationId,
  editor: { autosave, snapshot, check, setSettings },
  wordCount,
  onWriteDraft,
  onChooseLetter,
}: Props): ReactElement {
  const { isInPlan, isBlocked, improveLetter } = useImproveLetter(applicationId, autosave);
  const [isCopying, setIsCopying] = useState(false);
  const disabled = autosave.readOnly;
  return (
    <View style={styles.tools}>
      <Muted style={arrange.fill}>{countOf(wordCount, 'word')}</Muted>
      {isInPlan && (
        <AiButton compact disabled={isBlocked} onPress={() => void improveLetter()}>
          Improve with AI
        </AiButton>
      )}
      <Menu
        label="Letter options"
        items={[
          { label: 'Copy as text', icon: 'content-copy', onPress: () => setIsCopying(true) },
          {
            label: 'Write a new draft',
            icon: 'email-edit-outline',
            disabled,
            onPress: onWriteDraft,
          },
          {
            label: 'Start from an earlier letter',
            icon: 'history',
            disabled,
            onPress: onChooseLetter,
          },
          {
            label: 'Match my CV’s design',
            icon: 'palette-outline',
            disabled: disabled || !autosave.value.settings,
            onPress: () => setSettings(undefined),
          },
        ]}
      />
      {isCopying && (
        <CopyTextDialog snapshot={snapshot} check={check} onClose={() => setIsCopying(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
});

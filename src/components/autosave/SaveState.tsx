import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { AutosaveControls } from '../../hooks/autosave/useAutosave';
import { useUndoKeys } from '../../hooks/autosave/useUndoKeys';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { maxFontScale } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { IconButton } from '../controls/IconButton';

interface Props {
  autosave: AutosaveControls;
}

const INDICATORS = {
  saved: { label: 'Saved', icon: 'cloud-check-outline', tone: 'neutral' },
  saving: { label: 'Saving…', icon: 'cloud-upload-outline', tone: 'neutral' },
  unsaved: { label: 'Not saved', icon: 'cloud-alert-outline', tone: 'warning' },
} as const;

/** For an editor's header: the save status, with undo and redo. */
export function SaveState({ autosave }: Props): ReactElement {
  const { status, readOnly, canUndo, canRedo, undo, redo } = autosave;
  const { label, icon, tone } =
    INDICATORS[status === 'saved' || status === 'saving' ? status : 'unsaved'];
  const color = usePalette().tones[tone].foreground;
  useUndoKeys(undo, redo, !readOnly);
  useAnnouncement(status === 'saved' && canUndo ? label : undefined);
  return (
    <View style={styles.controls}>
      <View role="status" style={styles.status}>
        <Icon source={icon} size={20} color={color} />
        <Text variant="labelSmall" maxFontSizeMultiplier={maxFontScale.bar} style={{ color }}>
          {label}
        </Text>
      </View>
      <IconButton icon="undo" label="Undo" onPress={undo} disabled={readOnly || !canUndo} />
      <IconButton icon="redo" label="Redo" onPress={redo} disabled={readOnly || !canRedo} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  status: { minWidth: 56, alignItems: 'center' },
});

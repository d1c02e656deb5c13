import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { getPlainText, listTextParts } from '../../domain/documents/plainText';
import { copyText } from '../../hooks/copyText';
import { hasFindings, type ExportCheck } from '../../hooks/lines/exportCheck';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { ExportCheckDialog } from '../corrections/ExportCheckDialog';
import { Muted } from '../display/Muted';
import { Dialog } from '../overlays/Dialog';

interface Props {
  snapshot: DocumentSnapshot;
  check: ExportCheck | undefined;
  onClose: () => void;
}

/** Copied text is sent like an export, so the check before sending comes first. */
export function CopyTextDialog({ snapshot, check, onClose }: Props): ReactElement {
  const { tones } = usePalette();
  const parts = useMemo(() => listTextParts(snapshot), [snapshot]);
  // Marks the user's position while they switch between this dialog and a form.
  const [copiedKey, setCopiedKey] = useState<string>();
  const [checkState, setCheckState] = useState<'clear' | 'open' | 'done'>('clear');
  // Not only on mount: a finding can arrive with the server's evidence.
  if (checkState === 'clear' && check && hasFindings(check)) setCheckState('open');

  const copyPart = async (key: string, text: string): Promise<void> => {
    if (await copyText(text)) setCopiedKey(key);
  };
  const copyDocument = async (): Promise<void> => {
    if (await copyText(getPlainText(snapshot))) onClose();
  };

  if (check && checkState === 'open') {
    return (
      <ExportCheckDialog
        check={check}
        verb="Copy"
        onExport={() => setCheckState('done')}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Copy as text"
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={onClose}>Close</Button>
          <Button mode="contained" onPress={() => void copyDocument()}>
            Copy all
          </Button>
        </>
      }
    >
      <Muted>
        For application forms. These are the words that an employer’s software reads from your file.
      </Muted>
      {parts.map(({ key, label, text }) => (
        <View key={key} style={[styles.part, { backgroundColor: tones.neutral.tint }]}>
          <View style={arrange.row}>
            <Text variant="titleSmall" style={arrange.fill}>
              {label}
            </Text>
            <IconButton
              icon={key === copiedKey ? 'check' : 'content-copy'}
              label={`Copy ${label}`}
              color={key === copiedKey ? tones.success.foreground : tones.primary.foreground}
              onPress={() => void copyPart(key, text)}
            />
          </View>
          <Text selectable variant="bodySmall" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  part: { paddingLeft: space.md, paddingBottom: space.md, borderRadius: radius.panel },
  text: { paddingRight: space.md },
});

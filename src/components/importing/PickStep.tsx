import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useFileDrop } from '../../hooks/importing/useFileDrop';
import type { ImportSource } from '../../hooks/importing/useImportSource';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Button } from '../controls/Button';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';

interface Props {
  title: string;
  /** Describes the accepted file formats. */
  accepts: string;
  source: Pick<ImportSource<unknown>, 'choose' | 'parseFiles' | 'reading' | 'error'>;
}

export function PickStep({ title, accepts, source }: Props): ReactElement {
  const palette = usePalette();
  const isDragging = useFileDrop(source.parseFiles);
  const cardColors = isDragging
    ? { borderColor: palette.primary, backgroundColor: palette.tones.primary.tint }
    : { borderColor: palette.outline, backgroundColor: palette.elevation.level1 };
  return (
    <>
      {source.error !== undefined && (
        <Notice tone="error" title="Nothing was imported">
          {source.error}
        </Notice>
      )}
      <View style={[styles.card, cardColors]}>
        <View style={[styles.badge, { backgroundColor: palette.primaryContainer }]}>
          <Icon source="file-upload-outline" size={32} color={palette.onPrimaryContainer} />
        </View>
        <Heading variant="titleLarge" style={styles.centred}>
          {isDragging ? 'Drop it here' : title}
        </Heading>
        <Muted style={styles.centred}>{accepts}</Muted>
        <Button
          mode="contained"
          onPress={source.choose}
          loading={source.reading}
          disabled={source.reading}
        >
          {source.reading ? 'Reading…' : 'Choose a file'}
        </Button>
        <View style={arrange.row}>
          <Icon source="lock-outline" size={16} color={palette.onSurfaceVariant} />
          <Muted variant="bodySmall" style={arrange.shrink}>
            Read on this device, not sent to AI
          </Muted>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  badge: { padding: space.lg, borderRadius: radius.pill },
  centred: { textAlign: 'center', maxWidth: 420 },
});

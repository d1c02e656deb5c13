import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DESIGN_TABLE, PAPER_SIZES } from '../../domain/documents/designs';
import { layOut } from '../../domain/documents/layOut';
import { whyEmpty } from '../../domain/documents/readiness';
import { useExport, type ExportOutcome } from '../../hooks/documents/useExport';
import { useSettled } from '../../hooks/documents/useSettled';
import { useOffline } from '../../hooks/useOffline';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import type { Cv } from '../../types/cv.types';
import type { Manuscript } from '../../types/manuscript.types';
import { countOf } from '../../utils/text';
import { Button } from '../layout/Button';
import { Muted } from '../layout/Muted';
import { Notice } from '../layout/Notice';

interface Props {
  /** As typed this moment, since it is what the file will hold. */
  manuscript: Manuscript;
  cv?: Pick<Cv, 'id' | 'applicationId'>;
  applicationId?: string;
  /** Saves what was typed. Resolving `false` stops the export. */
  beforeExport?: () => Promise<unknown>;
}

const BUTTONS = [
  { format: 'docx', label: 'Export Word', icon: 'file-word-outline', mode: 'outlined' },
  { format: 'pdf', label: 'Export PDF', icon: 'file-pdf-box', mode: 'contained' },
] as const;

const SETBACKS: Partial<Record<ExportOutcome, string>> = {
  cancelled: 'The export was cancelled.',
  failed: 'The export failed, and nothing was changed. Please try again.',
  unsaved: 'Nothing was exported, because your latest changes were not saved.',
};

export function ExportBar({
  manuscript,
  cv,
  applicationId = cv?.applicationId,
  beforeExport,
}: Props): ReactElement {
  const { start, working, blocked, outcome, retryRecord } = useExport({
    manuscript,
    cvId: cv?.id,
    applicationId,
    beforeExport,
  });
  const settled = useSettled(manuscript);
  const { wide } = useWindowClass();
  const whyNot = useOffline()
    ? 'You can export again once you are back online.'
    : whyEmpty(settled);
  const setback = outcome && SETBACKS[outcome];

  return (
    <View role="group" aria-label="Export" style={styles.bar}>
      {setback && (
        <Notice tone={outcome === 'cancelled' ? 'neutral' : 'error'} announce>
          {setback}
        </Notice>
      )}
      {retryRecord && (
        <Notice
          tone="warning"
          announce
          action={
            <Button onPress={retryRecord} disabled={blocked}>
              Record it now
            </Button>
          }
        >
          You have the file, but this export is not in your records yet.
        </Notice>
      )}
      {whyNot && <Muted>{whyNot}</Muted>}
      <View style={arrange.actions}>
        <View style={styles.extent}>
          <Text variant="titleSmall">{countOf(layOut(settled).pages.length, 'page')}</Text>
          <Muted variant="bodySmall" numberOfLines={1}>
            {PAPER_SIZES[settled.paper].label}
            {wide && ` · ${DESIGN_TABLE[settled.design].label}`}
          </Muted>
        </View>
        {BUTTONS.map(({ format, label, icon, mode }) => (
          <Button
            key={format}
            mode={mode}
            icon={wide ? icon : undefined}
            compact={!wide}
            contentStyle={!wide && styles.narrowButton}
            loading={working === format}
            disabled={blocked || whyNot !== undefined}
            onPress={() => void start(format)}
          >
            {label}
          </Button>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  extent: { flexGrow: 1 },
  narrowButton: { paddingHorizontal: space.xs },
});

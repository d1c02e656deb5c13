import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DESIGN_TABLE, PAPER_SIZES } from '../../domain/documents/designs';
import { layOut } from '../../domain/documents/layOut';
import { getEmptyMessage } from '../../domain/documents/readiness';
import { useDelayedFlag } from '../../hooks/documents/useDelayedFlag';
import { FORMAT_LABELS, useExport, type ExportRequest } from '../../hooks/documents/useExport';
import { useIsEvidenceSyncing } from '../../hooks/evidence/useEvidence';
import { hasFindings, type ExportCheck } from '../../hooks/lines/exportCheck';
import { useReviewGate } from '../../hooks/tailoring/useReviewGate';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOffline } from '../../hooks/useOffline';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Cv } from '../../types/cv.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { countOf } from '../../utils/text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { ExportCheckDialog } from '../corrections/ExportCheckDialog';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Menu } from '../overlays/Menu';
import { MarkAsAppliedPrompt } from './MarkAsAppliedPrompt';

interface Props {
  /** The content to export, including edits that are not saved yet. */
  snapshot: DocumentSnapshot;
  cv?: Pick<Cv, 'id' | 'applicationId'>;
  applicationId?: string;
  /** Set for a sent copy, whose file keeps the date of its first export. */
  exportedAt?: string;
  /** What to check before the export. A sent copy has no check. */
  check?: ExportCheck;
  /** Saves pending edits. Returning `false` aborts the export. */
  beforeExport?: () => boolean;
}

const BUTTONS = [
  { format: 'docx', icon: 'file-word-outline', mode: 'outlined' },
  { format: 'pdf', icon: 'file-pdf-box', mode: 'contained' },
] as const;

const OFFLINE_MESSAGE = 'You can export again once you are back online.';
const REVIEW_LOADING_MESSAGE = 'Checking for undecided suggestions…';
/** A shorter load shows no message, so that the bar's height does not flicker on mount. */
const REVIEW_LOADING_MESSAGE_DELAY_MS = 500;

function PageSummary({ snapshot }: Pick<Props, 'snapshot'>): ReactElement {
  const { wide } = useWindowClass();
  const { tones } = usePalette();
  const { paper, design, maxPages = Infinity } = snapshot.settings;
  const pageCount = layOut(snapshot).pages.length;
  return (
    <>
      <Text variant="titleSmall">{countOf(pageCount, 'page')}</Text>
      {pageCount > maxPages ? (
        <Text variant="bodySmall" style={{ color: tones.warning.foreground }}>
          Over limit
        </Text>
      ) : (
        <Muted variant="bodySmall" numberOfLines={1}>
          {PAPER_SIZES[paper].label}
          {wide && ` · ${DESIGN_TABLE[design].label}`}
        </Muted>
      )}
    </>
  );
}

export function ExportBar({
  snapshot,
  cv,
  applicationId = cv?.applicationId,
  exportedAt,
  check,
  beforeExport,
}: Props): ReactElement {
  const isLetter = snapshot.kind === 'letter';
  const reviewGate = useReviewGate(
    isLetter ? applicationId : cv?.id,
    isLetter ? 'improveLetter' : 'tailor',
  );
  const isReviewLoading = !reviewGate.open && reviewGate.reason === undefined;
  const [showsPrompt, setShowsPrompt] = useState(false);
  const { startExport, pendingFormats, areCopiesSyncing, errorMessage } = useExport({
    snapshot,
    cvId: cv?.id,
    applicationId,
    beforeExport,
    exportedAt,
    onExported: () => setShowsPrompt(true),
    shouldPrepare: !isReviewLoading,
  });
  const debouncedSnapshot = useDebouncedValue(snapshot);
  const [checkedRequest, setCheckedRequest] = useState<ExportRequest>();
  const isOffline = useOffline();
  const isEvidenceSyncing = useIsEvidenceSyncing(exportedAt === undefined);
  const palette = usePalette();
  const { wide } = useWindowClass();

  const disabledReason = isOffline ? OFFLINE_MESSAGE : getEmptyMessage(debouncedSnapshot);
  const isDisabled =
    disabledReason !== undefined || isReviewLoading || isEvidenceSyncing || areCopiesSyncing;
  const isReviewSlow = useDelayedFlag(isReviewLoading, REVIEW_LOADING_MESSAGE_DELAY_MS);
  const blockedReason =
    disabledReason ?? (isReviewSlow ? REVIEW_LOADING_MESSAGE : reviewGate.reason);

  const handlePress = async (request: ExportRequest): Promise<void> => {
    if (reviewGate.open && check && hasFindings(check)) return setCheckedRequest(request);
    if (reviewGate.open) return startExport(request);
    beforeExport?.();
    reviewGate.showUndecided();
  };

  return (
    <View role="group" aria-label="Export" style={styles.bar}>
      {check && checkedRequest && (
        <ExportCheckDialog
          check={check}
          onExport={() => {
            setCheckedRequest(undefined);
            void startExport(checkedRequest);
          }}
          onCancel={() => setCheckedRequest(undefined)}
        />
      )}
      {showsPrompt && (
        <MarkAsAppliedPrompt
          applicationId={applicationId}
          onDismiss={() => setShowsPrompt(false)}
        />
      )}
      {errorMessage && <Notice tone="error">{errorMessage}</Notice>}
      {blockedReason && <Muted style={wide && styles.wideReason}>{blockedReason}</Muted>}
      <View style={arrange.actions}>
        <View style={styles.status}>
          {pendingFormats.length > 0 ? (
            <ActivityIndicator aria-label="Exporting" color={palette.primary} />
          ) : (
            <PageSummary snapshot={debouncedSnapshot} />
          )}
        </View>
        {Platform.OS !== 'web' && (
          <Menu
            label="Save to device"
            items={BUTTONS.map(({ format, icon }) => ({
              label: `Save ${FORMAT_LABELS[format]} to device`,
              icon,
              onPress: () => void handlePress({ format, destination: 'device' }),
            }))}
            trigger={(open) => (
              <IconButton
                icon="tray-arrow-down"
                label="Save to device"
                color={palette.primary}
                disabled={isDisabled}
                onPress={open}
              />
            )}
          />
        )}
        {BUTTONS.map(({ format, icon, mode }) => (
          <Button
            key={format}
            mode={mode}
            icon={wide ? icon : undefined}
            compact={!wide}
            contentStyle={!wide && styles.narrowButton}
            disabled={isDisabled}
            onPress={() => void handlePress({ format, destination: 'share' })}
          >
            {`Export ${FORMAT_LABELS[format]}`}
          </Button>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  wideReason: { textAlign: 'right' },
  status: { flexGrow: 1, alignItems: 'flex-start' },
  narrowButton: { paddingHorizontal: space.xs },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { getSectionLabel } from '@/domain/cv/describeSection';
import { toggleIds } from '@/domain/cv/evidenceChoices';
import { countExcessWithout, hideLines, proposeLinesToHide } from '@/domain/documents/shortening';
import type { EditSections } from '@/hooks/lines/useLineEditor';
import { usePalette } from '@/styles/theme';
import type { Line } from '@/types/line.types';
import type { SnapshotOf } from '@/types/snapshot.types';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { TickBox } from '../../forms/TickBox';
import { Dialog } from '../../overlays/Dialog';

interface Props {
  cv: SnapshotOf<'cv'>;
  /** The bullets that may be hidden, least relevant first. */
  candidates: readonly Line[];
  editSections: EditSections;
  onClose: () => void;
}

export function ShortenDialog({ cv, candidates, editSections, onClose }: Props): ReactElement {
  const { tones } = usePalette();
  const [hiddenIds, setHiddenIds] = useState(() =>
    proposeLinesToHide(
      cv,
      candidates.map(({ id }) => id),
    ),
  );
  const excessLineCount = countExcessWithout(cv, hiddenIds);
  const pageLimit = countOf(cv.settings.maxPages ?? 1, 'page');
  const labelsByLineId = new Map(
    cv.sections.flatMap((section) => section.lines.map(({ id }) => [id, getSectionLabel(section)])),
  );

  const applyChoice = (): void => {
    editSections((sections) => hideLines(sections, hiddenIds));
    onClose();
  };

  return (
    <Dialog
      title={`Shorten to ${pageLimit}`}
      onDismiss={onClose}
      actions={
        <>
          <Text
            aria-live="polite"
            variant="labelLarge"
            style={[
              styles.result,
              { color: tones[excessLineCount > 0 ? 'warning' : 'success'].foreground },
            ]}
          >
            {excessLineCount > 0
              ? `Still ${countOf(excessLineCount, 'line')} over`
              : `Fits on ${pageLimit}`}
          </Text>
          <Button onPress={onClose}>Cancel</Button>
          <Button mode="contained" disabled={hiddenIds.length === 0} onPress={applyChoice}>
            {`Leave out ${countOf(hiddenIds.length, 'bullet')}`}
          </Button>
        </>
      }
    >
      <Muted>
        {candidates.length > 0
          ? 'The least relevant bullets come first. An unticked bullet is not printed, and stays in the editor.'
          : 'There are no bullets left to untick. Hide a section, or shorten its text.'}
      </Muted>
      <View>
        {candidates.map(({ id, text }) => (
          <TickBox
            key={id}
            label={text}
            labelVariant="bodyMedium"
            checked={!hiddenIds.includes(id)}
            onChange={(isChecked) => setHiddenIds(toggleIds(hiddenIds, [id], !isChecked))}
          >
            <Muted variant="bodySmall" numberOfLines={1}>
              {labelsByLineId.get(id)}
            </Muted>
          </TickBox>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  result: { width: '100%', textAlign: 'right' },
});

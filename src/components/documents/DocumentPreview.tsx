import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreviewParts } from '../../hooks/documents/usePreviewParts';
import { usePalette } from '../../styles/theme';
import type { Manuscript } from '../../types/manuscript.types';
import { Spinner } from '../layout/Spinner';
import { PreviewFrame } from './PreviewFrame';

interface Props {
  manuscript: Manuscript;
}

/** The pages as the PDF will have them. It fills its parent, and scrolls itself. */
export function DocumentPreview({ manuscript }: Props): ReactElement {
  const parts = usePreviewParts(manuscript);
  return (
    <View style={[styles.desk, { backgroundColor: usePalette().tones.neutral.tint }]}>
      {parts ? (
        <PreviewFrame label="Preview" parts={parts} />
      ) : (
        <Spinner label="Loading the preview" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, overflow: 'hidden' },
});

import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cvManuscript } from '../../domain/documents/manuscripts';
import type { ReviewRecords } from '../../hooks/tailoring/useReviewRecords';
import { useWindowClass } from '../../hooks/useWindowClass';
import { space } from '../../styles/metrics';
import { DocumentPreview } from '../documents/DocumentPreview';
import { ExportBar } from '../documents/ExportBar';
import { Button } from '../layout/Button';
import { Screen } from '../layout/Screen';
import { ReviewList } from './ReviewList';

interface Props extends ReviewRecords {
  gateVisit: string | undefined;
}

export function ReviewScreen({ cv, profile, gateVisit }: Props): ReactElement {
  const { twoPanes } = useWindowClass();
  const manuscript = useMemo(() => cvManuscript(cv, profile), [cv, profile]);
  return (
    <Screen
      title="Suggestions"
      subtitle={cv.name}
      back={`/cvs/${cv.id}`}
      actions={<Button onPress={() => router.dismissTo(`/cvs/${cv.id}`)}>Edit CV</Button>}
      width={twoPanes ? 'wide' : 'readable'}
      scroll={false}
      footer={<ExportBar manuscript={manuscript} cv={cv} applicationId={cv.applicationId} />}
    >
      <View style={styles.panes}>
        <View style={styles.cards}>
          <ReviewList cv={cv} gateVisit={gateVisit} />
        </View>
        {twoPanes && (
          <View style={styles.preview}>
            <DocumentPreview manuscript={manuscript} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  cards: { flex: 5 },
  preview: { flex: 4, paddingVertical: space.lg, paddingRight: space.lg },
});

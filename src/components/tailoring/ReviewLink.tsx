import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeReviewStatus } from '../../domain/tailoring/reviewStatus';
import { getReviewPath } from '../../hooks/tailoring/runNotifications';
import { useReviewGate } from '../../hooks/tailoring/useReviewGate';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Row } from '../controls/Row';

/** With `applicationId`, the link is for that application's letter. */
type Props = { cvId: string } | { applicationId: string };

/** Links to a document's review and shows its status. Renders nothing if it has no run. */
export function ReviewLink(props: Props): ReactNode {
  const subjectId = 'cvId' in props ? props.cvId : props.applicationId;
  const job = 'cvId' in props ? 'tailor' : 'improveLetter';
  const { tones } = usePalette();
  const { reason, status } = useReviewGate(subjectId, job);
  if (!status || status.state === 'none') return null;
  const tone = reason ? 'primary' : 'neutral';
  return (
    <View style={[styles.container, { backgroundColor: tones[tone].tint }]}>
      <Row
        icon="creation"
        tone={tone}
        title="Review suggestions"
        subtitle={describeReviewStatus(status)}
        onPress={() => router.navigate(getReviewPath(subjectId, job))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.md, borderRadius: radius.panel },
});

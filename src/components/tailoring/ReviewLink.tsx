import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeReviewStatus } from '../../domain/tailoring/reviewStatus';
import { useReviewGate } from '../../hooks/tailoring/useReviewGate';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Row } from '../controls/Row';

interface Props {
  cvId: string;
}

/** Links to the review of `cvId` and shows its status. Renders nothing if the CV has no run. */
export function ReviewLink({ cvId }: Props): ReactNode {
  const { tones } = usePalette();
  const { reason, status } = useReviewGate(cvId);
  if (!status || status.state === 'none') return null;
  const tone = reason ? 'primary' : 'neutral';
  return (
    <View style={[styles.container, { backgroundColor: tones[tone].tint }]}>
      <Row
        icon="creation"
        tone={tone}
        title="Review suggestions"
        subtitle={describeReviewStatus(status)}
        onPress={() => router.navigate(`/cvs/${cvId}/review`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.md, borderRadius: radius.panel },
});

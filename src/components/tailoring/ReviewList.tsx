import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCvDecisions } from '../../hooks/tailoring/useCvDecisions';
import { useReviews } from '../../hooks/tailoring/useReviews';
import { useScrollToCard } from '../../hooks/tailoring/useScrollToCard';
import { useTailorRuns } from '../../hooks/tailoring/useTailorRuns';
import { contentWidth, space } from '../../styles/metrics';
import type { Cv } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { Loaded } from '../display/Loaded';
import { Notice } from '../display/Notice';
import { Scroller } from '../scrolling/Scroller';
import { ReviewReminder } from './ReviewReminder';
import { RunReview } from './RunReview';
import { RunStatus } from './RunStatus';

interface Props {
  cv: Cv;
  evidence: readonly Evidence[];
  /** Changes each time a blocked export navigates here. Highlights the undecided cards. */
  exportAttemptId: string | undefined;
}

/** The CV's pending or failed run, followed by its completed runs, newest first. */
export function ReviewList({ cv, evidence, exportAttemptId }: Props): ReactElement {
  const aiRuns = useTailorRuns(cv.id);
  const { runs, progress } = aiRuns;
  const completedRuns =
    runs.value?.filter(({ state }) => state === 'ready' || state === 'reviewed') ?? [];
  const reviews = useReviews(cv.sections, completedRuns);
  const { document, decisions } = useCvDecisions(cv);
  const firstUndecidedReview = reviews.value?.find(({ undecided }) => undecided.length > 0);
  const { scrollRef, contentRef, cardRef } = useScrollToCard(
    firstUndecidedReview && exportAttemptId,
  );
  const isComplete = Boolean(reviews.value?.length) && !firstUndecidedReview && !progress;

  return (
    <Scroller ref={scrollRef} contentContainerStyle={styles.scroll}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RunStatus
          aiRuns={aiRuns}
          sections={cv.sections}
          alternative={
            <Button onPress={() => router.dismissTo(`/cvs/${cv.id}`)}>Tailor by hand</Button>
          }
        />
        {completedRuns.length > 0 && <ReviewReminder />}
        <Loaded from={reviews}>
          {(loadedReviews) =>
            loadedReviews.map((review, index) => (
              <RunReview
                key={review.run.id}
                document={document}
                evidence={evidence}
                review={review}
                decisions={decisions}
                collapsible={index > 0}
                exportAttemptId={exportAttemptId}
                firstUndecidedRef={review === firstUndecidedReview ? cardRef : undefined}
              />
            ))
          }
        </Loaded>
        {isComplete && (
          <Notice tone="success">Every suggestion is decided. Your CV is ready to export.</Notice>
        )}
        {!progress && completedRuns.length === 0 && (
          <EmptyState icon="creation" title="No suggestions to review">
            {cv.applicationId !== undefined && (
              <Button
                mode="contained"
                onPress={() => router.dismissTo(`/applications/${cv.applicationId}/tailor`)}
              >
                Tailor CV
              </Button>
            )}
          </EmptyState>
        )}
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, alignItems: 'center', padding: space.lg },
  content: { flexGrow: 1, width: '100%', maxWidth: contentWidth.readable, gap: space.lg },
});

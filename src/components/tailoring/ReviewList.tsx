import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDecisions } from '../../hooks/tailoring/useDecisions';
import { useReviews } from '../../hooks/tailoring/useReviews';
import { useScrollToCard } from '../../hooks/tailoring/useScrollToCard';
import { useTailorRuns } from '../../hooks/tailoring/useTailorRuns';
import { space } from '../../styles/metrics';
import type { Cv } from '../../types/cv.types';
import { Button } from '../layout/Button';
import { EmptyState } from '../layout/EmptyState';
import { Loaded } from '../layout/Loaded';
import { Notice } from '../layout/Notice';
import { Scroller } from '../layout/Scroller';
import { FailedRun } from './FailedRun';
import { LeftOutNotice } from './LeftOutNotice';
import { PendingRun } from './PendingRun';
import { RunReview } from './RunReview';

interface Props {
  cv: Cv;
  /** Changes each time that the export gate leads here. */
  gateVisit: string | undefined;
}

/** A CV's runs, newest first, under the one that is pending or has just failed. */
export function ReviewList({ cv, gateVisit }: Props): ReactElement {
  const tailoring = useTailorRuns(cv.id);
  const { progress } = tailoring;
  const finished =
    tailoring.runs.value?.filter(({ state }) => state === 'ready' || state === 'reviewed') ?? [];
  const reviews = useReviews(cv.sections, finished);
  const decisions = useDecisions(cv);
  const firstOpen = reviews.value?.find(({ undecided }) => undecided.length > 0);
  const { scrollRef, contentRef, cardRef } = useScrollToCard(firstOpen && gateVisit);

  return (
    <Scroller ref={scrollRef} contentContainerStyle={styles.scroll}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {progress && !progress.problem && (
          <PendingRun onCancel={() => tailoring.cancel(progress.runId)} />
        )}
        {progress?.problem && (
          <FailedRun mode={progress.mode} problem={progress.problem} tailoring={tailoring} />
        )}
        <LeftOutNotice cv={cv} leftOut={progress?.leftOut} />
        {finished.length > 0 && (
          <Notice
            tone="info"
            icon="eye-check-outline"
            title="Check each suggestion against your real experience"
          >
            Your CV changes only where you accept one or write your own.
          </Notice>
        )}
        <Loaded from={reviews}>
          {(loaded) =>
            loaded.map((review) => (
              <RunReview
                key={review.run.id}
                cv={cv}
                review={review}
                decisions={decisions}
                highlightUndecided={gateVisit !== undefined}
                firstUndecidedRef={review === firstOpen ? cardRef : undefined}
              />
            ))
          }
        </Loaded>
        {!progress && finished.length === 0 && (
          <EmptyState icon="creation" title="No suggestions to review">
            {cv.applicationId !== undefined && (
              <Button
                mode="contained"
                onPress={() => router.replace(`/applications/${cv.applicationId}/tailor`)}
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
  scroll: { flexGrow: 1, padding: space.lg },
  content: { flexGrow: 1, gap: space.lg },
});

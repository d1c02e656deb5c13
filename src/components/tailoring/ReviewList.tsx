import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewedDocument } from '../../domain/tailoring/decisions';
import type { AiRuns } from '../../hooks/tailoring/useAiRuns';
import type { Decisions } from '../../hooks/tailoring/useDecisions';
import { useReviews } from '../../hooks/tailoring/useReviews';
import { useScrollToCard } from '../../hooks/tailoring/useScrollToCard';
import { contentWidth, space } from '../../styles/metrics';
import type { Evidence } from '../../types/evidence.types';
import { EmptyState } from '../display/EmptyState';
import { Loaded } from '../display/Loaded';
import { Notice } from '../display/Notice';
import { Scroller } from '../scrolling/Scroller';
import { ReviewReminder } from './ReviewReminder';
import { RunReview } from './RunReview';
import { RunStatus } from './RunStatus';

interface Props {
  /** What the user calls the document, such as "CV". */
  noun: string;
  aiRuns: AiRuns;
  document: ReviewedDocument;
  decisions: Decisions;
  evidence: readonly Evidence[];
  /** Changes each time a blocked export navigates here. Highlights the undecided cards. */
  exportAttemptId: string | undefined;
  /** A button to offer beside Try again, and one for a document without runs. */
  alternative: ReactNode;
  emptyAction?: ReactNode;
}

/** The document's pending or failed run, followed by its completed runs, newest first. */
export function ReviewList({
  noun,
  aiRuns,
  document,
  decisions,
  evidence,
  exportAttemptId,
  alternative,
  emptyAction = alternative,
}: Props): ReactElement {
  const { runs, progress } = aiRuns;
  const completedRuns =
    runs.value?.filter(({ state }) => state === 'ready' || state === 'reviewed') ?? [];
  const reviews = useReviews(document.sections, completedRuns);
  const firstUndecidedReview = reviews.value?.find(({ undecided }) => undecided.length > 0);
  const { scrollRef, contentRef, cardRef } = useScrollToCard(
    firstUndecidedReview && exportAttemptId,
  );
  const isComplete = Boolean(reviews.value?.length) && !firstUndecidedReview && !progress;

  return (
    <Scroller ref={scrollRef} contentContainerStyle={styles.scroll}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RunStatus aiRuns={aiRuns} sections={document.sections} alternative={alternative} />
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
          <Notice tone="success">{`Every suggestion is decided. Your ${noun} is ready to export.`}</Notice>
        )}
        {!progress && completedRuns.length === 0 && (
          <EmptyState icon="creation" title="No suggestions to review">
            {emptyAction}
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

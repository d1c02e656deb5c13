import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { sectionLabel } from '../../domain/cv/describeSection';
import type { Review } from '../../domain/tailoring/review';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import type { Decisions } from '../../hooks/tailoring/useDecisions';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import type { Cv } from '../../types/cv.types';
import { dayOf, formatDay } from '../../utils/days';
import { Button } from '../layout/Button';
import { Heading } from '../layout/Heading';
import { Muted } from '../layout/Muted';
import { LeftOutNotice } from './LeftOutNotice';
import { OwnWordingDialog } from './OwnWordingDialog';
import { SuggestionCard } from './SuggestionCard';

interface Props {
  cv: Cv;
  review: Review;
  decisions: Decisions;
  highlightUndecided: boolean;
  firstUndecidedRef?: Ref<View>;
}

/** One run's cards. */
export function RunReview({
  cv,
  review,
  decisions,
  highlightUndecided,
  firstUndecidedRef,
}: Props): ReactElement {
  const { run, cards, undecided } = review;
  const [writingId, setWritingId] = useState<string>();
  const writing = cards.find(({ suggestion }) => suggestion.id === writingId);
  const carded = new Set(cards.map(({ section }) => section.key));
  const untouched = cv.sections.filter(({ key, hidden }) => !hidden && !carded.has(key));

  return (
    <View role="group" aria-label={MODE_LABELS[run.mode]} style={styles.run}>
      <View style={arrange.row}>
        <View style={arrange.fill}>
          <Heading>{MODE_LABELS[run.mode]}</Heading>
          <Muted>{`${cards.length - undecided.length} of ${cards.length} decided · ${formatDay(dayOf(run.createdAt))}`}</Muted>
        </View>
        <Button
          destructive
          onPress={() => void decisions.discard(review)}
          disabled={decisions.blocked}
        >
          Discard
        </Button>
      </View>
      <LeftOutNotice cv={cv} leftOut={run.leftOut} />
      {cards.map((card) => (
        <SuggestionCard
          key={card.suggestion.id}
          ref={card === undecided[0] ? firstUndecidedRef : undefined}
          card={card}
          highlighted={highlightUndecided && undecided.includes(card)}
          disabled={decisions.blocked}
          onDecide={(choice) => void decisions.decide(review, card, choice)}
          onWriteOwn={() => setWritingId(card.suggestion.id)}
        />
      ))}
      {untouched.length > 0 && (
        <Muted>{`Nothing to decide for: ${untouched.map(sectionLabel).join(' · ')}`}</Muted>
      )}
      {writing && (
        <OwnWordingDialog
          key={writingId}
          cv={cv}
          review={review}
          card={writing}
          onClose={() => setWritingId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  run: { gap: space.lg },
});

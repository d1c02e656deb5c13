import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSectionLabel } from '../../domain/cv/describeSection';
import type { Choice } from '../../domain/tailoring/applyChoice';
import type { ReviewedDocument } from '../../domain/tailoring/decisions';
import type { Review } from '../../domain/tailoring/review';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import type { Decisions } from '../../hooks/tailoring/useDecisions';
import { useRowLimit } from '../../hooks/useRowLimit';
import { space } from '../../styles/metrics';
import type { Evidence } from '../../types/evidence.types';
import { countOf } from '../../utils/text';
import { Accordion } from '../controls/Accordion';
import { Muted } from '../display/Muted';
import { LeftOutNotice } from './LeftOutNotice';
import { OwnWordingDialog } from './OwnWordingDialog';
import { ReorderingsNotice } from './ReorderingsNotice';
import { RunHeader } from './RunHeader';
import { SuggestionCard } from './SuggestionCard';

interface Props {
  document: ReviewedDocument;
  evidence: readonly Evidence[];
  review: Review;
  decisions: Decisions;
  /** Puts the cards in an accordion, which starts closed if all of them are decided. */
  collapsible: boolean;
  exportAttemptId: string | undefined;
  firstUndecidedRef?: Ref<View>;
}

/** Enough to fill a window. The other cards mount in a background render. */
const INITIAL_CARD_COUNT = 3;

/** One run's header and cards. */
export function RunReview({
  document,
  evidence,
  review,
  decisions: { disabled, saveDecision, acceptReorderings, discardRun },
  collapsible,
  exportAttemptId,
  firstUndecidedRef,
}: Props): ReactElement {
  const { run, cards, undecided } = review;
  const cardLimit = useRowLimit(cards.length, INITIAL_CARD_COUNT);
  // A blocked export scrolls to a card on mount, so every card has to be in the first render.
  const renderedCards = exportAttemptId === undefined ? cards.slice(0, cardLimit) : cards;
  const [ownWording, setOwnWording] = useState<{
    suggestionId: string;
    excludedEditIds: string[];
  }>();
  const decideSuggestion = useCallback(
    (suggestionId: string, choice: Choice) => saveDecision(run.id, suggestionId, choice),
    [saveDecision, run.id],
  );
  const openOwnWording = useCallback(
    (suggestionId: string, excludedEditIds: string[]) =>
      setOwnWording({ suggestionId, excludedEditIds }),
    [],
  );
  const editedCard = cards.find(({ suggestion }) => suggestion.id === ownWording?.suggestionId);
  const suggestedKeys = new Set(cards.map(({ section }) => section.key));
  const otherSections = document.sections.filter(
    ({ key, hidden }) => !hidden && !suggestedKeys.has(key),
  );

  const cardList = (
    <View style={styles.list}>
      <LeftOutNotice sections={document.sections} leftOut={run.leftOut} />
      <ReorderingsNotice
        review={review}
        disabled={disabled}
        onAccept={() => void acceptReorderings(run.id)}
      />
      {renderedCards.map((card) => (
        <SuggestionCard
          key={card.suggestion.id}
          ref={card === undecided[0] ? firstUndecidedRef : undefined}
          card={card}
          highlighted={exportAttemptId !== undefined && undecided.includes(card)}
          disabled={disabled}
          evidence={evidence}
          onDecide={decideSuggestion}
          onWriteOwn={openOwnWording}
        />
      ))}
      {otherSections.length > 0 && (
        <Muted>{`Nothing to decide for: ${otherSections.map(getSectionLabel).join(' · ')}`}</Muted>
      )}
    </View>
  );

  return (
    <View role="group" aria-label={MODE_LABELS[run.mode]} style={!collapsible && styles.list}>
      <RunHeader review={review} disabled={disabled} onDiscard={() => void discardRun(run.id)} />
      {collapsible ? (
        // The key reopens a closed accordion when a blocked export has to show one of its cards.
        <Accordion
          key={exportAttemptId}
          title={countOf(cards.length, 'earlier suggestion')}
          initiallyOpen={undecided.length > 0}
        >
          {cardList}
        </Accordion>
      ) : (
        cardList
      )}
      {ownWording && editedCard && (
        <OwnWordingDialog
          key={ownWording.suggestionId}
          document={document}
          excludedEditIds={ownWording.excludedEditIds}
          review={review}
          card={editedCard}
          onClose={() => setOwnWording(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
});

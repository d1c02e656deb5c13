import type { ReactNode } from 'react';
import {
  isReordering,
  selectUndecidedReorderings,
  type Review,
} from '../../domain/tailoring/review';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';

interface Props {
  review: Review;
  disabled: boolean;
  onAccept: () => void;
}

/** Stays mounted once its cards are decided, so that the list below it does not shift. */
export function ReorderingsNotice({ review, disabled, onAccept }: Props): ReactNode {
  const reorderingCount = review.cards.filter(({ suggestion }) => isReordering(suggestion)).length;
  if (reorderingCount < 2) return null;
  const canAccept = !disabled && selectUndecidedReorderings(review).length > 0;
  return (
    <Notice
      icon="swap-vertical"
      action={
        <Button onPress={onAccept} disabled={!canAccept}>
          Accept new order
        </Button>
      }
    >
      {`${reorderingCount} suggestions only change the order of your own words.`}
    </Notice>
  );
}

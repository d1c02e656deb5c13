import type { ReactElement } from 'react';
import type { CareerPreview } from '@/domain/importing/career/preview/careerPreview';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Notice } from '../../display/Notice';
import { ProblemList } from '../ProblemList';

interface Props {
  preview: CareerPreview;
  isRestored: boolean;
  incompleteCount: number;
  doubtfulCount: number;
  hasUpdates: boolean;
  onFillIn: () => void;
  onCheck: () => void;
  disabled: boolean;
}

export function PreviewNotices({
  preview: { items, problems },
  isRestored,
  incompleteCount,
  doubtfulCount,
  hasUpdates,
  onFillIn,
  onCheck,
  disabled,
}: Props): ReactElement {
  const duplicateCount = items.filter((item) => item.duplicateId && !item.selected).length;
  return (
    <>
      <Notice
        tone="info"
        announce
        title={isRestored ? 'Your unfinished import is back' : 'Nothing is saved yet'}
      >
        Untick what you don’t want, and correct anything that was misread.
      </Notice>
      {incompleteCount > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(incompleteCount, 'item needs', 'items need')} a detail`}
          action={
            <Button onPress={onFillIn} disabled={disabled}>
              Fill in
            </Button>
          }
        >
          A missing title or date is never guessed.
        </Notice>
      )}
      {doubtfulCount > 0 && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={`${countOf(doubtfulCount, 'item')} may be misread`}
          action={
            <Button onPress={onCheck} disabled={disabled}>
              Check
            </Button>
          }
        />
      )}
      {duplicateCount > 0 && (
        <Notice icon="content-copy">
          {duplicateCount === items.length && !hasUpdates
            ? 'You already have all of this evidence.'
            : `${countOf(duplicateCount, 'item is', 'items are')} in your evidence already, so left unticked.`}
        </Notice>
      )}
      <ProblemList problems={problems} />
    </>
  );
}

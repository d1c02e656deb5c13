import type { ReactNode } from 'react';
import type { CorrectionReview } from '../../hooks/lines/useCorrections';
import type { DocumentEditing } from '../../hooks/lines/useLineEditor';
import { countOf } from '../../utils/text';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { Dialog } from '../overlays/Dialog';
import { AcceptAllButton } from './AcceptAllButton';
import { CorrectionCard } from './CorrectionCard';

interface Props {
  review: CorrectionReview;
  editing: DocumentEditing;
  /** What the user calls the document, such as "CV". */
  noun: string;
}

export function CorrectionsNotice({ review, editing, noun }: Props): ReactNode {
  const { corrections, flags, isOpen, close } = review;
  if (corrections.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="sync-alert"
        title="Your evidence has changed"
        action={
          <Button compact onPress={flags.onReview}>
            Review
          </Button>
        }
      >
        {countOf(corrections.length, 'update')} for this {noun}
      </Notice>
      {isOpen && (
        <Dialog
          title="Updates from your evidence"
          onDismiss={close}
          actions={
            <>
              <Button onPress={close}>Later</Button>
              <AcceptAllButton corrections={corrections} editing={editing} mode="contained" />
            </>
          }
        >
          {corrections.map((correction) => (
            <CorrectionCard key={correction.key} correction={correction} editing={editing} />
          ))}
        </Dialog>
      )}
    </>
  );
}

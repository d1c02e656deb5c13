import { memo, useState, type ReactNode } from 'react';
import { findCorrections, type Wordings } from '../../../domain/cv/corrections';
import type { SectionEditing } from '../../../hooks/cv/useCvEditor';
import type { CvSection } from '../../../types/cv.types';
import { countOf } from '../../../utils/text';
import { Button } from '../../layout/Button';
import { Notice } from '../../layout/Notice';
import { CorrectionsDialog } from './CorrectionsDialog';

interface Props extends SectionEditing {
  sections: CvSection[];
  wordings: Wordings;
}

export const CorrectionsNotice = memo(function CorrectionsNotice({
  sections,
  wordings,
  ...editing
}: Props): ReactNode {
  const [reviewing, setReviewing] = useState(false);
  const corrections = findCorrections(sections, wordings);
  if (corrections.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="sync-alert"
        title="Your evidence has changed"
        action={
          <Button onPress={() => setReviewing(true)}>
            Review {countOf(corrections.length, 'update')}
          </Button>
        }
      >
        This CV still has the old wording.
      </Notice>
      {reviewing && (
        <CorrectionsDialog
          corrections={corrections}
          onClose={() => setReviewing(false)}
          {...editing}
        />
      )}
    </>
  );
});

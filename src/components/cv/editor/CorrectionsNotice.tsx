import { memo, useState, type ReactNode } from 'react';
import { findCorrections, type Wordings } from '@/domain/cv/corrections';
import type { SectionEditing } from '@/hooks/cv/useCvEditor';
import type { CvSection } from '@/types/cv.types';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Notice } from '../../display/Notice';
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
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const corrections = findCorrections(sections, wordings);
  if (corrections.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="sync-alert"
        title="Your evidence has changed"
        action={
          <Button compact onPress={() => setIsDialogOpen(true)}>
            Review
          </Button>
        }
      >
        {countOf(corrections.length, 'update')} for this CV
      </Notice>
      {isDialogOpen && (
        <CorrectionsDialog
          corrections={corrections}
          onClose={() => setIsDialogOpen(false)}
          {...editing}
        />
      )}
    </>
  );
});

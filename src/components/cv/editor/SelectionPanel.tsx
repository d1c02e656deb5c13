import { memo, type ReactElement } from 'react';
import { sizeProblem } from '@/domain/cv/limits';
import { describeSelection, proposeSelection, revertSelection } from '@/domain/cv/proposeSelection';
import type { Relevance } from '@/domain/cv/relevance';
import { notify } from '@/hooks/feedback';
import type { DocumentEditing } from '@/hooks/lines/useLineEditor';
import type { CvSection } from '@/types/cv.types';
import { sameJson } from '@/utils/sameJson';
import { Button } from '../../controls/Button';
import { Notice } from '../../display/Notice';

interface Props {
  relevance: Relevance;
  editing: DocumentEditing;
}

/** The one action that selects and orders a CV's lines for its role. */
export const SelectionPanel = memo(function SelectionPanel({
  relevance,
  editing,
}: Props): ReactElement {
  const { editSections, readOnly } = editing;

  const applyProposal = (original: CvSection[]): CvSection[] => {
    const proposed = proposeSelection(original, relevance, editing);
    const refusal = sameJson(proposed, original)
      ? 'The most relevant lines already come first.'
      : sizeProblem(proposed);
    if (refusal) {
      notify(refusal);
      return original;
    }
    notify(describeSelection(original, proposed), {
      label: 'Undo',
      onPress: () => editSections((sections) => revertSelection(sections, original, proposed)),
    });
    return proposed;
  };

  return (
    <Notice
      tone="primary"
      icon="format-list-checks"
      action={
        <Button mode="contained" disabled={readOnly} onPress={() => editSections(applyProposal)}>
          Pick for this role
        </Button>
      }
    >
      Tick the bullets and skills that answer this role, and put them first. No words change.
    </Notice>
  );
});

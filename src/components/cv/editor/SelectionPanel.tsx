import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSizeError } from '@/domain/cv/limits';
import { describeSelection, proposeSelection, revertSelection } from '@/domain/cv/proposeSelection';
import type { Relevance } from '@/domain/cv/relevance';
import { notify } from '@/hooks/feedback';
import type { DocumentEditing } from '@/hooks/lines/useLineEditor';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import type { CvSection } from '@/types/cv.types';
import { sameJson } from '@/utils/sameJson';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';

interface Props {
  sections: CvSection[];
  relevance: Relevance;
  editing: DocumentEditing;
}

/** The one action that selects and orders a CV's lines for its role. */
export const SelectionPanel = memo(function SelectionPanel({
  sections,
  relevance,
  editing,
}: Props): ReactElement {
  const { editSections, readOnly } = editing;
  // Not derived from later edits, because a change of height would move the line being edited.
  const [isApplied, setIsApplied] = useState(() =>
    sameJson(proposeSelection(sections, relevance, editing), sections),
  );

  const applyProposal = (original: CvSection[]): CvSection[] => {
    const proposed = proposeSelection(original, relevance, editing);
    const sizeError = getSizeError(proposed);
    setIsApplied(sizeError === undefined);
    if (sizeError !== undefined || sameJson(proposed, original)) {
      notify(sizeError ?? 'The most relevant lines already come first.');
      return original;
    }
    notify(describeSelection(original, proposed), {
      label: 'Undo',
      onPress: () => {
        editSections((current) => revertSelection(current, original, proposed));
        setIsApplied(false);
      },
    });
    return proposed;
  };

  const buttonProps = { disabled: readOnly, onPress: () => editSections(applyProposal) };
  if (isApplied) {
    return (
      <View style={[arrange.row, styles.appliedRow]}>
        <Muted style={arrange.fill}>Picked for this role</Muted>
        <Button compact {...buttonProps}>
          Pick again
        </Button>
      </View>
    );
  }
  return (
    <Notice
      tone="primary"
      icon="format-list-checks"
      action={
        <Button mode="contained" {...buttonProps}>
          Pick for this role
        </Button>
      }
    >
      Tick the bullets and skills that answer this role, and put them first. No words change.
    </Notice>
  );
});

const styles = StyleSheet.create({
  appliedRow: { marginVertical: -space.md, paddingLeft: space.lg, paddingRight: space.sm },
});

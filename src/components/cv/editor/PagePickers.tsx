import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESIGN_TABLE, PAPER_SIZES } from '../../../domain/documents/designs';
import type { EditSettings } from '../../../hooks/cv/useCvEditor';
import { space } from '../../../styles/metrics';
import { DESIGNS, PAPERS, type Design, type Paper } from '../../../types/cv.types';
import { ChoiceChips } from '../../forms/ChoiceChips';

interface Props {
  design: Design;
  paper: Paper;
  editSettings: EditSettings;
  disabled: boolean;
}

export const PagePickers = memo(function PagePickers({
  design,
  paper,
  editSettings,
  disabled,
}: Props): ReactElement {
  return (
    <View style={styles.pickers}>
      <ChoiceChips
        label="Design"
        options={DESIGNS.map((value) => ({ value, label: DESIGN_TABLE[value].label, disabled }))}
        value={design}
        onChange={(chosen) => editSettings({ design: chosen })}
      />
      <ChoiceChips
        label="Paper"
        options={PAPERS.map((value) => ({ value, label: PAPER_SIZES[value].label, disabled }))}
        value={paper}
        onChange={(chosen) => editSettings({ paper: chosen })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESIGN_TABLE, PAPER_SIZES } from '@/domain/documents/designs';
import { updateSettings } from '@/domain/documents/settings';
import type { EditSettings } from '@/hooks/cv/useCvEditor';
import { space } from '@/styles/metrics';
import { DESIGNS, PAPERS, type DocumentSettings } from '@/types/documentSettings.types';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { Menu } from '../../overlays/Menu';
import { ToolbarButton } from './ToolbarButton';

interface Props {
  settings: DocumentSettings;
  editSettings: EditSettings;
  disabled: boolean;
}

export const PagePickers = memo(function PagePickers({
  settings,
  editSettings,
  disabled,
}: Props): ReactElement {
  const { design, paper } = settings;
  return (
    <View style={styles.pickers}>
      <ChoiceChips
        label="Design"
        options={DESIGNS.map((value) => ({ value, label: DESIGN_TABLE[value].label, disabled }))}
        value={design}
        onChange={(value) =>
          editSettings({ settings: updateSettings(settings, { design: value }) })
        }
      />
      <Menu
        label="Paper"
        items={PAPERS.map((value) => ({
          label: PAPER_SIZES[value].label,
          selected: value === paper,
          onPress: () => editSettings({ settings: updateSettings(settings, { paper: value }) }),
        }))}
        trigger={(open) => (
          <ToolbarButton
            icon="file-document-outline"
            label={PAPER_SIZES[paper].label}
            aria-label={`Paper: ${PAPER_SIZES[paper].label}`}
            disabled={disabled}
            onPress={open}
          />
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { PAPER_SIZES } from '@/domain/documents/designs';
import { getFittedLayout } from '@/domain/documents/layOut';
import { adjustFittedSettings } from '@/domain/documents/pageFit';
import { MARGIN_LABELS, SPACING_LABELS } from '@/domain/documents/settingLabels';
import { arrange } from '@/styles/arrange';
import {
  PAPERS,
  SCALE_STEPS,
  TEXT_SIZES,
  type DocumentSettings,
} from '@/types/documentSettings.types';
import { ChoiceChips } from '../../forms/ChoiceChips';
import type { SettingsPanelProps } from './settingsPanel.types';
import { Stepper } from './Stepper';

/** Shows the values that the pages have, which a page limit may have reduced. */
export function LayoutPanel({ snapshot, onChange, disabled }: SettingsPanelProps): ReactElement {
  const { settings, layout } = getFittedLayout(snapshot);
  const textSize = layout.design.styles.text.size;
  const adjust = (changes: Partial<DocumentSettings>): void =>
    onChange(adjustFittedSettings(snapshot, changes));
  return (
    <View style={arrange.tight}>
      <Stepper
        label="Text size"
        values={TEXT_SIZES}
        value={textSize}
        valueLabel={`${textSize} pt`}
        onChange={(size) => adjust({ textSize: size })}
        disabled={disabled}
      />
      <Stepper
        label="Spacing"
        values={SCALE_STEPS}
        value={settings.spacing}
        valueLabel={SPACING_LABELS[settings.spacing]}
        onChange={(spacing) => adjust({ spacing })}
        disabled={disabled}
      />
      <Stepper
        label="Margins"
        values={SCALE_STEPS}
        value={settings.margins}
        valueLabel={MARGIN_LABELS[settings.margins]}
        onChange={(margins) => adjust({ margins })}
        disabled={disabled}
      />
      <View style={arrange.row}>
        <Text variant="bodyLarge" style={arrange.fill}>
          Paper
        </Text>
        <ChoiceChips
          label="Paper"
          options={PAPERS.map((value) => ({ value, label: PAPER_SIZES[value].label, disabled }))}
          value={settings.paper}
          onChange={(paper) => onChange({ paper })}
        />
      </View>
    </View>
  );
}

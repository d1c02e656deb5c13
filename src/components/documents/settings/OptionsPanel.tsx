import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OPTION_LABELS } from '@/domain/documents/settingLabels';
import { TickBox } from '../../forms/TickBox';
import type { SettingsPanelProps } from './settingsPanel.types';

const OPTIONS = [
  { name: 'groupsRolesByEmployer', detail: 'The employer’s name prints once.', isForCvOnly: true },
  { name: 'inlinesShortSections', detail: 'Prints as “Tools: Excel”.', isForCvOnly: true },
  { name: 'hasRunningHeader', detail: 'At the top, from page 2.', isForCvOnly: false },
] as const;

export function OptionsPanel({ snapshot, onChange, disabled }: SettingsPanelProps): ReactElement {
  return (
    <View>
      {OPTIONS.filter(({ isForCvOnly }) => !isForCvOnly || snapshot.kind === 'cv').map(
        ({ name, detail }) => (
          <TickBox
            key={name}
            label={OPTION_LABELS[name]}
            detail={detail}
            checked={snapshot.settings[name]}
            onChange={(isChecked) => onChange({ [name]: isChecked })}
            disabled={disabled}
          />
        ),
      )}
    </View>
  );
}

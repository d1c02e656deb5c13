import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LANGUAGE_OPTIONS } from '@/domain/documents/settingLabels';
import { arrange } from '@/styles/arrange';
import { Muted } from '../../display/Muted';
import { ChoiceChips } from '../../forms/ChoiceChips';
import type { SettingsPanelProps } from './settingsPanel.types';

export function LanguagePanel({ snapshot, onChange, disabled }: SettingsPanelProps): ReactElement {
  const scope =
    snapshot.kind === 'cv'
      ? 'the standard headings and the dates'
      : 'the date and the standard wording';
  return (
    <View style={arrange.tight}>
      <ChoiceChips
        label="Document language"
        options={LANGUAGE_OPTIONS.map((option) => ({ ...option, disabled }))}
        value={snapshot.settings.language}
        onChange={(language) => onChange({ language })}
      />
      <Muted>{`Sets ${scope}. Your own words are not translated.`}</Muted>
    </View>
  );
}

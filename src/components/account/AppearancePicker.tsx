import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { space } from '../../styles/metrics';
import { ChoiceChips } from '../forms/ChoiceChips';
import { Row } from '../controls/Row';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearancePicker(): ReactElement {
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <>
      <Row icon="theme-light-dark" title="Appearance" subtitle="Auto follows your device." />
      <ChoiceChips
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
        style={styles.chips}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's text: the icon's width plus the gap after it.
  chips: { marginLeft: 22 + space.md, marginTop: -space.xs, marginBottom: space.xs },
});

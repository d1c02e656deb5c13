import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { LengthAdvice } from '@/domain/documents/lengthAdvice';
import { findFillSettings } from '@/domain/documents/pageFit';
import { arrange } from '@/styles/arrange';
import { space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import type { SettingsPanelProps } from './settingsPanel.types';

interface Props extends SettingsPanelProps {
  advice: LengthAdvice;
  /** Opens the choice of bullets to hide. Absent if the document has none. */
  onShorten?: () => void;
}

/** States the document's length, beside the one action that would improve it. */
export function LengthStatus({
  advice,
  snapshot,
  onChange,
  onShorten,
  disabled,
}: Props): ReactElement {
  const { tones } = usePalette();
  const renderAction = (label: string, onPress: () => void): ReactElement => (
    <Button
      mode="contained-tonal"
      compact
      contentStyle={styles.action}
      disabled={disabled}
      onPress={onPress}
    >
      {label}
    </Button>
  );
  return (
    <View style={[arrange.actions, styles.status]}>
      <View style={[arrange.row, styles.message]}>
        {advice.kind === 'tooLong' && (
          <Icon source="alert-outline" size={20} color={tones.warning.foreground} />
        )}
        <Text variant="bodyMedium" style={arrange.fill}>
          {advice.message}
        </Text>
      </View>
      {advice.kind === 'overflow' &&
        renderAction(`Fit to ${countOf(advice.pageLimit, 'page')}`, () =>
          onChange({ maxPages: advice.pageLimit }),
        )}
      {advice.kind === 'underfilled' &&
        renderAction('Fill the page', () => onChange(findFillSettings(snapshot)))}
      {advice.kind === 'tooLong' && onShorten && renderAction('Shorten', onShorten)}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: TOUCH_TARGET },
  message: { flexGrow: 1, flexBasis: 150, maxWidth: '100%' },
  action: { paddingHorizontal: space.sm },
});

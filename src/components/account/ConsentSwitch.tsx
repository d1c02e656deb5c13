import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { notify } from '../../hooks/feedback';
import { useAiConsent } from '../../hooks/tailoring/useAiConsent';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { Row } from '../controls/Row';
import { ConsentSheet } from '../tailoring/ConsentSheet';

const LABEL = 'Allow AI help';

export function ConsentSwitch(): ReactElement {
  const { granted, setGranted, saving, blocked } = useAiConsent();
  const [isSheetOpen, setSheetOpen] = useState(false);
  // Disabling a focused switch during its own save would drop the focus.
  const isDisabled = blocked && !saving;

  const toggleConsent = (): void => {
    if (granted) setGranted(false, () => notify('AI help is off. Your earlier choices are kept.'));
    else setSheetOpen(true);
  };

  return (
    <View style={[arrange.row, styles.row, isDisabled && styles.disabled]}>
      {/* Extends the touch target. Screen readers and the keyboard use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={toggleConsent}
        style={({ pressed }) => [arrange.fill, pressed && styles.pressed]}
      >
        <Row
          icon="creation"
          title={LABEL}
          subtitle={
            granted
              ? 'Text is sent to the AI service only when you ask for help.'
              : 'Nothing is sent to the AI service.'
          }
        />
      </Pressable>
      <Switch
        // React Native's Switch does not map aria-label to the native property.
        accessibilityLabel={LABEL}
        value={granted}
        disabled={isDisabled}
        onValueChange={toggleConsent}
      />
      {isSheetOpen && <ConsentSheet onClose={() => setSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.lg },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

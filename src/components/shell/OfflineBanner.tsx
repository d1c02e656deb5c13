import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOmittedCount } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { countOf } from '../../utils/text';

const MESSAGE = 'Offline – changes disabled';

export function OfflineBanner(): ReactElement {
  const { ink, tint } = usePalette().tones.warning;
  const omitted = useOmittedCount();
  useAnnouncement(MESSAGE);
  return (
    <SafeAreaView edges={['top']} style={{ backgroundColor: tint }}>
      <View role="alert" style={[arrange.wrap, styles.banner]}>
        <Icon source="cloud-off-outline" size={18} color={ink} />
        <Text variant="titleSmall" style={{ color: ink }}>
          {MESSAGE}
        </Text>
        {omitted > 0 && (
          <Text variant="bodySmall">
            {countOf(omitted, 'older record')} did not fit on this device.
          </Text>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.sm },
});

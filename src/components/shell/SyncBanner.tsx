import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { listStatusMessages } from '../../domain/records/syncMessages';
import { useSyncStatus } from '../../hooks/unsaved/useSyncStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Button } from '../controls/Button';

const OFFLINE_MESSAGE = 'Offline – changes disabled';

export function SyncBanner(): ReactElement {
  const status = useSyncStatus();
  const { foreground, tint } = usePalette().tones.warning;
  const details = listStatusMessages(status).join(' ');
  const isListOpen = usePathname() === '/unsaved';
  useAnnouncement(status.isOffline ? OFFLINE_MESSAGE : details);
  return (
    <SafeAreaView edges={['top']} style={[styles.banner, { backgroundColor: tint }]}>
      <Icon
        source={status.isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
        size={18}
        color={foreground}
      />
      <View role="alert" style={[arrange.wrap, styles.messages]}>
        {status.isOffline && (
          <Text variant="titleSmall" style={{ color: foreground }}>
            {OFFLINE_MESSAGE}
          </Text>
        )}
        {details !== '' && <Text variant="bodySmall">{details}</Text>}
      </View>
      {(status.waitingCount + status.refusedCount > 0 || status.hasUnfinishedImport) &&
        !isListOpen && <Button onPress={() => router.push('/unsaved')}>Show</Button>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  messages: { flexShrink: 1, rowGap: 0, paddingVertical: space.sm },
});

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useHasSyncBanner } from '../../hooks/unsaved/useSyncStatus';
import { useWindowClass } from '../../hooks/useWindowClass';
import { useServiceWorker } from '../../hooks/website/useServiceWorker';
import { arrange } from '../../styles/arrange';
import { KeyboardAvoider } from '../scrolling/KeyboardAvoider';
import { Sidebar } from './Sidebar';
import { SyncBanner } from './SyncBanner';

/** The frame around every signed-in screen. */
export function MemberShell(): ReactElement {
  const { wide } = useWindowClass();
  const hasBanner = useHasSyncBanner();
  useServiceWorker();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.shell}>
      {wide && <Sidebar />}
      <KeyboardAvoider style={arrange.fill}>
        {hasBanner && <SyncBanner />}
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </KeyboardAvoider>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
});

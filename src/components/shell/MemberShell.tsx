import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOffline } from '../../hooks/useOffline';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { KeyboardAvoider } from '../scrolling/KeyboardAvoider';
import { OfflineBanner } from './OfflineBanner';
import { Sidebar } from './Sidebar';

/** The frame around every signed-in screen. */
export function MemberShell(): ReactElement {
  const { wide } = useWindowClass();
  const offline = useOffline();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.shell}>
      {wide && <Sidebar />}
      <KeyboardAvoider style={arrange.fill}>
        {offline && <OfflineBanner />}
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

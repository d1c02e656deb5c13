import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePageTitle } from '../../hooks/usePageTitle';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { KeyboardAvoider } from '../scrolling/KeyboardAvoider';
import { Scroller } from '../scrolling/Scroller';
import { Brand } from '../shell/Brand';
import { Pitch, TAGLINE } from './Pitch';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactElement {
  const palette = usePalette();
  const { wide } = useWindowClass();
  usePageTitle('Sign in');
  return (
    <LinearGradient colors={[palette.tones.primary.tint, palette.background]} style={arrange.fill}>
      <KeyboardAvoider role="main" style={arrange.fill}>
        <SafeAreaView style={arrange.fill}>
          <Scroller contentContainerStyle={[styles.page, wide && styles.widePage]}>
            {wide ? (
              <Pitch />
            ) : (
              <View style={styles.name}>
                <Brand large />
                <Muted style={styles.centred}>{TAGLINE}</Muted>
              </View>
            )}
            <Panel style={styles.card}>
              <Heading level={1} variant="headlineSmall" style={styles.centred}>
                Welcome back
              </Heading>
              <SignInForm />
              <Notice icon="lock-outline" title="Registration unavailable">
                Meritfolio is open to existing accounts only.
              </Notice>
            </Panel>
          </Scroller>
        </SafeAreaView>
      </KeyboardAvoider>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
  },
  widePage: { flexDirection: 'row', gap: 2 * space.xl, padding: space.xl },
  name: { alignItems: 'center', gap: space.sm },
  centred: { textAlign: 'center' },
  card: { width: '100%', maxWidth: 400, padding: space.xl, borderRadius: radius.sheet },
});

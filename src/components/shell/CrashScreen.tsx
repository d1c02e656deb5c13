import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { reloadApp } from '../../hooks/reloadApp';
import { StyleSheet, View } from 'react-native';
import { usePageTitle } from '../../hooks/usePageTitle';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Scroller } from '../scrolling/Scroller';

const TITLE = 'Something went wrong';

/** Takes the place of a screen that has thrown. The rest of the app keeps running. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  usePageTitle(TITLE);
  // This is part of the first load, which `Screen` would enlarge.
  return (
    <View role="main" style={arrange.fill}>
      <ScreenHeader title={TITLE} back="/applications" />
      <Scroller contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          message="Your saved work is safe, and so is anything that you had typed."
        >
          <Button mode="contained" onPress={() => void retry()}>
            Try again
          </Button>
          <Button onPress={() => void reloadApp()}>Restart Meritfolio</Button>
        </EmptyState>
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

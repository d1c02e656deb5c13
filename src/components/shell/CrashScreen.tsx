import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { reloadApp } from '../../hooks/reloadApp';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { Screen } from '../layout/Screen';

/** Takes the place of a screen that has thrown. The rest of the app keeps running. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Something went wrong" back="/applications">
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
    </Screen>
  );
}

import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';

/** Shown while the signed-in screens cannot be downloaded. */
export function LoadFailureScreen(): ReactElement {
  return (
    <View role="main" style={arrange.fill}>
      <EmptyState
        icon="cloud-off-outline"
        title="Meritfolio could not be loaded"
        message="Check your connection. It will open when you are back online."
      >
        {/* A newer release may have replaced the chunk, so this reloads the app. */}
        <Button mode="contained" onPress={() => void reloadAppAsync()}>
          Try again
        </Button>
      </EmptyState>
    </View>
  );
}

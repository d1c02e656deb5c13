import type { ReactElement } from 'react';
import { AppProviders } from '../src/components/shell/AppProviders';
import { CrashScreen } from '../src/components/shell/CrashScreen';
import { SessionGate } from '../src/components/shell/SessionGate';

export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <SessionGate />
    </AppProviders>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useHasOverlay } from '../../hooks/useOverlayStack';
import { arrange } from '../../styles/arrange';

/**
 * Hides the screens from VoiceOver and TalkBack while an overlay is open. `accessibilityViewIsModal`
 * cannot: it is iOS-only, and it hides only sibling views, which a portal's content does not have.
 */
export function ContentLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-hidden={useHasOverlay()} collapsable={false} style={arrange.fill}>
      {children}
    </View>
  );
}

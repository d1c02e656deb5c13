import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { arrange } from '../../styles/arrange';
import { maxFontScale, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Backdrop } from './Backdrop';
import { Heading } from '../display/Heading';
import { Overlay } from './Overlay';
import { Scroller } from '../scrolling/Scroller';

interface Props {
  title: string;
  onDismiss: () => void;
  actions: ReactNode;
  children: ReactNode;
}

const EDGES_ABOVE_KEYBOARD: Edge[] = ['top', 'left', 'right'];

/** Shown for as long as it is mounted. */
export function Dialog({ title, onDismiss, actions, children }: Props): ReactElement {
  const palette = usePalette();
  const isKeyboardVisible = useKeyboardVisible();
  const titleRef = useRef<View>(null);
  return (
    <Overlay label={title} initialFocusRef={titleRef} onDismiss={onDismiss}>
      <Backdrop dimmed onPress={onDismiss} />
      <SafeAreaView
        edges={isKeyboardVisible ? EDGES_ABOVE_KEYBOARD : undefined}
        style={styles.centre}
      >
        <View style={[styles.sheet, { backgroundColor: palette.elevation.level1 }]}>
          <View ref={titleRef} accessible>
            <Heading
              variant="titleLarge"
              maxFontSizeMultiplier={maxFontScale.bar}
              style={styles.title}
            >
              {title}
            </Heading>
          </View>
          <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
          <View style={[arrange.actions, styles.actions]}>{actions}</View>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '100%',
    borderRadius: space.xl,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.28)',
  },
  title: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.sm },
  content: { paddingHorizontal: space.xl, paddingVertical: space.sm, gap: space.md },
  actions: { paddingHorizontal: space.xl, paddingTop: space.md, paddingBottom: space.xl },
});

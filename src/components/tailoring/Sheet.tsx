import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrange } from '../../styles/arrange';
import { contentWidth, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Backdrop } from '../overlays/Backdrop';
import { Heading } from '../display/Heading';
import { Overlay } from '../overlays/Overlay';
import type { SheetProps } from './Sheet.types';

/** A bottom sheet as tall as its content, which scrolls where the screen is shorter. */
export function Sheet({ title, onDismiss, actions, children }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<View>(null);
  return (
    <Overlay label={title} initialFocusRef={titleRef} onDismiss={onDismiss}>
      <Backdrop dimmed onPress={onDismiss} />
      <BottomSheet
        // By default the sheet is one element to VoiceOver, which hides its text and buttons.
        accessible={false}
        enablePanDownToClose
        onClose={onDismiss}
        topInset={insets.top}
        backgroundStyle={{ backgroundColor: palette.elevation.level1 }}
        handleIndicatorStyle={{ backgroundColor: palette.outline }}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          <View ref={titleRef} accessible>
            <Heading variant="titleLarge">{title}</Heading>
          </View>
          {children}
          <View style={arrange.actions}>{actions}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: contentWidth.readable,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
  },
});

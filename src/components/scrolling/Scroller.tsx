import { useContext, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { space } from '../../styles/metrics';
import { AvoiderContentContext, ScrollerContext } from './keyboardContexts';
import type { ScrollerProps } from './Scroller.types';

/** Two lines of a field's error or hint. */
const FIELD_NOTE_HEIGHT = 32;

/** A scroll view that keeps the caret, and the error under it, above the keyboard and any footer. */
export function Scroller({ ref, ...scrollViewProps }: ScrollerProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const avoiderContentRef = useContext(AvoiderContentContext);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const { fontScale } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  const measureFooter = ({ currentTarget }: LayoutChangeEvent): void => {
    avoiderContentRef?.current?.measureInWindow((_x, contentTop, _width, contentHeight) =>
      currentTarget.measureInWindow((_x, top, _width, height) =>
        setFooterHeight(Math.round(contentTop + contentHeight - top - height)),
      ),
    );
  };

  return (
    <ScrollerContext value={scrollRef}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + space.xl + FIELD_NOTE_HEIGHT * fontScale}
        // `KeyboardAvoider` has already shortened this view, so it needs no inset for the keyboard.
        extraKeyboardSpace={-keyboardHeight}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        onLayout={measureFooter}
        {...scrollViewProps}
      />
    </ScrollerContext>
  );
}

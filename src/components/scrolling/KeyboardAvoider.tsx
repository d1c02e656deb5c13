import { useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { arrange } from '../../styles/arrange';
import { AvoiderContentContext } from './keyboardContexts';

/** A view as tall as the window, whose children shrink to the space above the keyboard. */
export function KeyboardAvoider({ children, ...viewProps }: ViewProps): ReactElement {
  const contentRef = useRef<View>(null);
  return (
    <KeyboardAvoidingView behavior="padding" {...viewProps}>
      <View ref={contentRef} collapsable={false} style={arrange.fill}>
        <AvoiderContentContext value={contentRef}>{children}</AvoiderContentContext>
      </View>
    </KeyboardAvoidingView>
  );
}

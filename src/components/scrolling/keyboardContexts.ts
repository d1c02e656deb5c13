import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** The content of the enclosing `KeyboardAvoider`. Its bottom edge is the keyboard's top edge. */
export const AvoiderContentContext = createContext<RefObject<View | null> | undefined>(undefined);

/** The enclosing `Scroller`. */
export const ScrollerContext = createContext<
  RefObject<KeyboardAwareScrollViewRef | null> | undefined
>(undefined);

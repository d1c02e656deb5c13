import { memo, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';

/**
 * Like `memo`, except that a new `onPress` alone does not render the button again. An editor
 * renders its toolbars on every keystroke, each time with new handlers.
 */
export function memoizeButton<Props extends { onPress?: () => void }>(
  Component: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
  const MemoizedComponent = memo<Props>(Component);
  return function MemoizedButton(props: Props): ReactNode {
    const onPressRef = useRef(props.onPress);
    useLayoutEffect(() => {
      onPressRef.current = props.onPress;
    });
    const handlePress = useCallback(() => onPressRef.current?.(), []);
    return <MemoizedComponent {...props} onPress={props.onPress && handlePress} />;
  };
}

import { useEffect, useRef, useState, type Ref } from 'react';
import type { View } from 'react-native';

export interface CardFocus {
  targetId?: string;
  /** Returns a ref for the status chip of the card with `targetId`, and `undefined` for others. */
  getChipRef: (applicationId: string) => Ref<View> | undefined;
  focusCard: (applicationId: string) => void;
}

/** Restores keyboard focus after a status change, which unmounts the chip that had the focus. */
export function useCardFocus(): CardFocus {
  const chipRef = useRef<View>(null);
  // An object, so that a second request for the same card runs the effect again.
  const [target, setTarget] = useState<{ id: string }>();
  useEffect(() => {
    chipRef.current?.focus();
  }, [target]);

  return {
    targetId: target?.id,
    getChipRef: (id) => (id === target?.id ? chipRef : undefined),
    focusCard: (id) => setTarget({ id }),
  };
}

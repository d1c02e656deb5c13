import { useId, useLayoutEffect } from 'react';
import { useOverlayStore } from '../store/overlayStore';

/** Keeps the calling overlay on the stack while it is mounted. */
export function useOverlayStack(): { isTopmost: boolean } {
  const id = useId();
  useLayoutEffect(() => {
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, id] }));
    return () =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((overlayId) => overlayId !== id),
      }));
  }, [id]);
  return { isTopmost: useOverlayStore(({ overlayIds }) => overlayIds.at(-1) === id) };
}

export function useHasOverlay(): boolean {
  return useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
}

import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Gives the usual keys to the editor's own history, which also knows of moves and removals. */
export function useUndoKeys(undo: () => void, redo: () => void, enabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      const onKeyDown = (event: KeyboardEvent): void => {
        const key = event.ctrlKey || event.metaKey ? event.key.toLowerCase() : undefined;
        const isShortcut = key === 'z' || (key === 'y' && event.ctrlKey);
        const isInDialog = event.target instanceof Element && event.target.closest('[aria-modal]');
        if (!enabled || !isShortcut || event.altKey || isInDialog) return;
        event.preventDefault();
        if (key === 'y' || event.shiftKey) redo();
        else undo();
      };
      // A text field stops its keys from bubbling, so they are heard on the way down.
      document.addEventListener('keydown', onKeyDown, true);
      return () => document.removeEventListener('keydown', onKeyDown, true);
    }, [undo, redo, enabled]),
  );
}

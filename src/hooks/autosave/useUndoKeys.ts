/** Only the website has keyboard shortcuts. */
export const useUndoKeys: (undo: () => void, redo: () => void, enabled: boolean) => void = () =>
  undefined;

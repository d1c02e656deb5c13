import { create } from 'zustand';

interface OverlayState {
  /** The ids of the phone app's open dialogs, sheets and menus, with the topmost last. */
  overlayIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({ overlayIds: [] }));

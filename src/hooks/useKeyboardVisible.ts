import { useKeyboardTop } from './useKeyboardTop';

/** Whether the on-screen keyboard has opened since mount and is still open. Always false on the web. */
export function useKeyboardVisible(): boolean {
  return useKeyboardTop() !== undefined;
}

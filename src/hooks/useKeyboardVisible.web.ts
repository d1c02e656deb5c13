/** A browser makes room for its on-screen keyboard itself. */
export function useKeyboardVisible(): boolean {
  return false;
}

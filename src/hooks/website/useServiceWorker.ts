export function useServiceWorker(): void {
  // The phone app's code is installed with it.
}

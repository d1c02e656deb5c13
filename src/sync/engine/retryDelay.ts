const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential back-off, since every attempt is billed. */
export function getRetryDelayMs(retryCount: number): number {
  return Math.min(MIN_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}

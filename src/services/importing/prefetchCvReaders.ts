/** The phone's bundle already holds the readers, and evaluates them only when they are used. */
export function prefetchCvReaders(): void {}

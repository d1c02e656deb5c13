import type { DocumentKind, SentCopy } from '../../types/snapshot.types';

/** Sorts after every instant. */
const NOT_RECORDED_YET = '9999';

/** By the server's clock, since a device's may be wrong. */
export function sortNewestFirst(copies: readonly SentCopy[]): SentCopy[] {
  const getSortKey = ({ recordedAt = NOT_RECORDED_YET, exportedAt }: SentCopy): string =>
    recordedAt + exportedAt;
  return [...copies].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

export function findLatestCopy(
  copies: readonly SentCopy[],
  kind: DocumentKind,
): SentCopy | undefined {
  return sortNewestFirst(copies).find((copy) => copy.snapshot.kind === kind);
}

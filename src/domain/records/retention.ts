const DAY_MS = 24 * 60 * 60 * 1000;

/** How long the server keeps tombstones and receipts. */
export const RETENTION_MS = 90 * DAY_MS;

/** A device with an older cursor may have missed a tombstone, so it reads afresh. */
export const MAX_CURSOR_AGE_MS = 60 * DAY_MS;

/** One empty document for each applied write. The rules deny a second write with the same id. */
export const RECEIPTS_PATH = 'receipts';

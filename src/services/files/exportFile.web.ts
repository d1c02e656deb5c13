import type { OutgoingFile } from './exportFile.types';

// Safari reads the address only once the user has allowed the download.
const KEEP_FOR_MS = 5 * 60_000;

const addresses = new Set<string>();

function releaseObjectUrl(address: string): void {
  URL.revokeObjectURL(address);
  addresses.delete(address);
}

/** Starts a download. A browser does not tell us whether the user kept it. */
export function exportFile({ name, mimeType, content }: OutgoingFile): Promise<boolean> {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  addresses.add(link.href);
  setTimeout(releaseObjectUrl, KEEP_FOR_MS, link.href);
  return Promise.resolve(true);
}

export function eraseCachedFiles(): void {
  addresses.forEach(releaseObjectUrl);
}

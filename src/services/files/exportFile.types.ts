export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: Uint8Array | string;
}

/** Where a phone sends a file. The website always downloads it. */
export type FileDestination = 'share' | 'device';

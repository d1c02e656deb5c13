export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: Uint8Array | string;
}

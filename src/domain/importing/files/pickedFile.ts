/** A file that the user chose, or one taken out of a ZIP. */
export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

import type { PickedFile } from '../../domain/importing/files/pickedFile';

/** Only the website accepts dropped files. */
export const useFileDrop: (onDrop: (files: Promise<PickedFile[]>) => void) => boolean = () => false;

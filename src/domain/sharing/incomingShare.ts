import type { PickedFile } from '../importing/files/pickedFile';

export interface IncomingShare {
  /** The shared text and links, a line each. */
  text: string;
  files: PickedFile[];
}

export type ShareRoute = '/applications/new' | '/import/applications' | '/import/evidence';

const SPREADSHEET_NAME = /\.(?:csv|tsv|xlsx?|ods|numbers)$/i;

export function getShareRoute({ files }: IncomingShare): ShareRoute {
  if (files.length === 0) return '/applications/new';
  return files.every(({ name }) => SPREADSHEET_NAME.test(name))
    ? '/import/applications'
    : '/import/evidence';
}

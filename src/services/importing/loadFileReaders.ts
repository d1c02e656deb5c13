import type * as fileReaders from './fileReaders';

export type FileReaders = typeof fileReaders;

export function loadFileReaders(): Promise<FileReaders> {
  return import('./fileReaders');
}

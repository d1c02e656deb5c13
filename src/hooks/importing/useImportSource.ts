import { useState } from 'react';
import { ImportError } from '../../domain/importing/files/importError';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import { pickFiles } from '../../services/files/pickFiles';
import { loadFileReaders, type FileReaders } from '../../services/importing/loadFileReaders';

interface SourceState<Found> {
  found?: Found;
  /** What it was found in, such as the file's name. */
  name?: string;
  reading: boolean;
  error?: string;
}

export interface ImportSource<Found> extends SourceState<Found> {
  /** Opens the file picker. */
  choose: () => void;
  /** Reads something that is no file, such as pasted text. */
  take: (name: string, read: (readers: FileReaders) => Found) => void;
  reset: () => void;
}

const NOT_OPENED = 'That couldn’t be opened. Check your connection, then try again.';

/** The first step of an import: choosing files, and reading them on the device. */
export function useImportSource<Found>(
  readFiles: (files: PickedFile[], readers: FileReaders) => Promise<Found>,
): ImportSource<Found> {
  const [state, setState] = useState<SourceState<Found>>({ reading: false });

  const fail = (error: unknown): void =>
    setState({ reading: false, error: error instanceof ImportError ? error.message : NOT_OPENED });

  const take = async (
    name: string,
    read: (readers: FileReaders) => Found | Promise<Found>,
  ): Promise<void> => {
    setState({ reading: true, name });
    setState({ reading: false, name, found: await read(await loadFileReaders()) });
  };

  const choose = async (): Promise<void> => {
    // The readers load while the user looks for the file. A failure shows when they are needed.
    loadFileReaders().catch(() => undefined);
    const files = await pickFiles();
    const names = files.map(({ name }) => name).join(', ');
    if (files.length > 0) await take(names, (readers) => readFiles(files, readers));
  };

  return {
    ...state,
    choose: () => void choose().catch(fail),
    take: (name, read) => void take(name, read).catch(fail),
    reset: () => setState({ reading: false }),
  };
}

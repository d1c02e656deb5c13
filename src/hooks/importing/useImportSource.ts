import { useState } from 'react';
import { ImportError } from '../../domain/importing/files/importError';
import type { PickedFile } from '../../domain/importing/files/pickedFile';
import { pickFiles } from '../../services/files/pickFiles';
import { loadFileReaders, type FileReaders } from '../../services/importing/loadFileReaders';

interface SourceState<Result> {
  found?: Result;
  /** The name of the input, such as the file name. */
  name?: string;
  reading: boolean;
  error?: string;
}

export interface ImportSource<Result> extends SourceState<Result> {
  /** Opens the file picker. */
  choose: () => void;
  /** Parses files that do not come from the picker, such as dropped files. */
  parseFiles: (files: Promise<PickedFile[]>) => void;
  /** Parses input that is not a file, such as pasted text. */
  parseInput: (name: string, parse: (readers: FileReaders) => Result) => void;
  reset: () => void;
}

const LOAD_ERROR_MESSAGE = 'That couldn’t be opened. Check your connection, then try again.';

/** The first step of an import: picks files and parses them on the device with `readFiles`. */
export function useImportSource<Result>(
  readFiles: (files: PickedFile[], readers: FileReaders) => Result | Promise<Result>,
): ImportSource<Result> {
  const [state, setState] = useState<SourceState<Result>>({ reading: false });

  const showError = (error: unknown, name?: string): void => {
    const message = error instanceof ImportError ? error.message : LOAD_ERROR_MESSAGE;
    setState({ reading: false, name, error: message });
  };

  const parseInput = (
    name: string,
    parse: (readers: FileReaders) => Result | Promise<Result>,
  ): void => {
    setState({ reading: true, name });
    loadFileReaders()
      .then(parse)
      .then((found) => setState({ reading: false, name, found }))
      .catch((error: unknown) => showError(error, name));
  };

  const parseFiles = (pendingFiles: Promise<PickedFile[]>): void => {
    // Preloads the readers while the picker is open. `parseInput` reports a load failure.
    loadFileReaders().catch(() => undefined);
    pendingFiles
      .then((files) => {
        if (files.length === 0) return;
        const fileNames = files.map(({ name }) => name).join(', ');
        parseInput(fileNames, (readers) => readFiles(files, readers));
      })
      .catch(showError);
  };

  return {
    ...state,
    choose: () => parseFiles(pickFiles()),
    parseFiles,
    parseInput,
    reset: () => setState({ reading: false }),
  };
}

/** A file that can't be imported. The message is for the user: the cause, then what to do. */
export class ImportError extends Error {
  override name = 'ImportError';
}

export function createDamagedFileError(name: string): ImportError {
  return new ImportError(
    `“${name}” is damaged or incomplete. Download or save it again, then choose the new copy.`,
  );
}

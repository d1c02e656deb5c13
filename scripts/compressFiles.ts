import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE = /\.(js|html|css|json|ttf|ico)$/;

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  const gzipOptions = { level: constants.Z_BEST_COMPRESSION };
  await writeFile(`${path}.gz`, await promisify(gzip)(content, gzipOptions));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
}

/** Writes a `.br` and a `.gz` copy beside each compressible file in `directory`. */
export async function compressFiles(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((fileName) => COMPRESSIBLE_FILE.test(fileName))
      .map((fileName) => compressFile(join(directory, fileName))),
  );
}

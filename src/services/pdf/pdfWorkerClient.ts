import { wrap } from 'comlink';
import type { FontFile, Layout } from '../../types/layout.types';
import { rejectAfterTimeout } from '../../utils/timeout';
import type { writePdf } from './writePdf';

type WritePdf = typeof writePdf;

interface WorkerClient {
  worker: Worker;
  writePdf: WritePdf;
  /** Rejects if the worker's script fails to load or to run. */
  failure: Promise<never>;
}

/** Allows for downloading the worker's script over a slow connection. */
const WORKER_TIMEOUT_MS = 30_000;

let client: WorkerClient | undefined;

function startWorker(): WorkerClient {
  // Metro bundles a worker only if it is created with exactly this expression.
  const worker = new Worker(new URL('./writePdf.worker', window.location.href));
  const failure = new Promise<never>((_, reject) => {
    worker.addEventListener('error', ({ message }) =>
      reject(new Error(`The PDF worker failed: ${message}`)),
    );
  });
  // It can reject while no write is waiting for it.
  failure.catch(() => undefined);
  return { worker, writePdf: wrap<WritePdf>(worker), failure };
}

/** Writes a PDF off the main thread. The worker's script loads while `fontsRequest` is pending. */
export async function writePdfInWorker(
  layout: Layout,
  fontsRequest: Promise<FontFile[]>,
): Promise<Uint8Array> {
  const currentClient = (client ??= startWorker());
  const fonts = await fontsRequest;
  try {
    const result = currentClient.writePdf(layout, fonts);
    return await rejectAfterTimeout(WORKER_TIMEOUT_MS, () =>
      Promise.race([result, currentClient.failure]),
    );
  } catch (error) {
    // The next call starts a new worker, which requests the script again.
    currentClient.worker.terminate();
    if (client === currentClient) client = undefined;
    throw error;
  }
}

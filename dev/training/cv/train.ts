import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { StoredNetwork } from '@/domain/network/network';
import type { Share } from './trainShare';

const MODEL_PATH = 'src/domain/importing/career/structure/models/cv.model.json';
const MAX_THREAD_COUNT = 4;
const MAX_WEIGHT_BYTES = 4_000_000;

export async function trainModels(corpusDirectory: string): Promise<Record<string, StoredNetwork>> {
  // OpenBLAS would otherwise start threads of its own for each product.
  process.env.OPENBLAS_NUM_THREADS = '1';
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  const weightBuffer = new SharedArrayBuffer(MAX_WEIGHT_BYTES);
  const models: Record<string, StoredNetwork> = {};
  const threads = Array.from({ length: threadCount }, async (_value, threadIndex) => {
    const share: Share = { threadIndex, threadCount, weightBuffer };
    const worker = new Worker(join(__dirname, 'thread.ts'), {
      workerData: { corpusDirectory, share },
      execArgv: ['--require', 'tsx/cjs'],
    });
    // The thread that finishes last has the final weights.
    [models[MODEL_PATH]] = (await once(worker, 'message')) as [StoredNetwork];
  });
  await Promise.all(threads);
  return models;
}

import { parentPort, workerData } from 'node:worker_threads';
import { readCorpus } from './corpus';
import { trainShare, type Share } from './trainShare';

const { corpusDirectory, share } = workerData as { corpusDirectory: string; share: Share };
parentPort?.postMessage(trainShare(readCorpus(corpusDirectory), share));

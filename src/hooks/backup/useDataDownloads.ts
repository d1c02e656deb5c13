import { useRef, useState } from 'react';
import { buildApplicationFiles } from '../../domain/backup/backup';
import { formatFileName } from '../../domain/documents/fileName';
import { collections } from '../../domain/records/collections';
import { exportFile } from '../../services/files/exportFile';
import type { OutgoingFile } from '../../services/files/exportFile.types';
import { loadFileReaders } from '../../services/importing/loadFileReaders';
import { getUserId } from '../../store/sessionStore';
import { exportBackup, exportRecords } from '../../sync/exportRecords';
import { today } from '../../utils/days';
import { countOf } from '../../utils/text';
import { chooseDestination } from '../chooseDestination';
import { notify } from '../feedback';
import { useOffline } from '../useOffline';

type DownloadKind = 'json' | 'csv';

interface DataDownloads {
  /** All of the account as JSON, or its applications as CSV. */
  download: (kind: DownloadKind) => void;
  /** The download in progress, with a user-facing progress message. */
  busy?: { kind: DownloadKind; progress: string };
  blocked: boolean;
}

const FAILURE_MESSAGE = 'Your download couldn’t be made. Check your connection, then try again.';
const WRITE_FAILURE_MESSAGE =
  'Your file couldn’t be saved. Check that this device has free space, then try again.';

type ProgressCallback = (recordCount: number) => void;

async function buildJsonFile(userId: string, onProgress: ProgressCallback): Promise<OutgoingFile> {
  const content = await exportBackup(userId, onProgress);
  return {
    name: formatFileName('Meritfolio data', today(), 'json'),
    mimeType: 'application/json',
    content,
  };
}

async function buildCsvFile(onProgress: ProgressCallback): Promise<OutgoingFile> {
  const [{ formatApplicationsCsv }, exported] = await Promise.all([
    loadFileReaders(),
    exportRecords([collections.applications], onProgress),
  ]);
  return {
    name: formatFileName('Meritfolio applications', today(), 'csv'),
    mimeType: 'text/csv',
    content: formatApplicationsCsv(buildApplicationFiles(exported)),
  };
}

function formatProgress(recordCount: number): string {
  return `Preparing your file…${recordCount > 0 ? ` ${countOf(recordCount, 'record')}` : ''}`;
}

export function useDataDownloads(): DataDownloads {
  const offline = useOffline();
  const [busy, setBusy] = useState<DataDownloads['busy']>();
  const isRunning = useRef(false);

  const downloadFile = async (kind: DownloadKind): Promise<void> => {
    const destination = await chooseDestination();
    const userId = getUserId();
    if (!destination || !userId || isRunning.current) return;
    isRunning.current = true;
    const onProgress: ProgressCallback = (recordCount) =>
      setBusy({ kind, progress: formatProgress(recordCount) });
    onProgress(0);
    try {
      const file = await (kind === 'json'
        ? buildJsonFile(userId, onProgress)
        : buildCsvFile(onProgress));
      // The user may have signed out while the data was being read.
      if (getUserId() === userId)
        await exportFile(file, destination).catch(() => notify(WRITE_FAILURE_MESSAGE));
    } catch {
      if (getUserId() === userId) notify(FAILURE_MESSAGE);
    }
    isRunning.current = false;
    setBusy(undefined);
  };

  return {
    download: (kind) => void downloadFile(kind),
    busy,
    blocked: offline || busy !== undefined,
  };
}

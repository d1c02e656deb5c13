import { useRef, useState } from 'react';
import { backupJson } from '../../domain/backup/backup';
import { datedFileName } from '../../domain/documents/fileName';
import { exportFile } from '../../services/files/exportFile';
import type { OutgoingFile } from '../../services/files/exportFile.types';
import { loadFileReaders } from '../../services/importing/loadFileReaders';
import { getUserId } from '../../store/sessionStore';
import { now, today } from '../../utils/days';
import { notify } from '../feedback';
import { useOffline } from '../useOffline';
import { readAccountData, readApplications, type ProgressCallback } from './readAccountData';

type DownloadKind = 'json' | 'csv';

interface DataDownloads {
  /** All of the account as JSON, or its applications as CSV. */
  download: (kind: DownloadKind) => void;
  /** The download in progress, with a user-facing progress message. */
  busy?: { kind: DownloadKind; progress: string };
  blocked: boolean;
}

const FAILURE_MESSAGE = 'Your download couldn’t be made. Check your connection, then try again.';

async function buildJsonFile(userId: string, onProgress: ProgressCallback): Promise<OutgoingFile> {
  return {
    name: datedFileName('Meritfolio data', today(), 'json'),
    mimeType: 'application/json',
    content: backupJson(await readAccountData(userId, onProgress), now()),
  };
}

async function buildCsvFile(onProgress: ProgressCallback): Promise<OutgoingFile> {
  const [{ formatApplicationsCsv }, applications] = await Promise.all([
    loadFileReaders(),
    readApplications(onProgress),
  ]);
  return {
    name: datedFileName('Meritfolio applications', today(), 'csv'),
    mimeType: 'text/csv',
    content: formatApplicationsCsv(applications),
  };
}

function formatProgress(completedCount: number, totalCount: number): string {
  if (completedCount === 0) return 'Preparing your file…';
  return `Preparing your file… ${Math.floor((100 * completedCount) / totalCount)}%`;
}

export function useDataDownloads(): DataDownloads {
  const offline = useOffline();
  const [busy, setBusy] = useState<DataDownloads['busy']>();
  const isRunning = useRef(false);

  const downloadFile = async (kind: DownloadKind): Promise<void> => {
    const userId = getUserId();
    if (!userId || isRunning.current) return;
    isRunning.current = true;
    const onProgress: ProgressCallback = (completedCount, totalCount) =>
      setBusy({ kind, progress: formatProgress(completedCount, totalCount) });
    onProgress(0, 0);
    try {
      const file = await (kind === 'json'
        ? buildJsonFile(userId, onProgress)
        : buildCsvFile(onProgress));
      // The user may have signed out while the data was being read.
      if (getUserId() === userId) await exportFile(file);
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

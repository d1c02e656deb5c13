import { useRef, useState } from 'react';
import { backupJson } from '../../domain/backup/backup';
import { datedFileName } from '../../domain/documents/fileName';
import { handOverFile } from '../../services/files/handOver';
import type { OutgoingFile } from '../../services/files/handOver.types';
import { loadFileReaders } from '../../services/importing/loadFileReaders';
import { memberId } from '../../store/sessionStore';
import { now, today } from '../../utils/days';
import { notify } from '../feedback';
import { useOffline } from '../useOffline';
import { gatherAccount, gatherApplications, type OnProgress } from './gatherData';

type DownloadKind = 'json' | 'csv';

interface DataDownloads {
  /** All of the account as JSON, or its applications as CSV. */
  download: (kind: DownloadKind) => void;
  /** The download that is being gathered, with words for how far it has got. */
  busy?: { kind: DownloadKind; progress: string };
  blocked: boolean;
}

const FAILED = 'Your download couldn’t be made. Check your connection, then try again.';

async function jsonFile(userId: string, onProgress: OnProgress): Promise<OutgoingFile> {
  return {
    name: datedFileName('Meritfolio data', today(), 'json'),
    mimeType: 'application/json',
    content: backupJson(await gatherAccount(userId, onProgress), now()),
  };
}

async function csvFile(onProgress: OnProgress): Promise<OutgoingFile> {
  const [{ applicationsCsv }, applications] = await Promise.all([
    loadFileReaders(),
    gatherApplications(onProgress),
  ]);
  return {
    name: datedFileName('Meritfolio applications', today(), 'csv'),
    mimeType: 'text/csv',
    content: applicationsCsv(applications),
  };
}

export function useDataDownloads(): DataDownloads {
  const offline = useOffline();
  const [busy, setBusy] = useState<DataDownloads['busy']>();
  const started = useRef(false);

  const download = async (kind: DownloadKind): Promise<void> => {
    const userId = memberId();
    if (!userId || started.current) return;
    started.current = true;
    const onProgress: OnProgress = (done, total) =>
      setBusy({ kind, progress: done > 0 ? `Gathered ${done} of ${total}…` : 'Gathering…' });
    onProgress(0, 0);
    try {
      const file = await (kind === 'json' ? jsonFile(userId, onProgress) : csvFile(onProgress));
      // Someone else may have signed in on this device meanwhile.
      if (memberId() === userId) await handOverFile(file);
    } catch {
      notify(FAILED);
    }
    started.current = false;
    setBusy(undefined);
  };

  return { download: (kind) => void download(kind), busy, blocked: offline || busy !== undefined };
}

import { useState } from 'react';
import { datedFileName } from '../../domain/documents/fileName';
import { layOut } from '../../domain/documents/layOut';
import { newId } from '../../services/device/newId';
import { exportDocx } from '../../services/docx/exportDocx';
import { exportPdf } from '../../services/pdf/exportPdf';
import type { Manuscript } from '../../types/manuscript.types';
import { now, today } from '../../utils/days';
import { acceptsLetterhead, PRINT_QUESTIONS } from './exportQuestions';
import { useExportRecord, type ExportOwners } from './useExportRecord';

export type ExportFormat = 'pdf' | 'docx';
export type ExportOutcome = 'exported' | 'cancelled' | 'failed' | 'unsaved';

interface Options extends ExportOwners {
  manuscript: Manuscript;
  beforeExport?: () => Promise<unknown>;
}

interface Exporter {
  start: (format: ExportFormat) => Promise<void>;
  working?: ExportFormat;
  blocked: boolean;
  /** How the last export ended. */
  outcome?: ExportOutcome;
  retryRecord?: () => void;
}

async function deliver(manuscript: Manuscript, format: ExportFormat): Promise<boolean> {
  const name = datedFileName(manuscript.name, today(), format);
  if (format === 'pdf') return exportPdf(layOut(manuscript), name, PRINT_QUESTIONS);
  await exportDocx(layOut(manuscript), name);
  return true;
}

/** The one export path. A manuscript with no owner is a frozen copy, which goes out as it is. */
export function useExport({ manuscript, beforeExport, ...owners }: Options): Exporter {
  const { record, blocked, retry } = useExportRecord(owners);
  const [state, setState] = useState<Pick<Exporter, 'working' | 'outcome'>>({});
  const frozen = !owners.cvId && !owners.applicationId;

  const run = async (format: ExportFormat): Promise<ExportOutcome> => {
    if ((await beforeExport?.()) === false) return 'unsaved';
    if (!(await deliver(manuscript, format))) return 'cancelled';
    if (!frozen) void record({ id: newId(), exportedAt: now(), manuscript });
    return 'exported';
  };

  const start = async (format: ExportFormat): Promise<void> => {
    if (!frozen && !(await acceptsLetterhead(manuscript.letterhead))) return;
    setState({ working: format });
    setState({ outcome: await run(format).catch(() => 'failed' as const) });
  };

  return { ...state, start, blocked: blocked || state.working !== undefined, retryRecord: retry };
}

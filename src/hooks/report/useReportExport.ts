import { formatFileName } from '../../domain/documents/fileName';
import { layOutReport } from '../../domain/report/layOutReport';
import { REPORT_WORDING } from '../../domain/report/reportWording';
import { getReportCells, type SearchReport } from '../../domain/report/searchReport';
import { exportFile } from '../../services/files/exportFile';
import { loadFileReaders } from '../../services/importing/loadFileReaders';
import { getLocalSettings } from '../../services/locale/localSettings';
import { exportPdf } from '../../services/pdf/exportPdf';
import { today } from '../../utils/days';
import { chooseDestination } from '../chooseDestination';
import { PRINT_QUESTIONS } from '../documents/exportQuestions';
import { useExportLock } from '../documents/useExportLock';
import { notify } from '../feedback';

export type ReportFormat = 'pdf' | 'csv';

interface ReportExporter {
  startExport: (report: SearchReport, format: ReportFormat) => void;
  pendingFormats: readonly ReportFormat[];
}

/** Resolves false if the platform reports that the user cancelled. */
async function exportReport(
  report: SearchReport,
  authorName: string,
  format: ReportFormat,
): Promise<boolean> {
  const destination = await chooseDestination();
  if (!destination) return false;
  const name = formatFileName(REPORT_WORDING[report.language].title, today(), format);
  if (format === 'pdf') {
    const layout = layOutReport(report, authorName, getLocalSettings());
    return exportPdf(layout, name, destination, PRINT_QUESTIONS);
  }
  const { formatCsv } = await loadFileReaders();
  const content = formatCsv(getReportCells(report));
  return exportFile({ name, mimeType: 'text/csv', content }, destination);
}

export function useReportExport(authorName: string): ReportExporter {
  const { pendingFormats, runWithLock } = useExportLock<ReportFormat>();

  const runExport = async (report: SearchReport, format: ReportFormat): Promise<boolean> => {
    try {
      const isExported = await exportReport(report, authorName, format);
      if (isExported) notify(`Exported as ${format.toUpperCase()}.`);
      return isExported;
    } catch {
      notify('The report could not be made. Check your connection, then try again.');
      return false;
    }
  };

  return {
    pendingFormats,
    startExport: (report, format) =>
      void runWithLock(format, report, () => runExport(report, format)),
  };
}

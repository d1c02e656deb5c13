import type { Application, Contact } from '../../types/application.types';
import type { Language } from '../../types/documentSettings.types';
import { compareText, fold } from '../../utils/text';
import { hasReachedStage } from '../applications/stages';
import type { ReportPeriod } from './reportPeriod';
import { REPORT_COLUMNS, REPORT_WORDING, type ReportColumn } from './reportWording';

/** `date` is `yyyy-mm-dd`. */
export type ReportRow = Record<ReportColumn, string>;

/** The writers get only this, so notes, pay and letters cannot reach a report. */
export interface SearchReport {
  language: Language;
  period: ReportPeriod;
  rows: ReportRow[];
}

/** An application that skipped Applied is dated by the first stage that it has a date for. */
function getReportDay(application: Application): string {
  const { appliedDate, interviewingDate, offerDate, statusDate } = application;
  return appliedDate ?? interviewingDate ?? offerDate ?? statusDate;
}

function formatContact(contact: Contact | undefined): string {
  return [contact?.name, contact?.email, contact?.phone].filter(Boolean).join(', ');
}

function isSent(application: Application): boolean {
  return hasReachedStage(application, 'applied');
}

export function findFirstReportDay(applications: readonly Application[]): string | undefined {
  return applications.filter(isSent).map(getReportDay).sort()[0];
}

/** Lists the applications sent in `period`, oldest first, each with its current result. */
export function buildSearchReport(
  applications: readonly Application[],
  period: ReportPeriod,
  language: Language,
): SearchReport {
  const rows = applications.filter(isSent).flatMap((application): ReportRow[] => {
    const { employer, title, source = '', contacts, status, outcome } = application;
    const date = getReportDay(application);
    if (status === 'saved' || date < period.from || date > period.to) return [];
    // An invitation is a reply, even before the application is moved.
    const stage = status === 'applied' && application.interviews?.length ? 'interviewing' : status;
    const result = REPORT_WORDING[language].results[outcome ?? stage];
    return [{ date, employer, role: title, source, contact: formatContact(contacts?.[0]), result }];
  });
  rows.sort(
    (a, b) => compareText(a.date, b.date) || compareText(fold(a.employer), fold(b.employer)),
  );
  return { language, period, rows };
}

/** Returns the headings and the rows as cells, for a CSV file. */
export function getReportCells({ language, rows }: SearchReport): string[][] {
  const records = [REPORT_WORDING[language].columns, ...rows];
  return records.map((record) => REPORT_COLUMNS.map((column) => record[column]));
}

import type { ReactElement } from 'react';
import { useReportRecords } from '../../hooks/report/useReportRecords';
import { RecordScreen } from '../layout/RecordScreen';
import { ReportForm } from './ReportForm';

export function ReportScreen(): ReactElement {
  return (
    <RecordScreen
      from={useReportRecords()}
      title="Search report"
      noun="report"
      back="/applications"
    >
      {(records) => <ReportForm {...records} />}
    </RecordScreen>
  );
}

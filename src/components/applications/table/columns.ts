import type { ViewStyle } from 'react-native';
import type { SortField } from '@/domain/applications/sorting';

export interface TableColumn {
  field: Exclude<SortField, 'deadline'>;
  label: string;
  style: Pick<ViewStyle, 'flex' | 'width'>;
  /** The column is hidden in a narrower window. */
  minWindowWidth: number;
}

const COLUMNS: readonly TableColumn[] = [
  { field: 'title', label: 'Job title', style: { flex: 5 }, minWindowWidth: 0 },
  { field: 'employer', label: 'Employer', style: { flex: 4 }, minWindowWidth: 0 },
  { field: 'location', label: 'Location', style: { flex: 3 }, minWindowWidth: 1500 },
  { field: 'status', label: 'Status', style: { width: 128 }, minWindowWidth: 0 },
  { field: 'statusDate', label: 'Date', style: { width: 88 }, minWindowWidth: 0 },
  { field: 'nextStep', label: 'Next step', style: { flex: 6 }, minWindowWidth: 0 },
  { field: 'priority', label: 'Priority', style: { width: 80 }, minWindowWidth: 1080 },
  { field: 'source', label: 'Source', style: { flex: 2.5 }, minWindowWidth: 1180 },
  { field: 'tags', label: 'Tags', style: { flex: 2.5 }, minWindowWidth: 1260 },
];

export function getTableColumns(windowWidth: number): TableColumn[] {
  return COLUMNS.filter(({ minWindowWidth }) => windowWidth >= minWindowWidth);
}

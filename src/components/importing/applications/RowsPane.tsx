import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listBulkSelectionIds, planImport } from '@/domain/importing/tracker/importPlan';
import { editRow } from '@/domain/importing/tracker/previewDraft';
import {
  canImport,
  isRowSelected,
  needsReview,
  type PreviewRow,
} from '@/domain/importing/tracker/previewRows';
import {
  getAcceptedDifferences,
  offersUpdate,
} from '@/domain/importing/tracker/updates/rowUpdates';
import type { TrackerPreviewState } from '@/hooks/importing/useTrackerPreview';
import { countOf, formatCount } from '@/utils/text';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { PreviewList } from '../PreviewList';
import { TickAllHeading } from '../TickAllHeading';
import { DefaultsDialog } from './DefaultsDialog';
import { PreviewNotices } from './PreviewNotices';
import { RowDialog } from './RowDialog';
import { RowItem } from './RowItem';
import { RowUpdate } from './RowUpdate';

interface Props {
  preview: TrackerPreviewState;
}

const ROW_FILTERS = ['all', 'changed', 'review'] as const;
type RowFilter = (typeof ROW_FILTERS)[number];

function formatFilter(filter: RowFilter, rowCount: number): string {
  if (filter === 'all') return 'All';
  return `${filter === 'changed' ? 'Changed' : 'To check'} (${formatCount(rowCount)})`;
}

/** Rows that need nothing go last, so that a second import opens on what is new. */
function groupRows(rows: readonly PreviewRow[]): Record<RowFilter, PreviewRow[]> {
  const isUpToDate = (row: PreviewRow): boolean => row.isImported && row.differences.length === 0;
  return {
    all: [...rows.filter((row) => !isUpToDate(row)), ...rows.filter(isUpToDate)],
    changed: rows.filter(({ differences }) => differences.length > 0),
    review: rows.filter(needsReview),
  };
}

function getRowKey({ id }: PreviewRow): string {
  return id;
}

export function RowsPane({ preview }: Props): ReactElement {
  const { rows, draft, updateDraft, setSelected, isSaving } = preview;
  const [chosenFilter, setChosenFilter] = useState<RowFilter>('all');
  const [editedRow, setEditedRow] = useState<PreviewRow>();
  const [isEditingDefaults, setIsEditingDefaults] = useState(false);
  const rowsByFilter = useMemo(() => groupRows(rows), [rows]);
  const filters = ROW_FILTERS.filter((name) => rowsByFilter[name].length > 0);
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
  const visibleRows = rowsByFilter[filter];
  const { added, updated } = planImport(visibleRows, draft.selection);

  const header = (
    <>
      <PreviewNotices preview={preview} onEditDefaults={() => setIsEditingDefaults(true)} />
      {rows.length > 0 && (
        <View>
          <TickAllHeading
            title={`${countOf(rows.length, 'application')} found`}
            anyTicked={added.length + updated.length > 0}
            onTick={(isSelected) =>
              setSelected(listBulkSelectionIds(visibleRows, isSelected), isSelected)
            }
            disabled={
              isSaving || !visibleRows.some((row) => canImport(row) || row.differences.length > 0)
            }
          />
          {filters.length > 1 && (
            <ChoiceChips
              label="Rows to show"
              options={filters.map((value) => ({
                value,
                label: formatFilter(value, rowsByFilter[value].length),
              }))}
              value={filter}
              onChange={setChosenFilter}
            />
          )}
        </View>
      )}
    </>
  );

  const renderRow = (row: PreviewRow): ReactElement =>
    offersUpdate(row, draft.selection) ? (
      <RowUpdate
        row={row}
        accepted={getAcceptedDifferences(row, draft.selection)}
        onSelect={setSelected}
        disabled={isSaving}
      />
    ) : (
      <RowItem
        row={row}
        isSelected={isRowSelected(row, draft.selection)}
        onSelect={(isSelected) => setSelected([row.id], isSelected)}
        onEdit={() => setEditedRow(row)}
        disabled={isSaving}
      />
    );

  return (
    <>
      <PreviewList header={header} rows={visibleRows} getRowKey={getRowKey} renderRow={renderRow} />
      {editedRow && (
        <RowDialog
          row={editedRow}
          onSubmit={(changedValues) =>
            updateDraft((current) => editRow(current, editedRow.id, changedValues))
          }
          onClose={() => setEditedRow(undefined)}
        />
      )}
      {isEditingDefaults && (
        <DefaultsDialog preview={preview} onClose={() => setIsEditingDefaults(false)} />
      )}
    </>
  );
}

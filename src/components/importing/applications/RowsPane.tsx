import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { editRow, selectRows } from '@/domain/importing/tracker/previewDraft';
import {
  canImport,
  isRowSelected,
  needsReview,
  type PreviewRow,
} from '@/domain/importing/tracker/previewRows';
import type { TrackerPreviewState } from '@/hooks/importing/useTrackerPreview';
import { countOf } from '@/utils/text';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { PreviewList } from '../PreviewList';
import { TickAllHeading } from '../TickAllHeading';
import { DefaultsDialog } from './DefaultsDialog';
import { PreviewNotices } from './PreviewNotices';
import { RowDialog } from './RowDialog';
import { RowItem } from './RowItem';

interface Props {
  preview: TrackerPreviewState;
}

type RowFilter = 'all' | 'review';

function getRowKey({ id }: PreviewRow): string {
  return id;
}

export function RowsPane({ preview }: Props): ReactElement {
  const { rows, draft, updateDraft, isSaving } = preview;
  const [filter, setFilter] = useState<RowFilter>('all');
  const [editedRow, setEditedRow] = useState<PreviewRow>();
  const [isEditingDefaults, setIsEditingDefaults] = useState(false);
  const rowsToReview = useMemo(() => rows.filter(needsReview), [rows]);
  const visibleRows = filter === 'review' && rowsToReview.length > 0 ? rowsToReview : rows;
  const selectableRows = visibleRows.filter(canImport);

  const setSelected = (changedRows: readonly PreviewRow[], isSelected: boolean): void => {
    const rowIds = changedRows.map(({ id }) => id);
    updateDraft((current) => selectRows(current, rowIds, isSelected));
  };

  const header = (
    <>
      <PreviewNotices preview={preview} onEditDefaults={() => setIsEditingDefaults(true)} />
      {rows.length > 0 && (
        <View>
          <TickAllHeading
            title={`${countOf(rows.length, 'application')} found`}
            anyTicked={selectableRows.some((row) => isRowSelected(row, draft.selection))}
            onTick={(isSelected) => setSelected(selectableRows, isSelected)}
            disabled={isSaving || selectableRows.length === 0}
          />
          {rowsToReview.length > 0 && (
            <ChoiceChips
              label="Rows to show"
              options={[
                { value: 'all', label: 'All' },
                {
                  value: 'review',
                  label: `To check (${rowsToReview.length.toLocaleString('en')})`,
                },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
        </View>
      )}
    </>
  );

  return (
    <>
      <PreviewList
        header={header}
        rows={visibleRows}
        getRowKey={getRowKey}
        renderRow={(row) => (
          <RowItem
            row={row}
            isSelected={isRowSelected(row, draft.selection)}
            onSelect={(isSelected) => setSelected([row], isSelected)}
            onEdit={() => setEditedRow(row)}
            disabled={isSaving}
          />
        )}
      />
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

import type { ReactElement } from 'react';
import { CHOOSABLE_FIELDS, FIELD_LABELS, type Field } from '@/domain/importing/tracker/fields';
import { assignColumn } from '@/domain/importing/tracker/previewDraft';
import { quoteText } from '@/domain/importing/tracker/quoteText';
import type { TrackerPreviewState } from '@/hooks/importing/useTrackerPreview';
import type { Option } from '../../forms/bound.types';
import { Select } from '../../forms/Select';
import { Muted } from '../../display/Muted';
import { PaneScroller } from '../../scrolling/PaneScroller';

interface Props {
  preview: TrackerPreviewState;
  /** The first non-empty cell of each column. */
  examples: readonly (string | undefined)[];
}

/** Includes `currentField`, which may be one that only the app's own CSV has. */
function getFieldOptions(currentField: Field): Option<Field>[] {
  const fields = new Set([...CHOOSABLE_FIELDS, currentField]);
  return [...fields].map((value) => ({ value, label: FIELD_LABELS[value] }));
}

function formatExample(cell: string | undefined): string {
  return cell ? `For example, ${quoteText(cell.replace(/\s+/g, ' '))}` : 'Empty in every row';
}

export function ColumnsPane({ preview, examples }: Props): ReactElement {
  return (
    <PaneScroller>
      <Muted>Each column of your file, and what it becomes. Change any that is wrong.</Muted>
      {preview.draft.columns.map((column, index) => (
        <Select
          key={index}
          label={column.heading}
          hint={(column.isGuessed ? 'A guess. ' : '') + formatExample(examples[index])}
          options={getFieldOptions(column.field)}
          value={column.field}
          onChange={(field) => preview.updateDraft((draft) => assignColumn(draft, index, field))}
          disabled={preview.isSaving}
        />
      ))}
    </PaneScroller>
  );
}

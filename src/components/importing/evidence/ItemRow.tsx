import { memo, type ReactElement } from 'react';
import { evidenceSubtitle, evidenceTitle } from '../../../domain/evidence/describe';
import {
  isIncomplete,
  type PreviewItem,
} from '../../../domain/importing/career/preview/careerPreview';
import type { EvidenceFields } from '../../../types/evidence.types';
import { TickRow } from '../TickRow';

export interface ItemActions {
  onSelect: (ids: readonly string[], selected: boolean) => void;
  onEdit: (item: PreviewItem) => void;
  disabled: boolean;
}

interface Props extends ItemActions {
  item: PreviewItem;
}

function formatTitle(fields: EvidenceFields): string {
  if (fields.kind === 'education' && !fields.qualification) return fields.field || 'Untitled';
  return evidenceTitle(fields) || 'Untitled';
}

function formatDetail(fields: EvidenceFields): string {
  if (fields.kind !== 'experience') return evidenceSubtitle(fields);
  const subtitle = [evidenceSubtitle(fields), fields.location].filter(Boolean).join(' · ');
  return [subtitle, fields.summary].filter(Boolean).join('\n');
}

export const ItemRow = memo(function ItemRow({
  item,
  onSelect,
  onEdit,
  disabled,
}: Props): ReactElement {
  return (
    <TickRow
      title={formatTitle(item.fields)}
      detail={formatDetail(item.fields)}
      needs={isIncomplete(item) ? item.validationMessage : undefined}
      note={item.duplicateId && 'Already in your evidence'}
      ticked={item.selected}
      onTick={(selected) => (item.validationMessage ? onEdit(item) : onSelect([item.id], selected))}
      onEdit={() => onEdit(item)}
      disabled={disabled}
    />
  );
});

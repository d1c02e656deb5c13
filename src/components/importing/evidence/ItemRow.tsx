import { memo, type ReactElement } from 'react';
import { evidenceSubtitle, evidenceTitle } from '@/domain/evidence/describe';
import { isIncomplete, type PreviewItem } from '@/domain/importing/career/preview/careerPreview';
import type { EvidenceFields } from '@/types/evidence.types';
import { formatMonthRange } from '@/utils/months';
import { truncateText } from '@/utils/text';
import { TickRow } from '../TickRow';

export interface ItemActions {
  onSelect: (ids: readonly string[], selected: boolean) => void;
  onEdit: (item: PreviewItem) => void;
  disabled: boolean;
}

interface Props extends ItemActions {
  item: PreviewItem;
}

const MAX_SUMMARY_LENGTH = 160;

function getTitleVariant({ kind }: EvidenceFields): 'titleMedium' | 'bodyMedium' | 'bodyLarge' {
  if (kind === 'achievement') return 'bodyMedium';
  return kind === 'experience' || kind === 'education' ? 'titleMedium' : 'bodyLarge';
}

function formatTitle(fields: EvidenceFields): string {
  if (fields.kind === 'education' && !fields.qualification) return fields.field || 'Untitled';
  return evidenceTitle(fields) || 'Untitled';
}

function formatDetail(fields: EvidenceFields): string {
  if (fields.kind !== 'experience') return evidenceSubtitle(fields);
  const employer = [fields.employer, fields.location].filter(Boolean).join(' · ');
  const period = formatMonthRange(fields.startDate, fields.endDate, fields.current);
  const summary = truncateText(fields.summary, MAX_SUMMARY_LENGTH);
  return [employer, period, summary].filter(Boolean).join('\n');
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
      titleVariant={getTitleVariant(item.fields)}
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

import type { ReactElement } from 'react';
import { formatStatus } from '@/domain/applications/statuses';
import {
  describeDuplicate,
  describeInvalidFields,
  type PreviewRow,
} from '@/domain/importing/tracker/previewRows';
import { formatDay } from '@/utils/days';
import { joinDetails, truncateText } from '@/utils/text';
import { STATUS_STYLES } from '../../applications/status/statusStyles';
import { Muted } from '../../display/Muted';
import { Tag } from '../../display/Tag';
import { TickRow } from '../TickRow';

interface Props {
  row: PreviewRow;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onEdit: () => void;
  disabled: boolean;
}

const MAX_LABEL_LENGTH = 120;

export function RowItem({ row, isSelected, onSelect, onEdit, disabled }: Props): ReactElement {
  const {
    title,
    employer,
    url = '',
    status,
    outcome,
    statusDate,
  } = (row.isImported && row.match?.stored) || row.application;
  return (
    <TickRow
      title={truncateText(title, MAX_LABEL_LENGTH) || 'No job title'}
      detail={truncateText(employer || url, MAX_LABEL_LENGTH)}
      ticked={isSelected}
      onTick={onSelect}
      onEdit={row.isImported ? undefined : onEdit}
      needs={describeInvalidFields(row)}
      note={describeDuplicate(row)}
      disabled={disabled || row.isImported}
    >
      <Tag label={formatStatus(status, outcome)} {...STATUS_STYLES[status]} />
      <Muted variant="bodySmall">
        {joinDetails(statusDate && formatDay(statusDate), row.place)}
      </Muted>
      {!row.isImported &&
        row.doubts.map((doubt, index) => (
          <Tag key={index} label={doubt} tone="warning" icon="alert-outline" />
        ))}
      {!row.isImported &&
        row.remarks.map((remark, index) => (
          <Tag key={index} label={remark} icon="note-text-outline" />
        ))}
    </TickRow>
  );
}

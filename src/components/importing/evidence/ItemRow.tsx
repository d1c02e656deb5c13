import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEvidenceTitle, getEvidenceDetails } from '@/domain/evidence/describe';
import {
  getJobId,
  isDoubtful,
  isIncomplete,
  type PreviewItem,
} from '@/domain/importing/career/preview/careerPreview';
import type { ItemActions } from '@/hooks/importing/useItemActions';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import type { EvidenceFields } from '@/types/evidence.types';
import { formatMonthRange } from '@/utils/months';
import { joinDetails, truncateText } from '@/utils/text';
import { IconButton } from '../../controls/IconButton';
import { Tag } from '../../display/Tag';
import { TickRow } from '../TickRow';
import { ItemCorrections } from './ItemCorrections';
import { SourceLines } from './SourceLines';

export interface RowProps {
  actions: ItemActions;
  onEdit: (item: PreviewItem) => void;
  disabled: boolean;
}

interface Props extends RowProps {
  item: PreviewItem;
  /** The source lines stand in a column beside the row. */
  hasSourceColumn: boolean;
  /** Its stored record differs from it. */
  hasUpdate: boolean;
}

const MAX_SUMMARY_LENGTH = 160;

function getTitleVariant({ kind }: EvidenceFields): 'titleMedium' | 'bodyMedium' | 'bodyLarge' {
  if (kind === 'achievement') return 'bodyMedium';
  return kind === 'experience' || kind === 'education' ? 'titleMedium' : 'bodyLarge';
}

function formatTitle(fields: EvidenceFields): string {
  if (fields.kind === 'education' && !fields.qualification) return fields.field || 'Untitled';
  return getEvidenceTitle(fields) || 'Untitled';
}

function formatDetail(fields: EvidenceFields): string {
  if (fields.kind !== 'experience') {
    const group = 'group' in fields ? fields.group : undefined;
    return joinDetails(...getEvidenceDetails(fields), group);
  }
  const employer = joinDetails(fields.employer, fields.location);
  const period = formatMonthRange(fields.startDate, fields.endDate, fields.current);
  const summary = truncateText(fields.summary, MAX_SUMMARY_LENGTH);
  return [employer, period, summary].filter(Boolean).join('\n');
}

export const ItemRow = memo(function ItemRow({
  item,
  hasSourceColumn,
  hasUpdate,
  actions,
  onEdit,
  disabled,
}: Props): ReactElement {
  const [isOpenByChoice, setIsOpenByChoice] = useState<boolean>();
  const isOpen = (isOpenByChoice ?? isDoubtful(item)) && !disabled;
  const title = formatTitle(item.fields);
  // A bullet needs the width more than a second button.
  const hasEditButton = getJobId(item.fields) === undefined;
  const editItem = (): void => onEdit(item);
  return (
    <View>
      <View style={styles.row}>
        <View style={arrange.fill}>
          <TickRow
            title={title}
            titleVariant={getTitleVariant(item.fields)}
            detail={formatDetail(item.fields)}
            needs={isIncomplete(item) ? item.validationMessage : undefined}
            note={
              item.duplicateId && (hasUpdate ? 'Changed: see Updates' : 'Already in your evidence')
            }
            ticked={item.selected}
            onTick={(selected) =>
              item.validationMessage ? editItem() : actions.selectItems([item.id], selected)
            }
            onEdit={hasEditButton ? editItem : undefined}
            disabled={disabled}
          >
            {isDoubtful(item)
              ? item.doubts?.map((doubt) => (
                  <Tag key={doubt} label={doubt} tone="warning" icon="help-circle-outline" />
                ))
              : undefined}
          </TickRow>
        </View>
        <IconButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={`${isOpen ? 'Close' : 'Check'} ${title}`}
          onPress={() => setIsOpenByChoice(!isOpen)}
          disabled={disabled}
        />
      </View>
      {isOpen && (
        <View style={styles.corrections}>
          {!hasSourceColumn && <SourceLines lines={item.sourceLines} />}
          <ItemCorrections
            item={item}
            actions={actions}
            onEdit={hasEditButton ? undefined : editItem}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  corrections: {
    gap: space.xs,
    marginLeft: space.xs,
    marginRight: space.md,
    marginVertical: space.xs,
  },
});

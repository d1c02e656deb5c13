import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatTags } from '@/domain/applications/labels';
import { usePalette } from '@/styles/theme';
import type { Application } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { Touchable } from '../../controls/Touchable';
import { Muted } from '../../display/Muted';
import { WaitingSuggestionsTag } from '../../tailoring/WaitingSuggestionsTag';
import { SelectionMark } from '../bulk/SelectionMark';
import { PriorityFlag } from '../labels/PriorityFlag';
import type { ItemProps } from '../list/itemProps';
import { openApplication } from '../list/trackerRoutes';
import { StatusChip } from '../status/StatusChip';
import { StepLine } from '../steps/StepLine';
import type { TableColumn } from './columns';
import { tableStyles } from './tableStyles';

interface Props extends ItemProps {
  columns: readonly TableColumn[];
  /** Counts from 1, which is the header row. */
  ariaRowIndex: number;
  /** Only one row is in the Tab order, so that Tab can leave a long table. */
  isTabStop: boolean;
}

/** The columns that hold only secondary text. Each such cell is one element, which renders faster. */
const DETAIL_GETTERS: Partial<Record<TableColumn['field'], (application: Application) => string>> =
  {
    statusDate: ({ statusDate }) => formatDay(statusDate),
    tags: ({ tags }) => formatTags(tags),
    location: ({ location = '' }) => location,
    source: ({ source = '' }) => source,
  };

export const TableRow = memo(function TableRow({
  application,
  clock,
  columns,
  ariaRowIndex,
  isTabStop,
  isSelected = false,
  onSelect,
  onMove,
  chipRef,
}: Props): ReactElement {
  const palette = usePalette();
  const { id, title, employer, priority } = application;
  const tabIndex = isTabStop ? 0 : -1;

  const renderContent = (field: TableColumn['field']): ReactNode => {
    switch (field) {
      case 'title':
        return (
          <Touchable
            role="link"
            tabIndex={tabIndex}
            onPress={() => openApplication(id)}
            style={tableStyles.control}
          >
            <Text variant="labelLarge" numberOfLines={1}>
              {title}
            </Text>
            <WaitingSuggestionsTag
              cvId={application.cvId}
              applicationId={application.id}
              isCompact
            />
          </Touchable>
        );
      case 'employer':
        return (
          <Text variant="bodyMedium" numberOfLines={1} style={{ color: palette.secondary }}>
            {employer}
          </Text>
        );
      case 'status':
        return (
          <StatusChip
            isCompact
            ref={chipRef}
            tabIndex={tabIndex}
            application={application}
            onMove={onMove}
            style={[tableStyles.control, styles.chip]}
          />
        );
      case 'nextStep':
        return <StepLine application={application} clock={clock} isCompact />;
      case 'priority':
        return priority && <PriorityFlag priority={priority} />;
      default:
        return null;
    }
  };

  const renderCell = ({ field, style }: TableColumn): ReactElement => {
    const cellProps = { role: 'cell' as const, style: [tableStyles.cell, style] };
    const detail = DETAIL_GETTERS[field]?.(application);
    return detail === undefined ? (
      <View key={field} {...cellProps}>
        {renderContent(field)}
      </View>
    ) : (
      <Muted key={field} {...cellProps} variant="bodySmall" numberOfLines={1}>
        {detail}
      </Muted>
    );
  };

  return (
    <View
      role="row"
      aria-rowindex={ariaRowIndex}
      style={[
        tableStyles.row,
        { borderColor: palette.surfaceVariant },
        isSelected && { backgroundColor: palette.elevation.level2 },
      ]}
    >
      <View role="cell">
        <Touchable
          role="checkbox"
          aria-label={`Select ${title} at ${employer}`}
          aria-checked={isSelected}
          tabIndex={tabIndex}
          onPress={() => onSelect([id], !isSelected)}
          style={[tableStyles.control, tableStyles.checkbox]}
        >
          <SelectionMark isSelected={isSelected} />
        </Touchable>
      </View>
      {columns.map(renderCell)}
    </View>
  );
});

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});

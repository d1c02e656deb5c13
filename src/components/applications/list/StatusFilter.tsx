import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import type { ApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import { space } from '@/styles/metrics';
import { STATUSES, type Status } from '@/types/application.types';
import { ChoiceChips } from '../../forms/ChoiceChips';

export type StatusFilterValue = Status | 'all';

interface Props {
  search: ApplicationSearch;
  value: StatusFilterValue;
  onChange: (value: StatusFilterValue) => void;
}

function formatLabel(name: string, count: number): string {
  return `${name} (${count.toLocaleString('en')})`;
}

export function StatusFilter({
  search: { groups, matchCount },
  value,
  onChange,
}: Props): ReactElement {
  const options = [
    { value: 'all' as const, label: formatLabel('All', matchCount) },
    ...STATUSES.map((status) => ({
      value: status,
      label: formatLabel(STATUS_LABELS[status], groups[status].length),
    })),
  ];
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <ChoiceChips
          label="Filter by status"
          options={options}
          value={value}
          onChange={onChange}
          style={styles.chips}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'nowrap', paddingHorizontal: space.lg, paddingBottom: space.xs },
});

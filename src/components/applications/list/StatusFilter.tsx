import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import type { ApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import { space } from '@/styles/metrics';
import { STATUSES } from '@/types/application.types';
import { formatCount } from '@/utils/text';
import { ChoiceChips } from '../../forms/ChoiceChips';

interface Props {
  search: ApplicationSearch;
}

function formatLabel(name: string, count: number): string {
  return `${name} (${formatCount(count)})`;
}

export function StatusFilter({
  search: { groups, matchCount, status: selectedStatus, setStatus },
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
          value={selectedStatus}
          onChange={setStatus}
          style={styles.chips}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'nowrap', paddingHorizontal: space.lg, paddingBottom: space.xs },
});

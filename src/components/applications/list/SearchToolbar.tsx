import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SORT_LABELS, SORT_ORDERS } from '@/domain/applications/sorting';
import type { ApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import { arrange } from '@/styles/arrange';
import { contentWidth, space } from '@/styles/metrics';
import { SearchField } from '../../forms/SearchField';
import { IconButton } from '../../controls/IconButton';
import { Menu } from '../../overlays/Menu';

interface Props {
  search: ApplicationSearch;
}

export function SearchToolbar({
  search: { query, setQuery, order, setOrder },
}: Props): ReactElement {
  return (
    <View style={[arrange.row, styles.bar]}>
      <SearchField
        label="Search applications"
        value={query}
        onChangeText={setQuery}
        style={arrange.fill}
      />
      <Menu
        label="Sort"
        items={SORT_ORDERS.map((option) => ({
          label: SORT_LABELS[option],
          selected: option === order,
          onPress: () => setOrder(option),
        }))}
        trigger={(open) => (
          <IconButton icon="sort" label={`Sort: ${SORT_LABELS[order]}`} onPress={open} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: contentWidth.readable,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FILTER_FIELD_LABELS, FILTER_FIELDS } from '@/domain/applications/labelFilter';
import { SORT_PRESETS } from '@/domain/applications/sorting';
import type { ApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import type { Application } from '@/types/application.types';
import { IconButton } from '../../controls/IconButton';
import { SearchField } from '../../forms/SearchField';
import { Menu } from '../../overlays/Menu';
import { ActionChip } from '../labels/ActionChip';
import { FilterDialog } from './FilterDialog';

interface Props {
  applications: readonly Application[];
  search: ApplicationSearch;
  /** Rendered at the end of the bar. */
  children: ReactNode;
}

export function SearchToolbar({ applications, search, children }: Props): ReactElement {
  const { query, setQuery, order, setOrder, labelFilter, setLabelFilter } = search;
  const [isFilterOpen, setFilterOpen] = useState(false);
  const activePreset = SORT_PRESETS.find(
    (preset) =>
      preset.order.field === order.field && preset.order.isDescending === order.isDescending,
  );
  return (
    <>
      <View style={styles.bar}>
        <SearchField
          label="Search applications"
          value={query}
          onChangeText={setQuery}
          style={styles.searchField}
        />
        <IconButton icon="filter-variant" label="Filter" onPress={() => setFilterOpen(true)} />
        <Menu
          label="Sort"
          items={SORT_PRESETS.map((preset) => ({
            label: preset.label,
            selected: preset === activePreset,
            onPress: () => setOrder(preset.order),
          }))}
          trigger={(open) => (
            <IconButton
              icon="sort"
              label={activePreset ? `Sort: ${activePreset.label}` : 'Sort'}
              onPress={open}
            />
          )}
        />
        {children}
      </View>
      <View style={[arrange.wrap, styles.activeFilters]}>
        {FILTER_FIELDS.filter((field) => labelFilter[field]).map((field) => {
          const label = `${FILTER_FIELD_LABELS[field]}: ${labelFilter[field]}`;
          return (
            <ActionChip
              key={field}
              label={label}
              actionLabel={`Remove the filter ${label}`}
              icon="close"
              tone="primary"
              onPress={() => setLabelFilter({ ...labelFilter, [field]: undefined })}
            />
          );
        })}
      </View>
      {isFilterOpen && (
        <FilterDialog
          applications={applications}
          search={search}
          onClose={() => setFilterOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  searchField: { flex: 1, maxWidth: 520, marginRight: space.xs },
  activeFilters: { paddingHorizontal: space.lg, rowGap: 0 },
});

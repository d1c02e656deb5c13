import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_LABELS } from '@/domain/evidence/describe';
import { isNamedKind } from '@/domain/evidence/evidenceForm';
import { isIncomplete } from '@/domain/importing/career/preview/careerPreview';
import type { PreviewGroup } from '@/domain/importing/career/preview/previewGroups';
import { useWindowClass } from '@/hooks/useWindowClass';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { FirstFew } from '../../evidence/FirstFew';
import { KIND_LOOKS } from '../../evidence/kindLooks';
import { Button } from '../../controls/Button';
import { Panel } from '../../layout/Panel';
import { ItemRow, type ItemActions } from './ItemRow';

interface Props extends ItemActions {
  group: PreviewGroup;
}

const INITIAL_ROW_COUNT = 12;
/** Keeps several jobs within one phone screen. */
const NARROW_ACHIEVEMENT_COUNT = 2;

/** Deselects the group or, if nothing in it is selected, selects its valid new items. */
function SelectAllButton({ group, onSelect, disabled }: Props): ReactElement | null {
  const items = group.rows
    .filter(({ item }) => !isIncomplete(item))
    .flatMap(({ item, achievements }) => [item, ...achievements]);
  const hasSelection = items.some((item) => item.selected);
  const targetIds = items
    .filter((item) => (hasSelection ? item.selected : !item.duplicateId))
    .map(({ id }) => id);
  if (group.rows.length < 2 || targetIds.length === 0) return null;

  const label = hasSelection ? 'Untick all' : 'Tick all';
  return (
    <Button
      compact
      accessibilityLabel={`${label}: ${KIND_LABELS[group.kind].section}`}
      disabled={disabled}
      onPress={() => onSelect(targetIds, !hasSelection)}
    >
      {label}
    </Button>
  );
}

export function ItemGroupPanel({ group, ...actions }: Props): ReactElement {
  const { kind, rows } = group;
  const palette = usePalette();
  const { wide } = useWindowClass();
  const hasTwoColumns = wide && isNamedKind(kind);
  const achievementCount = wide ? INITIAL_ROW_COUNT : NARROW_ACHIEVEMENT_COUNT;
  return (
    <Panel
      title={`${KIND_LABELS[kind].section} (${rows.length})`}
      icon={KIND_LOOKS[kind].icon}
      action={<SelectAllButton group={group} {...actions} />}
    >
      <FirstFew
        items={rows}
        count={INITIAL_ROW_COUNT}
        style={[styles.list, hasTwoColumns && styles.columns]}
      >
        {({ item, achievements }) => (
          <View key={item.id} style={hasTwoColumns && styles.column}>
            <ItemRow item={item} {...actions} />
            {achievements.length > 0 && (
              <View style={[styles.achievements, { borderColor: palette.outlineVariant }]}>
                <FirstFew key={achievementCount} items={achievements} count={achievementCount}>
                  {(achievement) => (
                    <ItemRow key={achievement.id} item={achievement} {...actions} />
                  )}
                </FirstFew>
              </View>
            )}
          </View>
        )}
      </FirstFew>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Aligns the tick boxes and edit buttons, which have their own padding, with the panel's title.
  list: { marginLeft: -space.xs, marginRight: -space.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  column: { width: '48%' },
  achievements: {
    marginLeft: space.lg - 1,
    marginBottom: space.md,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
  },
});

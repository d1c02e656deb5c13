import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isIncomplete } from '@/domain/importing/career/preview/careerPreview';
import { GROUP_LABELS, type PreviewGroup } from '@/domain/importing/career/preview/previewGroups';
import { useRowLimit } from '@/hooks/useRowLimit';
import { useWindowClass } from '@/hooks/useWindowClass';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { FirstFew } from '../../evidence/FirstFew';
import { Button } from '../../controls/Button';
import { Panel } from '../../layout/Panel';
import { GROUP_ICONS } from './groupIcons';
import { ItemRow, type RowProps } from './ItemRow';
import { SourceLines } from './SourceLines';

interface Props extends RowProps {
  group: PreviewGroup;
  /** The stored records that the file differs from. */
  updatedIds: ReadonlySet<string | undefined>;
}

const INITIAL_ROW_COUNT = 12;
/** Keeps several jobs within one phone screen. */
const NARROW_ACHIEVEMENT_COUNT = 2;

/** Deselects the group or, if nothing in it is selected, selects its valid new items. */
function SelectAllButton({
  group,
  actions,
  disabled,
}: Omit<Props, 'updatedIds'>): ReactElement | null {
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
      accessibilityLabel={`${label}: ${GROUP_LABELS[group.key].heading}`}
      disabled={disabled}
      onPress={() => actions.selectItems(targetIds, !hasSelection)}
    >
      {label}
    </Button>
  );
}

export function ItemGroupPanel({ group, updatedIds, ...rowProps }: Props): ReactElement {
  const { key, rows } = group;
  const palette = usePalette();
  const { wide, twoPanes } = useWindowClass();
  const hasTwoColumns = wide && (key === 'skill' || key === 'tool' || key === 'language');
  const hasSourceColumn = twoPanes && !hasTwoColumns && rows.some(({ item }) => item.sourceLines);
  const achievementCount = wide ? INITIAL_ROW_COUNT : NARROW_ACHIEVEMENT_COUNT;
  const rowLimit = useRowLimit(Math.min(rows.length, INITIAL_ROW_COUNT), 2);
  return (
    <Panel
      title={`${GROUP_LABELS[key].heading} (${rows.length})`}
      icon={GROUP_ICONS[key]}
      action={<SelectAllButton group={group} {...rowProps} />}
    >
      <FirstFew
        items={rows.slice(0, rowLimit)}
        count={INITIAL_ROW_COUNT}
        style={[styles.list, hasTwoColumns && styles.columns]}
      >
        {({ item, achievements }) => (
          <View key={item.id} style={[styles.entry, hasTwoColumns && styles.column]}>
            <View style={arrange.fill}>
              <ItemRow
                item={item}
                hasUpdate={updatedIds.has(item.duplicateId)}
                hasSourceColumn={hasSourceColumn}
                {...rowProps}
              />
              {achievements.length > 0 && (
                <View style={[styles.achievements, { borderColor: palette.outlineVariant }]}>
                  <FirstFew key={achievementCount} items={achievements} count={achievementCount}>
                    {(achievement) => (
                      <ItemRow
                        key={achievement.id}
                        item={achievement}
                        hasUpdate={updatedIds.has(achievement.duplicateId)}
                        hasSourceColumn={hasSourceColumn}
                        {...rowProps}
                      />
                    )}
                  </FirstFew>
                </View>
              )}
            </View>
            {hasSourceColumn && (
              <View style={styles.source}>
                <SourceLines lines={item.sourceLines} />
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
  entry: { flexDirection: 'row' },
  source: { width: '38%', marginHorizontal: space.md, marginVertical: space.xs },
  achievements: {
    marginLeft: space.lg - 1,
    marginBottom: space.md,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
  },
});

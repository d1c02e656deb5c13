import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { headingLabel, getSectionLabel } from '@/domain/cv/describeSection';
import { getGroupKey, groupSections, moveGroup, moveSection } from '@/domain/cv/outline';
import type { SectionEditing } from '@/hooks/lines/useLineEditor';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { CvSection } from '@/types/cv.types';
import type { Direction } from '@/utils/arrays';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Tag } from '../../display/Tag';
import { Dialog } from '../../overlays/Dialog';
import { IconButton } from '../../controls/IconButton';

interface Props extends SectionEditing {
  sections: CvSection[];
  onClose: () => void;
}

interface RowProps {
  label: string;
  variant: 'titleSmall' | 'bodyMedium';
  isHidden: boolean;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (direction: Direction) => void;
}

function ReorderRow({
  label,
  variant,
  isHidden,
  canMoveUp,
  canMoveDown,
  onMove,
}: RowProps): ReactElement {
  const Label = isHidden ? Muted : Text;
  return (
    <View style={styles.row}>
      <Label variant={variant} numberOfLines={3} style={styles.label}>
        {label}
      </Label>
      {isHidden && <Tag icon="eye-off-outline" label="Hidden" />}
      <IconButton
        icon="arrow-up"
        label={`Move ${label} up`}
        disabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${label} down`}
        disabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

/** The CV's headings and entries without their bodies, so that the whole order is visible. */
export function ReorderDialog({ sections, editSections, readOnly, onClose }: Props): ReactElement {
  const backgroundColor = usePalette().tones.neutral.tint;
  const groups = groupSections(sections);
  return (
    <Dialog
      title="Reorder sections"
      onDismiss={onClose}
      actions={
        <Button mode="contained" onPress={onClose}>
          Done
        </Button>
      }
    >
      <View style={styles.list}>
        {groups.map((group, groupIndex) => (
          <View key={getGroupKey(group)} style={[styles.group, { backgroundColor }]}>
            <ReorderRow
              label={headingLabel(group[0].heading)}
              variant="titleSmall"
              isHidden={group.every(({ hidden }) => hidden)}
              canMoveUp={!readOnly && groupIndex > 0}
              canMoveDown={!readOnly && groupIndex < groups.length - 1}
              onMove={(direction) =>
                editSections((current) => moveGroup(current, group[0].key, direction))
              }
            />
            {group.length > 1 && (
              <View style={styles.entries}>
                {group.map((section, index) => (
                  <ReorderRow
                    key={section.key}
                    label={getSectionLabel(section)}
                    variant="bodyMedium"
                    isHidden={Boolean(section.hidden)}
                    canMoveUp={!readOnly && index > 0}
                    canMoveDown={!readOnly && index < group.length - 1}
                    onMove={(direction) =>
                      editSections((current) => moveSection(current, section.key, direction))
                    }
                  />
                ))}
              </View>
            )}
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  group: { paddingLeft: space.md, borderRadius: radius.panel },
  entries: { paddingLeft: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, marginVertical: space.xs },
});

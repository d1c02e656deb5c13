import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { ChecklistRow } from '@/domain/cv/handTailoring';
import { getLineSources } from '@/domain/cv/wording';
import { KIND_LABELS } from '@/domain/evidence/describe';
import { arrange } from '@/styles/arrange';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Evidence } from '@/types/evidence.types';
import { sameJson } from '@/utils/sameJson';
import { CoverageMark } from '../../fit/CoverageMark';
import { MatchedText } from '../../fit/MatchedText';
import { IconButton } from '../../controls/IconButton';
import { Muted } from '../../display/Muted';

interface Props extends ChecklistRow {
  readOnly: boolean;
  onAdd: (item: Evidence) => void;
}

/** The checklist is recomputed after each edit, so the props are compared by value. */
export const RequirementRow = memo(function RequirementRow({
  requirement,
  coverage,
  matchedWords,
  offers,
  onAdd,
  readOnly,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="group"
      aria-label={requirement}
      style={[styles.row, { borderColor: palette.outlineVariant }]}
    >
      <CoverageMark
        coverage={coverage}
        label={coverage === 'none' ? 'Not on this CV' : undefined}
      />
      <View style={styles.body}>
        <MatchedText text={requirement} words={matchedWords} />
        {offers.map((item) => (
          <View
            key={item.id}
            style={[styles.offer, { backgroundColor: palette.tones.neutral.tint }]}
          >
            <View style={arrange.fill}>
              <Muted variant="labelSmall">{KIND_LABELS[item.kind].one} not on this CV</Muted>
              <Text variant="bodyMedium">{getLineSources(item)[0]?.text}</Text>
            </View>
            <IconButton
              icon="plus-circle-outline"
              label={`Add to CV: ${getLineSources(item)[0]?.text}`}
              color={palette.primary}
              disabled={readOnly}
              onPress={() => onAdd(item)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}, sameJson);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  body: { flex: 1, gap: space.sm },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
  },
});

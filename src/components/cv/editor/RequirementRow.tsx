import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSectionLabel } from '@/domain/cv/describeSection';
import { addEvidence, hideItem } from '@/domain/cv/unusedEvidence';
import { getWording } from '@/domain/cv/wording';
import type { FitRow } from '@/domain/fit/assessFit';
import type { DocumentEditing } from '@/hooks/lines/useLineEditor';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Evidence } from '@/types/evidence.types';
import { sameJson } from '@/utils/sameJson';
import { FirstFew } from '../../evidence/FirstFew';
import { RequirementLine } from '../../fit/RequirementLine';
import { TickBox } from '../../forms/TickBox';

interface Props extends Pick<DocumentEditing, 'editSections' | 'language' | 'readOnly'> {
  row: FitRow;
  /** The items of `row.support` that the CV prints. */
  visibleIds: string[];
}

const INITIAL_ITEM_COUNT = 3;

function getItemLabel(item: Evidence): string {
  const { entry, lines } = getWording(item);
  return getSectionLabel({ entry, heading: lines[0]?.text ?? '' });
}

/** `visibleIds` is recomputed after each edit, so the props are compared by value. */
export const RequirementRow = memo(function RequirementRow({
  row,
  visibleIds,
  editSections,
  language,
  readOnly,
}: Props): ReactElement {
  const borderColor = usePalette().outlineVariant;
  const presenceNote = visibleIds.length > 0 ? 'On this CV' : 'Not on this CV';
  const setItemVisible = (item: Evidence, isVisible: boolean): void =>
    editSections((sections) =>
      isVisible ? addEvidence(sections, [item], language) : hideItem(sections, item),
    );
  return (
    <View role="group" aria-label={row.requirement} style={[styles.row, { borderColor }]}>
      <RequirementLine row={row} note={row.support.length > 0 ? presenceNote : undefined}>
        <FirstFew items={row.support} count={INITIAL_ITEM_COUNT}>
          {(item) => (
            <TickBox
              key={item.id}
              label={getItemLabel(item)}
              labelVariant="bodyMedium"
              checked={visibleIds.includes(item.id)}
              disabled={readOnly}
              style={styles.item}
              onChange={(isChecked) => setItemVisible(item, isChecked)}
            />
          )}
        </FirstFew>
      </RequirementLine>
    </View>
  );
}, sameJson);

const styles = StyleSheet.create({
  row: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  item: { marginLeft: -space.xs },
});

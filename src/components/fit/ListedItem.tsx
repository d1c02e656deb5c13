import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeListedItem, findRelatedWords } from '../../domain/fit/excerpts';
import { useToday } from '../../hooks/applications/useToday';
import { useEvidenceItem } from '../../hooks/evidence/useEvidence';
import { arrange } from '../../styles/arrange';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Evidence } from '../../types/evidence.types';
import { Touchable } from '../controls/Touchable';
import { Muted } from '../display/Muted';
import { openEvidence } from '../evidence/evidenceRoutes';
import { MatchedText } from './MatchedText';

interface Props {
  item: Evidence;
  requirement: string;
  /** Says why the item is listed. */
  reason?: string;
  /** Runs before the item's editor opens. */
  onOpen?: () => void;
  /** Buttons beside the item. */
  children?: ReactNode;
}

/** Shows an evidence item with the words that relate it to `requirement`. It opens its editor. */
export function ListedItem({ item, requirement, reason, onOpen, children }: Props): ReactElement {
  const palette = usePalette();
  const job = useEvidenceItem(item.kind === 'achievement' ? item.experienceId : undefined).value;
  const today = useToday();
  const { text, caption } = describeListedItem(item, { requirement, job, today });
  const openItem = (): void => {
    onOpen?.();
    openEvidence(item);
  };
  return (
    <View style={[styles.item, { backgroundColor: palette.background }]}>
      <Touchable onPress={openItem} style={[arrange.fill, styles.content]}>
        {reason !== undefined && (
          <Muted variant="labelSmall" style={{ color: palette.primary }}>
            {reason}
          </Muted>
        )}
        <MatchedText variant="bodyMedium" text={text} words={findRelatedWords(text, requirement)} />
        <Muted variant="bodySmall">{caption}</Muted>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.panel },
  content: {
    minHeight: TOUCH_TARGET,
    gap: 2,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.panel,
  },
});

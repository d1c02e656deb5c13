import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { evidenceSubtitle, evidenceTitle, KIND_LABELS } from '../../domain/evidence/describe';
import type { EvidencePassage } from '../../domain/fit/evidencePassages';
import { excerptOf, sharedWordsIn } from '../../domain/fit/excerpts';
import type { Hit } from '../../domain/fit/matcher';
import { collections } from '../../domain/records/collections';
import { useRecord } from '../../hooks/useRecords';
import { arrange } from '../../styles/arrange';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { openEvidence } from '../evidence/evidenceRoutes';
import { Muted } from '../display/Muted';
import { Touchable } from '../controls/Touchable';
import { MatchedText } from './MatchedText';

interface Props {
  hit: Hit<EvidencePassage>;
}

/** An evidence item with the words that matched. It opens its editor. */
export function MatchedItem({ hit }: Props): ReactElement {
  const palette = usePalette();
  const { item } = hit.passage;
  const job = useRecord(
    collections.evidence,
    item.kind === 'achievement' ? item.experienceId : undefined,
  ).value;
  const employer = job?.kind === 'experience' ? job.employer : undefined;
  const excerpt = excerptOf(hit);
  const text = [evidenceTitle(item), excerpt].filter(Boolean).join('\n');
  const caption = [KIND_LABELS[item.kind].one, evidenceSubtitle(item), employer].filter(
    (part) => part && part !== excerpt,
  );
  return (
    <Touchable
      onPress={() => openEvidence(item)}
      style={[arrange.row, styles.item, { backgroundColor: palette.background }]}
    >
      <View style={arrange.fill}>
        <MatchedText variant="bodyMedium" text={text} words={sharedWordsIn(text, hit)} />
        <Muted variant="bodySmall">{caption.join(' · ')}</Muted>
      </View>
      <Icon source="chevron-right" size={20} color={palette.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.panel,
  },
});

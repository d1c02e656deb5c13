import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { findCorrections } from '../../domain/corrections/findCorrections';
import { joinBodyLines } from '../../domain/cv/body';
import { DEFAULT_SETTINGS } from '../../domain/documents/settings';
import { getBody } from '../../domain/lines/lineText';
import { wrapInSection } from '../../domain/lines/singleSection';
import { useCareer } from '../../hooks/cv/useCareer';
import { arrange } from '../../styles/arrange';
import { CARD_SHADOW, radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { FormAnswer } from '../../types/formAnswer.types';
import { truncateText } from '../../utils/text';
import { Touchable } from '../controls/Touchable';
import { Muted } from '../display/Muted';
import { Tag } from '../display/Tag';
import { LengthMeter } from './LengthMeter';

interface Props {
  answer: FormAnswer;
  onOpen: (answerId: string) => void;
}

/** A screen reader reads the excerpt as part of the card's name. */
const MAX_EXCERPT_LENGTH = 240;

export function AnswerCard({ answer, onOpen }: Props): ReactElement {
  const backgroundColor = usePalette().elevation.level1;
  const excerpt = truncateText(joinBodyLines(getBody(answer.lines)), MAX_EXCERPT_LENGTH);
  const career = useCareer().value;
  const { language } = answer.settings ?? DEFAULT_SETTINGS;
  const hasCorrections =
    career &&
    findCorrections([wrapInSection('', answer.lines)], { ...career, language }).length > 0;
  return (
    <Touchable onPress={() => onOpen(answer.id)} style={[styles.card, { backgroundColor }]}>
      <Text variant="titleMedium" numberOfLines={3}>
        {answer.question}
      </Text>
      <Muted numberOfLines={2}>{excerpt || 'Not answered yet'}</Muted>
      {hasCorrections && (
        <View style={arrange.wrap}>
          <Tag tone="warning" icon="sync-alert" label="Updates from evidence" />
        </View>
      )}
      <LengthMeter answer={answer} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.card, boxShadow: CARD_SHADOW },
});

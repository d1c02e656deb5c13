import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { measureAnswer } from '../../domain/formAnswers/answerLength';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { FormAnswer } from '../../types/formAnswer.types';

interface Props {
  answer: FormAnswer;
  style?: StyleProp<ViewStyle>;
}

export function LengthMeter({ answer, style }: Props): ReactElement {
  const palette = usePalette();
  const { label, fraction = 0, balance } = measureAnswer(answer);
  const isTooLong = fraction > 1;
  const textStyle = { color: isTooLong ? palette.error : palette.onSurfaceVariant };
  const fillStyle: ViewStyle = {
    width: `${Math.min(fraction, 1) * 100}%`,
    backgroundColor: isTooLong ? palette.error : palette.primary,
  };
  return (
    <View style={[arrange.tight, style]}>
      <View style={[arrange.wrap, styles.labels]}>
        <Text variant="labelLarge" style={textStyle}>
          {label}
        </Text>
        {balance && (
          <Text variant="labelLarge" style={textStyle}>
            {balance}
          </Text>
        )}
      </View>
      {balance && (
        <View style={[styles.bar, { backgroundColor: palette.surfaceVariant }]}>
          <View style={[styles.bar, fillStyle]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  bar: { height: space.xs, borderRadius: radius.pill },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { WriteDetail } from '../../domain/records/describeWrite';
import { space } from '../../styles/metrics';
import { truncateText } from '../../utils/text';
import { Muted } from '../display/Muted';

interface Props {
  details: readonly WriteDetail[];
}

const MAX_SHOWN_COUNT = 4;
const MAX_SHOWN_LENGTH = 600;

export function WriteDetails({ details }: Props): ReactElement {
  const hiddenCount = details.length - MAX_SHOWN_COUNT;
  return (
    <View style={styles.list}>
      {details.slice(0, MAX_SHOWN_COUNT).map(({ label, text }) => (
        <View key={label}>
          <Muted variant="labelMedium">{label}</Muted>
          <Text variant="bodyLarge" selectable>
            {truncateText(text, MAX_SHOWN_LENGTH)}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && <Muted>and {hiddenCount} more</Muted>}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });

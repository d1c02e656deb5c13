import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';

interface Props {
  /** The requirements that a line answers, as one text. */
  requirements: string;
}

export function RequirementCaption({ requirements }: Props): ReactElement {
  const color = usePalette().secondary;
  return (
    <View style={styles.caption}>
      <Icon source="check" size={16} color={color} />
      <Text variant="bodySmall" numberOfLines={2} style={[arrange.fill, { color }]}>
        Answers: {requirements}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.xs,
    marginTop: -space.sm,
    paddingBottom: space.sm,
    pointerEvents: 'none',
  },
});

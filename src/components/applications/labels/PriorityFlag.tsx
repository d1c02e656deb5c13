import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { PRIORITY_LABELS } from '@/domain/applications/labels';
import { usePalette } from '@/styles/theme';
import type { Priority } from '@/types/application.types';

interface Props {
  priority: Priority;
}

export function PriorityFlag({ priority }: Props): ReactElement {
  const color = usePalette().tones[priority === 'high' ? 'primary' : 'neutral'].foreground;
  return (
    <View style={styles.flag}>
      <Icon source={priority === 'low' ? 'flag-outline' : 'flag'} size={16} color={color} />
      <Text variant="bodySmall" style={{ color }}>
        {PRIORITY_LABELS[priority]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

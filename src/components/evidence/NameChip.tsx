import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { evidenceSubtitle, evidenceTitle } from '../../domain/evidence/describe';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import type { Evidence } from '../../types/evidence.types';
import { Muted } from '../layout/Muted';
import { Touchable } from '../layout/Touchable';
import { openEvidence } from './evidenceRoutes';

interface Props {
  item: Evidence;
}

export function NameChip({ item }: Props): ReactElement {
  const palette = usePalette();
  const detail = evidenceSubtitle(item);
  return (
    <Touchable onPress={() => openEvidence(item)} style={styles.target}>
      <View
        style={[
          styles.chip,
          { backgroundColor: palette.background, borderColor: palette.outlineVariant },
        ]}
      >
        <Text variant="labelLarge">
          {evidenceTitle(item)}
          {detail !== '' && <Muted variant="bodySmall"> · {detail}</Muted>}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.panel,
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
});

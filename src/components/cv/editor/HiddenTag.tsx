import type { ReactElement } from 'react';
import { View } from 'react-native';
import { arrange } from '@/styles/arrange';
import { Tag } from '../../display/Tag';

export function HiddenTag(): ReactElement {
  return (
    <View style={arrange.wrap}>
      <Tag icon="eye-off-outline" label="Hidden from this CV" />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { Muted } from '../display/Muted';

interface Props {
  label: string;
  text: string;
}

export function LabelledText({ label, text }: Props): ReactElement {
  return (
    <View style={arrange.tight}>
      <Muted variant="titleSmall">{label}</Muted>
      <Text variant="bodyMedium">{text}</Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import mark from '../../../assets/images/mark.png';
import { space } from '../../styles/metrics';

interface Props {
  large?: boolean;
  markOnly?: boolean;
}

export function Brand({ large, markOnly }: Props): ReactElement {
  return (
    <View style={styles.brand}>
      <Image source={mark} style={large ? styles.largeMark : styles.mark} aria-hidden />
      {!markOnly && <Text variant={large ? 'headlineMedium' : 'titleLarge'}>Meritfolio</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { width: 32, height: 32 },
  largeMark: { width: 48, height: 48 },
});

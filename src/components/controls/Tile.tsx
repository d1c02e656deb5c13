import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { CARD_SHADOW, radius, space } from '../../styles/metrics';
import { usePalette, type Tone } from '../../styles/theme';
import { Muted } from '../display/Muted';
import { Touchable } from './Touchable';

interface Props {
  icon: string;
  title: string;
  caption: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A small card for a figure or a destination. Tiles share a wrapping row, two to a phone's width. */
export function Tile({ icon, title, caption, tone = 'primary', onPress }: Props): ReactElement {
  const palette = usePalette();
  const style = [styles.tile, { backgroundColor: palette.elevation.level1 }];
  const content = (
    <>
      <Icon source={icon} size={28} color={palette.tones[tone].foreground} />
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      <Muted variant="bodySmall" style={styles.text}>
        {caption}
      </Muted>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 132,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    boxShadow: CARD_SHADOW,
  },
  text: { textAlign: 'center' },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  initiallyOpen?: boolean;
  children: ReactNode;
}

export function Accordion({ title, initiallyOpen = false, children }: Props): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <View>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[arrange.row, styles.header]}
      >
        <Text variant="titleSmall" style={arrange.fill}>
          {title}
        </Text>
        <Icon source={open ? 'chevron-up' : 'chevron-down'} size={22} />
      </Touchable>
      {open && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.panel,
  },
  content: { gap: space.sm, paddingVertical: space.xs },
});

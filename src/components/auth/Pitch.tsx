import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../styles/metrics';
import { Row } from '../controls/Row';
import { Brand } from '../shell/Brand';

export const TAGLINE = 'A CV for every role, and every word of it true.';

const POINTS = [
  { icon: 'star-box-multiple-outline', title: 'Keep your career evidence in one place' },
  { icon: 'briefcase-outline', title: 'Track each application, from saved to offer' },
  { icon: 'text-box-check-outline', title: 'See how your evidence meets a role' },
  { icon: 'file-document-outline', title: 'Send a tailored PDF or Word CV, with or without AI' },
];

/** What stands beside the sign-in form on a wide window. */
export function Pitch(): ReactElement {
  return (
    <View style={styles.pitch}>
      <Brand large />
      <Text variant="displaySmall">{TAGLINE}</Text>
      <View>
        {POINTS.map((point) => (
          <Row key={point.icon} tone="primary" {...point} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flex: 1, maxWidth: 520, gap: space.xl },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Status } from '@/types/application.types';
import { formatCount } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Heading } from '../../display/Heading';
import { Muted } from '../../display/Muted';
import { STATUS_STYLES } from '../status/statusStyles';
import { openOffers } from './trackerRoutes';

interface Props {
  status: Status;
  count: number;
}

export function GroupHeading({ status, count }: Props): ReactElement {
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <View style={[arrange.row, styles.heading]}>
      <Icon source={icon} size={18} color={usePalette().tones[tone].foreground} />
      <Heading variant="titleSmall">{STATUS_LABELS[status]}</Heading>
      <Muted>{formatCount(count)}</Muted>
      {status === 'offer' && count > 1 && (
        <Button
          compact
          accessibilityLabel="Compare offers"
          onPress={openOffers}
          style={styles.compareButton}
        >
          Compare
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingHorizontal: space.xs },
  compareButton: { marginLeft: 'auto', marginVertical: -space.md, marginRight: -space.sm },
});

import type { ReactElement, Ref } from 'react';
import { StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import { OUTCOME_LABELS, formatStatus } from '@/domain/applications/statuses';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useOffline } from '@/hooks/useOffline';
import { radius, TOUCH_TARGET } from '@/styles/metrics';
import type { Application } from '@/types/application.types';
import { Tag } from '../../display/Tag';
import { Touchable } from '../../controls/Touchable';
import { STATUS_STYLES } from './statusStyles';
import { StatusMenu } from './StatusMenu';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
  /** Shows a closed application's outcome without the word Closed. */
  isCompact?: boolean;
  tabIndex?: 0 | -1;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function StatusChip({
  application,
  onMove,
  isCompact,
  style,
  ...touchableProps
}: Props): ReactElement {
  const offline = useOffline();
  const { title, status, outcome } = application;
  const label = formatStatus(status, outcome);
  return (
    <StatusMenu
      application={application}
      onMove={onMove}
      trigger={(open) => (
        <Touchable
          {...touchableProps}
          aria-label={`Status of ${title}: ${label}`}
          aria-haspopup="menu"
          disabled={offline}
          onPress={open}
          style={[styles.target, style]}
        >
          <Tag
            label={isCompact && outcome ? OUTCOME_LABELS[outcome] : label}
            tone={STATUS_STYLES[status].tone}
            icon={offline ? undefined : 'chevron-down'}
          />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.panel },
});

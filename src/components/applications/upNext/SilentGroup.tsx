import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useOffline } from '@/hooks/useOffline';
import { arrange } from '@/styles/arrange';
import { radius, space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { formatCount } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Touchable } from '../../controls/Touchable';
import { STEP_PAGE_SIZE, StepList, type StepListProps } from './StepList';

interface Props extends StepListProps {
  onCloseAll: () => void;
}

/** One row for all silent applications, which expands to list them. */
export function SilentGroup({ steps, onCloseAll, ...listProps }: Props): ReactElement {
  const offline = useOffline();
  const { onSurfaceVariant } = usePalette();
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;
  const hiddenCount = steps.length - visibleCount;

  return (
    <View role="group" aria-label="No news">
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setVisibleCount(isExpanded ? 0 : STEP_PAGE_SIZE)}
          style={styles.toggle}
        >
          <Text variant="titleSmall" style={[arrange.shrink, { color: onSurfaceVariant }]}>
            {`No news (${formatCount(steps.length)})`}
          </Text>
          <Icon
            source={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={20}
            color={onSurfaceVariant}
          />
        </Touchable>
        <Button compact disabled={offline} onPress={onCloseAll}>
          Close all with no reply
        </Button>
      </View>
      <StepList steps={steps.slice(0, visibleCount)} {...listProps} />
      {isExpanded && hiddenCount > 0 && (
        <Button onPress={() => setVisibleCount(visibleCount + STEP_PAGE_SIZE)}>
          {`${formatCount(hiddenCount)} more`}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.sm,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.sm,
    borderRadius: radius.panel,
  },
});

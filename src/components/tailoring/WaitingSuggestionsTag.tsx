import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { useHasReadyRun } from '../../hooks/tailoring/useHasReadyRun';
import { useReviewGate } from '../../hooks/tailoring/useReviewGate';
import { arrange } from '../../styles/arrange';
import { usePalette } from '../../styles/theme';
import { countOf } from '../../utils/text';
import { Tag } from '../display/Tag';

interface Props {
  cvId: string;
  /** One line of text, for a table's row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function UndecidedCount({ cvId, isCompact, style }: Props): ReactNode {
  const { primary } = usePalette();
  const { status } = useReviewGate(cvId);
  if (status?.state !== 'undecided') return null;
  const label = `${countOf(status.undecidedCount, 'suggestion')} waiting`;
  return isCompact ? (
    <Text variant="labelSmall" numberOfLines={1} style={{ color: primary }}>
      {label}
    </Text>
  ) : (
    <View style={[arrange.wrap, style]}>
      <Tag tone="primary" icon="creation" label={label} />
    </View>
  );
}

/** For a card in a list. Only a CV that has a ready run is read. */
export function WaitingSuggestionsTag(props: Props): ReactNode {
  return useHasReadyRun(props.cvId) && <UndecidedCount {...props} />;
}

import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import type { ReviewSubjects } from '../../domain/tailoring/waitingSuggestions';
import { useReadySubjects, useWaitingLabel } from '../../hooks/tailoring/useWaitingSuggestions';
import { arrange } from '../../styles/arrange';
import { usePalette } from '../../styles/theme';
import { Tag } from '../display/Tag';

interface Props extends ReviewSubjects {
  /** One line of text, for a table's row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function UndecidedCount({ isCompact, style, ...subjects }: Props): ReactNode {
  const { primary } = usePalette();
  const label = useWaitingLabel(subjects);
  if (!label) return null;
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

/** For a card in a list. Only a document that has a ready run is read. */
export function WaitingSuggestionsTag(props: Props): ReactNode {
  const { cvId, applicationId } = useReadySubjects(props);
  if (!cvId && !applicationId) return null;
  return <UndecidedCount {...props} cvId={cvId} applicationId={applicationId} />;
}

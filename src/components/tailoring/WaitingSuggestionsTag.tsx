import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasReadyRun } from '../../hooks/tailoring/useHasReadyRun';
import { useReviewGate } from '../../hooks/tailoring/useReviewGate';
import { arrange } from '../../styles/arrange';
import { countOf } from '../../utils/text';
import { Tag } from '../display/Tag';

interface Props {
  cvId: string;
}

function UndecidedCount({ cvId }: Props): ReactNode {
  const { status } = useReviewGate(cvId);
  if (status?.state !== 'undecided') return null;
  return (
    <View style={arrange.wrap}>
      <Tag tone="primary" icon="creation" label={`${countOf(status.undecidedCount, 'suggestion')} waiting`} />
    </View>
  );
}

/** For a card in a list. Only a CV that has a ready run is read. */
export function WaitingSuggestionsTag({ cvId }: Props): ReactNode {
  return useHasReadyRun(cvId) && <UndecidedCount cvId={cvId} />;
}

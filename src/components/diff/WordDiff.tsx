import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { compareWording } from '../../domain/diff/compareWording';

import { arrange } from '../../styles/arrange';
import { Passage } from './Passage';

interface Props {
  before: string;
  after: string;
  beforeLabel?: string;
  afterLabel?: string;
}

/** Renders `before` above `after`, with the words that differ highlighted in both. */
export const WordDiff = memo(function WordDiff({
  before,
  after,
  beforeLabel = 'Before',
  afterLabel = 'After',
}: Props): ReactElement {
  const diff = useMemo(() => compareWording(before, after), [before, after]);
  return (
    <View style={arrange.stack}>
      <Passage side="before" label={beforeLabel} lines={diff.before} />
      <Divider />
      <Passage side="after" label={afterLabel} lines={diff.after} />
    </View>
  );
});

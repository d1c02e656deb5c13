import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { compareWording } from '../../domain/diff/compareWording';
import type { Span } from '../../domain/diff/lines';
import { arrange } from '../../styles/arrange';
import { Passage } from './Passage';

interface Props {
  before: string;
  after: string;
  beforeLabel?: string;
  afterLabel?: string;
  /** Places in `after` that the reader should check. */
  flags?: readonly Span[];
}

/** The earlier wording above the later, with the words that differ marked in both. */
export function WordDiff({
  before,
  after,
  beforeLabel = 'Before',
  afterLabel = 'After',
  flags,
}: Props): ReactElement {
  const marked = useMemo(() => compareWording(before, after, flags), [before, after, flags]);
  return (
    <View style={arrange.stack}>
      <Passage side="before" label={beforeLabel} lines={marked.before} />
      <Divider />
      <Passage side="after" label={afterLabel} lines={marked.after} />
    </View>
  );
}

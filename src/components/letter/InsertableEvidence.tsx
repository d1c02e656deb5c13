import { memo, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { getLineSources } from '../../domain/cv/wording';
import { usesSource } from '../../domain/letter/insertSentence';
import type { Evidence } from '../../types/evidence.types';
import type { Line, LineSource } from '../../types/line.types';
import { InsertRow } from './InsertRow';

export interface InsertTarget {
  lines: readonly Line[];
  onInsert: (source: LineSource, requirement?: string) => void;
}

interface Props extends InsertTarget {
  item: Evidence;
  /** The requirement that `item` is offered for. */
  requirement?: string;
}

interface SourceProps extends Pick<Props, 'requirement' | 'onInsert'> {
  source: LineSource;
  isInserted: boolean;
}

const InsertableSource = memo(function InsertableSource({
  source,
  requirement,
  isInserted,
  onInsert,
}: SourceProps): ReactElement {
  return (
    <InsertRow
      name={source.text}
      isInserted={isInserted}
      onInsert={() => onInsert(source, requirement)}
    >
      <Text variant="bodyMedium">{source.text}</Text>
    </InsertRow>
  );
});

/** Offers each paragraph of `item` for insertion into `lines`. */
export function InsertableEvidence({ item, lines, ...props }: Props): ReactElement[] {
  return getLineSources(item).map((source, index) => (
    <InsertableSource
      key={index}
      source={source}
      isInserted={usesSource(lines, source)}
      {...props}
    />
  ));
}

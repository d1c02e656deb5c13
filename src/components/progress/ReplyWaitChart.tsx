import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { getReplyWaits } from '../../domain/applications/replyWaits';
import { useToday } from '../../hooks/applications/useToday';
import type { Application } from '../../types/application.types';
import { countOf } from '../../utils/text';
import { Muted } from '../display/Muted';
import { BarChart } from './BarChart';

interface Props {
  applications: readonly Application[];
}

export function ReplyWaitChart({ applications }: Props): ReactElement {
  const { usualDays, replyCount, measuredCount, spans } = getReplyWaits(applications, useToday());
  if (replyCount === 0) {
    return (
      <Muted>
        No replies yet. This counts the days from applying to an interview, offer or rejection.
      </Muted>
    );
  }
  if (usualDays === undefined) {
    return (
      <Muted>
        {`${countOf(replyCount, 'reply', 'replies')} so far. The wait shows once a reply is dated after the day you applied.`}
      </Muted>
    );
  }
  const unmeasuredCount = replyCount - measuredCount;
  return (
    <>
      <Text variant="headlineMedium">
        {countOf(usualDays, 'day')}{' '}
        <Muted>{`median of ${countOf(measuredCount, 'reply', 'replies')}`}</Muted>
      </Text>
      <BarChart bars={spans} />
      {unmeasuredCount > 0 && (
        <Muted variant="bodySmall">
          {`Not shown: ${countOf(unmeasuredCount, 'reply', 'replies')} with no date after the day you applied.`}
        </Muted>
      )}
    </>
  );
}

import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listAppliedDays, countByWeek, getWeekStart } from '../../domain/applications/progress';
import { useToday } from '../../hooks/applications/useToday';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import type { Application } from '../../types/application.types';
import { daysAfter, formatDay } from '../../utils/days';
import { countOf, formatCount } from '../../utils/text';
import { IconButton } from '../controls/IconButton';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { WeekColumns } from './WeekColumns';

interface Props {
  applications: readonly Application[];
  /** The number of applications that reached Applied, including those with no `appliedDate`. */
  appliedCount: number;
}

export function WeeklyPanel({ applications, appliedCount }: Props): ReactElement {
  const today = useToday();
  const weekCount = useWindowClass().wide ? 16 : 8;
  const [weekOffset, setWeekOffset] = useState(0);
  const days = useMemo(() => listAppliedDays(applications), [applications]);

  const lastMonday = daysAfter(getWeekStart(today), -7 * weekOffset);
  const firstMonday = daysAfter(lastMonday, -7 * (weekCount - 1));
  const endLabel = weekOffset === 0 ? 'today' : formatDay(daysAfter(lastMonday, 6));
  const weeks = countByWeek(days, lastMonday, weekCount);
  const total = weeks.reduce((sum, { count }) => sum + count, 0);
  const undatedCount = appliedCount - days.length;

  return (
    <Panel title="Applications per week">
      <View style={arrange.row}>
        <Muted
          aria-live="polite"
          style={arrange.fill}
        >{`${formatCount(total)} sent from ${formatDay(firstMonday)} to ${endLabel}`}</Muted>
        <IconButton
          icon="chevron-left"
          label="Earlier weeks"
          disabled={!days.some((day) => day < firstMonday)}
          onPress={() => setWeekOffset(weekOffset + weekCount)}
        />
        <IconButton
          icon="chevron-right"
          label="Later weeks"
          disabled={weekOffset === 0}
          onPress={() => setWeekOffset(Math.max(0, weekOffset - weekCount))}
        />
      </View>
      <WeekColumns weeks={weeks} />
      {undatedCount > 0 && (
        <Muted variant="bodySmall">{`Not shown: ${countOf(undatedCount, 'application')} with no date of applying.`}</Muted>
      )}
    </Panel>
  );
}

import { buildFieldChanges } from '../../domain/applications/edits';
import type { NextStep } from '../../domain/applications/nextSteps';
import type { MoveRequest } from '../../domain/applications/statusMoves';
import { daysAfter, formatDay, today } from '../../utils/days';
import { isWebLink } from '../../utils/links';
import { notify } from '../feedback';
import { useSave } from '../useSave';
import { addToCalendar, openWebLink } from './externalActions';

interface StepAction {
  label: string;
  icon: string;
  disabled: boolean;
  onPress: () => void;
}

/** Returns the actions available for `step`. Only opening a link stays enabled while offline. */
export function useStepActions(
  step: NextStep,
  onMove?: (request: MoveRequest) => void,
): StepAction[] {
  const { save, blocked } = useSave();
  const { application, interview } = step;

  const createAction = (label: string, icon: string, onPress: () => void): StepAction => ({
    label,
    icon,
    onPress,
    disabled: blocked,
  });
  const setFollowUpDate = (followUpDate: string | undefined): void =>
    void save(buildFieldChanges(application, { followUpDate }), () =>
      notify(followUpDate ? `Follow-up set for ${formatDay(followUpDate)}.` : 'Follow-up cleared.'),
    );

  const calendarAction = createAction(
    'Add to calendar',
    'calendar-plus',
    () => void addToCalendar(step),
  );
  const snoozeAction = createAction('Follow up in a week', 'bell-outline', () =>
    setFollowUpDate(daysAfter(today(), 7)),
  );
  const closeActions = onMove
    ? [
        createAction('Close the application', 'archive-outline', () =>
          onMove({ applicationId: application.id, to: 'closed', kind: 'close' }),
        ),
      ]
    : [];

  switch (step.kind) {
    case 'deadline':
    case 'offerReply':
      return [calendarAction];
    case 'interview': {
      const link = interview?.place ?? '';
      if (!isWebLink(link)) return [calendarAction];
      return [
        {
          label: 'Open the link',
          icon: 'open-in-new',
          disabled: false,
          onPress: () => openWebLink(link),
        },
        calendarAction,
      ];
    }
    case 'followUp':
      return [
        createAction('Mark as done', 'check', () => setFollowUpDate(undefined)),
        snoozeAction,
        calendarAction,
        ...closeActions,
      ];
    case 'debrief':
    case 'silence':
      return [snoozeAction, ...closeActions];
  }
}

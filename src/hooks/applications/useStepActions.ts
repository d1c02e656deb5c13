import {
  buildFieldChanges,
  buildFollowedUpChanges,
  buildSkipDebriefChanges,
} from '../../domain/applications/edits';
import type { NextStep } from '../../domain/applications/nextSteps';
import type { MoveRequest } from '../../domain/applications/statusMoves';
import type { Outcome } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { daysAfter, today } from '../../utils/days';
import { isWebLink } from '../../utils/links';
import { useSave } from '../useSave';
import { addToCalendar, openWebLink } from './externalActions';

interface StepAction {
  label: string;
  icon: string;
  disabled?: boolean;
  onPress: () => void;
}

interface WriteAction extends Pick<StepAction, 'label' | 'icon'> {
  message: string;
  buildChanges: () => Change[];
}

/** Returns the actions available for `step`. Those that write are disabled while offline. */
export function useStepActions(
  step: NextStep,
  onMove?: (request: MoveRequest) => void,
): StepAction[] {
  const { save, blocked } = useSave();
  const { application, interview } = step;

  const createWriteAction = ({ message, buildChanges, ...action }: WriteAction): StepAction => ({
    ...action,
    disabled: blocked,
    onPress: () => void save(buildChanges(), { undoMessage: message }),
  });
  const createCloseActions = (label: string, icon: string, outcome?: Outcome): StepAction[] => {
    const request = {
      applicationId: application.id,
      to: 'closed',
      kind: 'close',
      outcome,
    } as const;
    return onMove ? [{ label, icon, disabled: blocked, onPress: () => onMove(request) }] : [];
  };

  const calendarAction = {
    label: 'Add to calendar',
    icon: 'calendar-plus',
    onPress: () => void addToCalendar(step),
  };
  const followUpActions = [
    createWriteAction({
      label: 'I followed up',
      icon: 'check',
      message: 'Followed up today.',
      buildChanges: () => buildFollowedUpChanges(application, today()),
    }),
    createWriteAction({
      label: 'Follow up in a week',
      icon: 'bell-outline',
      message: 'Follow-up set for a week from today.',
      buildChanges: () => buildFieldChanges(application, { followUpDate: daysAfter(today(), 7) }),
    }),
  ];

  switch (step.kind) {
    case 'deadline':
      return [calendarAction];
    case 'offerReply':
      return [
        ...createCloseActions('Accept the offer', 'check', 'accepted'),
        ...createCloseActions('Decline the offer', 'close', 'declined'),
        calendarAction,
      ];
    case 'interview': {
      const link = interview?.place ?? '';
      if (!isWebLink(link)) return [calendarAction];
      return [
        { label: 'Open the link', icon: 'open-in-new', onPress: () => openWebLink(link) },
        calendarAction,
      ];
    }
    case 'debrief':
      return [
        createWriteAction({
          label: 'Skip the debrief',
          icon: 'close',
          message: 'Debrief skipped.',
          buildChanges: () => (interview ? buildSkipDebriefChanges(application, interview) : []),
        }),
      ];
    case 'followUp':
      return [
        ...followUpActions,
        calendarAction,
        createWriteAction({
          label: 'Delete the follow-up',
          icon: 'delete-outline',
          message: 'Follow-up deleted.',
          buildChanges: () => buildFieldChanges(application, { followUpDate: undefined }),
        }),
        ...createCloseActions('Close the application', 'archive-outline'),
      ];
    case 'silence':
      return [
        ...followUpActions,
        ...createCloseActions('Close the application', 'archive-outline', 'noReply'),
      ];
  }
}

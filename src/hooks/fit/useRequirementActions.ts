import { buildAnswerChange, type AnswerEdit } from '../../domain/fit/answers';
import type { FitRow } from '../../domain/fit/assessFit';
import { buildPriorityChange } from '../../domain/fit/priorityChange';
import type { Application } from '../../types/application.types';
import { useOffline } from '../useOffline';
import { useSave } from '../useSave';
import { useFitAnswers } from './useFitAnswers';

export interface RequirementActions {
  editAnswer: (edit: AnswerEdit) => void;
  setPriority: (priority: FitRow['priority']) => void;
  isDisabled: boolean;
}

export function useRequirementActions(
  application: Application,
  requirement: string,
): RequirementActions {
  const answerRecords = useFitAnswers().value;
  const { save } = useSave();
  const isOffline = useOffline();
  return {
    editAnswer: (edit) => {
      if (answerRecords)
        void save([buildAnswerChange({ application, requirement, answerRecords }, edit)]);
    },
    setPriority: (priority) => void save([buildPriorityChange(application, requirement, priority)]),
    isDisabled: isOffline || !answerRecords,
  };
}

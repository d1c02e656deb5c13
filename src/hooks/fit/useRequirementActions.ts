import { buildAnswerChange, type AnswerEdit } from '../../domain/fit/answers';
import type { FitRow } from '../../domain/fit/assessFit';
import { buildPriorityChange } from '../../domain/fit/priorityChange';
import { collections } from '../../domain/records/collections';
import { getLoadedRecords } from '../../sync/records';
import type { Application } from '../../types/application.types';
import { useSave } from '../useSave';

export interface RequirementActions {
  editAnswer: (edit: AnswerEdit) => void;
  setPriority: (priority: FitRow['priority']) => void;
  isDisabled: boolean;
}

export function useRequirementActions(
  application: Application,
  requirement: string,
): RequirementActions {
  const { save, blocked } = useSave();
  return {
    editAnswer: (edit) => {
      const answerRecords = getLoadedRecords(collections.fitAnswers);
      const change = buildAnswerChange({ application, requirement, answerRecords }, edit);
      void save([change], { isOptimistic: true });
    },
    setPriority: (priority) =>
      void save([buildPriorityChange(application, requirement, priority)], { isOptimistic: true }),
    isDisabled: blocked,
  };
}

import { today } from '../../utils/days';
import { useSave } from '../useSave';
import { prepareMoveChanges } from '../../sync/applicationChanges';
import { useApplication } from './useApplication';

interface MarkAsApplied {
  employer: string;
  blocked: boolean;
  markAsApplied: () => void;
}

/** Returns `undefined` unless the application's status is `saved`. */
export function useMarkAsApplied(applicationId: string | undefined): MarkAsApplied | undefined {
  const application = useApplication(applicationId).value;
  const { save, blocked } = useSave();
  if (application?.status !== 'saved') return undefined;
  return {
    employer: application.employer,
    blocked,
    markAsApplied: () =>
      void save(() => prepareMoveChanges(application, { to: 'applied', date: today() }), {
        undoMessage: 'Moved to Applied.',
      }),
  };
}

import { formatApplicationCount } from '../../domain/applications/bulkActions';
import { getWithdrawalOutcome } from '../../domain/applications/offers';
import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { today } from '../../utils/days';
import { prepareChangeGroups, prepareMoveChanges } from '../../sync/applicationChanges';
import { useBulkSave } from './useBulkSave';

interface Withdrawal {
  withdrawApplications: (applications: readonly Application[]) => void;
  saving: boolean;
  blocked: boolean;
}

function prepareWithdrawalChanges(application: Application): Promise<Change[]> {
  return prepareMoveChanges(application, {
    to: 'closed',
    date: today(),
    outcome: getWithdrawalOutcome(application),
    note: 'Accepted another offer.',
  });
}

export function useWithdrawal(onSaved: () => void): Withdrawal {
  const { saveBulk, ...saveState } = useBulkSave();
  const withdrawApplications: Withdrawal['withdrawApplications'] = (applications) =>
    saveBulk(
      async () => ({
        changeGroups: await prepareChangeGroups(applications, prepareWithdrawalChanges),
        describeResult: (count) => `Withdrew from ${formatApplicationCount(count)}.`,
      }),
      onSaved,
    );
  return { withdrawApplications, ...saveState };
}

import { updateRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import { now } from '../../utils/days';
import { useAccount } from '../useAccount';
import { useSave, type Saver } from '../useSave';

interface AiConsent extends Omit<Saver, 'save'> {
  granted: boolean;
  /** Stores the choice. Giving consent goes through the consent sheet, which calls this. */
  setGranted: (granted: boolean, onSaved?: () => void) => void;
}

export function useAiConsent(options?: { inline: boolean }): AiConsent {
  const account = useAccount().value;
  const { save, ...saver } = useSave(options);
  return {
    ...saver,
    granted: account?.aiConsent === true,
    setGranted: (aiConsent, onSaved) => {
      if (!account) return;
      void save(
        [updateRecord(collections.account(account.id), account, { aiConsent, aiConsentAt: now() })],
        { onSaved },
      );
    },
  };
}

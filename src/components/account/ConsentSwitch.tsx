import { useState, type ReactElement } from 'react';
import { notify } from '../../hooks/feedback';
import { useAiConsent } from '../../hooks/tailoring/useAiConsent';
import { SwitchRow } from '../controls/SwitchRow';
import { ConsentSheet } from '../tailoring/ConsentSheet';

export function ConsentSwitch(): ReactElement {
  const { granted, setGranted, saving, blocked } = useAiConsent();
  const [isSheetOpen, setSheetOpen] = useState(false);
  // Disabling a focused switch during its own save would drop the focus.
  const isDisabled = blocked && !saving;

  const toggleConsent = (): void => {
    if (granted) setGranted(false, () => notify('AI help is off. Your earlier choices are kept.'));
    else setSheetOpen(true);
  };

  return (
    <>
      <SwitchRow
        icon="creation"
        title="Allow AI help"
        subtitle={
          granted
            ? 'Text is sent to the AI service only when you ask for help.'
            : 'Nothing is sent to the AI service.'
        }
        value={granted}
        disabled={isDisabled}
        onToggle={toggleConsent}
      />
      {isSheetOpen && <ConsentSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}

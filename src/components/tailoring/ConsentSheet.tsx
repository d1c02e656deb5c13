import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useAiConsent } from '../../hooks/tailoring/useAiConsent';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Sheet } from './Sheet';
import { WhatIsSent } from './WhatIsSent';

interface Props {
  onClose: () => void;
  /** Called after `onClose`, once the server has stored the consent. */
  onAllowed?: () => void;
}

export function ConsentSheet({ onClose, onAllowed }: Props): ReactElement {
  const { setGranted, saving, blocked, problem } = useAiConsent({ inline: true });

  const allow = (): void =>
    setGranted(true, () => {
      onClose();
      onAllowed?.();
    });

  // Consent is off already, so saying no need not wait for the server.
  const decline = (): void => {
    if (!blocked) setGranted(false);
    onClose();
  };

  return (
    <Sheet
      title="Allow AI help?"
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={decline} disabled={saving}>
            Not now
          </Button>
          <Button mode="contained" onPress={allow} loading={saving} disabled={blocked}>
            Allow
          </Button>
        </>
      }
    >
      {problem !== undefined && <Notice tone="error">{problem}</Notice>}
      <Text variant="bodyMedium">
        When you ask for suggestions or hints, Meritfolio sends some of your text to an AI service
        for processing.
      </Text>
      <WhatIsSent />
      <Muted>
        AI is optional: you can always tailor by hand. You can withdraw consent at any time on the
        Account tab.
      </Muted>
    </Sheet>
  );
}

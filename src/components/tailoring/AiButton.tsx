import { useState, type ComponentProps, type ReactElement } from 'react';
import { useAiConsent } from '../../hooks/tailoring/useAiConsent';
import { Button } from '../controls/Button';
import { ConsentSheet } from './ConsentSheet';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { onPress: () => void };

/** A button that starts an AI run, after asking for consent where that is off. */
export function AiButton({ onPress, ...button }: Props): ReactElement {
  const { granted } = useAiConsent();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button icon="creation" {...button} onPress={() => (granted ? onPress() : setAsking(true))} />
      {asking && <ConsentSheet onClose={() => setAsking(false)} onAllowed={onPress} />}
    </>
  );
}

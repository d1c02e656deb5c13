import type { ReactElement } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { addEvidence } from '../evidence/evidenceRoutes';

export function NoAchievements(): ReactElement {
  const isOffline = useOffline();
  return (
    <Notice
      action={
        <Button disabled={isOffline} onPress={() => addEvidence({ kind: 'achievement' })}>
          Add achievement
        </Button>
      }
    >
      Achievements in your evidence show here, ready to insert. You have none yet.
    </Notice>
  );
}

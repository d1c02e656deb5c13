import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { AiRuns } from '../../hooks/tailoring/useAiRuns';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { RunStatus } from './RunStatus';

interface Props {
  applicationId: string;
  aiRuns: AiRuns;
}

/** The review screen for a run that creates its CV only if it succeeds. */
export function NewCvRunView({ applicationId, aiRuns }: Props): ReactElement {
  const dismissRun = (): void => {
    router.dismissTo(`/applications/${applicationId}`);
    aiRuns.clearFailures();
  };
  const manualButton = (
    <Button onPress={() => router.replace(`/applications/${applicationId}/tailor?method=manual`)}>
      Tailor by hand
    </Button>
  );
  return (
    <Screen title="Suggestions" back={`/applications/${applicationId}`}>
      <RunStatus aiRuns={aiRuns} alternative={manualButton} onDismiss={dismissRun} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApplications } from '../../hooks/applications/useApplication';
import { useWindowClass } from '../../hooks/useWindowClass';
import { arrange } from '../../styles/arrange';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';

export interface StartActions {
  onWriteDraft: () => void;
  onChooseLetter: () => void;
}

interface Props extends StartActions {
  disabled: boolean;
}

export function StartPanel({ disabled, onWriteDraft, onChooseLetter }: Props): ReactElement {
  const { wide } = useWindowClass();
  const hasOtherApplications = (useApplications().value?.length ?? 0) > 1;
  return (
    <Panel title="Start with your evidence" icon="email-edit-outline">
      <Muted>
        Your best achievements for this role, put into a letter without AI. You add why you want the
        job.
      </Muted>
      <View style={wide ? arrange.wrap : arrange.tight}>
        <Button mode="contained" disabled={disabled} onPress={onWriteDraft}>
          Write a first draft
        </Button>
        {hasOtherApplications && (
          <Button disabled={disabled} onPress={onChooseLetter}>
            Start from an earlier letter
          </Button>
        )}
      </View>
    </Panel>
  );
}

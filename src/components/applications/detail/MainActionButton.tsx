import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMainAction } from '@/domain/applications/mainAction';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useCvSummary } from '@/hooks/cv/useCvSummaries';
import { useOffline } from '@/hooks/useOffline';
import { TOUCH_TARGET } from '@/styles/metrics';
import type { Application } from '@/types/application.types';
import { Button } from '../../controls/Button';
import { StatusMenu } from '../status/StatusMenu';
import { STATUS_STYLES } from '../status/statusStyles';
import { FinishCvButton } from './FinishCvButton';
import { openSubscreen, SUBSCREENS } from './subscreens';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
}

export function MainActionButton({ application, onMove }: Props): ReactNode {
  const offline = useOffline();
  const linkedCv = useCvSummary(application.cvId);
  const action = getMainAction(application, linkedCv.value);
  // The CV may turn out to be unfinished, and the button must not change during a tap.
  if (action === 'apply' && linkedCv.state === 'loading')
    return <View style={styles.placeholder} />;

  switch (action) {
    case 'finishCv':
      return linkedCv.value && <FinishCvButton cvId={linkedCv.value.id} />;
    case 'tailor':
    case 'interview':
      return (
        <Button
          mode="contained"
          icon={SUBSCREENS[action].icon}
          onPress={() => openSubscreen(application.id, action)}
        >
          {SUBSCREENS[action].title}
        </Button>
      );
    case 'apply':
    case 'startInterviewing': {
      const to = action === 'apply' ? 'applied' : 'interviewing';
      return (
        <Button
          mode="contained"
          icon={STATUS_STYLES[to].icon}
          disabled={offline}
          onPress={() => onMove({ applicationId: application.id, to, kind: 'forward' })}
        >
          {`Move to ${STATUS_LABELS[to]}`}
        </Button>
      );
    }
    case 'recordReply':
      return (
        <StatusMenu
          application={application}
          onMove={onMove}
          trigger={(open) => (
            <Button mode="contained" icon="email-outline" disabled={offline} onPress={open}>
              I heard back
            </Button>
          )}
        />
      );
    case undefined:
      return null;
  }
}

const styles = StyleSheet.create({
  placeholder: { height: TOUCH_TARGET },
});

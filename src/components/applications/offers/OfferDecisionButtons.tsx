import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useOffline } from '@/hooks/useOffline';
import { arrange } from '@/styles/arrange';
import type { Application, Outcome } from '@/types/application.types';
import { Button } from '../../controls/Button';

interface Props {
  application: Application;
  acceptMode: 'contained' | 'contained-tonal';
  onMove: (request: MoveRequest) => void;
}

export function OfferDecisionButtons({
  application: { id, employer },
  acceptMode,
  onMove,
}: Props): ReactElement {
  const offline = useOffline();
  const requestClose = (outcome: Outcome): void =>
    onMove({ applicationId: id, to: 'closed', kind: 'close', outcome });
  return (
    <View style={arrange.wrap}>
      <Button
        mode={acceptMode}
        accessibilityLabel={`Accept the offer from ${employer}`}
        disabled={offline}
        onPress={() => requestClose('accepted')}
        style={styles.button}
      >
        Accept
      </Button>
      <Button
        mode="outlined"
        accessibilityLabel={`Decline the offer from ${employer}`}
        disabled={offline}
        onPress={() => requestClose('declined')}
        style={styles.button}
      >
        Decline
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

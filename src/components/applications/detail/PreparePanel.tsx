import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getMainAction } from '@/domain/applications/mainAction';
import { useReadySubjects, useWaitingLabel } from '@/hooks/tailoring/useWaitingSuggestions';
import { space } from '@/styles/metrics';
import type { Application } from '@/types/application.types';
import { Row } from '../../controls/Row';
import { Panel } from '../../layout/Panel';
import { openSubscreen, SUBSCREENS } from './subscreens';

interface Props {
  application: Application;
}

/** Links to every subscreen but the one that the main action opens. */
export function PreparePanel({ application }: Props): ReactElement {
  const mainAction = getMainAction(application);
  const waitingLabel = useWaitingLabel(useReadySubjects({ applicationId: application.id }));
  return (
    <Panel style={styles.panel}>
      {Object.entries(SUBSCREENS)
        .filter(([segment]) => segment !== mainAction)
        .map(([segment, rowProps]) => (
          <Row
            key={segment}
            {...rowProps}
            subtitle={(segment === 'letter' && waitingLabel) || rowProps.subtitle}
            tone="primary"
            onPress={() => openSubscreen(application.id, segment)}
          />
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: space.sm },
});

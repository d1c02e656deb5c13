import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOldWordingSent } from '../../hooks/cv/useOldWordingSent';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { dayOf, formatDay } from '../../utils/days';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { Row } from '../controls/Row';

interface Props {
  item: Evidence;
  applications: readonly Application[];
}

export function OldWordingSent({ item, applications }: Props): ReactNode {
  const sent = useOldWordingSent(item, applications);
  if (sent.state === 'failed' || sent.state === 'unavailable') {
    return (
      <Notice action={sent.state === 'failed' && <Button onPress={sent.retry}>Try again</Button>}>
        The CVs you sent could not be checked for older wording.
      </Notice>
    );
  }
  if (!sent.value?.length) return null;
  return (
    <Panel title="Sent with the old wording">
      <View>
        {sent.value.map(({ application, copy, wording }) => (
          <Row
            key={application.id}
            icon="send-outline"
            title={application.employer}
            subtitle={`${application.title} · ${formatDay(dayOf(copy.exportedAt))}\n“${wording}”`}
            onPress={() => router.push(`/applications/${application.id}/sent/${copy.id}`)}
          />
        ))}
      </View>
    </Panel>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HISTORY_LIMITS, sortNewestFirst, VERSION_LABELS } from '@/domain/cv/versions';
import { useCv } from '@/hooks/cv/useCv';
import { useVersionSummaries } from '@/hooks/cv/useVersions';
import type { VersionReason, VersionSummary } from '@/types/cvVersion.types';
import { formatInstant } from '@/utils/instants';
import { Row } from '../../controls/Row';
import { EmptyState } from '../../display/EmptyState';
import { Loaded } from '../../display/Loaded';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { RecordScreen } from '../../layout/RecordScreen';
import { Screen } from '../../layout/Screen';

const ICONS: Record<VersionReason, string> = {
  edit: 'pencil-outline',
  suggestions: 'creation',
  corrections: 'sync-alert',
  restore: 'history',
  export: 'send-outline',
};

const EXPLANATION =
  'A version is kept on each day that you edit, at each export, and before AI suggestions, updates from evidence and a restore. ' +
  `The latest ${HISTORY_LIMITS.versions} stay, up to ${HISTORY_LIMITS.kilobytes / 1000} MB in all.`;

function VersionList({
  cvId,
  summaries,
}: {
  cvId: string;
  summaries: VersionSummary[];
}): ReactElement {
  if (summaries.length === 0)
    return <EmptyState icon="history" title="No earlier versions yet" message={EXPLANATION} />;
  return (
    <>
      <Panel>
        <View>
          {sortNewestFirst(summaries).map(({ id, reason, createdAt }) => (
            <Row
              key={id}
              icon={ICONS[reason]}
              tone={reason === 'export' ? 'primary' : 'neutral'}
              title={VERSION_LABELS[reason]}
              subtitle={formatInstant(createdAt)}
              onPress={() => router.push(`/cvs/${cvId}/history/${id}`)}
            />
          ))}
        </View>
      </Panel>
      <Muted>{EXPLANATION}</Muted>
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const cv = useCv(id);
  const summaries = useVersionSummaries(id);
  return (
    <RecordScreen from={cv} title="History" noun="CV" back="/cvs">
      {({ name }) => (
        <Screen title="History" subtitle={name} back={`/cvs/${id}`}>
          <Loaded from={summaries}>
            {(loaded) => <VersionList cvId={id} summaries={loaded} />}
          </Loaded>
        </Screen>
      )}
    </RecordScreen>
  );
}

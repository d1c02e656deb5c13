import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { formatTags, PRIORITY_LABELS } from '@/domain/applications/labels';
import { formatLinkHost } from '@/domain/applications/linkLabels';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { openWebLink } from '@/hooks/applications/externalActions';
import { usePosting, usePostingPrefetch } from '@/hooks/applications/useApplicationRecords';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { Accordion } from '../../controls/Accordion';
import { Heading } from '../../display/Heading';
import { Muted } from '../../display/Muted';
import { Tag } from '../../display/Tag';
import { Panel } from '../../layout/Panel';
import { StatusChip } from '../status/StatusChip';
import { DetailRow } from './DetailRow';
import { MainActionButton } from './MainActionButton';
import { PanelContent } from './PanelContent';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
}

export function JobDetails({ application, onMove }: Props): ReactElement {
  const palette = usePalette();
  const { id, title, employer, location, deadline, salaryNote, url, requirements, sentCvId } =
    application;
  const { status, source, tags = [], priority } = application;
  usePostingPrefetch(id);
  return (
    <Panel style={styles.panel}>
      <View>
        <Heading variant="titleLarge" selectable>
          {title}
        </Heading>
        <Text variant="bodyLarge" selectable style={{ color: palette.secondary }}>
          {employer}
        </Text>
      </View>
      <View style={arrange.wrap}>
        <StatusChip application={application} onMove={onMove} />
        {priority && <Tag icon="flag" label={`${PRIORITY_LABELS[priority]} priority`} />}
      </View>
      <View style={styles.rows}>
        {location && <DetailRow icon="map-marker-outline" text={location} />}
        {salaryNote && <DetailRow icon="cash" text={salaryNote} />}
        {source && <DetailRow icon="magnify" text={`Source: ${source}`} />}
        {tags.length > 0 && <DetailRow icon="tag-outline" text={formatTags(tags)} />}
        {/* Until the user applies, the deadline is one of the next steps. */}
        {deadline && status !== 'saved' && (
          <DetailRow icon="calendar-alert" text={`Deadline: ${formatDay(deadline)}`} />
        )}
        {url && (
          <DetailRow
            icon="open-in-new"
            text={`Posting on ${formatLinkHost(url)}`}
            onPress={() => openWebLink(url)}
          />
        )}
        {sentCvId && (
          <DetailRow
            icon="send-check-outline"
            text="The CV they received"
            onPress={() => router.navigate(`/applications/${id}/sent/${sentCvId}`)}
          />
        )}
      </View>
      <MainActionButton application={application} onMove={onMove} />
      <View style={styles.accordions}>
        <Divider />
        <Accordion title={`Requirements (${requirements.length})`}>
          {requirements.length === 0 && (
            <Muted>None yet. Edit the application to paste its posting.</Muted>
          )}
          <View>
            {requirements.map((requirement, index) => (
              <DetailRow key={index} icon="circle-small" text={requirement} />
            ))}
          </View>
        </Accordion>
        <Divider />
        <Accordion title="Posting text">
          <PostingText applicationId={id} />
        </Accordion>
      </View>
    </Panel>
  );
}

function PostingText({ applicationId }: { applicationId: string }): ReactElement {
  const posting = usePosting(applicationId);
  return (
    <PanelContent from={posting}>
      {(loaded) =>
        loaded?.postingText ? (
          <Text variant="bodyMedium" selectable style={styles.posting}>
            {loaded.postingText}
          </Text>
        ) : (
          <Muted style={styles.posting}>
            None kept. Postings often vanish before the interview, so paste it in.
          </Muted>
        )
      }
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingBottom: space.xs },
  accordions: { marginTop: space.sm },
  rows: { marginBottom: space.xs },
  posting: { marginBottom: space.sm },
});

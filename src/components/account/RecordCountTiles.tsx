import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplications } from '../../hooks/applications/useApplication';
import { useCvSummaries } from '../../hooks/cv/useCvSummaries';
import { useEvidence } from '../../hooks/evidence/useEvidence';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { formatCount } from '../../utils/text';
import { Tile } from '../controls/Tile';

/** A dash for records that are not loaded, which must not read as zero. */
function formatRecordCount(records: readonly unknown[] | undefined): string {
  return records ? formatCount(records.length) : '–';
}

export function RecordCountTiles(): ReactElement {
  const applications = useApplications().value;
  const evidence = useEvidence().value;
  const cvs = useCvSummaries().value;
  return (
    <View style={[arrange.wrap, styles.tiles]}>
      <View style={styles.pair}>
        <Tile
          icon="briefcase"
          tone="info"
          title={formatRecordCount(applications)}
          caption="Applications"
          onPress={() => router.navigate('/applications')}
        />
        <Tile
          icon="account-voice"
          title={formatRecordCount(applications?.filter(({ status }) => status === 'interviewing'))}
          caption="Interviewing"
          onPress={() => router.push('/progress')}
        />
      </View>
      <View style={styles.pair}>
        <Tile
          icon="star-box-multiple"
          tone="warning"
          title={formatRecordCount(evidence)}
          caption="Evidence items"
          onPress={() => router.navigate('/evidence')}
        />
        <Tile
          icon="file-document"
          tone="success"
          title={formatRecordCount(cvs)}
          caption="CVs"
          onPress={() => router.navigate('/cvs')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', gap: space.md },
  // Tiles wrap in pairs, so that no width leaves one alone on a row.
  pair: { flexDirection: 'row', flexGrow: 1, flexBasis: 276, gap: space.md },
});
